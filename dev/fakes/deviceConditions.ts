import type { RecognitionFailure, RecognitionSupport } from '../../src/domain/speech/speechRecognizer';
import type { Timer } from '../../src/domain/time/timer';

import type { FakePurchaseOutcome } from './fakePurchaseService';

/** What the simulated phone does. The fakes read it on each call. */
export interface DeviceConditions {
  microphone: 'allowed' | 'denied';
  camera: 'requestable' | 'granted' | 'denied' | 'crashing';
  notifications: 'allowed' | 'denied';
  /** A language code, or 'none'. */
  missingVoice: string;
  synthesizer: 'working' | 'failing';
  recognitionSupport: RecognitionSupport;
  /** A language code, or 'none'. */
  unrecognizedLanguage: string;
  recognitionFailure: RecognitionFailure | 'none';
  audio: 'active' | 'audio-unavailable' | 'microphone-unavailable';
  storage: 'working' | 'full' | 'unreadable';
  purchaseOutcome: FakePurchaseOutcome;
}

export const DEFAULT_CONDITIONS: DeviceConditions = {
  microphone: 'allowed',
  camera: 'requestable',
  notifications: 'allowed',
  missingVoice: 'none',
  synthesizer: 'working',
  recognitionSupport: 'on-device',
  unrecognizedLanguage: 'none',
  recognitionFailure: 'none',
  audio: 'active',
  storage: 'working',
  purchaseOutcome: 'paid',
};

/** Something that the simulated phone would play or show outside the app. */
export interface DeviceOutput {
  kind: 'speech' | 'tone' | 'reminder';
  text: string;
  /** The locale of the voice. */
  locale?: string;
}

export interface FakeContext {
  conditions: DeviceConditions;
  timer: Timer;
  onOutput(output: DeviceOutput): void;
}
