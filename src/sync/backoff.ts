const INITIAL_DELAY_MS = 2_000;
const MAX_DELAY_MS = 120_000;

/**
 * Returns the delay after `failureCount` consecutive failures. `jitter`, from 0 to 1, selects a
 * point in the upper half of the exponential delay, so that phones do not all retry together.
 */
export function getRetryDelayMs(failureCount: number, jitter: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return (delayMs * (1 + jitter)) / 2;
}
