import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BAR_MAX_FONT_SCALE, MIN_TOUCH_SIZE, radii, spacing, useIsLargeText, useTheme } from '@/theme';

import type { ButtonAction } from './Button';
import { ControlLabel } from './ControlLabel';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { getFillColors, type FillTone } from './tones';
import { Touchable } from './Touchable';

type NoticeProps = {
  message: string;
  tone?: FillTone;
  icon?: IconName;
  action?: ButtonAction;
  /** Square and full-width, for use directly under the header. */
  isStrip?: boolean;
  /** It does not scroll, so its text grows less, or it would take half of a small screen. */
  isPinned?: boolean;
};

export function Notice({
  message,
  tone = 'warning',
  icon = 'information-outline',
  action,
  isStrip,
  isPinned = isStrip,
}: NoticeProps): ReactNode {
  const { backgroundColor, color } = getFillColors(useTheme().colors, tone);
  const isLargeText = useIsLargeText();

  return (
    <Row role="alert" aria-live="polite" style={[isStrip ? styles.strip : styles.box, { backgroundColor }]}>
      {!isLargeText && <Icon name={icon} size={18} color={color} />}
      <Text
        variant="bodySmall"
        color={color}
        isFlexible
        style={styles.message}
        {...(isPinned && { maxFontSizeMultiplier: BAR_MAX_FONT_SCALE })}
      >
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <ControlLabel color={color} style={styles.actionLabel}>
            {action.label}
          </ControlLabel>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.lg },
  box: { paddingHorizontal: spacing.md, borderRadius: radii.md },
  message: { paddingVertical: 10 },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, alignItems: 'flex-end', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
