import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, palette, radii, spacing } from '@/theme';

import { Text } from './Text';

const MAX_COUNT = 9;

type CountBadgeProps = { count: number; style: StyleProp<ViewStyle> };

/** An unread count over an icon, positioned by `style`. Renders nothing for zero. */
export function CountBadge({ count, style }: CountBadgeProps): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;

  return (
    <View style={[styles.badge, style]}>
      <Text variant="captionStrong" color={palette.white} allowFontScaling={false} isTabular>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
}));
