// prettier-ignore
export const LANGUAGE_CODES = [
  'ar', 'bg', 'bs', 'ca', 'cs', 'da', 'de', 'el', 'en', 'es', 'fi', 'fil', 'fr', 'he', 'hi', 'hr', 'hu', 'id', 'it',
  'ja', 'ko', 'ml', 'ms', 'nb', 'nl', 'pl', 'pt', 'ro', 'ru', 'sk', 'sq', 'sr', 'sv', 'th', 'tr', 'uk', 'vi', 'zh',
] as const;

/** The BCP-47 primary subtag of a supported language. */
export type LanguageCode = (typeof LANGUAGE_CODES)[number];

interface Language {
  /** The locale to use when no chosen voice determines the region. */
  defaultLocale: string;
  /** The name in each interface language and in the language itself. Hermes has no Intl.DisplayNames. */
  names: { en: string; de: string; native: string };
}

export const LANGUAGES: Record<LanguageCode, Language> = {
  ar: { defaultLocale: 'ar-SA', names: { en: 'Arabic', de: 'Arabisch', native: 'العربية' } },
  bg: { defaultLocale: 'bg-BG', names: { en: 'Bulgarian', de: 'Bulgarisch', native: 'Български' } },
  bs: { defaultLocale: 'bs-BA', names: { en: 'Bosnian', de: 'Bosnisch', native: 'Bosanski' } },
  ca: { defaultLocale: 'ca-ES', names: { en: 'Catalan', de: 'Katalanisch', native: 'Català' } },
  cs: { defaultLocale: 'cs-CZ', names: { en: 'Czech', de: 'Tschechisch', native: 'Čeština' } },
  da: { defaultLocale: 'da-DK', names: { en: 'Danish', de: 'Dänisch', native: 'Dansk' } },
  de: { defaultLocale: 'de-DE', names: { en: 'German', de: 'Deutsch', native: 'Deutsch' } },
  el: { defaultLocale: 'el-GR', names: { en: 'Greek', de: 'Griechisch', native: 'Ελληνικά' } },
  en: { defaultLocale: 'en-US', names: { en: 'English', de: 'Englisch', native: 'English' } },
  es: { defaultLocale: 'es-ES', names: { en: 'Spanish', de: 'Spanisch', native: 'Español' } },
  fi: { defaultLocale: 'fi-FI', names: { en: 'Finnish', de: 'Finnisch', native: 'Suomi' } },
  fil: { defaultLocale: 'fil-PH', names: { en: 'Filipino', de: 'Filipino', native: 'Filipino' } },
  fr: { defaultLocale: 'fr-FR', names: { en: 'French', de: 'Französisch', native: 'Français' } },
  he: { defaultLocale: 'he-IL', names: { en: 'Hebrew', de: 'Hebräisch', native: 'עברית' } },
  hi: { defaultLocale: 'hi-IN', names: { en: 'Hindi', de: 'Hindi', native: 'हिन्दी' } },
  hr: { defaultLocale: 'hr-HR', names: { en: 'Croatian', de: 'Kroatisch', native: 'Hrvatski' } },
  hu: { defaultLocale: 'hu-HU', names: { en: 'Hungarian', de: 'Ungarisch', native: 'Magyar' } },
  id: { defaultLocale: 'id-ID', names: { en: 'Indonesian', de: 'Indonesisch', native: 'Bahasa Indonesia' } },
  it: { defaultLocale: 'it-IT', names: { en: 'Italian', de: 'Italienisch', native: 'Italiano' } },
  ja: { defaultLocale: 'ja-JP', names: { en: 'Japanese', de: 'Japanisch', native: '日本語' } },
  ko: { defaultLocale: 'ko-KR', names: { en: 'Korean', de: 'Koreanisch', native: '한국어' } },
  ml: { defaultLocale: 'ml-IN', names: { en: 'Malayalam', de: 'Malayalam', native: 'മലയാളം' } },
  ms: { defaultLocale: 'ms-MY', names: { en: 'Malay', de: 'Malaiisch', native: 'Bahasa Melayu' } },
  nb: { defaultLocale: 'nb-NO', names: { en: 'Norwegian', de: 'Norwegisch', native: 'Norsk' } },
  nl: { defaultLocale: 'nl-NL', names: { en: 'Dutch', de: 'Niederländisch', native: 'Nederlands' } },
  pl: { defaultLocale: 'pl-PL', names: { en: 'Polish', de: 'Polnisch', native: 'Polski' } },
  pt: { defaultLocale: 'pt-BR', names: { en: 'Portuguese', de: 'Portugiesisch', native: 'Português' } },
  ro: { defaultLocale: 'ro-RO', names: { en: 'Romanian', de: 'Rumänisch', native: 'Română' } },
  ru: { defaultLocale: 'ru-RU', names: { en: 'Russian', de: 'Russisch', native: 'Русский' } },
  sk: { defaultLocale: 'sk-SK', names: { en: 'Slovak', de: 'Slowakisch', native: 'Slovenčina' } },
  sq: { defaultLocale: 'sq-AL', names: { en: 'Albanian', de: 'Albanisch', native: 'Shqip' } },
  sr: { defaultLocale: 'sr-RS', names: { en: 'Serbian', de: 'Serbisch', native: 'Српски' } },
  sv: { defaultLocale: 'sv-SE', names: { en: 'Swedish', de: 'Schwedisch', native: 'Svenska' } },
  th: { defaultLocale: 'th-TH', names: { en: 'Thai', de: 'Thailändisch', native: 'ไทย' } },
  tr: { defaultLocale: 'tr-TR', names: { en: 'Turkish', de: 'Türkisch', native: 'Türkçe' } },
  uk: { defaultLocale: 'uk-UA', names: { en: 'Ukrainian', de: 'Ukrainisch', native: 'Українська' } },
  vi: { defaultLocale: 'vi-VN', names: { en: 'Vietnamese', de: 'Vietnamesisch', native: 'Tiếng Việt' } },
  zh: { defaultLocale: 'zh-CN', names: { en: 'Chinese', de: 'Chinesisch', native: '中文' } },
};
