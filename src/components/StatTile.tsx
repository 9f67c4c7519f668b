import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CONTROL_MAX_FONT_SCALE, spacing } from '@/theme';

import { Card } from './Card';
import { ControlLabel } from './ControlLabel';
import { Text } from './Text';

type StatTileProps = { value: string | number; label: string; onPress?: () => void };

/** Shares the width of a `Row` equally with its siblings. */
export function StatTile({ value, label, onPress }: StatTileProps): ReactNode {
  return (
    <Card isPadded={false} onPress={onPress} style={styles.tile}>
      <ControlLabel variant="heading" isTabular>
        {value}
      </ControlLabel>
      <Text variant="caption" tone="muted" align="center" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
});
