import type { Locks } from "@sayline/core/live";

/** Locks shared by all tabs of the origin. The browser releases those of a tab that closes. */
export const webLocks: Locks = {
  tryAcquire: (name) =>
    new Promise((resolve, reject) => {
      navigator.locks
        .request(name, { ifAvailable: true }, (lock) =>
          lock ? new Promise<void>((release) => resolve(() => release())) : resolve(null),
        )
        .catch(reject);
    }),
};
