import { LANGUAGE_CODES, LANGUAGES } from '../../src/domain/languages/languages';
import type { SpeechSynthesizer } from '../../src/domain/speech/speechSynthesizer';
import { waitForDelay } from '../../src/domain/time/timer';

import type { FakeContext } from './deviceConditions';

const UTTERANCE_DURATION_MS = 1000;
const VOICE_NAMES = ['Enhanced', 'Compact'];

export function createFakeSpeechSynthesizer({ conditions, timer, onOutput }: FakeContext): SpeechSynthesizer {
  return {
    listVoices: async () =>
      LANGUAGE_CODES.filter((code) => code !== conditions.missingVoice).flatMap((code) =>
        VOICE_NAMES.map((name) => ({ identifier: `${code}-${name}`, name, locale: LANGUAGES[code].defaultLocale })),
      ),

    async speakUtterance({ text, voice }, signal) {
      signal.throwIfAborted();
      if (conditions.synthesizer === 'failing') return 'failed';
      onOutput({ kind: 'speech', text, locale: voice.locale });
      await waitForDelay(timer, UTTERANCE_DURATION_MS, signal);
      return 'completed';
    },
  };
}
