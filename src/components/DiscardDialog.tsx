import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

type DiscardDialogProps = { isOpen: boolean; onClose: () => void; onDiscard: () => void };

export function DiscardDialog({ isOpen, onClose, onDiscard }: DiscardDialogProps): ReactNode {
  const { t } = useTranslation('common', { keyPrefix: 'discard' });

  function discardInput(): void {
    onClose();
    onDiscard();
  }

  return (
    <ConfirmDialog
      isOpen={isOpen}
      onClose={onClose}
      title={t('title')}
      message={t('message')}
      cancelLabel={t('cancel')}
      confirmLabel={t('confirm')}
      isDestructive
      onConfirm={discardInput}
    />
  );
}
