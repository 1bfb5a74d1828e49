import type {
  ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionErrorEvent,
  ExpoSpeechRecognitionOptions,
  ExpoSpeechRecognitionResultEvent,
} from 'expo-speech-recognition';

import type { RecognitionFailure } from '../../domain/speech/speechRecognizer';
import { callWithTimeout } from '../timer/callWithTimeout';

import type { RecognizerDependencies } from './recognizerDependencies';

/** 'ended-prematurely' is an end within MIN_CAPTURE_DURATION_MS without a result. iOS can drop the error event. */
type NativeRequestOutcome = 'ended' | 'ended-prematurely' | RecognitionFailure;

interface NativeRequestListener {
  onStart(): void;
  onSegment(alternatives: string[], isFinal: boolean): void;
  onInputLevel(level: number): void;
}

/** One cycle of the native module, from `start()` to its `end` event. */
export interface NativeRequest {
  /** Resolves after the last listener call. */
  outcome: Promise<NativeRequestOutcome>;
  /** Resolves when the module can take the next request. */
  idle: Promise<void>;
  stop(): void;
  abort(): void;
}

const START_TIMEOUT_MS = 3000;
const MIN_CAPTURE_DURATION_MS = 1000;
const FINAL_RESULT_TIMEOUT_MS = 1000;
const END_TIMEOUT_MS = 1500;
// Events carry no request ID. This delay keeps a duplicate `end` or a late error from reaching the next request.
const IDLE_DELAY_MS = 300;
const MIN_VOLUME = -2;
const MAX_VOLUME = 10;

function classifyError(errorCode: ExpoSpeechRecognitionErrorCode, hasStarted: boolean): RecognitionFailure {
  switch (errorCode) {
    case 'interrupted':
      return 'interrupted';
    case 'audio-capture':
      return 'microphone-unavailable';
    case 'not-allowed':
      // The module checks the permissions before `start`, so a later refusal is the service's own.
      return hasStarted ? 'service-unavailable' : 'permission-denied';
    case 'service-not-allowed':
    case 'language-not-supported':
      return 'service-unavailable';
    default:
      return 'transient';
  }
}

export function startNativeRequest(
  { recognitionModule, timer }: RecognizerDependencies,
  options: ExpoSpeechRecognitionOptions,
  listener: NativeRequestListener,
): NativeRequest {
  let phase: 'starting' | 'capturing' | 'stopping' | 'aborting' | 'ended' = 'starting';
  let hasStarted = false;
  let isPremature = true;
  let isStopRequested = false;
  let cancelDeadline = () => {};
  let resolveOutcome: (outcome: NativeRequestOutcome) => void;
  let resolveIdle: () => void;
  const outcome = new Promise<NativeRequestOutcome>((resolve) => (resolveOutcome = resolve));
  const idle = new Promise<void>((resolve) => (resolveIdle = resolve));

  /** Each phase has one deadline, which replaces that of the previous phase. */
  function setDeadline(callback: () => void, delayMs: number) {
    cancelDeadline();
    cancelDeadline = timer.scheduleCallback(callback, delayMs);
  }

  function stopRequest() {
    // A request that is still starting stops at its `start` event, so that a dead microphone is not taken for silence.
    isStopRequested = true;
    if (phase !== 'capturing') return;
    phase = 'stopping';
    setDeadline(() => abortRequest('ended'), FINAL_RESULT_TIMEOUT_MS);
    void callWithTimeout(timer, () => recognitionModule.stop());
  }

  function abortRequest(abortOutcome: NativeRequestOutcome) {
    resolveOutcome(abortOutcome);
    if (phase === 'aborting' || phase === 'ended') return;
    phase = 'aborting';
    setDeadline(handleEnd, END_TIMEOUT_MS);
    void callWithTimeout(timer, () => recognitionModule.abort());
  }

  function handleStart() {
    if (phase !== 'starting') return;
    phase = 'capturing';
    hasStarted = true;
    setDeadline(() => (isPremature = false), MIN_CAPTURE_DURATION_MS);
    if (isStopRequested) stopRequest();
    else listener.onStart();
  }

  function handleResult({ results, isFinal }: ExpoSpeechRecognitionResultEvent) {
    if (phase !== 'capturing' && phase !== 'stopping') return;
    const alternatives = results.map(({ transcript }) => transcript.trim()).filter((transcript) => transcript !== '');
    if (alternatives.length > 0) isPremature = false;
    listener.onSegment(alternatives, isFinal);
  }

  function handleVolumeChange({ value }: { value: number }) {
    if (phase !== 'capturing') return;
    const level = (value - MIN_VOLUME) / (MAX_VOLUME - MIN_VOLUME);
    listener.onInputLevel(Math.min(Math.max(level, 0), 1));
  }

  function handleError({ error }: ExpoSpeechRecognitionErrorEvent) {
    if (error === 'aborted') return;
    // Android's continuous mode answers `stop()` with 'client' instead of a final result.
    const isNormalEnd =
      error === 'no-speech' || error === 'speech-timeout' || (error === 'client' && phase === 'stopping');
    abortRequest(isNormalEnd ? getEndOutcome() : classifyError(error, hasStarted));
  }

  function handleEnd() {
    // An `end` that precedes both `start` and an error belongs to the previous request.
    if (phase === 'starting' || phase === 'ended') return;
    if (phase === 'stopping') resolveOutcome('ended');
    phase = 'ended';
    setDeadline(releaseRequest, IDLE_DELAY_MS);
  }

  function getEndOutcome(): NativeRequestOutcome {
    return isPremature && phase !== 'stopping' ? 'ended-prematurely' : 'ended';
  }

  function releaseRequest() {
    for (const subscription of subscriptions) subscription.remove();
    resolveOutcome(getEndOutcome());
    resolveIdle();
  }

  const subscriptions = [
    recognitionModule.addListener('start', handleStart),
    recognitionModule.addListener('result', handleResult),
    recognitionModule.addListener('volumechange', handleVolumeChange),
    recognitionModule.addListener('error', handleError),
    recognitionModule.addListener('end', handleEnd),
  ];
  setDeadline(() => abortRequest('transient'), START_TIMEOUT_MS);
  void callWithTimeout(timer, () => recognitionModule.start(options));

  return { outcome, idle, stop: stopRequest, abort: () => abortRequest('ended') };
}
