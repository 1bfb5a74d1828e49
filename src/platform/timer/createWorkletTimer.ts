import type * as Worklets from 'react-native-worklets';

import type { Timer } from '../../domain/time/timer';

type WorkletsModule = Pick<typeof Worklets, 'createWorkletRuntime' | 'scheduleOnRN' | 'scheduleOnRuntime'>;

/**
 * React Native drives `setTimeout` from display frames, which stop on a locked Android phone.
 * A worklet runtime drives it from a thread of its own. Each call starts such a runtime, so call this once.
 */
export function createWorkletTimer({ createWorkletRuntime, scheduleOnRN, scheduleOnRuntime }: WorkletsModule): Timer {
  const runtime = createWorkletRuntime({ name: 'timer', enableNetworking: false });
  const callbacksById = new Map<number, () => void>();
  let lastCallbackId = 0;

  function runCallback(callbackId: number) {
    const callback = callbacksById.get(callbackId);
    callbacksById.delete(callbackId);
    callback?.();
  }

  const scheduleTimeout = (callbackId: number, delayMs: number) => {
    'worklet';
    setTimeout(() => scheduleOnRN(runCallback, callbackId), delayMs);
  };

  return {
    scheduleCallback(callback, delayMs) {
      lastCallbackId += 1;
      const callbackId = lastCallbackId;
      callbacksById.set(callbackId, callback);
      scheduleOnRuntime(runtime, scheduleTimeout, callbackId, delayMs);
      return () => void callbacksById.delete(callbackId);
    },
  };
}
