import type { AudioPlayer } from 'expo-audio';

import type { Tone } from '../../domain/speech/audioSession';
import { callWithTimeout } from '../timer/callWithTimeout';

import type { AudioDependencies } from './audioDependencies';

/** No method rejects: a session continues without its tones. */
interface TonePlayer {
  /** Loads every tone in advance, so that `play` starts without delay. */
  load(): Promise<void>;
  play(tone: Tone): Promise<void>;
  release(): Promise<void>;
}

const TONES: Tone[] = ['listening', 'correct', 'wrong'];
// The longest tone lasts 340 ms.
const TONE_TIMEOUT_MS = 1000;

export function createTonePlayer({ audioModule, sounds, timer }: AudioDependencies): TonePlayer {
  const playersByTone = new Map<Tone, AudioPlayer>();

  function playToEnd(player: AudioPlayer) {
    return new Promise<void>((resolve) => {
      player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
        if (didJustFinish) resolve();
      });
      player.play();
    });
  }

  function rewindPlayer(player: AudioPlayer) {
    player.removeAllListeners('playbackStatusUpdate');
    // Without the pause, Android plays a finished tone again after the seek.
    player.pause();
    return player.seekTo(0, 0, 0);
  }

  return {
    async load() {
      await callWithTimeout(timer, () => {
        for (const tone of TONES) {
          // Without `keepAudioSessionActive`, the end of a tone can deactivate the iOS audio session.
          playersByTone.set(tone, audioModule.createAudioPlayer(sounds[tone], { keepAudioSessionActive: true }));
        }
      });
    },

    async play(tone) {
      const player = playersByTone.get(tone);
      if (!player) return;
      await callWithTimeout(timer, () => playToEnd(player), TONE_TIMEOUT_MS);
      void callWithTimeout(timer, () => rewindPlayer(player));
    },

    async release() {
      const players = [...playersByTone.values()];
      playersByTone.clear();
      for (const player of players) await callWithTimeout(timer, () => player.release());
    },
  };
}
