import type { LanguageCode } from '../../languages/languages';
import { findLanguageCode } from '../../languages/languageTags';
import { getLanguageRules } from '../languages/getLanguageRules';
import type { LanguageRules } from '../languages/languageRules';
import { SHARED_FILLERS, SHARED_NEGATION_PREFIXES, SHARED_OPPOSITES } from '../languages/sharedRules';
import { createClockTimeRules, type ClockTimeRule } from '../quantities/clockTimes';
import { createAlternation, splitTerms } from '../text/termLists';

import { createCommandTerms, type CommandTerms } from './commandTerms';
import { getAmericanByBritishSpelling, loadMonthNames } from './generatedTables';
import { createQuantityTerms, type QuantityTerms } from './quantityTerms';
import { foldTermLists, foldTerms } from './termIndex';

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
  /** Each pattern matches the members of one group that exclude each other: opposites, or the months. */
  oppositePatterns: RegExp[];
  multiplePattern: RegExp;
  articles: Set<string>;
}

const lexiconsByLanguage = new Map<LanguageCode | null, Lexicon>();

function createFillerPattern(rules: LanguageRules): RegExp {
  const fillers = createAlternation([SHARED_FILLERS, rules.fillers].flatMap(splitTerms));
  const attachedFillers = createAlternation(rules.isUnspaced ? splitTerms(rules.fillers) : []);
  const separator = '[\\s,.!?…，、。،]';
  return new RegExp(`(?<=^|${separator})${fillers}(?:$|${separator}+)|${attachedFillers}${separator}*`, 'gi');
}

function createNegationPattern(rules: LanguageRules): RegExp {
  const words = createAlternation(foldTermLists([rules.negations], rules));
  const prefixes = createAlternation(foldTermLists([rules.negationPrefixes], rules));
  // A stem must follow, because "a", "in" and "de" are also words.
  const sharedPrefixes = `${createAlternation(splitTerms(SHARED_NEGATION_PREFIXES))}+(?=\\S{3})`;
  const affixes = createAlternation(foldTermLists([rules.negationAffixes], rules));
  return new RegExp(`(?<=^| )(?:${words}(?= |$)|${prefixes}+|${sharedPrefixes})|${affixes}`, 'g');
}

function createOppositePatterns(languageCode: LanguageCode | null, rules: LanguageRules): RegExp[] {
  const groups = foldTermLists([rules.opposites, SHARED_OPPOSITES], rules).map((group) => group.split('/'));
  const monthNames = foldTerms(languageCode ? loadMonthNames(languageCode) : [], rules);
  return [...groups, monthNames].map((terms) => new RegExp(createAlternation(terms), 'g'));
}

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
    multiplePattern: new RegExp(createAlternation(foldTermLists([rules.multiples], rules)), 'g'),
    articles: new Set(foldTermLists([rules.articles], rules)),
  };
}

/** Builds the lexicon on the first use of its language. `languageTag` can name an unsupported language. */
export function getLexicon(languageTag: string): Lexicon {
  const languageCode = findLanguageCode(languageTag);
  const lexicon = lexiconsByLanguage.get(languageCode) ?? createLexicon(languageCode);
  lexiconsByLanguage.set(languageCode, lexicon);
  return lexicon;
}
