import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import type { TextTone } from './tones';
import { Touchable } from './Touchable';

const ICON_SIZE = 24;
/** A chevron fills only half of its box, so it needs a larger one to match the other icons. */
const CHEVRON_SIZE = 32;

type IconButtonProps = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  badgeCount?: number;
  variant?: 'plain' | 'tint';
  tone?: TextTone;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  badgeCount = 0,
  variant = 'plain',
  tone = 'primary',
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable aria-label={label} isDisabled={isDisabled} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.face, variant === 'tint' && styles.tint]}>
        <Icon name={icon} size={icon.startsWith('chevron') ? CHEVRON_SIZE : ICON_SIZE} tone={tone} />
      </View>
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: spacing.xs },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.md },
  tint: { backgroundColor: colors.tint },
  badge: { top: spacing.xs, right: spacing.xs },
}));
