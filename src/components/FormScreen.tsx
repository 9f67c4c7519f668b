import { Stack, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { DiscardDialog } from './DiscardDialog';
import { goBack } from './goBack';
import { Screen, type ScreenProps } from './Screen';
import { useDisclosure } from './useDisclosure';
import { useHardwareBack } from './useHardwareBack';

type FormScreenProps = Omit<ScreenProps, 'onBack'> & { hasUnsavedInput: boolean };

/**
 * A screen that asks before the user's Back discards input. It guards the user's ways back and not
 * the route's removal, so a form can navigate away after a save while it is still dirty.
 */
export function FormScreen({ hasUnsavedInput, ...screenProps }: FormScreenProps): ReactNode {
  const dialog = useDisclosure();
  const isFocused = useIsFocused();
  useHardwareBack(dialog.open, { isEnabled: isFocused && hasUnsavedInput });

  return (
    <>
      <Stack.Screen options={{ gestureEnabled: !hasUnsavedInput }} />
      <Screen {...screenProps} onBack={hasUnsavedInput ? dialog.open : goBack} />
      <DiscardDialog isOpen={dialog.isOpen} onClose={dialog.close} onDiscard={goBack} />
    </>
  );
}
