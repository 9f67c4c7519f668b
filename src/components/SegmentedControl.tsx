import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '@/theme';

import { ControlLabel } from './ControlLabel';
import { Touchable } from './Touchable';

type SegmentedControlProps<Value> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** The accessible name of the group. */
  label?: string;
};

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  label,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <ControlLabel color={isSelected ? colors.onTint : colors.textMuted}>{option.label}</ControlLabel>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceMuted,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.lg - spacing.xs,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)' },
}));
