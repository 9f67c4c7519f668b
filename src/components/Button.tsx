import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing, useTheme, type ColorRoles } from '@/theme';

import { ControlLabel } from './ControlLabel';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_ROLES = {
  primary: ['primary', 'onPrimary'],
  secondary: ['tint', 'onTint'],
  accent: ['accent', 'onAccent'],
  danger: ['danger', 'onPrimary'],
  text: [null, 'primaryText'],
  dangerText: [null, 'dangerText'],
} as const satisfies Record<string, [keyof ColorRoles | null, keyof ColorRoles]>;

/** A labelled action, as taken by components that render their own button. */
export type ButtonAction = { label: string; onPress: () => void; icon?: IconName };

type ButtonProps = ButtonAction & {
  variant?: keyof typeof VARIANT_ROLES;
  size?: 'regular' | 'small';
  isLoading?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  isDisabled = false,
  'aria-label': accessibleLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const [backgroundRole, foregroundRole] = VARIANT_ROLES[variant];
  const color = colors[foregroundRole];
  const fill = backgroundRole ? { backgroundColor: colors[backgroundRole] } : styles.unfilled;
  const isSmall = size === 'small';

  return (
    <Touchable
      aria-label={accessibleLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.target, isLoading && styles.loading, style]}
    >
      <View style={[styles.button, isSmall && styles.small, fill]}>
        {isLoading && <ActivityIndicator color={color} />}
        {icon && !isLoading && <Icon name={icon} size={isSmall ? 18 : 20} color={color} />}
        <ControlLabel variant={isSmall ? 'label' : 'bodyStrong'} color={color}>
          {label}
        </ControlLabel>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  loading: { opacity: 0.85 },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  small: { minHeight: 40, gap: spacing.xs },
  unfilled: { paddingHorizontal: spacing.xs },
});
