import { readFileSync } from 'node:fs';

import { AFFIX_MARKER, convertToHiragana, STEM_MARKER } from '../../src/domain/grading/text/kana';

import { formatRows } from './tableRows';

interface DictionaryEntry {
  headword: string;
  reading: string;
  glosses: string;
  isCommon: boolean;
}

const ENTRY_PATTERN = /^([々ぁ-ー一-鿿]+) \[(\S+)\] (.*?)(\(P\)\/)?$/;
const AFFIX_OR_NUMERAL_TAG_PATTERN = /[(,](?:ctr|num|suf|pref|n-suf|n-pref)[,)]/;
const FREE_WORD_TAG_PATTERN = /[(,](?:n|pn|num|n-adv|n-t|adv|adj-\w+|int|conj|exp|v[15ksz][\w-]*)[,)]/;
const INFLECTING_TAG_PATTERN = /[(,](?:v[15k][\w-]*|vs-[is]|adj-ix?)[,)]/;
const OBSOLETE_TAG_PATTERN = /^\/(?:\(\S+\) )*\((?:ok|ik|arch|obs|obsc)\)/;
/** Matches a word that begins with kana other than the honorific prefixes, as アメリカ人 does. */
const KANA_COMPOUND_PATTERN = /^(?![おご][一-鿿])[ぁ-ー]/;
const KANA_AROUND_KANJI_PATTERN = /^([ぁ-ー]*)(.*[々一-鿿])([ぁ-ー]*)$/;

function readEntries(edictPath: string): DictionaryEntry[] {
  const lines = new TextDecoder('euc-jp').decode(readFileSync(edictPath)).split('\n');
  return lines.flatMap((line) => {
    const [, headword, reading, glosses, commonTag] = ENTRY_PATTERN.exec(line) ?? [];
    return headword && reading && glosses ? [{ headword, reading, glosses, isCommon: commonTag !== undefined }] : [];
  });
}

/** Selects the common words in each of their spellings, and the affixes and numerals that form compounds. */
function selectEntries(entries: DictionaryEntry[]): DictionaryEntry[] {
  const commonWords = new Set(entries.filter((entry) => entry.isCommon).map((entry) => entry.reading + entry.glosses));
  return entries.filter(
    ({ reading, glosses }) =>
      commonWords.has(reading + glosses) ||
      (AFFIX_OR_NUMERAL_TAG_PATTERN.test(glosses) && !OBSOLETE_TAG_PATTERN.test(glosses)),
  );
}

function isAffix({ headword, glosses, isCommon }: DictionaryEntry): boolean {
  const isRareNumeral = !isCommon && headword.length === 1 && AFFIX_OR_NUMERAL_TAG_PATTERN.test(glosses);
  return isRareNumeral || KANA_COMPOUND_PATTERN.test(headword) || !FREE_WORD_TAG_PATTERN.test(glosses);
}

/** Removes the kana that inflection can change, so that one row serves each form: 食べる gives 食べ, and 書く gives 書. */
function extractKanjiReading(entry: DictionaryEntry): [reading: string, kanji: string][] {
  const [, prefix = '', kanji, suffix = ''] = KANA_AROUND_KANJI_PATTERN.exec(convertToHiragana(entry.headword)) ?? [];
  const reading = convertToHiragana(entry.reading);
  const kanjiReading = reading.slice(prefix.length, reading.length - suffix.length);
  if (!kanji || !kanjiReading || !reading.startsWith(prefix) || !reading.endsWith(suffix)) return [];

  if (suffix === '') return [[isAffix(entry) ? kanjiReading + AFFIX_MARKER : kanjiReading, kanji]];
  const isWholeSuffixInflected =
    INFLECTING_TAG_PATTERN.test(entry.glosses) && (suffix.length === 1 || suffix === 'する');
  if (isWholeSuffixInflected) return [[kanjiReading + STEM_MARKER, kanji]];
  return [[kanjiReading + suffix.charAt(0), kanji + suffix.charAt(0)]];
}

export function createReadingRows(edictPath: string): string[] {
  return formatRows(selectEntries(readEntries(edictPath)).flatMap(extractKanjiReading));
}
