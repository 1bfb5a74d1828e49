import * as fc from 'fast-check';

import { waitForDelay } from '../../../src/domain/time/timer';

const MAX_CALLBACK_WAIT_MS = 7000;
// More than one transaction takes on a connection without latency.
const MAX_MICROTASK_COUNT = 400;

/** A step waits for `trigger`, which can be a delay in ms, then for `microtaskCount` microtasks, and then acts. */
export function createStepsArbitrary(actions, maxStepCount) {
  const stepArbitrary = fc.record({
    trigger: fc.constantFrom('none', 'none', 'timer-callback', 'timer-callback', 100, 700, 2000, 30_000),
    microtaskCount: fc.oneof(fc.nat(10), fc.nat(MAX_MICROTASK_COUNT)),
    actionName: fc.constantFrom(...Object.keys(actions)),
  });
  return fc.noBias(fc.array(stepArbitrary, { maxLength: maxStepCount, size: 'max' }));
}

export async function runSteps(session, actions, steps) {
  const { timer } = session;
  const { scheduleCallback } = timer;
  let handleTimerCallback = () => {};
  timer.scheduleCallback = (callback, delayMs) =>
    scheduleCallback(() => {
      handleTimerCallback();
      callback();
    }, delayMs);

  function waitForTrigger(trigger) {
    if (trigger === 'none') return undefined;
    if (trigger !== 'timer-callback') return waitForDelay(timer, trigger);
    return new Promise((resolve) => {
      handleTimerCallback = resolve;
      scheduleCallback(resolve, MAX_CALLBACK_WAIT_MS);
    });
  }

  async function performSteps() {
    for (const { trigger, microtaskCount, actionName } of steps) {
      await waitForTrigger(trigger);
      for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();
      actions[actionName](session);
    }
  }

  let isSettled = false;
  async function advanceUntilSettled() {
    while (!isSettled) await timer.advanceTime(500);
  }

  await Promise.all([performSteps().finally(() => (isSettled = true)), advanceUntilSettled()]);
}
