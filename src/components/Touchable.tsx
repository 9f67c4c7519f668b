import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY } from '@/theme';

type TouchableProps = Omit<PressableProps, 'style' | 'disabled'> & {
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A `Pressable` with the button role and the app's pressed and disabled states. */
export function Touchable({ isDisabled = false, style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      disabled={isDisabled}
      style={({ pressed }) => [isDisabled && styles.disabled, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
