import { readFileSync } from 'node:fs';

import { formatRows } from './tableRows';
import { convertToHiragana, STEM_MARKER } from '../../src/domain/grading/text/kana';

interface DictionaryEntry {
  headword: string;
  reading: string;
  glosses: string;
  isCommon: boolean;
}

const ENTRY_PATTERN = /^([々ぁ-ー一-鿿]+) \[(\S+)\] (.*?)(\(P\)\/)?$/;
const AFFIX_OR_NUMERAL_TAG_PATTERN = /[(,](?:ctr|num|suf|pref|n-suf|n-pref)[,)]/;
const OBSOLETE_TAG_PATTERN = /^\/(?:\(\S+\) )*\((?:ok|ik|arch|obs|obsc)\)/;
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

/** Removes the kana around the kanji, so that one row serves each inflection: 食べる gives 食 with the stem reading た. */
function extractKanjiReading(entry: DictionaryEntry): [reading: string, kanji: string][] {
  const [, prefix = '', kanji, suffix = ''] = KANA_AROUND_KANJI_PATTERN.exec(convertToHiragana(entry.headword)) ?? [];
  const reading = convertToHiragana(entry.reading);
  const kanjiReading = reading.slice(prefix.length, reading.length - suffix.length);
  if (!kanji || !kanjiReading || !reading.startsWith(prefix) || !reading.endsWith(suffix)) return [];
  return [[suffix ? kanjiReading + STEM_MARKER : kanjiReading, kanji]];
}

export function createReadingRows(edictPath: string): string[] {
  return formatRows(selectEntries(readEntries(edictPath)).flatMap(extractKanjiReading));
}
