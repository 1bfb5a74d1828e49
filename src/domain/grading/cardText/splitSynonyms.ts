import type { LanguageRules } from '../languages/languageRules';
import { foldTermLists, foldTerms } from '../lexicon/termIndex';

const SEMICOLON_PATTERN = /[;；؛\n]| \| /;
/** Matches one sentence of two clauses: "It is late; we must go." */
const SEMICOLON_SENTENCE_PATTERN = /^[A-ZÀ-ÞА-Я][^;]* [^;.!?]*; [^;]* [^;]*\.$/;
/** The Greek question mark is a semicolon. */
const GREEK_QUESTION_PATTERN = /[ά-ώ](?: (?:\(.*\))?)?;(?: \(.*\))?$/;
const SEMICOLON_AFTER_GREEK_QUESTION_PATTERN = /(?<=;);/;
/** Excludes a comma between two numbers: "1,5" and "July 4, 1776". */
const COMMA_PATTERN = /(?<!\d),|,(?! ?\d)|[，、،]/;
const SENTENCE_PUNCTUATION_PATTERN = /[!?;。！？؟।¿¡]|(?<!\.)\.["”“»]?$/;
const BRACKETED_TEXT_PATTERN = /[(（[].*?[)）\]]/g;
const MAX_SYNONYM_WORD_COUNT = 3;
const MAX_UNSPACED_SYNONYM_LENGTH = 5;

function splitText(text: string, separatorPattern: RegExp): string[] {
  return text
    .split(separatorPattern)
    .map((part) => part.trim())
    .filter((part) => part !== '');
}

export function splitAtSemicolons(text: string): string[] {
  if (GREEK_QUESTION_PATTERN.test(text)) return splitText(text, SEMICOLON_AFTER_GREEK_QUESTION_PATTERN);
  return SEMICOLON_SENTENCE_PATTERN.test(text) ? [text] : splitText(text, SEMICOLON_PATTERN);
}

function startsInLowercase(text: string): boolean {
  return text.charAt(0) !== text.charAt(0).toUpperCase();
}

function isLongPhrase(part: string, { isUnspaced }: LanguageRules): boolean {
  return isUnspaced ? part.length > MAX_UNSPACED_SYNONYM_LENGTH : part.split(' ').length > MAX_SYNONYM_WORD_COUNT;
}

function hasClause(foldedParts: string[], rules: LanguageRules): boolean {
  const wordSeparator = rules.isUnspaced ? '' : ' ';
  return foldTermLists([rules.clauseOpeners], rules).some((opener) =>
    foldedParts.some((part) => part !== opener && part.replace("'", ' ').startsWith(opener + wordSeparator)),
  );
}

/** Recognizes a sentence that has no final punctuation from the `parts` between its commas. */
function arePartsOfSentence(parts: string[], rules: LanguageRules): boolean {
  const foldedParts = foldTerms(parts, rules);
  const [firstPart = '', ...otherParts] = foldedParts;
  const courtesyWords = foldTermLists([rules.courtesyWords], rules);
  const isDictionaryEntry = startsInLowercase(parts[0] ?? '') || firstPart.startsWith('to ');
  const haveSameFirstWord = new Set(foldedParts.map((part) => part.split(' ')[0])).size === 1;

  if (isDictionaryEntry && haveSameFirstWord) return false;
  if (foldedParts.every((part) => courtesyWords.includes(part))) return false;
  if (hasClause(foldedParts, rules) || otherParts.some((part) => courtesyWords.includes(part))) return true;
  if (isDictionaryEntry) return parts.every((part) => isLongPhrase(part, rules));
  return (
    foldTermLists([rules.courtesyWords, rules.replyWords], rules).includes(firstPart) ||
    parts.some((part) => isLongPhrase(part, rules)) ||
    (parts.some(startsInLowercase) && parts.some((part) => part.includes(' ')))
  );
}

/** Splits "sad, sorrowful" but not "Guten Morgen, wie geht's?" or "1,5". */
export function splitAtCommas(text: string, rules: LanguageRules): string[] {
  const parts = splitText(text, COMMA_PATTERN);
  if (parts.length < 2) return [text];
  const bareParts = parts.map((part) => part.replace(BRACKETED_TEXT_PATTERN, '').trim());
  const isSentence = SENTENCE_PUNCTUATION_PATTERN.test(bareParts.join()) || arePartsOfSentence(bareParts, rules);
  return isSentence ? [text] : parts;
}
