import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BAR_MAX_FONT_SCALE, createStyles, MIN_TOUCH_SIZE, spacing, useTheme } from '@/theme';

import { goBack } from './goBack';
import { IconButton } from './IconButton';
import { Text } from './Text';

type ScreenHeaderProps = {
  title?: string;
  left?: ReactNode;
  /** Replaces `title`. */
  center?: ReactNode;
  right?: ReactNode;
  hasBack?: boolean;
  onBack?: () => void;
};

export function ScreenHeader({
  title,
  left,
  center,
  right,
  hasBack = true,
  onBack = goBack,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: top + spacing.xs }]}>
      <View style={styles.side}>
        <View style={styles.buttons}>
          {hasBack && <IconButton icon="chevron-left" label={t('actions.back')} onPress={onBack} />}
          {left}
        </View>
      </View>
      <View style={styles.center}>
        {center ?? (
          <Text
            role="heading"
            variant="bodyStrong"
            color={colors.onTint}
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={[styles.side, styles.right]}>
        <View style={styles.buttons}>{right}</View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  side: { flexGrow: 1, flexDirection: 'row' },
  // An empty side grows from the same width as a side with one button, which centres the title.
  buttons: { flexDirection: 'row', minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  right: { justifyContent: 'flex-end' },
  center: { flexShrink: 1, flexDirection: 'row' },
}));
