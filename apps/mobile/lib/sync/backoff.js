const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/**
 * Returns the delay before the next attempt. It doubles with each failure, and a random factor of
 * 0.5 to 1 keeps phones from returning to a restarted server all at once.
 */
export function getBackoffDelayMs(failureCount) {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (1 - Math.random() / 2);
}
