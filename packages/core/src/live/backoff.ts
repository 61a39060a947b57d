const INITIAL_DELAY_MS = 500;

/** Exponential backoff with jitter, so that clients do not return together after a server restart. */
export function getBackoffMs(failureCount: number, maxDelayMs: number, random: number): number {
  const ceilingMs = Math.min(maxDelayMs, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return (ceilingMs * (1 + random)) / 2;
}
