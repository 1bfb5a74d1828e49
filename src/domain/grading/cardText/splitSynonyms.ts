import type { LanguageRules } from '../languages/languageRules';
import { splitTerms } from '../text/termLists';

const SEMICOLON_PATTERN = /[;；؛\n]| \| /;
const SEMICOLON_SENTENCE_PATTERN = /^[A-ZÀ-ÞА-Я][^;]* [^;.]*; [^;]* [^;]*\.$/;
/** The Greek question mark is a semicolon. */
const GREEK_QUESTION_PATTERN = /[ά-ώ];(?: \(.*\))?$/;
const COMMA_PATTERN = /(?<!\d),|,(?!\d)|[，、،]/;
const SENTENCE_PUNCTUATION_PATTERN = /[!?。！？؟।¿¡]|(?<!\.)\.["”“»]?$/;
const INFINITIVE_PATTERN = /^to /;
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
  const isSentence = SEMICOLON_SENTENCE_PATTERN.test(text) || GREEK_QUESTION_PATTERN.test(text);
  return isSentence ? [text] : splitText(text, SEMICOLON_PATTERN);
}

function isCapitalized(text: string): boolean {
  return text.charAt(0) !== text.charAt(0).toLowerCase();
}

function isClause(part: string, rules: LanguageRules): boolean {
  const isLong = rules.isUnspaced
    ? part.length > MAX_UNSPACED_SYNONYM_LENGTH
    : part.split(' ').length > MAX_SYNONYM_WORD_COUNT;
  const wordEnd = rules.isUnspaced ? '' : ' ';
  const hasOpener = splitTerms(rules.clauseOpeners).some(
    (opener) =>
      part.length > opener.length &&
      part
        .toLowerCase()
        .replace("'", ' ')
        .startsWith(opener + wordEnd),
  );
  return isLong || hasOpener;
}

/** Recognizes a sentence that has no final punctuation from the `parts` between its commas. */
function arePartsOfSentence(parts: string[], rules: LanguageRules): boolean {
  const [firstPart = '', ...otherParts] = parts;
  if (INFINITIVE_PATTERN.test(firstPart) && otherParts.some((part) => INFINITIVE_PATTERN.test(part))) return false;
  const courtesyWords = splitTerms(rules.courtesyWords);
  const courtesyCount = parts.filter((part) => courtesyWords.includes(part.toLowerCase())).length;
  const hasSentenceCase = isCapitalized(firstPart) && otherParts.some((part) => !isCapitalized(part));
  return (
    parts.some((part) => isClause(part, rules)) ||
    (courtesyCount > 0 && courtesyCount < parts.length) ||
    (hasSentenceCase && parts.some((part) => part.includes(' ')))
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
