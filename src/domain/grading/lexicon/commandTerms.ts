import { ENGLISH_RULES } from '../languages/en';
import type { LanguageRules, TermList, VoiceCommand } from '../languages/languageRules';
import { splitTerms } from '../text/termLists';

import { createTermKeys } from './termIndex';

/** The phrases of one language and of English, folded and without spaces. */
export interface CommandTerms {
  commandsByKey: Map<string, VoiceCommand>;
  courtesyKeys: string[];
}

const VOICE_COMMANDS: VoiceCommand[] = ['SKIP', 'REPEAT', 'PAUSE', 'STOP', 'DONT_KNOW', 'REGRADE'];

function createPhraseKeys(termLists: (TermList | undefined)[], rules: LanguageRules): string[] {
  const phrases = termLists.flatMap(splitTerms);
  // Turkish rules fold the "I" and the "i" of an English phrase to different letters.
  return createTermKeys([...phrases, ...phrases.map((phrase) => phrase.toLowerCase())], rules);
}

export function createCommandTerms(rules: LanguageRules): CommandTerms {
  const commandsByKey = new Map<string, VoiceCommand>();
  for (const command of VOICE_COMMANDS) {
    const keys = createPhraseKeys([rules.commands[command], ENGLISH_RULES.commands[command]], rules);
    for (const key of keys) commandsByKey.set(key, command);
  }
  return { commandsByKey, courtesyKeys: createPhraseKeys([rules.courtesyWords, ENGLISH_RULES.courtesyWords], rules) };
}
