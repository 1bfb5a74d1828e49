import type { LanguageCode } from '../../languages/languages';

import { ARABIC_RULES } from './ar';
import { BULGARIAN_RULES } from './bg';
import { BOSNIAN_RULES } from './bs';
import { CATALAN_RULES } from './ca';
import { CZECH_RULES } from './cs';
import { DANISH_RULES } from './da';
import { GERMAN_RULES } from './de';
import { GREEK_RULES } from './el';
import { ENGLISH_RULES } from './en';
import { SPANISH_RULES } from './es';
import { FINNISH_RULES } from './fi';
import { FILIPINO_RULES } from './fil';
import { FRENCH_RULES } from './fr';
import { HEBREW_RULES } from './he';
import { HINDI_RULES } from './hi';
import { CROATIAN_RULES } from './hr';
import { HUNGARIAN_RULES } from './hu';
import { INDONESIAN_RULES } from './id';
import { ITALIAN_RULES } from './it';
import { JAPANESE_RULES } from './ja';
import { KOREAN_RULES } from './ko';
import type { LanguageRules } from './languageRules';
import { MALAYALAM_RULES } from './ml';
import { MALAY_RULES } from './ms';
import { NORWEGIAN_RULES } from './nb';
import { DUTCH_RULES } from './nl';
import { POLISH_RULES } from './pl';
import { PORTUGUESE_RULES } from './pt';
import { ROMANIAN_RULES } from './ro';
import { RUSSIAN_RULES } from './ru';
import { SLOVAK_RULES } from './sk';
import { ALBANIAN_RULES } from './sq';
import { SERBIAN_RULES } from './sr';
import { SWEDISH_RULES } from './sv';
import { THAI_RULES } from './th';
import { TURKISH_RULES } from './tr';
import { UKRAINIAN_RULES } from './uk';
import { VIETNAMESE_RULES } from './vi';
import { CHINESE_RULES } from './zh';

const RULES_BY_LANGUAGE: Record<LanguageCode, LanguageRules> = {
  ar: ARABIC_RULES,
  bg: BULGARIAN_RULES,
  bs: BOSNIAN_RULES,
  ca: CATALAN_RULES,
  cs: CZECH_RULES,
  da: DANISH_RULES,
  de: GERMAN_RULES,
  el: GREEK_RULES,
  en: ENGLISH_RULES,
  es: SPANISH_RULES,
  fi: FINNISH_RULES,
  fil: FILIPINO_RULES,
  fr: FRENCH_RULES,
  he: HEBREW_RULES,
  hi: HINDI_RULES,
  hr: CROATIAN_RULES,
  hu: HUNGARIAN_RULES,
  id: INDONESIAN_RULES,
  it: ITALIAN_RULES,
  ja: JAPANESE_RULES,
  ko: KOREAN_RULES,
  ml: MALAYALAM_RULES,
  ms: MALAY_RULES,
  nb: NORWEGIAN_RULES,
  nl: DUTCH_RULES,
  pl: POLISH_RULES,
  pt: PORTUGUESE_RULES,
  ro: ROMANIAN_RULES,
  ru: RUSSIAN_RULES,
  sk: SLOVAK_RULES,
  sq: ALBANIAN_RULES,
  sr: SERBIAN_RULES,
  sv: SWEDISH_RULES,
  th: THAI_RULES,
  tr: TURKISH_RULES,
  uk: UKRAINIAN_RULES,
  vi: VIETNAMESE_RULES,
  zh: CHINESE_RULES,
};

const UNSUPPORTED_LANGUAGE_RULES: LanguageRules = { commands: ENGLISH_RULES.commands };

export function getLanguageRules(languageCode: LanguageCode | null): LanguageRules {
  return languageCode ? RULES_BY_LANGUAGE[languageCode] : UNSUPPORTED_LANGUAGE_RULES;
}
