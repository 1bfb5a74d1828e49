import { getNormalizedForms } from './cardText/getNormalizedForms';
import { getLexicon } from './lexicon/getLexicon';
import { createOtherAnswerMatcher } from './matching/createOtherAnswerMatcher';
import { findVoiceCommand } from './matching/findVoiceCommand';
import { isExactMatch } from './matching/isExactMatch';
import { isHomophone } from './matching/isHomophone';
import { isSimilarMatch } from './matching/isSimilarMatch';
import type { CardTextOptions } from './parseCardText';
import { listResponses, selectTranscripts } from './text/listResponses';
import type { VoiceCommand } from './voiceCommands';

export type GradeResult = 'CORRECT' | 'WRONG' | VoiceCommand;

interface GradeRequest extends CardTextOptions {
  /** The card text of every pair that has this prompt. */
  expectedAnswers: readonly string[];
  /** The card text of the rest of the list. Read only if a similar response is about to be accepted. */
  otherAnswers: readonly string[];
  /** The recognizer's alternatives, best first. Only the first three count. */
  transcripts: readonly string[];
}

export function gradeResponse(request: GradeRequest): GradeResult {
  const lexicon = getLexicon(request.language);
  const forms = request.expectedAnswers.flatMap((answer) => getNormalizedForms(answer, request));
  const responsesByRank = selectTranscripts(request.transcripts).map((transcript) =>
    listResponses(transcript, lexicon),
  );
  const responses = responsesByRank.flat();

  if (responses.some((response) => forms.some((form) => isExactMatch(form, response, lexicon)))) return 'CORRECT';
  if (responses.some((response) => forms.some((form) => isHomophone(form, response, lexicon)))) return 'CORRECT';

  const isOtherAnswer = createOtherAnswerMatcher(request.otherAnswers, request);
  for (const response of responses) {
    const command = findVoiceCommand(response, lexicon);
    // A stopped session cannot be resumed, so "stop" as a lower alternative of "top" must not end it.
    if (command === 'STOP' && !responsesByRank[0]?.includes(response)) continue;
    if (command) return command;
    if (isSimilarMatch(forms, response, lexicon) && !isOtherAnswer(response)) return 'CORRECT';
  }
  return 'WRONG';
}
