import type { Timer } from '../../src/domain/time/timer';

import type { PreviewConditions } from './previewConditions';

const TICK_MS = 20;
const RATE_BY_SPEED = { normal: 1, slow: 0.25, fast: 10, frozen: 0 };

/** Typing is slower than speaking, so the timer stands still meanwhile. A required input is valid once it has text. */
function isTypingInPanel(): boolean {
  return document.activeElement?.matches('aside input:valid') ?? false;
}

/** A change of `conditions.timerSpeed` also applies to callbacks that are already scheduled. */
export function createPreviewTimer(conditions: PreviewConditions): Timer {
  return {
    scheduleCallback(callback, delayMs) {
      let remainingMs = delayMs;
      const intervalId = setInterval(() => {
        if (isTypingInPanel()) return;
        remainingMs -= TICK_MS * RATE_BY_SPEED[conditions.timerSpeed];
        if (remainingMs > 0) return;
        clearInterval(intervalId);
        callback();
      }, TICK_MS);
      return () => clearInterval(intervalId);
    },
  };
}
