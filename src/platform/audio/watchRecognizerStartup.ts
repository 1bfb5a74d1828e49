import type { AudioDependencies } from './audioDependencies';

export interface RecognizerStartupWatcher {
  /** True from each start or restart of the recognizer until STARTUP_GRACE_PERIOD_MS after it is ready. */
  isStarting(): boolean;
  stop(): void;
}

const STARTUP_GRACE_PERIOD_MS = 1000;

/** Android's recognizer can take the audio focus as it starts. Only the timing tells that from an interruption. */
export function watchRecognizerStartup({ recognitionModule, timer }: AudioDependencies): RecognizerStartupWatcher {
  let isStarting = true;
  let cancelGracePeriod = () => {};

  const subscriptions = [
    // Android emits `audiostart` when the request is sent and `start` when the service is ready.
    recognitionModule.addListener('audiostart', () => {
      cancelGracePeriod();
      isStarting = true;
    }),
    recognitionModule.addListener('start', () => {
      cancelGracePeriod();
      cancelGracePeriod = timer.scheduleCallback(() => (isStarting = false), STARTUP_GRACE_PERIOD_MS);
    }),
  ];

  return {
    isStarting: () => isStarting,

    stop() {
      cancelGracePeriod();
      for (const subscription of subscriptions) subscription.remove();
    },
  };
}
