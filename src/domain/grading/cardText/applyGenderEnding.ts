import type { LanguageRules } from '../languages/languageRules';
import { splitTerms } from '../text/termLists';

/** Returns "amiga" for "amigo" and "a", or null if `ending` is not a gender ending for `word`. */
export function applyGenderEnding(word: string, ending: string, rules: LanguageRules): string | null {
  for (const endingPair of splitTerms(rules.genderEndings)) {
    const [baseEnding = '', otherEnding] = endingPair.split('/');
    if (otherEnding === ending && word.length > baseEnding.length && word.endsWith(baseEnding)) {
      return word.slice(0, word.length - baseEnding.length) + ending;
    }
  }
  return null;
}
