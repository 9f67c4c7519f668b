import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';

import { CONTROL_MAX_FONT_SCALE, createStyles, MIN_TOUCH_SIZE, spacing, useIsLargeText } from '@/theme';

import { Icon, type IconName, type IconSource } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ListRowProps = Pick<ViewProps, 'role' | 'aria-label' | 'aria-checked' | 'aria-expanded'> & {
  title: string;
  subtitle?: ReactNode;
  icon?: IconSource;
  /** A position in a ranked list, in a column of its own. */
  rank?: number | string;
  /** Like `icon`, it gives way to the text where the row is short of width. */
  avatar?: ReactNode;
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

const RANK_WIDTH = 22;
/** Below this width, a rank and an avatar together leave too little for a name and a trailing figure. */
const MIN_RANKED_AVATAR_WIDTH = 350;

function getChevronName(isExpanded: boolean | undefined): IconName {
  if (isExpanded === undefined) return 'chevron-right';
  return isExpanded ? 'chevron-up' : 'chevron-down';
}

export function ListRow({
  title,
  subtitle,
  icon,
  rank,
  avatar,
  value,
  isValueStrong,
  trailing,
  control,
  onPress,
  isDestructive,
  hasChevron = Boolean(onPress) && !trailing && !control && !isDestructive,
  isHighlighted,
  isDisabled,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { width, fontScale } = useWindowDimensions();
  const hasAvatar = rank === undefined ? !isLargeText : width / fontScale >= MIN_RANKED_AVATAR_WIDTH;
  const Container = onPress ? Touchable : View;

  return (
    <View style={[styles.row, isLargeText && styles.wrapping, isHighlighted && styles.highlighted]}>
      <Container
        {...accessibilityProps}
        {...(onPress && { onPress: () => onPress(), isDisabled })}
        style={[styles.content, isLargeText && styles.largeContent, Boolean(control) && styles.beforeControl]}
      >
        {rank !== undefined && (
          <Text
            variant="label"
            isTabular
            maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
            style={[styles.rank, { minWidth: RANK_WIDTH * Math.min(fontScale, CONTROL_MAX_FONT_SCALE) }]}
          >
            {rank}
          </Text>
        )}
        {hasAvatar && avatar}
        {icon && !isLargeText && <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} />}
        <View style={[styles.body, (isLargeText || !isValueStrong) && styles.wrapping]}>
          <Stack style={[styles.text, isLargeText && styles.largeText]}>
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
              style={isValueStrong && !isLargeText && styles.strongValue}
            >
              {value}
            </Text>
          )}
          {isLargeText && trailing}
        </View>
        {!isLargeText && trailing}
        {hasChevron && <Icon name={getChevronName(accessibilityProps['aria-expanded'])} tone="muted" />}
      </Container>
      {control && <View style={[styles.control, isLargeText && styles.largeControl]}>{control}</View>}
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
  rank: { flexShrink: 0, marginRight: -spacing.xs },
  beforeControl: { paddingRight: spacing.sm },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: spacing.md, rowGap: 2 },
  // A value that does not fit beside the title moves below it.
  wrapping: { flexWrap: 'wrap' },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
  strongValue: { maxWidth: '55%', flexShrink: 0 },
  control: { paddingRight: spacing.md },
  // These widths hold a long word at 200%. Whatever does not fit beside them moves below.
  largeContent: { minWidth: 200 },
  largeText: { flexBasis: 184 },
  largeControl: { marginLeft: 'auto', paddingVertical: spacing.xs },
}));
