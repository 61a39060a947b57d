import type { Clock } from "./devices";

export const systemClock: Clock = {
  now: () => performance.now(),
  schedule(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

export class TimeoutError extends Error {}

/** Settles like `promise`, or rejects with TimeoutError after `timeoutMs`. */
export function withTimeout<T>(clock: Clock, timeoutMs: number, promise: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancel = clock.schedule(timeoutMs, () =>
      reject(new TimeoutError(`No result within timeoutMs=${timeoutMs}`)),
    );
    promise.then(resolve, reject).finally(cancel);
  });
}
