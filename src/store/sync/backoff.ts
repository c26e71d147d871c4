const INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 30_000;

/** Doubles with each failure. The jitter keeps a school's phones from retrying in step. */
export function computeBackoffMs(failureCount: number, maxDelayMs = MAX_DELAY_MS): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, maxDelayMs);
  return delayMs * (0.5 + Math.random() / 2);
}
