const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Exponential backoff with equal jitter, so that a club's phones do not all retry at the same moment. */
export function getRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return (maxDelayMs * (1 + Math.random())) / 2;
}
