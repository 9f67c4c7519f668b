const MIN_TAP_INTERVAL_MS = 300;

/** Returns a function that accepts a tap unless the last accepted one was under 300 ms before. */
export function createTapGuard(): (timeMs: number) => boolean {
  let lastAcceptedMs = -Infinity;
  return (timeMs) => {
    // The absolute value keeps a clock that was set back from blocking every tap.
    if (Math.abs(timeMs - lastAcceptedMs) < MIN_TAP_INTERVAL_MS) return false;
    lastAcceptedMs = timeMs;
    return true;
  };
}
