import { getLexicon } from '../lexicon/getLexicon';
import { parseCardText, type CardTextOptions } from '../parseCardText';
import { applyRules } from '../text/foldText';
import { normalizeText, type NormalizedText } from '../text/normalizeText';

/** Includes the speech text, because a learner may say all the synonyms, as the app does. */
export function normalizeAcceptedForms(cardText: string, options: CardTextOptions): NormalizedText[] {
  const lexicon = getLexicon(options.language);
  const { acceptedForms, speechText } = parseCardText(cardText, options);
  const unmarkedForms = acceptedForms.map((form) => applyRules(form, lexicon.rules.unmarkedSpellingRules));
  return [...new Set([...acceptedForms, ...unmarkedForms, speechText])].map((form) => normalizeText(form, lexicon));
}
