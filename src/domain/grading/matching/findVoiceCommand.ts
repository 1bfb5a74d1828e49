import type { VoiceCommand } from '../languages/languageRules';
import type { Lexicon } from '../lexicon/getLexicon';
import type { NormalizedText } from '../text/normalizeText';

/** Returns the command that the whole of `response` is, with or without "please", in English or its own language. */
export function findVoiceCommand(response: NormalizedText, lexicon: Lexicon): VoiceCommand | undefined {
  const { commandsByKey, courtesyKeys } = lexicon.commandTerms;
  const keysWithoutCourtesy = courtesyKeys.map((courtesyKey) => response.writtenKey.replace(courtesyKey, ''));
  return [response.writtenKey, ...keysWithoutCourtesy]
    .map((key) => commandsByKey.get(key))
    .find((command) => command !== undefined);
}
