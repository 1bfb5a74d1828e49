import { LANGUAGE_CODES, LANGUAGES, type LanguageCode } from '../../languages/languages';

/** Names of languages and scripts that headers use besides the English, German and native ones. Model-written. */
const OTHER_NAMES: Partial<Record<LanguageCode, string>> = {
  ar: 'arabe árabe arabo арабский عربي',
  de: 'allemand alemán tedesco alemão duits niemiecki němčina germană almanca njemački nemački gjermanisht német tyska немецкий німецька немски ドイツ語 德语 독일어 الألمانية',
  en: 'anglais inglés inglese inglês engels angielski angličtina engleză ingilizce engleski anglisht angol engelska engelsk englanti inggris английский англійська английски 英語 英语 英文 영어 الإنجليزية',
  es: 'espagnol spagnolo espanhol spaans hiszpański castellano испанский іспанська スペイン語 西班牙语',
  fil: 'tagalog',
  fr: 'francés francese francês frans francuski franceză французский французька フランス語 法语',
  hi: 'devanagari',
  it: 'italien italiaans włoski итальянский італійська',
  ja: 'japonais japonés giapponese японский 日语 일본어',
  ko: 'hangul hangeul coréen coreano корейский 韓国語 韩语',
  nb: 'bokmål',
  nl: 'néerlandais neerlandés olandese',
  pl: 'polonais polaco польский польська',
  pt: 'portugais portoghese португальский',
  ru: 'russe ruso russo rosyjski російська',
  uk: 'ukrainien ucraniano ukraiński украинский',
  zh: 'mandarin chinois chino cinese chinês китайский 中国語 汉语 중국어',
};

/** Codes that headers use besides the two-letter ones. */
export const OTHER_LANGUAGE_CODES: [string, LanguageCode][] = [
  ['cn', 'zh'],
  ['cz', 'cs'],
  ['deu', 'de'],
  ['eng', 'en'],
  ['esp', 'es'],
  ['fra', 'fr'],
  ['ger', 'de'],
  ['ita', 'it'],
  ['jp', 'ja'],
  ['rus', 'ru'],
  ['ua', 'uk'],
];

/** Every known name of every supported language, with its code. */
export const LANGUAGE_NAMES: [string, LanguageCode][] = LANGUAGE_CODES.flatMap((code) => {
  const names = [...Object.values(LANGUAGES[code].names), ...(OTHER_NAMES[code]?.split(' ') ?? [])];
  return names.map((name): [string, LanguageCode] => [name, code]);
});
