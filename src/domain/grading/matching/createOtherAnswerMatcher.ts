import { getNormalizedForms } from '../cardText/getNormalizedForms';
import { getLexicon } from '../lexicon/getLexicon';
import type { CardTextOptions } from '../parseCardText';
import { foldText } from '../text/foldText';
import type { NormalizedText } from '../text/normalizeText';

import { isExactMatch } from './isExactMatch';

const ANSWER_SEPARATOR = '\0';
const IN_WORD_PUNCTUATION_PATTERN = /[ '()/-]/g;
const DIGITS_PATTERN = /\d+/;
/** Bounds the time for a list in which thousands of answers contain every word of the response. */
const MAX_CANDIDATE_COUNT = 30;

/** Lists the words that an equal answer must contain. A number or a unit could be written in another way. */
function listRequiredWords({ tokens, writtenKey }: NormalizedText): string[] {
  return tokens.filter(({ kind, value }) => kind === 'word' && writtenKey.includes(value)).map(({ value }) => value);
}

/**
 * Returns a function that tells whether a response is exactly one of `otherAnswers`. Parsing them all would take
 * seconds, so the first call folds them as one string, and only the shortest that contain the response are parsed.
 */
export function createOtherAnswerMatcher(
  otherAnswers: readonly string[],
  options: CardTextOptions,
): (response: NormalizedText) => boolean {
  const lexicon = getLexicon(options.language);
  let foldedAnswers: string[] | undefined;

  function listCandidates(response: NormalizedText): string[] {
    foldedAnswers ??= foldText(otherAnswers.join(ANSWER_SEPARATOR), lexicon.rules)
      .replace(IN_WORD_PUNCTUATION_PATTERN, '')
      .split(ANSWER_SEPARATOR);
    const requiredWords = listRequiredWords(response);
    const digits = DIGITS_PATTERN.exec(response.text)?.[0] ?? '';
    return otherAnswers.filter((_, index) => {
      const foldedAnswer = foldedAnswers?.[index] ?? '';
      return (
        requiredWords.every((word) => foldedAnswer.includes(word)) &&
        (foldedAnswer.includes(digits) || !DIGITS_PATTERN.test(foldedAnswer))
      );
    });
  }

  return (response) =>
    listCandidates(response)
      .sort((first, second) => first.length - second.length)
      .slice(0, MAX_CANDIDATE_COUNT)
      .flatMap((answer) => getNormalizedForms(answer, options))
      .some((form) => isExactMatch(form, response, lexicon));
}
