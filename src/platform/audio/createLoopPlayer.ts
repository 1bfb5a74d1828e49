import type { AudioPlayer } from 'expo-audio';

import type { AudioSessionOptions } from '../../domain/speech/audioSession';
import { awaitWithTimeout } from '../../domain/time/timer';
import { callWithTimeout } from '../timer/callWithTimeout';

import type { AudioDependencies } from './audioDependencies';

/** No method throws or rejects. */
interface LoopPlayer {
  isPlaying(): boolean;
  /** Returns whether playback has started. A refused audio focus raises no error. */
  play(): Promise<boolean>;
  /** On Android this also cancels the automatic resume after a call. */
  pause(): void;
  waitUntilPlaying(timeoutMs: number): Promise<boolean>;
  release(): Promise<void>;
}

const PLAY_TIMEOUT_MS = 3000;
// iOS can pause the player without a status event.
const POLL_INTERVAL_MS = 500;

/**
 * Loops silence, which keeps the process running and shows the lock-screen controls. expo-audio pauses this player for
 * calls, other apps, unplugged headphones and the headset button, so `onChange` reports all of those.
 */
export function createLoopPlayer(
  { artwork, audioModule, sounds, timer }: AudioDependencies,
  { title, subtitle }: AudioSessionOptions,
  onChange: (isPlaying: boolean) => void,
): LoopPlayer {
  const playbackWaiters = new Set<() => void>();
  let player: AudioPlayer | null = null;
  let isPlaying = false;
  let cancelPoll = () => {};

  function openPlayer(): AudioPlayer {
    player = audioModule.createAudioPlayer(sounds.silence, { keepAudioSessionActive: true });
    player.loop = true;
    player.addListener('playbackStatusUpdate', (status) => {
      if (status.playing !== isPlaying) refreshStatus();
    });
    const metadata = { title, artist: subtitle, artworkUrl: artwork.localUri ?? undefined };
    player.setActiveForLockScreen(true, metadata, { isLiveStream: true });
    return player;
  }

  function resolveWaiters() {
    for (const resolveWaiter of playbackWaiters) resolveWaiter();
    playbackWaiters.clear();
  }

  /** Reads `currentStatus`, because a queued event can describe the state before the last `play` or `pause` call. */
  function refreshStatus() {
    if (!player) return;
    const wasPlaying = isPlaying;
    // The third status, iOS's wait for data, is neither a start nor a pause.
    const { timeControlStatus } = player.currentStatus;
    if (timeControlStatus === 'playing') isPlaying = true;
    if (timeControlStatus === 'paused') isPlaying = false;

    cancelPoll();
    if (isPlaying) {
      cancelPoll = timer.scheduleCallback(refreshStatus, POLL_INTERVAL_MS);
      resolveWaiters();
    }
    if (isPlaying !== wasPlaying) onChange(isPlaying);
  }

  async function waitUntilPlaying(timeoutMs: number): Promise<boolean> {
    const playback = new Promise<void>((resolve) => playbackWaiters.add(resolve));
    await callWithTimeout(timer, refreshStatus);
    await awaitWithTimeout(timer, playback, timeoutMs);
    return isPlaying;
  }

  return {
    isPlaying: () => isPlaying,
    waitUntilPlaying,

    async play() {
      try {
        (player ?? openPlayer()).play();
      } catch {
        return false;
      }
      return waitUntilPlaying(PLAY_TIMEOUT_MS);
    },

    pause() {
      void callWithTimeout(timer, () => {
        player?.pause();
        refreshStatus();
      });
      resolveWaiters();
    },

    async release() {
      const oldPlayer = player;
      player = null;
      isPlaying = false;
      cancelPoll();
      if (!oldPlayer) return;
      await callWithTimeout(timer, () => oldPlayer.removeAllListeners('playbackStatusUpdate'));
      await callWithTimeout(timer, () => oldPlayer.clearLockScreenControls());
      await callWithTimeout(timer, () => oldPlayer.release());
    },
  };
}
