import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMatchActions } from '@/sync';

import { ConfirmDialog } from '../ConfirmDialog';
import { showToast } from '../Toast';

type Props = { matchId: string; isOpen: boolean; onClose: () => void; onDeleted?: () => void };

export function DeleteMatchDialog({ matchId, isOpen, onClose, onDeleted = onClose }: Props): ReactNode {
  const { t } = useTranslation(['matchSummary', 'common']);
  const { deleteMatch } = useMatchActions();

  function confirmDeletion(): void {
    deleteMatch(matchId);
    showToast(t('deleteDialog.done'));
    onDeleted();
  }

  return (
    <ConfirmDialog
      isOpen={isOpen}
      onClose={onClose}
      title={t('deleteDialog.title')}
      message={t('deleteDialog.message')}
      confirmLabel={t('common:actions.delete')}
      onConfirm={confirmDeletion}
      isDestructive
    />
  );
}
