import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/metrics';

import { colors } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  default: [colors.surfaceMuted, colors.text],
  primary: [colors.primary, colors.onPrimary],
  accent: [colors.accent, colors.onAccent],
  warning: [colors.warningTint, colors.warningText],
  danger: [colors.danger, colors.onPrimary],
  sideA: [colors.sideA, colors.onPrimary],
  sideB: [colors.sideB, colors.onPrimary],
  text: ['transparent', colors.textMuted],
} as const;

type Props = {
  label: string;
  detail?: string;
  variant?: keyof typeof VARIANT_COLORS;
  onPress(): void;
  onLongPress?(): void;
};

export function Button({ label, detail, variant = 'default', onPress, onLongPress }: Props): ReactNode {
  const [backgroundColor, color] = VARIANT_COLORS[variant];

  return (
    <Touchable onPress={onPress} onLongPress={onLongPress} style={[styles.button, { backgroundColor }]}>
      <Text variant="label" color={color} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
      {detail && (
        <Text color={color} numberOfLines={2}>
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.xxl,
  },
  label: { lineHeight: 17 },
});
