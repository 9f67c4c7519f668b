import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles, palette, radii, spacing } from '@/theme';

import { Touchable } from './Touchable';

type CardProps = Pick<ViewProps, 'aria-label' | 'children' | 'role' | 'style' | 'testID'> & {
  onPress?: () => void;
  edgeColor?: string;
  edgeSide?: 'left' | 'top';
  tone?: 'default' | 'warning' | 'highlight';
  isPadded?: boolean;
};

export function Card({
  onPress,
  edgeColor,
  edgeSide = 'left',
  tone = 'default',
  isPadded = true,
  style,
  children,
  ...props
}: CardProps): ReactNode {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;

  return (
    <Container
      {...props}
      {...(onPress && { onPress: () => onPress() })}
      style={[styles.card, styles[tone], isPadded && styles.padded, style]}
    >
      {children}
      {edgeColor && <View style={[styles[edgeSide], { backgroundColor: edgeColor }]} />}
    </Container>
  );
}

const EDGE_WIDTH = 4;

const useStyles = createStyles(({ colors, scheme }) => ({
  card: { overflow: 'hidden', borderRadius: radii.lg, borderWidth: 1, borderColor: colors.border },
  padded: { padding: spacing.lg, gap: spacing.md },
  default: { backgroundColor: colors.surface },
  highlight: { backgroundColor: colors.highlight },
  warning: {
    backgroundColor: colors.warningTint,
    borderColor: scheme === 'light' ? palette.gold : colors.warningTint,
  },
  left: { position: 'absolute', top: 0, bottom: 0, left: 0, width: EDGE_WIDTH },
  top: { position: 'absolute', top: 0, left: 0, right: 0, height: EDGE_WIDTH },
}));
