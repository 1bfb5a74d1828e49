import { UNIT_SYMBOL_PATTERN } from '../languages/sharedRules';
import type { Lexicon } from '../lexicon/getLexicon';

import { applyGenderEnding } from './applyGenderEnding';

/** Matches "2 tablets/day" and "72 beats / minute". */
const RATE_PATTERN = /\d [^\s/]+(?:\/| \/ \S+$)/;
/** Matches an empty string, a part of a formula, an acronym or a single letter. */
const NON_WORD_PATTERN = /^$|[\d=+^:]|^[A-Z]{2,}$|^[A-Za-z]$/;
const GENDER_SEPARATOR_PATTERN = /(?<=[a-zß])[*:_·](?=(?:in|innen|e)\b)/g;
const SPACED_SLASH_PATTERN = /(\S+) \/ (?=(\S+))/g;
const FIRST_OF_SEVERAL_WORDS_PATTERN = /^\S+(?= +\S)/;
const PUNCTUATED_WORD_PATTERN = /^([¿¡]*)(.*?)([.,!?。]*)$/;
const LEADING_HYPHEN_PATTERN = /^-/;

function isArticle(word: string, { articles }: Lexicon): boolean {
  return articles.has(word.toLowerCase());
}

/** Returns false for "mg/dl", "1/2", "x/y" and "TCP/IP", where the slash is a part of the answer. */
function areAlternatives(words: string[], lexicon: Lexicon): boolean {
  if (words.every((word) => isArticle(word, lexicon))) return true;
  return !words.some((word) => UNIT_SYMBOL_PATTERN.test(word) || NON_WORD_PATTERN.test(word));
}

function splitAtSpacedSlashes(text: string, lexicon: Lexicon): string[] {
  const lines = text.replace(SPACED_SLASH_PATTERN, (match, previousWord: string, nextWord: string) => {
    // "der / die" and "Lehrer / -in" are alternatives of one word.
    if (isArticle(previousWord, lexicon) || nextWord.startsWith('-')) return `${previousWord}/`;
    const words = isArticle(nextWord, lexicon) ? [previousWord] : [previousWord, nextWord];
    return areAlternatives(words, lexicon) ? `${previousWord}\n` : match;
  });
  return lines.split('\n');
}

/** Returns true if all `phrases` have several words, and begin with an article or with the same word. */
function areParallelPhrases(phrases: string[], lexicon: Lexicon): boolean {
  const firstWords = phrases.flatMap((phrase) => FIRST_OF_SEVERAL_WORDS_PATTERN.exec(phrase)?.[0] ?? []);
  if (firstWords.length < phrases.length) return false;
  return firstWords.every((word) => isArticle(word, lexicon)) || new Set(firstWords).size === 1;
}

/** Splits "car / automobile" and "der Arzt/die Ärztin", whose slashes separate whole phrases. */
export function splitAtPhraseSlashes(text: string, lexicon: Lexicon): string[] {
  if (!text.includes('/') || text.includes('=') || RATE_PATTERN.test(text)) return [text];
  return splitAtSpacedSlashes(text, lexicon).flatMap((phrase) => {
    const parts = phrase.split('/');
    return areParallelPhrases(parts, lexicon) ? parts : [phrase];
  });
}

function listWordAlternatives(word: string, lexicon: Lexicon, allowsSynonyms: boolean): string[] {
  const parts = word.split('/');
  const [baseWord = '', ...otherParts] = parts;
  if (parts.every((part) => isArticle(part, lexicon))) return parts;

  const inflectedWords = otherParts.flatMap(
    (part) => applyGenderEnding(baseWord, part.replace(LEADING_HYPHEN_PATTERN, ''), lexicon.rules) ?? [],
  );
  const hasEndings = inflectedWords.length > 0 || otherParts.some((part) => part.startsWith('-'));
  if (hasEndings && areAlternatives([baseWord], lexicon)) return [baseWord, ...inflectedWords];
  return allowsSynonyms && areAlternatives(parts, lexicon) ? parts : [word];
}

/**
 * Expands the slashes inside words. The alternatives are taken in parallel, so that "der/die Lehrer/in" gives
 * "der Lehrer" and "die Lehrerin" but not "die Lehrer".
 */
export function expandWordSlashes(text: string, lexicon: Lexicon, isTranslation: boolean): string[] {
  const slashedText = lexicon.rules.genderEndings ? text.replace(GENDER_SEPARATOR_PATTERN, '/') : text;
  if (!slashedText.includes('/')) return [text];
  // In a question-and-answer list, "distance/time" is one answer.
  const allowsSynonyms = isTranslation && !RATE_PATTERN.test(text);
  const alternativesByWord = slashedText.split(' ').map((punctuatedWord) => {
    const [, opening = '', word = '', closing = ''] = PUNCTUATED_WORD_PATTERN.exec(punctuatedWord) ?? [];
    return listWordAlternatives(word, lexicon, allowsSynonyms).map((alternative) => opening + alternative + closing);
  });
  const formCount = Math.max(...alternativesByWord.map((alternatives) => alternatives.length));
  return Array.from({ length: formCount }, (_, index) =>
    alternativesByWord.map((alternatives) => alternatives[index] ?? alternatives.at(-1)).join(' '),
  );
}
