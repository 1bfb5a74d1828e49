import { getNormalizedForms } from './cardText/getNormalizedForms';
import { getLexicon } from './lexicon/getLexicon';
import { isExactMatch } from './matching/isExactMatch';
import type { CardTextOptions } from './parseCardText';
import { listResponses, removeFillers, selectTranscripts } from './text/listResponses';
import type { NormalizedText } from './text/normalizeText';

interface ClassificationRequest extends CardTextOptions {
  expectedAnswers: readonly string[];
  /** The recognizer's interim alternatives, best first. Only the first three count. */
  transcripts: readonly string[];
}

function isPrefixMatch(form: NormalizedText, response: NormalizedText): boolean {
  return (
    form.writtenKey.startsWith(response.writtenKey) ||
    form.valueKeys.some((formKey) => response.valueKeys.some((responseKey) => formKey.startsWith(responseKey)))
  );
}

/**
 * Tells end-of-speech detection how long to wait: "exact" equals an accepted form, and "incomplete" is nothing yet,
 * only fillers, or the beginning of an accepted form.
 */
export function classifyTranscripts(request: ClassificationRequest): 'exact' | 'incomplete' | 'other' {
  const lexicon = getLexicon(request.language);
  const forms = request.expectedAnswers.flatMap((answer) => getNormalizedForms(answer, request));
  const transcripts = selectTranscripts(request.transcripts);
  const responses = transcripts.flatMap((transcript) => listResponses(transcript, lexicon));

  if (responses.some((response) => forms.some((form) => isExactMatch(form, response, lexicon)))) return 'exact';
  if (removeFillers(transcripts[0] ?? '', lexicon) === '') return 'incomplete';
  return responses.some((response) => forms.some((form) => isPrefixMatch(form, response))) ? 'incomplete' : 'other';
}
