import type { Lexicon } from '../lexicon/getLexicon';

import { applyGenderEnding } from './applyGenderEnding';

const UNIT_PATTERN = /^(?:[kdcmµμn]?[glm]|mcg|[mµμ]?mol|meq|kcal|h|hr|min|s|sec|i[eu]|мг|мл|кг|км|ммоль|мин)[²³]?$/i;
const NON_WORD_PATTERN = /^$|[\d=+^:]|^[A-Z]{2,}$|^[A-Za-z]$/;
const GENDER_SEPARATOR_PATTERN = /(?<=[a-zß])[*:_·](?=(?:in|innen|e)\b)/g;
const SPACED_SLASH_PATTERN = /(\S+) \/ (?=(\S+))/g;
const PUNCTUATED_WORD_PATTERN = /^([¿¡]*)(.*?)([.,!?。]*)$/;
const LEADING_HYPHEN_PATTERN = /^-/;

function isArticle(word: string, { articles }: Lexicon): boolean {
  return articles.has(word.toLowerCase());
}

/** Returns false for "mg/dl", "1/2", "x/y" and "TCP/IP", where the slash is a part of the answer. */
function areAlternatives(words: string[], lexicon: Lexicon): boolean {
  if (words.every((word) => isArticle(word, lexicon))) return true;
  return !words.some((word) => UNIT_PATTERN.test(word) || NON_WORD_PATTERN.test(word));
}

/** Splits "car / automobile" and "der Arzt/die Ärztin", whose slashes separate whole phrases. */
export function splitAtPhraseSlashes(text: string, lexicon: Lexicon): string[] {
  if (!text.includes('/') || text.includes('=')) return [text];
  const markedText = text.replace(SPACED_SLASH_PATTERN, (match, previousWord: string, nextWord: string) => {
    if (isArticle(previousWord, lexicon) || nextWord.startsWith('-')) return `${previousWord}/`;
    const words = isArticle(nextWord, lexicon) ? [previousWord] : [previousWord, nextWord];
    return areAlternatives(words, lexicon) ? `${previousWord}\n` : match;
  });
  return markedText.split('\n').flatMap((phrase) => {
    const parts = phrase.split('/');
    const firstWords = parts.map((part) => part.slice(0, Math.max(part.trimEnd().indexOf(' '), 0)));
    const areParallel = firstWords.every((word) => isArticle(word, lexicon)) || new Set(firstWords).size === 1;
    return areParallel && !firstWords.includes('') ? parts : [phrase];
  });
}

function listWordAlternatives(word: string, lexicon: Lexicon, isTranslation: boolean): string[] {
  const parts = word.split('/');
  const [baseWord = '', ...otherParts] = parts;
  if (parts.every((part) => isArticle(part, lexicon))) return parts;

  const inflectedWords = otherParts.flatMap(
    (part) => applyGenderEnding(baseWord, part.replace(LEADING_HYPHEN_PATTERN, ''), lexicon.rules) ?? [],
  );
  const hasEndings = inflectedWords.length > 0 || otherParts.some((part) => part.startsWith('-'));
  if (hasEndings && areAlternatives([baseWord], lexicon)) return [baseWord, ...inflectedWords];
  // In a question-and-answer list, "distance/time" is one answer.
  return isTranslation && areAlternatives(parts, lexicon) ? parts : [word];
}

/**
 * Expands the slashes inside words. The alternatives are taken in parallel, so that "der/die Lehrer/in" gives
 * "der Lehrer" and "die Lehrerin" but not "die Lehrer".
 */
export function expandWordSlashes(text: string, lexicon: Lexicon, isTranslation: boolean): string[] {
  const slashedText = lexicon.rules.genderEndings ? text.replace(GENDER_SEPARATOR_PATTERN, '/') : text;
  if (!slashedText.includes('/')) return [text];
  const alternativesByWord = slashedText.split(' ').map((punctuatedWord) => {
    const [, opening = '', word = '', closing = ''] = PUNCTUATED_WORD_PATTERN.exec(punctuatedWord) ?? [];
    return listWordAlternatives(word, lexicon, isTranslation).map((alternative) => opening + alternative + closing);
  });
  const formCount = Math.max(...alternativesByWord.map((alternatives) => alternatives.length));
  return Array.from({ length: formCount }, (_, index) =>
    alternativesByWord.map((alternatives) => alternatives[index] ?? alternatives.at(-1)).join(' '),
  );
}
