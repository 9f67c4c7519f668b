import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE, spacing } from '@/theme';

import { Icon, type IconSource } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ListRowProps = Pick<ViewProps, 'role' | 'aria-label' | 'aria-checked' | 'aria-expanded'> & {
  title: string;
  subtitle?: ReactNode;
  icon?: IconSource;
  leading?: ReactNode;
  value?: string;
  isValueStrong?: boolean;
  /** Non-interactive content at the end of the row. */
  trailing?: ReactNode;
  /** A control after the pressable area, where a screen reader can reach it separately. */
  control?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isHighlighted?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  isValueStrong,
  trailing,
  control,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !control,
  isHighlighted,
  isDestructive,
  isDisabled,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;

  return (
    <View style={[styles.row, isHighlighted && styles.highlighted]}>
      <Container
        {...accessibilityProps}
        {...(onPress && { onPress: () => onPress(), isDisabled })}
        style={[styles.content, Boolean(control) && styles.beforeControl]}
      >
        {leading}
        {icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} />}
        <View style={[styles.body, !isValueStrong && styles.wrapping]}>
          <Stack style={styles.text}>
            <Text variant="label" tone={isDestructive ? 'danger' : 'default'}>
              {title}
            </Text>
            {typeof subtitle === 'string' ? (
              <Text variant="caption" tone="muted">
                {subtitle}
              </Text>
            ) : (
              subtitle
            )}
          </Stack>
          {value !== undefined && (
            <Text
              variant={isValueStrong ? 'bodyStrong' : 'bodySmall'}
              tone={isValueStrong ? 'default' : 'muted'}
              isTabular={isValueStrong}
              style={isValueStrong && styles.strongValue}
            >
              {value}
            </Text>
          )}
        </View>
        {trailing}
        {hasChevron && <Icon name="chevron-right" tone="muted" />}
      </Container>
      {control && <View style={styles.control}>{control}</View>}
      {isHighlighted && <View style={styles.edge} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  highlighted: { backgroundColor: colors.highlight },
  edge: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: spacing.xs,
    backgroundColor: colors.primaryText,
  },
  content: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  beforeControl: { paddingRight: spacing.sm },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: spacing.md },
  // A value that does not fit beside the title moves below it.
  wrapping: { flexWrap: 'wrap' },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
  strongValue: { maxWidth: '55%', flexShrink: 0 },
  control: { paddingRight: spacing.md },
}));
