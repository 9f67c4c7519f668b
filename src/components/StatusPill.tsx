import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, useTheme } from '@/theme';

import { ControlLabel } from './ControlLabel';
import { Icon, type IconSource } from './Icon';
import { Row } from './Row';
import { getFillColors, type FillTone } from './tones';

type StatusPillProps = { label: string; tone?: FillTone; icon?: IconSource };

export function StatusPill({ label, tone = 'primary', icon }: StatusPillProps): ReactNode {
  const { backgroundColor, color } = getFillColors(useTheme().colors, tone);

  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon name={icon} size={icon === 'circle' ? 9 : 14} color={color} />}
      <ControlLabel variant="captionStrong" color={color}>
        {label}
      </ControlLabel>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.pill },
});
