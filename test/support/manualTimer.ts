import { setImmediate } from 'node:timers/promises';

import type { Clock } from '../../src/domain/time/clock';
import type { Timer } from '../../src/domain/time/timer';

export interface ManualTimer extends Timer, Clock {
  /** Runs, in order, each callback that is due within `durationMs` and the promise reactions that it starts. */
  advanceTime(durationMs: number): Promise<void>;
}

interface ScheduledCallback {
  dueTimeMs: number;
  callback: () => void;
}

export const START_TIME = new Date('2027-03-10T08:00:00+01:00');

/** A timer and clock that move only through `advanceTime`. It never calls `setTimeout`. */
export function createManualTimer(startTime = START_TIME): ManualTimer {
  const scheduledCallbacks = new Set<ScheduledCallback>();
  let currentTimeMs = startTime.getTime();

  function findNextCallback(endTimeMs: number) {
    return [...scheduledCallbacks]
      .sort((left, right) => left.dueTimeMs - right.dueTimeMs)
      .find(({ dueTimeMs }) => dueTimeMs <= endTimeMs);
  }

  return {
    getCurrentTime: () => new Date(currentTimeMs),

    scheduleCallback(callback, delayMs) {
      const scheduledCallback = { dueTimeMs: currentTimeMs + delayMs, callback };
      scheduledCallbacks.add(scheduledCallback);
      return () => void scheduledCallbacks.delete(scheduledCallback);
    },

    async advanceTime(durationMs) {
      const endTimeMs = currentTimeMs + durationMs;
      await setImmediate();
      for (let next = findNextCallback(endTimeMs); next; next = findNextCallback(endTimeMs)) {
        scheduledCallbacks.delete(next);
        currentTimeMs = next.dueTimeMs;
        next.callback();
        await setImmediate();
      }
      currentTimeMs = endTimeMs;
    },
  };
}
