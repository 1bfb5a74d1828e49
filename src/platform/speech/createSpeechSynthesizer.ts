import type * as Speech from 'expo-speech';

import type { SpeechSynthesizer, Utterance } from '../../domain/speech/speechSynthesizer';
import { waitForDelay, type Timer } from '../../domain/time/timer';
import { callWithTimeout } from '../timer/callWithTimeout';

import type { DevicePlatform } from './devicePlatform';
import { rankVoices } from './rankVoices';

interface SynthesizerDependencies {
  speechModule: Pick<typeof Speech, 'getAvailableVoicesAsync' | 'speak' | 'stop'>;
  platform: DevicePlatform;
  timer: Timer;
}

const VOICE_QUERY_ATTEMPT_COUNT = 3;
const VOICE_QUERY_RETRY_DELAY_MS = 300;
const START_TIMEOUT_MS = 5000;
const BASE_COMPLETION_TIMEOUT_MS = 4000;
const TIMEOUT_PER_LETTER_MS = 150;
const TIMEOUT_PER_SYLLABIC_CHARACTER_MS = 500;
const IOS_SLOWER_RATE_SCALE = 0.6;
const IOS_FASTER_RATE_SCALE = 0.3;

const SYLLABIC_CHARACTER_PATTERN = /[\p{N}\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/gu;
const TRAILING_SUBTAGS_PATTERN = /[-_].*/;

function calculateCompletionTimeoutMs({ text, rate }: Utterance): number {
  const syllabicCharacterCount = text.match(SYLLABIC_CHARACTER_PATTERN)?.length ?? 0;
  const letterCount = text.length - syllabicCharacterCount;
  const textTimeoutMs =
    letterCount * TIMEOUT_PER_LETTER_MS + syllabicCharacterCount * TIMEOUT_PER_SYLLABIC_CHARACTER_MS;
  return (BASE_COMPLETION_TIMEOUT_MS + textTimeoutMs) / rate;
}

function createSpeechOptions({ voice, rate }: Utterance, platform: DevicePlatform): Speech.SpeechOptions {
  if (platform.os === 'android') {
    // Android replaces a tag that has a region with the phone's language. `voice` selects the region.
    return { voice: voice.identifier, language: voice.locale.replace(TRAILING_SUBTAGS_PATTERN, ''), rate };
  }
  // Apple's rate scale is not linear, so 0.5 to 1.5 maps to 0.7 to 1.15.
  const rateScale = rate < 1 ? IOS_SLOWER_RATE_SCALE : IOS_FASTER_RATE_SCALE;
  return { voice: voice.identifier, language: voice.locale, rate: 1 + (rate - 1) * rateScale };
}

export function createSpeechSynthesizer({ speechModule, platform, timer }: SynthesizerDependencies): SpeechSynthesizer {
  let cancelCurrentUtterance = () => {};

  /** expo-speech calls no callback for most failures, so timeouts bound both the start and the completion. */
  function runUtterance(utterance: Utterance, signal: AbortSignal) {
    return new Promise<'completed' | 'failed'>((resolve) => {
      let isSettled = false;
      let cancelTimeout = timer.scheduleCallback(cancelUtterance, START_TIMEOUT_MS);

      function settleUtterance(result: 'completed' | 'failed') {
        isSettled = true;
        cancelTimeout();
        signal.removeEventListener('abort', cancelUtterance);
        resolve(result);
      }

      function cancelUtterance() {
        if (isSettled) return;
        settleUtterance('failed');
        void callWithTimeout(timer, () => speechModule.stop());
      }

      function handleStart() {
        if (isSettled) return;
        cancelTimeout();
        cancelTimeout = timer.scheduleCallback(cancelUtterance, calculateCompletionTimeoutMs(utterance));
      }

      cancelCurrentUtterance = cancelUtterance;
      signal.addEventListener('abort', cancelUtterance);
      speechModule.speak(utterance.text, {
        ...createSpeechOptions(utterance, platform),
        onStart: handleStart,
        onDone: () => settleUtterance('completed'),
        onStopped: () => settleUtterance('failed'),
        onError: () => settleUtterance('failed'),
      });
    });
  }

  return {
    async listVoices() {
      for (let attemptIndex = 0; attemptIndex < VOICE_QUERY_ATTEMPT_COUNT; attemptIndex += 1) {
        if (attemptIndex > 0) await waitForDelay(timer, VOICE_QUERY_RETRY_DELAY_MS);
        const nativeVoices = await callWithTimeout(timer, () => speechModule.getAvailableVoicesAsync());
        if (nativeVoices !== 'failed' && nativeVoices.length > 0) return rankVoices(nativeVoices);
      }
      return [];
    },

    async speakUtterance(utterance, signal) {
      signal.throwIfAborted();
      // The engines queue utterances, and a queued one would exceed START_TIMEOUT_MS.
      cancelCurrentUtterance();
      const result = await runUtterance(utterance, signal);
      signal.throwIfAborted();
      return result;
    },
  };
}
