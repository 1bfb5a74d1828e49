const START_DELAY_MS = 50;
const PHONE_LANGUAGE = 'en';
const LANGUAGE_SUBTAG_PATTERN = /^[a-z]{2,8}$/i;

const DEFAULT_BEHAVIOR = {
  voices: [{ identifier: 'de-de-x-deb-local', name: 'Anna', quality: 'Default', language: 'de-DE' }],
  /** One entry, 'reject', 'hang' or 'empty', for each voice query that fails before one succeeds. */
  voiceQueryFaults: [],
  callsOnStart: true,
  /** The callback that ends an utterance, or null for none. */
  finalCallback: 'onDone',
  callbackAfterStop: 'onStopped',
  utteranceDurationMs: 1000,
};

/** A double of expo-speech. */
export function createSpeechModuleDouble(timer, platform, overrides = {}) {
  const behavior = { ...DEFAULT_BEHAVIOR, ...overrides };
  const voiceQueryFaults = [...behavior.voiceQueryFaults];
  const utterances = [];

  function getSpokenLanguage(language) {
    return platform.os === 'android' && !LANGUAGE_SUBTAG_PATTERN.test(language) ? PHONE_LANGUAGE : language;
  }

  function finishUtterance(utterance) {
    if (!utterance.isSpeaking || !behavior.finalCallback) return;
    utterance.isSpeaking = false;
    utterance.options[behavior.finalCallback]();
  }

  return {
    utterances,

    async getAvailableVoicesAsync() {
      const fault = voiceQueryFaults.shift();
      if (fault === 'reject') throw new Error('Unable to get voices');
      if (fault === 'hang') return new Promise(() => {});
      return fault === 'empty' ? [] : behavior.voices;
    },

    speak(text, options) {
      const utterance = { text, options, spokenLanguage: getSpokenLanguage(options.language), isSpeaking: true };
      utterances.push(utterance);
      if (behavior.callsOnStart) timer.scheduleCallback(options.onStart, START_DELAY_MS);
      timer.scheduleCallback(() => finishUtterance(utterance), behavior.utteranceDurationMs);
    },

    async stop() {
      for (const utterance of utterances.filter(({ isSpeaking }) => isSpeaking)) {
        utterance.isSpeaking = false;
        timer.scheduleCallback(utterance.options[behavior.callbackAfterStop], 10);
      }
    },
  };
}
