import { createLockedPhoneTimer } from '../../../test/support/doubles/lockedPhone';

import { createWorkletTimer } from './createWorkletTimer';

/** `setTimeout` fires only if it is called inside `scheduleOnRuntime`. */
function createFixture() {
  const runtimeTimer = createLockedPhoneTimer();
  const workletTimer = createWorkletTimer({
    createWorkletRuntime: () => ({}),
    scheduleOnRN: (callback, ...parameters) => callback(...parameters),
    scheduleOnRuntime(_runtime, worklet, ...parameters) {
      jest.mocked(setTimeout).withImplementation(runtimeTimer.scheduleCallback, () => worklet(...parameters));
    },
  });
  return { runtimeTimer, workletTimer, callback: jest.fn() };
}

test.each([
  [5999, 0],
  [6000, 1],
  [60_000, 1],
])('after %i ms a callback with a delay of 6000 ms has run %i times', async (elapsedMs, expectedCallCount) => {
  const { runtimeTimer, workletTimer, callback } = createFixture();
  workletTimer.scheduleCallback(callback, 6000);

  await runtimeTimer.advanceTime(elapsedMs);

  expect(callback).toHaveBeenCalledTimes(expectedCallCount);
});

test('a cancellation affects only its own callback', async () => {
  const { runtimeTimer, workletTimer, callback } = createFixture();
  const cancelFirstCallback = workletTimer.scheduleCallback(() => callback('first'), 100);
  workletTimer.scheduleCallback(() => callback('second'), 100);

  cancelFirstCallback();
  await runtimeTimer.advanceTime(100);

  expect(callback.mock.calls).toEqual([['second']]);
});
