import { getPinyinByCharacter, getPronunciationsByEnglishWord, getReadingsByKanji } from './lexicon/generatedTables';
import { getLexicon } from './lexicon/getLexicon';

/** Loads and indexes the tables of `language` now. Otherwise the first response that needs a table loads it. */
export function loadGradingTables(language: string): void {
  const { languageCode } = getLexicon(language);
  if (languageCode === 'en') getPronunciationsByEnglishWord();
  if (languageCode === 'ja') getReadingsByKanji();
  if (languageCode === 'zh') getPinyinByCharacter();
}
