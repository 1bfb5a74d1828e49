import type { AudioSessionOptions } from '../../domain/speech/audioSession';
import { waitForDelay } from '../../domain/time/timer';
import { callWithTimeout } from '../timer/callWithTimeout';

import type { AudioDependencies } from './audioDependencies';
import type { BackgroundMicrophone } from './backgroundMicrophone';

// The service holds a wake lock.
const RELEASE_DELAY_MS = 10 * 60_000;
// The app becomes active shortly after the permission dialog has returned its result.
const FOREGROUND_DELAY_MS = 1000;
// The expo-notifications config plugin generates this resource.
const NOTIFICATION_ICON = { name: 'notification_icon', type: 'drawable' };
const NOTIFICATION_COLOR = '#0B6B5C';

/** Android gives a locked app microphone input only while it runs a foreground service of type `microphone`. */
export function createMicrophoneService(
  { appState, audioModule, backgroundService, timer }: AudioDependencies,
  { title, subtitle }: AudioSessionOptions,
): BackgroundMicrophone {
  let isRunning = false;
  let cancelRelease = () => {};

  /** On Android 14 and later, starting the service in the background or without the permission crashes the app. */
  async function canStartService(): Promise<boolean> {
    const permission = await callWithTimeout(timer, () => audioModule.getRecordingPermissionsAsync());
    if (permission === 'failed' || !permission.granted) return false;
    if (appState.currentState !== 'active') await waitForDelay(timer, FOREGROUND_DELAY_MS);
    return appState.currentState === 'active';
  }

  /** `backgroundService.start` resolves before the service runs, so this resolves when the task is entered. */
  function startService() {
    return new Promise<void>((resolve, reject) => {
      function runTask() {
        resolve();
        // The library stops the service when the task resolves.
        return new Promise<void>(() => {});
      }
      backgroundService
        .start(runTask, {
          taskName: 'PracticeSession',
          taskTitle: title,
          taskDesc: subtitle,
          taskIcon: NOTIFICATION_ICON,
          color: NOTIFICATION_COLOR,
          foregroundServiceType: ['mediaPlayback', 'microphone'],
        })
        .catch(reject);
    });
  }

  async function releaseService() {
    cancelRelease();
    isRunning = false;
    await callWithTimeout(timer, () => backgroundService.stop());
  }

  return {
    async acquire() {
      cancelRelease();
      if (isRunning) return true;
      if (!(await canStartService())) return false;
      isRunning = (await callWithTimeout(timer, startService)) !== 'failed';
      if (!isRunning) await releaseService();
      return isRunning;
    },

    scheduleRelease() {
      cancelRelease();
      cancelRelease = timer.scheduleCallback(releaseService, RELEASE_DELAY_MS);
    },

    release: releaseService,
  };
}
