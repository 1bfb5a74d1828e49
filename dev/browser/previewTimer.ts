import type { Timer } from '../../src/domain/time/timer';

import type { PreviewConditions } from './previewConditions';

const TICK_MS = 20;
const RATE_BY_SPEED = { normal: 1, slow: 0.25, fast: 10, frozen: 0 };

/** A change of `conditions.timerSpeed` also applies to callbacks that are already scheduled. */
export function createPreviewTimer(conditions: PreviewConditions): Timer {
  return {
    scheduleCallback(callback, delayMs) {
      let remainingMs = delayMs;
      const intervalId = setInterval(() => {
        remainingMs -= TICK_MS * RATE_BY_SPEED[conditions.timerSpeed];
        if (remainingMs > 0) return;
        clearInterval(intervalId);
        callback();
      }, TICK_MS);
      return () => clearInterval(intervalId);
    },
  };
}
