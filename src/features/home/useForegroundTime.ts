import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The time at which the app last came to the foreground. A phone keeps a screen mounted for days. */
export function useForegroundTime(): Date {
  const [time, setTime] = useState(() => new Date());

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') setTime(new Date());
    });
    return () => subscription.remove();
  }, []);

  return time;
}
