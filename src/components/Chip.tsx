import type { ReactNode } from 'react';

import { createStyles, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '@/theme';

import { ControlLabel } from './ControlLabel';
import { Icon, type IconSource } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconSource;
  /** Shows that the chip opens a picker. */
  isDropdown?: boolean;
  variant?: 'outline' | 'tint';
  'aria-label'?: string;
};

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  isDropdown,
  variant = 'outline',
  'aria-label': accessibleLabel = label,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const unselectedColor = variant === 'tint' ? colors.onTint : colors.text;
  const color = isSelected ? colors.onPrimary : unselectedColor;

  return (
    <Touchable aria-label={accessibleLabel} aria-selected={isSelected} onPress={() => onPress()} style={styles.target}>
      <Row style={[styles.chip, styles[isSelected ? 'selected' : variant]]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        {/* A dropdown may show a long name, which is better cut short than made tiny. */}
        <ControlLabel color={color} {...(isDropdown && { minimumFontScale: 0.9 })}>
          {label}
        </ControlLabel>
        {isDropdown && <Icon name="chevron-down" size={16} color={color} />}
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexShrink: 1,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg - 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  outline: { backgroundColor: colors.surface },
  tint: { backgroundColor: colors.tint },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
