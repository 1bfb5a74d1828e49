import { createNativeEmitter } from './nativeEmitter';

const END_DELAY_MS = 20;
const DUPLICATE_END_DELAY_MS = 100;

const DEFAULT_BEHAVIOR = {
  locales: ['de-AT', 'de-DE', 'en-US', 'fr-FR'],
  onDeviceLocales: ['de-AT', 'de-DE', 'en-US'],
  /** 'resolve', 'reject' or 'hang'. */
  localeQuery: 'resolve',
  /** A status of the module, 'reject' or 'hang'. */
  downloadStatus: 'download_success',
  isRecognitionAvailable: true,
  isMicrophoneGranted: true,
  isSpeechGranted: true,
  startDelayMs: 50,
  /** The error code that replaces the `start` event. */
  startError: null,
  /** On iOS, `abort()` can run before the `start()` that preceded it. */
  startsAfterAbort: false,
  /** The alternatives of the final result that follows `stop()`. */
  finalTranscripts: null,
  stopError: null,
  endEventCount: 1,
};

/** A double of ExpoSpeechRecognitionModule, with the patch applied. */
export function createRecognitionModuleDouble(timer, platform, overrides = {}) {
  const behavior = { ...DEFAULT_BEHAVIOR, ...overrides };
  const emitter = createNativeEmitter();
  const requests = [];
  let isCapturing = false;
  let cancelStart = () => {};

  function emitResult(transcripts, isFinal = false) {
    emitter.emit('result', { isFinal, results: transcripts.map((transcript) => ({ transcript, confidence: 0 })) });
  }

  function endRequest() {
    timer.scheduleCallback(() => (isCapturing = false), END_DELAY_MS);
    for (let eventIndex = 0; eventIndex < behavior.endEventCount; eventIndex += 1) {
      timer.scheduleCallback(() => emitter.emit('end'), END_DELAY_MS + eventIndex * DUPLICATE_END_DELAY_MS);
    }
  }

  function failRequest(error) {
    emitter.emit('error', { error });
    endRequest();
  }

  function findStartError({ lang, requiresOnDeviceRecognition, androidIntentOptions }) {
    if (platform.os === 'android' && platform.apiLevel < 33) {
      return 'EXTRA_MASK_OFFENSIVE_WORDS' in androidIntentOptions ? 'audio-capture' : behavior.startError;
    }
    if (requiresOnDeviceRecognition && !behavior.onDeviceLocales.includes(lang)) {
      return platform.os === 'ios' ? 'service-not-allowed' : 'language-not-supported';
    }
    return behavior.startError;
  }

  function beginCapture() {
    isCapturing = true;
    emitter.emit('start');
  }

  return {
    ...emitter,
    behavior,
    requests,
    isCapturing: () => isCapturing,
    emitResult,
    endRequest,
    failRequest,

    start(options) {
      requests.push(options);
      const error = isCapturing ? 'busy' : findStartError(options);
      cancelStart = timer.scheduleCallback(() => (error ? failRequest(error) : beginCapture()), behavior.startDelayMs);
    },

    stop() {
      timer.scheduleCallback(() => {
        if (behavior.finalTranscripts) emitResult(behavior.finalTranscripts, true);
        if (behavior.stopError) emitter.emit('error', { error: behavior.stopError });
        endRequest();
      }, END_DELAY_MS);
    },

    abort() {
      if (!behavior.startsAfterAbort) cancelStart();
      timer.scheduleCallback(() => failRequest('aborted'), 0);
    },

    async getSupportedLocales() {
      if (behavior.localeQuery === 'reject') throw new Error('Failed to retrieve supported locales');
      if (behavior.localeQuery === 'hang') return new Promise(() => {});
      const { locales, onDeviceLocales } = behavior;
      return { locales, installedLocales: platform.os === 'ios' ? locales : onDeviceLocales };
    },

    async androidTriggerOfflineModelDownload({ locale }) {
      if (behavior.downloadStatus === 'reject') throw new Error('Failed to download the offline model');
      if (behavior.downloadStatus === 'hang') return new Promise(() => {});
      if (behavior.downloadStatus === 'download_success')
        behavior.onDeviceLocales = [...behavior.onDeviceLocales, locale];
      return { status: behavior.downloadStatus };
    },

    isRecognitionAvailable: () => behavior.isRecognitionAvailable,
    requestMicrophonePermissionsAsync: async () => ({ granted: behavior.isMicrophoneGranted }),
    requestPermissionsAsync: async () => ({ granted: behavior.isMicrophoneGranted && behavior.isSpeechGranted }),
  };
}
