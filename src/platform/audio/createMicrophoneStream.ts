import type { AudioStream } from 'expo-audio';

import { callWithTimeout } from '../timer/callWithTimeout';

import type { AudioDependencies } from './audioDependencies';
import type { BackgroundMicrophone } from './backgroundMicrophone';

// The stream keeps the system's microphone indicator on.
const RELEASE_DELAY_MS = 2 * 60_000;
// A running stream emits about ten buffers a second.
const STALL_CHECK_INTERVAL_MS = 1000;
const STREAM_OPTIONS = { sampleRate: 16_000, channels: 1, encoding: 'int16' };

/** iOS refuses to start recording in the background, so this holds an input stream open and discards its buffers. */
export function createMicrophoneStream({ audioModule, timer }: AudioDependencies): BackgroundMicrophone {
  let stream: AudioStream | null = null;
  let isAcquired = false;
  let pendingCheck: Promise<boolean> | null = null;
  let handleBuffer = () => {};
  let cancelStallCheck = () => {};
  let cancelRelease = () => {};

  async function openStream() {
    const newStream = new audioModule.AudioModule.AudioStream(STREAM_OPTIONS);
    stream = newStream;
    newStream.addListener('audioStreamBuffer', () => handleBuffer());
    await newStream.start();
  }

  async function closeStream() {
    const oldStream = stream;
    stream = null;
    if (!oldStream) return;
    await callWithTimeout(timer, () => oldStream.stop());
    await callWithTimeout(timer, () => {
      oldStream.removeAllListeners('audioStreamBuffer');
      oldStream.release();
    });
  }

  /** A call or a route change stops the stream while `isStreaming` stays true. Only a buffer shows that it runs. */
  async function isStreamRunning(): Promise<boolean> {
    if (!stream) return false;
    const waitForBuffer = () => new Promise<void>((resolve) => (handleBuffer = resolve));
    return (await callWithTimeout(timer, waitForBuffer, STALL_CHECK_INTERVAL_MS)) !== 'failed';
  }

  async function restartStalledStream(): Promise<boolean> {
    if (await isStreamRunning()) return true;
    await closeStream();
    // Starting a stream activates the audio session, which would interrupt another app during a pause.
    if (!isAcquired) return false;
    const isOpen = (await callWithTimeout(timer, openStream)) !== 'failed';
    if (!isOpen) await closeStream();
    return isOpen;
  }

  async function checkStream(): Promise<boolean> {
    pendingCheck ??= restartStalledStream();
    const isRunning = await pendingCheck;
    pendingCheck = null;
    cancelStallCheck();
    if (isAcquired) cancelStallCheck = timer.scheduleCallback(checkStream, STALL_CHECK_INTERVAL_MS);
    return isRunning;
  }

  function setAcquired(value: boolean) {
    isAcquired = value;
    cancelStallCheck();
    cancelRelease();
  }

  async function releaseStream() {
    setAcquired(false);
    // The native `stop` does nothing while `start` is pending.
    await pendingCheck;
    await closeStream();
  }

  return {
    acquire() {
      setAcquired(true);
      return checkStream();
    },

    scheduleRelease() {
      setAcquired(false);
      cancelRelease = timer.scheduleCallback(releaseStream, RELEASE_DELAY_MS);
    },

    release: releaseStream,
  };
}
