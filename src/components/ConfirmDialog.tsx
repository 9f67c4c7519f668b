import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { CONTROL_MAX_FONT_SCALE, radii, spacing } from '@/theme';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { FieldError } from './FieldError';
import { ModalPortal } from './OverlayHost';
import { Text } from './Text';

type ConfirmDialogProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** The consequence of confirming. */
  message: string;
  confirmLabel: string;
  /** The caller closes the dialog once the action has succeeded. */
  onConfirm: () => void;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string;
};

export function ConfirmDialog({
  isOpen,
  onClose,
  title,
  message,
  confirmLabel,
  onConfirm,
  cancelLabel,
  isDestructive,
  isLoading,
  error,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  if (!isOpen) return null;

  return (
    <ModalPortal>
      <Dialog visible dismissable={!isLoading} onDismiss={onClose} style={styles.dialog}>
        <View role="dialog" aria-label={title} style={styles.content}>
          <ScrollView contentContainerStyle={styles.text}>
            <Text role="heading" variant="heading" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
              {title}
            </Text>
            <Text tone="muted">{message}</Text>
          </ScrollView>
          <FieldError message={error} />
          <ButtonRow>
            <Button
              variant="secondary"
              label={cancelLabel ?? t('actions.cancel')}
              isDisabled={isLoading}
              onPress={onClose}
            />
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              isLoading={isLoading}
              onPress={onConfirm}
            />
          </ButtonRow>
        </View>
      </Dialog>
    </ModalPortal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '85%', marginHorizontal: spacing.lg, borderRadius: radii.xxl },
  text: { gap: spacing.md, paddingBottom: spacing.sm },
  // `marginTop` replaces the margin that Paper gives a dialog's first child.
  content: { flexShrink: 1, marginTop: 0, gap: spacing.md, padding: spacing.xl },
});
