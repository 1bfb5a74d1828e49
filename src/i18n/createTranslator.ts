// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { getPrimarySubtag } from '../domain/languages/languageTags';

import { GERMAN_CATALOGUE } from './de/catalogue';
import { ENGLISH_CATALOGUE } from './en/catalogue';

const RESOURCES = { en: { translation: ENGLISH_CATALOGUE }, de: { translation: GERMAN_CATALOGUE } };
const FALLBACK_LOCALE = 'en-GB';

/** Uses the first of `deviceLocales` that has a catalogue. Its region selects the number and date formats. */
export function createTranslator(deviceLocales: string[]): i18n {
  const translator = createInstance({
    resources: RESOURCES,
    lng: deviceLocales.find((locale) => getPrimarySubtag(locale) in RESOURCES) ?? FALLBACK_LOCALE,
    fallbackLng: 'en',
    initAsync: false,
    // React Native renders no HTML.
    interpolation: { escapeValue: false },
  });
  void translator.init();
  return translator;
}
