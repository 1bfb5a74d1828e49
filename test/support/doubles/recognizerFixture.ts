import { createSpeechRecognizer } from '../../../src/platform/speech/createSpeechRecognizer';

import { ANDROID_13, createLockedPhoneTimer } from './lockedPhone';
import { createRecognitionModuleDouble } from './recognitionModuleDouble';

/** The real recognizer over a module double that has `behavior`. */
export function createRecognizerFixture({ platform = ANDROID_13, ...behavior } = {}) {
  const timer = createLockedPhoneTimer();
  const recognitionModule = createRecognitionModuleDouble(timer, platform, behavior);
  const recognizer = createSpeechRecognizer({ recognitionModule, platform, timer });

  /** Starts a recognition and advances the time until a well-behaved module is capturing. */
  async function startListening(requestOverrides = {}) {
    const request = { locale: 'de-DE', isOnline: false, contextualPhrases: [], ...requestOverrides };
    const listener = { onReady: jest.fn(), onTranscripts: jest.fn(), onInputLevel: jest.fn(), onFailure: jest.fn() };
    const recognition = recognizer.startRecognition(request, listener);
    await timer.advanceTime(50);
    return { recognition, listener };
  }

  return { timer, recognitionModule, recognizer, startListening };
}
