import type { AudioMode } from 'expo-audio';

import type { AudioActivationResult, AudioSession } from '../../domain/speech/audioSession';
import { deleteRecognitionFiles } from '../speech/deleteRecognitionFiles';
import { callWithTimeout } from '../timer/callWithTimeout';

import type { AudioDependencies } from './audioDependencies';
import { createPlaybackController, type PlaybackController } from './createPlaybackController';

// expo-audio resets each omitted field, so both modes name every field.
const IDLE_AUDIO_MODE: AudioMode = {
  playsInSilentMode: true,
  shouldPlayInBackground: false,
  interruptionMode: 'mixWithOthers',
  allowsRecording: false,
  allowsBackgroundRecording: false,
  shouldRouteThroughEarpiece: false,
};

// Only an audio session that does not mix receives interruptions and lock-screen controls.
const SESSION_AUDIO_MODE: AudioMode = {
  ...IDLE_AUDIO_MODE,
  shouldPlayInBackground: true,
  interruptionMode: 'doNotMixPersistent',
};

export function createAudioSession(dependencies: AudioDependencies): AudioSession {
  const { audioModule, cacheDirectory, platform, timer } = dependencies;
  let activePlayback: PlaybackController | null = null;
  // A pause or a deactivation aborts every pending start.
  let startAbortController = new AbortController();
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** Operations run in order, because Android crashes an app that stops a foreground service while it is starting. */
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = result;
    return result;
  }

  async function setAudioMode(mode: AudioMode): Promise<boolean> {
    return (await callWithTimeout(timer, () => audioModule.setAudioModeAsync(mode))) !== 'failed';
  }

  /** Android has no silent switch, and each mode change there rewrites the system's speakerphone setting. */
  async function setIdleAudioMode() {
    if (platform.os === 'ios') await setAudioMode(IDLE_AUDIO_MODE);
  }

  async function startPlayback(
    playback: PlaybackController,
    usesMicrophone: boolean,
    signal: AbortSignal,
  ): Promise<AudioActivationResult> {
    if (!(await setAudioMode({ ...SESSION_AUDIO_MODE, allowsRecording: usesMicrophone }))) return 'audio-unavailable';
    await playback.load();
    return playback.start(signal);
  }

  function pausePlayback() {
    startAbortController.abort();
    startAbortController = new AbortController();
    activePlayback?.pause();
  }

  function deactivatePlayback(): Promise<void> {
    const playback = activePlayback;
    pausePlayback();
    activePlayback = null;
    return enqueueOperation(async () => {
      if (!playback) return;
      await playback.release();
      await callWithTimeout(timer, () => audioModule.setIsAudioActiveAsync(false));
      await setIdleAudioMode();
      await callWithTimeout(timer, () => deleteRecognitionFiles(cacheDirectory));
    });
  }

  return {
    async activate(options, listener) {
      void deactivatePlayback();
      const playback: PlaybackController = createPlaybackController(dependencies, options, {
        onPause: () => listener.onPause(),
        onResume() {
          // The player can resume between `deactivate` and its release.
          if (activePlayback === playback) listener.onResume();
        },
      });
      activePlayback = playback;
      const { signal } = startAbortController;
      const result = await enqueueOperation(() => startPlayback(playback, options.usesMicrophone, signal));
      if (result !== 'active' && activePlayback === playback) await deactivatePlayback();
      return result;
    },

    async resume() {
      const playback = activePlayback;
      const { signal } = startAbortController;
      return playback ? enqueueOperation(() => playback.start(signal)) : 'audio-unavailable';
    },

    pause: pausePlayback,
    deactivate: deactivatePlayback,
    beginListening: () => activePlayback?.beginListening(),
    endListening: async () => activePlayback?.endListening(),
    playTone: async (tone) => activePlayback?.playTone(tone),

    async enablePlayback() {
      if (!activePlayback) await enqueueOperation(setIdleAudioMode);
    },
  };
}
