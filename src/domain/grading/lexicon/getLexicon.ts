import type { LanguageCode } from '../../languages/languages';
import { findLanguageCode } from '../../languages/languageTags';
import { getLanguageRules } from '../languages/getLanguageRules';
import type { LanguageRules } from '../languages/languageRules';
import { createClockTimeRules, type ClockTimeRule } from '../quantities/clockTimes';

import { createCommandTerms, type CommandTerms } from './commandTerms';
import { getAmericanByBritishSpelling } from './generatedTables';
import { createQuantityTerms, type QuantityTerms } from './quantityTerms';
import { foldTermLists } from './termIndex';
import {
  createAttachedArticlePattern,
  createFillerPattern,
  createMultiplePattern,
  createNegationPattern,
  createOppositePatterns,
} from './termPatterns';

/** The rules of one language, folded and indexed for lookup. */
export interface Lexicon {
  /** Null for an unsupported language. */
  languageCode: LanguageCode | null;
  rules: LanguageRules;
  findStandardWord: (word: string) => string | undefined;
  fillerPattern: RegExp;
  commandTerms: CommandTerms;
  quantityTerms: QuantityTerms;
  clockTimeRules: ClockTimeRule[];
  /** Matches each free or bound negation in words that are joined by spaces. */
  negationPattern: RegExp;
  /** Each pattern matches the members of one group that exclude each other: opposites, months or time units. */
  oppositePatterns: RegExp[];
  multiplePattern: RegExp;
  articles: Set<string>;
  /** Matches the article at the start or the end of one word. */
  attachedArticlePattern: RegExp;
}

const lexiconsByLanguage = new Map<LanguageCode | null, Lexicon>();

function createLexicon(languageCode: LanguageCode | null): Lexicon {
  const rules = getLanguageRules(languageCode);
  const quantityTerms = createQuantityTerms(languageCode, rules);
  const wordVariants = new Map(Object.entries(rules.wordVariants ?? {}));
  const regionalSpellings = languageCode === 'en' ? getAmericanByBritishSpelling() : null;
  return {
    languageCode,
    rules,
    findStandardWord: (word) => wordVariants.get(word) ?? regionalSpellings?.get(word)?.[0],
    fillerPattern: createFillerPattern(rules),
    commandTerms: createCommandTerms(rules),
    quantityTerms,
    clockTimeRules: createClockTimeRules(rules, quantityTerms),
    negationPattern: createNegationPattern(rules),
    oppositePatterns: createOppositePatterns(languageCode, rules),
    multiplePattern: createMultiplePattern(rules),
    articles: new Set(foldTermLists([rules.articles], rules)),
    attachedArticlePattern: createAttachedArticlePattern(rules),
  };
}

/** Builds the lexicon on the first use of its language. `languageTag` can name an unsupported language. */
export function getLexicon(languageTag: string): Lexicon {
  const languageCode = findLanguageCode(languageTag);
  const lexicon = lexiconsByLanguage.get(languageCode) ?? createLexicon(languageCode);
  lexiconsByLanguage.set(languageCode, lexicon);
  return lexicon;
}
