import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { darkColors, lightColors, palette, radii, spacing } from '@/theme';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

const TOAST_STYLES = {
  success: { icon: 'check-circle', backgroundColor: palette.greenDark },
  info: { icon: 'information', backgroundColor: darkColors.surfaceRaised },
  error: { icon: 'alert-circle', backgroundColor: lightColors.danger },
} as const;

type ToastTone = keyof typeof TOAST_STYLES;

export function showToast(message: string, tone: ToastTone = 'success'): void {
  Toast.show({ type: tone, text1: message, visibilityTime: tone === 'error' ? 6000 : 3000 });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastCard({ tone, message }: { tone: ToastTone; message?: string }): ReactNode {
  const { icon, backgroundColor } = TOAST_STYLES[tone];

  return (
    <View style={styles.margin}>
      <Row gap="md" style={[styles.card, { backgroundColor }]}>
        <Icon name={icon} color={palette.white} />
        <Text variant="label" color={palette.white}>
          {message}
        </Text>
      </Row>
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: ({ text1 }) => <ToastCard tone="success" message={text1} />,
  info: ({ text1 }) => <ToastCard tone="info" message={text1} />,
  error: ({ text1 }) => <ToastCard tone="error" message={text1} />,
};

/** Render once, after every other root element, so that toasts appear above sheets and dialogs. */
export function ToastHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  // The offset clears the header, whose buttons stay usable while a toast is shown.
  return <Toast config={toastConfig} topOffset={top + 64} />;
}

const styles = StyleSheet.create({
  margin: { maxWidth: '100%', paddingHorizontal: spacing.lg },
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    boxShadow: '0 6px 16px rgba(0, 0, 0, 0.25)',
  },
});
