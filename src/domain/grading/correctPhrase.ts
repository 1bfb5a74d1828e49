import { findLanguageCode } from '../languages/languageTags';

import { getLanguageRules } from './languages/getLanguageRules';

/** Returns the spoken "Correct", or null if `language` is unsupported. */
export function getCorrectPhrase(language: string): string | null {
  return getLanguageRules(findLanguageCode(language)).correctPhrase ?? null;
}
