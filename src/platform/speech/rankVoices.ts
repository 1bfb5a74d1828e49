import type { Voice as NativeVoice } from 'expo-speech';

import type { Voice } from '../../domain/speech/speechSynthesizer';

// expo-speech reports neither Android's network flag nor Apple's premium quality. Only the identifiers show them.
const GOOGLE_NETWORK_VOICE_PATTERN = /-network$/;
const GOOGLE_LOCAL_VOICE_PATTERN = /-local$/;
const GOOGLE_DEFAULT_VOICE_PATTERN = /-language$/;
const APPLE_PREMIUM_VOICE_PATTERN = /^com\.apple\.voice\.premium\./;
const APPLE_NOVELTY_VOICE_PATTERN = /^com\.apple\.(speech\.synthesis\.voice|eloquence)\./;

/** 0 is the best rank. */
function getVoiceRank({ identifier, quality }: NativeVoice): number {
  if (APPLE_NOVELTY_VOICE_PATTERN.test(identifier)) return 3;
  if (APPLE_PREMIUM_VOICE_PATTERN.test(identifier) || GOOGLE_LOCAL_VOICE_PATTERN.test(identifier)) return 0;
  if (quality === 'Enhanced' || GOOGLE_DEFAULT_VOICE_PATTERN.test(identifier)) return 1;
  return 2;
}

/** Returns the voices that need no network, best first. */
export function rankVoices(nativeVoices: NativeVoice[]): Voice[] {
  return (
    nativeVoices
      .filter(({ identifier }) => !GOOGLE_NETWORK_VOICE_PATTERN.test(identifier))
      // Android returns an unordered set, so the identifier keeps the default voice the same at each launch.
      .sort((left, right) => getVoiceRank(left) - getVoiceRank(right) || (left.identifier < right.identifier ? -1 : 1))
      .map(({ identifier, name, language }) => ({ identifier, name, locale: language }))
  );
}
