import { ENGLISH_RULES } from '../languages/en';
import type { LanguageRules, VoiceCommand } from '../languages/languageRules';
import type { Lexicon } from '../lexicon/getLexicon';
import { foldTerms } from '../lexicon/termIndex';
import type { NormalizedText } from '../text/normalizeText';
import { splitTerms } from '../text/termLists';

const VOICE_COMMANDS: VoiceCommand[] = ['SKIP', 'REPEAT', 'PAUSE', 'STOP', 'DONT_KNOW', 'REGRADE'];
const PHRASE_SEPARATOR_PATTERN = /[ '-]/g;

function createPhraseKeys(phrases: string[], rules: LanguageRules): string[] {
  // Turkish rules fold the "I" and the "i" of an English phrase to different letters.
  const spellings = [...phrases, ...phrases.map((phrase) => phrase.toLowerCase())];
  return foldTerms(spellings, rules).map((phrase) => phrase.replace(PHRASE_SEPARATOR_PATTERN, ''));
}

/** Returns the command that the whole of `response` is, with or without "please", in English or its own language. */
export function findVoiceCommand({ writtenKey }: NormalizedText, { rules }: Lexicon): VoiceCommand | undefined {
  const courtesyKeys = createPhraseKeys([rules.courtesyWords, ENGLISH_RULES.courtesyWords].flatMap(splitTerms), rules);
  const responseKeys = [writtenKey, ...courtesyKeys.map((courtesyKey) => writtenKey.replace(courtesyKey, ''))];
  return VOICE_COMMANDS.find((command) => {
    const phrases = [rules.commands[command], ENGLISH_RULES.commands[command]].flatMap(splitTerms);
    return createPhraseKeys(phrases, rules).some((phraseKey) => responseKeys.includes(phraseKey));
  });
}
