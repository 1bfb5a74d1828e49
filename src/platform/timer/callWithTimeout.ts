import { awaitWithTimeout, type Timer } from '../../domain/time/timer';

const DEFAULT_TIMEOUT_MS = 3000;

/** Resolves with the result of `nativeCall`, or with 'failed' if it throws, rejects or exceeds `timeoutMs`. */
export async function callWithTimeout<Value>(
  timer: Timer,
  nativeCall: () => Value | Promise<Value>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Value | 'failed'> {
  try {
    const result = await awaitWithTimeout<Value>(timer, Promise.resolve(nativeCall()), timeoutMs);
    return result === 'timeout' ? 'failed' : result;
  } catch {
    return 'failed';
  }
}
