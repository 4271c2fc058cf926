const BASE_DELAY_MS = 500;
const MAX_DELAY_MS = 30_000;

/** Returns the delay after `failureCount` consecutive failures: 0, 0.5 s, 1 s, 2 s, up to 30 s. */
export function getBackoffDelayMs(failureCount: number): number {
  return failureCount === 0 ? 0 : Math.min(BASE_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}
