import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { createTapGuard } from '@/scoring';
import { PRESSED_OPACITY } from '@/theme/metrics';

/** One guard for the whole app: the second tap of a double tap would otherwise land on the next screen's control. */
const acceptTap = createTapGuard();

type Props = Omit<PressableProps, 'onPress' | 'style'> & { onPress(): void; style?: StyleProp<ViewStyle> };

export function Touchable({ onPress, style, ...props }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => acceptTap(Date.now()) && onPress()}
      style={({ pressed }) => [style, pressed && { opacity: PRESSED_OPACITY }]}
    />
  );
}
