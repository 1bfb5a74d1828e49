import { LANGUAGE_CODES, type LanguageCode } from './languages';

const CANONICAL_SUBTAG_BY_ALIAS = new Map([
  ['cmn', 'zh'],
  ['in', 'id'],
  ['iw', 'he'],
  ['no', 'nb'],
  ['tl', 'fil'],
]);

const SUBTAG_SEPARATOR_PATTERN = /[-_]/;

/** Returns the canonical primary subtag of a tag as devices report it: "iw_IL" gives "he". */
export function getPrimarySubtag(languageTag: string): string {
  const [firstSubtag = '', ...otherSubtags] = languageTag.toLowerCase().split(SUBTAG_SEPARATOR_PATTERN);
  // Apple labels Cantonese as zh-HK.
  if (firstSubtag === 'zh' && otherSubtags.includes('hk')) return 'yue';
  return CANONICAL_SUBTAG_BY_ALIAS.get(firstSubtag) ?? firstSubtag;
}

/** Returns null if `languageTag` names no supported language. */
export function findLanguageCode(languageTag: string): LanguageCode | null {
  const primarySubtag = getPrimarySubtag(languageTag);
  return LANGUAGE_CODES.find((code) => code === primarySubtag) ?? null;
}
