import { createManualTimer } from '../manualTimer';

export const IOS = { os: 'ios' } as const;
export const ANDROID_12 = { os: 'android', apiLevel: 32 } as const;
export const ANDROID_13 = { os: 'android', apiLevel: 33 } as const;

afterEach(() => jest.restoreAllMocks());

/** Stops `setTimeout` from firing until the test ends, as on a locked Android phone, and returns a timer that fires. */
export function createLockedPhoneTimer() {
  jest.spyOn(globalThis, 'setTimeout').mockImplementation(() => 0);
  const timer = createManualTimer();

  return {
    ...timer,

    /** Advances the time by `durationMs`, then settles like `promise`, or resolves with 'pending'. */
    async awaitResult(promise, durationMs) {
      promise.catch(() => {});
      await timer.advanceTime(durationMs);
      return Promise.race([promise, Promise.resolve('pending')]);
    },
  };
}
