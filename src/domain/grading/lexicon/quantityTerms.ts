import type { LanguageCode } from '../../languages/languages';
import type { LanguageRules, TermList } from '../languages/languageRules';
import { METRIC_PREFIXES, SYMBOL_ABBREVIATIONS } from '../languages/sharedRules';
import { splitTerms } from '../text/termLists';

import { loadNumberWords, type TableEntry } from './generatedTables';
import { foldTermLists, indexTerms } from './termIndex';

export interface NumberWord {
  value: number;
  isOrdinal: boolean;
}

export interface QuantityTerms {
  numberWords: Map<string, NumberWord>;
  /** The word that is used for counting. */
  cardinalsByValue: Map<number, string>;
  /** The number words without the last letter, which inflection replaces. */
  valuesByNumberStem: Map<string, number>;
  numberConnectors: Set<string>;
  symbolsByName: Map<string, string>;
  symbolsByAbbreviation: Map<string, string>;
}

const MIN_STEM_LENGTH = 4;
const METRIC_UNITS = ['g', 'l', 'm'];

function listEntries(termListsByValue: Record<string, TermList> = {}, endings = ['']): TableEntry[] {
  return Object.entries(termListsByValue).flatMap(([value, termList]) =>
    splitTerms(termList).flatMap((term) => endings.map((ending): TableEntry => [term + ending, value])),
  );
}

function indexNumberWords(languageCode: LanguageCode | null, rules: LanguageRules): Map<string, NumberWord> {
  const generated = languageCode ? loadNumberWords(languageCode) : { cardinals: [], ordinals: [] };
  const ordinalEndings = rules.ordinalEndings ? splitTerms(rules.ordinalEndings) : [''];
  const ordinals = [...generated.ordinals, ...listEntries(rules.ordinals, ordinalEndings)];
  const cardinals = [...generated.cardinals, ...listEntries(rules.cardinals)];
  return indexTerms(
    [
      ...ordinals.map(([term, value]): [string, NumberWord] => [term, { value: Number(value), isOrdinal: true }]),
      ...cardinals.map(([term, value]): [string, NumberWord] => [term, { value: Number(value), isOrdinal: false }]),
    ],
    rules,
  );
}

function indexCardinalsByValue(numberWords: Map<string, NumberWord>): Map<number, string> {
  const cardinalsByValue = new Map<number, string>();
  numberWords.forEach(({ value, isOrdinal }, word) => {
    if (!isOrdinal && !cardinalsByValue.has(value)) cardinalsByValue.set(value, word);
  });
  return cardinalsByValue;
}

function indexNumberStems(numberWords: Map<string, NumberWord>): Map<string, number> {
  return new Map(
    [...numberWords].map(([word, { value }]) => [word.length > MIN_STEM_LENGTH ? word.slice(0, -1) : word, value]),
  );
}

function listUnitEntries(rules: LanguageRules): TableEntry[] {
  const units = listEntries(rules.units, ['', ...splitTerms(rules.unitEndings)]);
  const prefixes = listEntries({ ...METRIC_PREFIXES, ...rules.metricPrefixes });
  const prefixedUnits = units
    .filter(([, symbol]) => METRIC_UNITS.includes(symbol))
    .flatMap(([name, symbol]) =>
      prefixes.map(([prefix, prefixSymbol]): TableEntry => [prefix + name, prefixSymbol + symbol]),
    );
  return [...units, ...prefixedUnits];
}

export function createQuantityTerms(languageCode: LanguageCode | null, rules: LanguageRules): QuantityTerms {
  const numberWords = indexNumberWords(languageCode, rules);
  return {
    numberWords,
    cardinalsByValue: indexCardinalsByValue(numberWords),
    valuesByNumberStem: indexNumberStems(numberWords),
    numberConnectors: new Set(foldTermLists([rules.symbols?.['&'], rules.numberConnectors], rules)),
    symbolsByName: indexTerms([...listUnitEntries(rules), ...listEntries(rules.symbols)], rules),
    symbolsByAbbreviation: new Map(listEntries(SYMBOL_ABBREVIATIONS)),
  };
}
