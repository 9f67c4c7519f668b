import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useEffect, useState } from 'react';

/** Longer than a half-time break. */
export const KEEP_AWAKE_TIMEOUT_MS = 20 * 60_000;

function WakeLock(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the screen on until `activityCount` stops changing, so that a forgotten screen cannot drain the battery. */
export function KeepAwake({ activityCount = 0 }: { activityCount?: number }): ReactNode {
  const [timedOutCount, setTimedOutCount] = useState<number>();

  useEffect(() => {
    const timer = setTimeout(() => setTimedOutCount(activityCount), KEEP_AWAKE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [activityCount]);

  return timedOutCount !== activityCount && <WakeLock />;
}
