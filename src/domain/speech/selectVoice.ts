import { LANGUAGES } from '../languages/languages';
import { findLanguageCode, getPrimarySubtag } from '../languages/languageTags';

import type { Voice } from './speechSynthesizer';

export interface VoicePreferences {
  /** The installed voices, best first. */
  voices: Voice[];
  voiceByLang: Record<string, string>;
}

function normalizeLocale(locale: string): string {
  const region = locale.replaceAll('_', '-').split('-').slice(1).at(-1);
  return region ? `${getPrimarySubtag(locale)}-${region.toUpperCase()}` : getPrimarySubtag(locale);
}

function getDefaultLocale(language: string): string {
  const languageCode = findLanguageCode(language);
  // A tag with a region is the phone's own locale, which outranks the default.
  return languageCode === language ? LANGUAGES[languageCode].defaultLocale : normalizeLocale(language);
}

export function filterVoices(voices: Voice[], language: string): Voice[] {
  const primarySubtag = getPrimarySubtag(language);
  return voices.filter((voice) => getPrimarySubtag(voice.locale) === primarySubtag);
}

/** Returns the voice that the user chose for `language`, if it is still installed. */
export function findChosenVoice({ voices, voiceByLang }: VoicePreferences, language: string): Voice | undefined {
  const chosenIdentifier = voiceByLang[getPrimarySubtag(language)];
  return filterVoices(voices, language).find(({ identifier }) => identifier === chosenIdentifier);
}

/** Returns null if `language` has no voice: a voice of another language would teach a wrong pronunciation. */
export function selectVoice(preferences: VoicePreferences, language: string): Voice | null {
  const languageVoices = filterVoices(preferences.voices, language);
  const defaultLocale = getDefaultLocale(language);
  const defaultLocaleVoice = languageVoices.find((voice) => normalizeLocale(voice.locale) === defaultLocale);
  return findChosenVoice(preferences, language) ?? defaultLocaleVoice ?? languageVoices[0] ?? null;
}

/** The chosen voice determines the region in which `language` is recognized. */
export function selectRecognitionLocale(preferences: VoicePreferences, language: string): string {
  const chosenVoice = findChosenVoice(preferences, language);
  return chosenVoice ? normalizeLocale(chosenVoice.locale) : getDefaultLocale(language);
}
