import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Runs `onBack` in place of the default action of Android's back button, while the component is mounted. */
export function useHardwareBack(onBack: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
