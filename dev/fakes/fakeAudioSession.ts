import type { AudioSession, AudioSessionListener } from '../../src/domain/speech/audioSession';

import type { FakeContext } from './deviceConditions';

interface FakeAudioSession extends AudioSession {
  isActive(): boolean;
  /** A call, unplugged headphones, or Pause on the headset. */
  simulateInterruption(): void;
  simulateHeadsetPlay(): void;
}

export function createFakeAudioSession({ conditions, onOutput }: FakeContext): FakeAudioSession {
  let activeListener: AudioSessionListener | null = null;

  return {
    isActive: () => activeListener !== null,
    simulateInterruption: () => activeListener?.onPause(),
    simulateHeadsetPlay: () => activeListener?.onResume(),

    async activate(_options, listener) {
      if (conditions.audio === 'active') activeListener = listener;
      return conditions.audio;
    },
    async deactivate() {
      activeListener = null;
    },
    resume: async () => conditions.audio,
    playTone: async (tone) => onOutput({ kind: 'tone', text: tone }),

    // The simulated phone has no audio focus and no silent switch.
    pause: () => {},
    beginListening: () => {},
    endListening: async () => {},
    enablePlayback: async () => {},
  };
}
