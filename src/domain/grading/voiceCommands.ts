import { findLanguageCode } from '../languages/languageTags';

import { getLanguageRules } from './languages/getLanguageRules';
import type { VoiceCommand } from './languages/languageRules';
import { splitTerms } from './text/termLists';

export type { VoiceCommand };

/** Returns the main phrase of `command` for an on-screen hint. It is English if `language` is unsupported. */
export function getCommandPhrase(command: VoiceCommand, language: string): string {
  const [mainPhrase = ''] = splitTerms(getLanguageRules(findLanguageCode(language)).commands[command]);
  return mainPhrase;
}
