import { getLexicon } from '../lexicon/getLexicon';
import { parseCardText, type CardTextOptions } from '../parseCardText';
import { applyRules } from '../text/foldText';
import { normalizeText, type NormalizedText } from '../text/normalizeText';

const MAX_CACHE_SIZE = 100;

const formsByCacheKey = new Map<string, readonly NormalizedText[]>();

/** Includes the speech text, because a learner may say all the synonyms, as the app does. */
function normalizeAcceptedForms(cardText: string, options: CardTextOptions): NormalizedText[] {
  const lexicon = getLexicon(options.language);
  const { acceptedForms, speechText } = parseCardText(cardText, options);
  const unmarkedForms = acceptedForms.map((form) => applyRules(form, lexicon.rules.unmarkedSpellingRules));
  return [...new Set([...acceptedForms, ...unmarkedForms, speechText])].map((form) => normalizeText(form, lexicon));
}

/** Caches the result, because each interim transcript of an item is compared with the same `cardText`. */
export function getNormalizedForms(cardText: string, options: CardTextOptions): readonly NormalizedText[] {
  const cacheKey = `${options.language} ${options.isTranslation} ${cardText}`;
  const forms = formsByCacheKey.get(cacheKey) ?? normalizeAcceptedForms(cardText, options);
  if (formsByCacheKey.size >= MAX_CACHE_SIZE) formsByCacheKey.clear();
  formsByCacheKey.set(cacheKey, forms);
  return forms;
}
