import type { LanguageCode } from '../../languages/languages';
import type { LanguageRules, TermList } from '../languages/languageRules';
import { SHARED_FILLERS, SHARED_NEGATION_PREFIXES, SHARED_OPPOSITES } from '../languages/sharedRules';
import { createAlternation, splitTerms } from '../text/termLists';

import { loadMonthNames } from './generatedTables';
import { foldTermLists, foldTerms } from './termIndex';

const FILLER_SEPARATOR_SOURCE = '[\\s,.!?…，、。،]';

function createFoldedAlternation(termList: TermList | undefined, rules: LanguageRules): string {
  return createAlternation(foldTermLists([termList], rules));
}

export function createFillerPattern(rules: LanguageRules): RegExp {
  const fillers = [SHARED_FILLERS, rules.fillers].flatMap(splitTerms);
  const openingFillers = [...fillers, ...splitTerms(rules.openingFillers)];
  const attachedFillers = rules.isUnspaced ? splitTerms(rules.fillers) : [];
  const wordEnd = `(?:$|${FILLER_SEPARATOR_SOURCE}+)`;
  const openingSource = `^(?:${createAlternation(openingFillers)}${wordEnd})+`;
  const wordSource = `(?<=${FILLER_SEPARATOR_SOURCE})${createAlternation(fillers)}${wordEnd}`;
  const attachedSource = `${createAlternation(attachedFillers)}${FILLER_SEPARATOR_SOURCE}*`;
  return new RegExp(`${openingSource}|${wordSource}|${attachedSource}`, 'gi');
}

export function createNegationPattern(rules: LanguageRules): RegExp {
  const proclitics = createFoldedAlternation(rules.proclitics, rules);
  const words = createFoldedAlternation(rules.negations, rules);
  const prefixes = createFoldedAlternation(rules.negationPrefixes, rules);
  // A stem must follow, because "a", "in" and "de" are also words.
  const sharedPrefixes = `${createAlternation(splitTerms(SHARED_NEGATION_PREFIXES))}+(?=\\S{3})`;
  const affixes = createFoldedAlternation(rules.negationAffixes, rules);
  return new RegExp(`(?<=^| )${proclitics}{0,2}(?:${words}(?= |$)|${prefixes}+|${sharedPrefixes})|${affixes}`, 'g');
}

export function createAttachedArticlePattern(rules: LanguageRules): RegExp {
  const proclitics = createFoldedAlternation(rules.proclitics, rules);
  const prefixes = createFoldedAlternation(rules.articlePrefixes, rules);
  const suffixes = createFoldedAlternation(rules.articleSuffixes, rules);
  // Up to two match, because a noun can itself end like an article: Swedish "paket" and "paketet".
  return new RegExp(`^${proclitics}{0,2}${prefixes}{1,2}|${suffixes}{1,2}$`);
}

export function createOppositePatterns(languageCode: LanguageCode | null, rules: LanguageRules): RegExp[] {
  const groups = foldTermLists([rules.opposites, SHARED_OPPOSITES], rules).map((group) => group.split('/'));
  const monthNames = foldTerms(languageCode ? loadMonthNames(languageCode) : [], rules);
  const timeUnitStems = foldTermLists([rules.timeUnitStems], rules);
  return [...groups, monthNames, timeUnitStems].map((terms) => new RegExp(createAlternation(terms), 'g'));
}

export function createMultiplePattern(rules: LanguageRules): RegExp {
  return new RegExp(createFoldedAlternation(rules.multiples, rules), 'g');
}
