import type { LanguageRules } from '../languages/languageRules';

import { applyGenderEnding } from './applyGenderEnding';

/** Matches a pair of brackets, which can contain further pairs one level deep, and the word attached before it. */
const BRACKET_PATTERN =
  /([^\s()（）[\]]*)[(（[［【{]((?:[^()（）[\]［］【】{}]|[(（[][^()（）[\]]*[)）\]])*)[)）\]］】}]/g;
/** Matches content that no one would say as a part of the answer: a list, an abbreviation or a grammar label. */
const NOTE_PATTERN = /[,;:.+=/()（）[\]，、；]|^(?:[mfn]|nm|nf|pl|sg|adj|adv|vi|vt)$/;
const FORMULA_PATTERNS = {
  operatorBeforeExpression: /[=+*×^/√] ?\([^)]*[\d+*/=^-]/,
  operatorAfterBracket: /\) ?[=+*×^²³]|\) ?\/ ?[\d(]/,
  implicitProduct: /\)[\d(]|\d\(/,
  functionCall: /(?:^|\s)(?:[fghOP]|sin|cos|tan|log|ln|exp|sqrt)\(/,
};
/** Matches the brackets of "Rh(-)" and "AB (+)", whose sign belongs to the answer. */
const BRACKETED_SIGN_PATTERN = /(?<=\b[A-Z0][A-Za-z]?) ?\(([+−-])\)/g;
const OPENING_BRACKETS = '(（[';
const LEADING_HYPHEN_PATTERN = /^-/;

/** The brackets of "2(a + b)", "f(x)" and "Ca(OH)2" belong to the answer. */
export function isFormula(text: string): boolean {
  return Object.values(FORMULA_PATTERNS).some((pattern) => pattern.test(text));
}

/** Removes the brackets that can only be a note, so that the separators inside them split nothing. */
export function removeNotes(text: string): string {
  return text
    .replace(BRACKETED_SIGN_PATTERN, '$1')
    .replace(BRACKET_PATTERN, (match, attachedWord: string, content: string) => {
      const isEnding = attachedWord !== '' && content.length === 1;
      return NOTE_PATTERN.test(content) && !isEnding ? attachedWord : match;
    });
}

/** Lists `text` without its brackets, then with the content of each one alone, then with the content of all. */
export function expandBrackets(text: string, rules: LanguageRules): string[] {
  function includeContent(isIncluded: (offset: number) => boolean): string {
    return text.replace(BRACKET_PATTERN, (_, attachedWord: string, content: string, offset: number) => {
      const ending = content.replace(LEADING_HYPHEN_PATTERN, '');
      // "Hund (-e)" gives the plural, which is not the answer.
      if (!isIncluded(offset) || (attachedWord === '' && ending !== content)) return attachedWord;
      return applyGenderEnding(attachedWord, ending, rules) ?? attachedWord + ending;
    });
  }

  const offsets = [...text.matchAll(BRACKET_PATTERN)].map((match) => match.index);
  if (offsets.length === 0) return [text];
  // The endings of "ein(e) Lehrer(in)" must agree, so they are included only together.
  const separateOffsets = offsets.filter((offset) => OPENING_BRACKETS.includes(text.charAt(offset)));
  return [
    includeContent(() => false),
    ...separateOffsets.map((includedOffset) => includeContent((offset) => offset === includedOffset)),
    includeContent(() => true),
  ];
}
