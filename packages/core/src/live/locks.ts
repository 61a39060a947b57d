import type { Locks } from "./devices";

/** Locks for an app that runs as a single process. */
export function createProcessLocks(): Locks {
  const heldNames = new Set<string>();
  return {
    async tryAcquire(name) {
      if (heldNames.has(name)) return null;
      heldNames.add(name);
      return () => heldNames.delete(name);
    },
  };
}
