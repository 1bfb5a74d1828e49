import type {
  AudioActivationResult,
  AudioSessionListener,
  AudioSessionOptions,
  Tone,
} from '../../domain/speech/audioSession';
import { callWithTimeout } from '../timer/callWithTimeout';

import type { AudioDependencies } from './audioDependencies';
import type { BackgroundMicrophone } from './backgroundMicrophone';
import { createLoopPlayer } from './createLoopPlayer';
import { createMicrophoneService } from './createMicrophoneService';
import { createMicrophoneStream } from './createMicrophoneStream';
import { createTonePlayer } from './createTonePlayer';
import { watchRecognizerStartup, type RecognizerStartupWatcher } from './watchRecognizerStartup';

/** The players and the microphone of one activation. Calls of `load`, `start` and `release` must not overlap. */
export interface PlaybackController {
  load(): Promise<void>;
  /** Starts or resumes playback. Gives 'audio-unavailable' if `signal` aborts first. */
  start(signal: AbortSignal): Promise<AudioActivationResult>;
  pause(): void;
  release(): Promise<void>;
  beginListening(): void;
  endListening(): Promise<void>;
  playTone(tone: Tone): Promise<void>;
}

const FOCUS_RETURN_TIMEOUT_MS = 1500;

function createMicrophone(dependencies: AudioDependencies, options: AudioSessionOptions): BackgroundMicrophone | null {
  if (!options.usesMicrophone) return null;
  if (dependencies.platform.os === 'android') return createMicrophoneService(dependencies, options);
  return createMicrophoneStream(dependencies);
}

export function createPlaybackController(
  dependencies: AudioDependencies,
  options: AudioSessionOptions,
  listener: AudioSessionListener,
): PlaybackController {
  const { audioModule, platform, timer } = dependencies;
  const loopPlayer = createLoopPlayer(dependencies, options, handlePlaybackChange);
  const tonePlayer = createTonePlayer(dependencies);
  const microphone = createMicrophone(dependencies, options);
  // The state stays 'running' while Android's recognizer holds the audio focus, although `loopPlayer` is paused.
  let state: 'starting' | 'running' | 'paused' = 'paused';
  let recognizerStartup: RecognizerStartupWatcher | null = null;

  function handlePlaybackChange(isPlaying: boolean) {
    if (isPlaying) reportResume();
    else if (!recognizerStartup?.isStarting()) reportPause();
  }

  function reportPause() {
    if (state !== 'running') return;
    state = 'paused';
    listener.onPause();
  }

  function reportResume() {
    if (state !== 'paused') return;
    state = 'running';
    listener.onResume();
  }

  function stopWatchingRecognizer() {
    recognizerStartup?.stop();
    recognizerStartup = null;
  }

  async function acquireResources(signal: AbortSignal): Promise<AudioActivationResult> {
    const activation = await callWithTimeout(timer, () => audioModule.setIsAudioActiveAsync(true));
    if (activation === 'failed' || signal.aborted) return 'audio-unavailable';
    if (!(await loopPlayer.play()) || signal.aborted) return 'audio-unavailable';
    const isMicrophoneReady = microphone ? await microphone.acquire() : true;
    if (!loopPlayer.isPlaying() || signal.aborted) return 'audio-unavailable';
    return isMicrophoneReady ? 'active' : 'microphone-unavailable';
  }

  return {
    load: tonePlayer.load,

    async start(signal) {
      if (signal.aborted) return 'audio-unavailable';
      state = 'starting';
      const result = await acquireResources(signal);
      state = result === 'audio-unavailable' ? 'paused' : 'running';
      if (state === 'paused') microphone?.scheduleRelease();
      return result;
    },

    pause() {
      const wasPaused = state === 'paused' && !loopPlayer.isPlaying();
      state = 'paused';
      stopWatchingRecognizer();
      // After an interruption the player is left alone, so that the end of a call resumes it.
      if (!wasPaused) loopPlayer.pause();
      microphone?.scheduleRelease();
    },

    async release() {
      stopWatchingRecognizer();
      await microphone?.release();
      await tonePlayer.release();
      await loopPlayer.release();
    },

    beginListening() {
      stopWatchingRecognizer();
      if (platform.os === 'android') recognizerStartup = watchRecognizerStartup(dependencies);
    },

    async endListening() {
      stopWatchingRecognizer();
      if (state !== 'running') return;
      if (!(await loopPlayer.waitUntilPlaying(FOCUS_RETURN_TIMEOUT_MS))) reportPause();
    },

    async playTone(tone) {
      if (state !== 'running') return;
      // A tone would take the focus back from Android's recognizer, and expo-audio would then not resume `loopPlayer`.
      if (!loopPlayer.isPlaying() && !(await loopPlayer.waitUntilPlaying(FOCUS_RETURN_TIMEOUT_MS))) return;
      await tonePlayer.play(tone);
    },
  };
}
