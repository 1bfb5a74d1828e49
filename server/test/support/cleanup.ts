const cleanupCallbacks: (() => unknown)[] = [];

/** Runs `callback` after the current test, in reverse order of registration. */
export function registerCleanup(callback: () => unknown) {
  cleanupCallbacks.unshift(callback);
}

afterEach(async () => {
  for (const callback of cleanupCallbacks.splice(0)) await callback();
});
