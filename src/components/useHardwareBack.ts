import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Runs `onBack` in place of the default action of Android's back button, while the component is mounted. */
export function useHardwareBack(onBack: () => void, { isEnabled = true } = {}): void {
  const handlePress = useEffectEvent(() => {
    if (isEnabled) onBack();
    return isEnabled;
  });

  // The newest listener runs first. Subscribing only on mount keeps a sheet ahead of the screen below it.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, []);
}
