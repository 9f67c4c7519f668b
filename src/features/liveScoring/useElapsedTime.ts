import { useEffect, useState } from 'react';

/** Milliseconds since the ISO time `since`, refreshed every `intervalMs`. */
export function useElapsedTime(since: string, intervalMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return Math.max(0, nowMs - Date.parse(since));
}
