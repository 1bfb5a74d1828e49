/** A timer that keeps firing on a locked Android phone, where `setTimeout` does not. */
export interface Timer {
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the call. */
  scheduleCallback(callback: () => void, delayMs: number): () => void;
}

/** Resolves after `delayMs`, or rejects with `signal.reason` as soon as `signal` aborts. */
export function waitForDelay(timer: Timer, delayMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    const cancelCallback = timer.scheduleCallback(() => {
      signal?.removeEventListener('abort', handleAbort);
      resolve();
    }, delayMs);
    function handleAbort() {
      cancelCallback();
      reject(signal?.reason);
    }
    signal?.addEventListener('abort', handleAbort, { once: true });
  });
}

/** Settles like `promise`, or resolves with 'timeout' if `promise` is still pending after `timeoutMs`. */
export function awaitWithTimeout<Value>(
  timer: Timer,
  promise: Promise<Value>,
  timeoutMs: number,
): Promise<Value | 'timeout'> {
  return new Promise((resolve, reject) => {
    const cancelCallback = timer.scheduleCallback(() => resolve('timeout'), timeoutMs);
    promise.finally(cancelCallback).then(resolve, reject);
  });
}
