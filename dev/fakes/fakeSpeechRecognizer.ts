import { getPrimarySubtag } from '../../src/domain/languages/languageTags';
import type {
  RecognitionListener,
  RecognitionRequest,
  SpeechRecognizer,
} from '../../src/domain/speech/speechRecognizer';

import type { FakeContext } from './deviceConditions';

const START_DELAY_MS = 50;
const SPEECH_INPUT_LEVEL = 1;

interface FakeSpeechRecognizer extends SpeechRecognizer {
  isListening(): boolean;
  /** Delivers `transcripts` now, or when listening next starts. */
  simulateSpeech(...transcripts: string[]): void;
}

export function createFakeSpeechRecognizer({ conditions, timer }: FakeContext): FakeSpeechRecognizer {
  let activeListener: RecognitionListener | null = null;
  let pendingTranscripts: string[] = [];

  function deliverTranscripts() {
    if (!activeListener || pendingTranscripts.length === 0) return;
    activeListener.onInputLevel(SPEECH_INPUT_LEVEL);
    activeListener.onTranscripts(pendingTranscripts);
    pendingTranscripts = [];
  }

  function beginCapture({ isOnline }: RecognitionRequest, listener: RecognitionListener) {
    if (conditions.recognitionFailure !== 'none') return listener.onFailure(conditions.recognitionFailure);
    if (conditions.recognitionSupport !== 'on-device' && !isOnline) return listener.onFailure('service-unavailable');
    activeListener = listener;
    listener.onReady();
    deliverTranscripts();
  }

  return {
    isListening: () => activeListener !== null,

    simulateSpeech(...transcripts) {
      pendingTranscripts = transcripts;
      deliverTranscripts();
    },

    requestPermission: async () => conditions.microphone === 'allowed',

    getSupport: async (locale) =>
      getPrimarySubtag(locale) === conditions.unrecognizedLanguage ? 'unavailable' : conditions.recognitionSupport,

    async downloadModel() {
      conditions.recognitionSupport = 'on-device';
      return 'installed';
    },

    startRecognition(request, listener) {
      const cancelStart = timer.scheduleCallback(() => beginCapture(request, listener), START_DELAY_MS);
      function endCapture() {
        cancelStart();
        if (activeListener === listener) activeListener = null;
      }
      return { stop: async () => endCapture(), abort: endCapture };
    },
  };
}
