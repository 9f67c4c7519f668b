import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Ladder } from '@/api/generated';
import { leaveLadderMutation, updateLadderMutation } from '@/api/generated/@tanstack/react-query.gen';
import { ActionSheet } from '@/components/ActionSheet';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconButton } from '@/components/IconButton';
import { useDisclosure } from '@/components/useDisclosure';

import { openAddPlayers } from './ladderRoutes';

export function LadderMenu({ ladder }: { ladder: Ladder }): ReactNode {
  const { t } = useTranslation(['ladders', 'common']);
  const sheet = useDisclosure();
  const closeDialog = useDisclosure();
  const leaveDialog = useDisclosure();
  const update = useMutation({ ...updateLadderMutation(), onSettled: closeDialog.close });
  const leave = useMutation({ ...leaveLadderMutation(), onSettled: leaveDialog.close });
  const { id, canManage, isClosed } = ladder;
  const canLeave = ladder.ownPosition !== null && !isClosed;
  const toggleClosed = (): void => update.mutate({ path: { id }, body: { isClosed: !isClosed } });

  if (!canManage && !canLeave) return null;
  return (
    <>
      <IconButton icon="dots-horizontal" label={t('common:actions.more')} onPress={sheet.open} />
      <ActionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={ladder.name}
        actions={[
          canManage &&
            !isClosed && { label: t('menu.addPlayers'), icon: 'account-plus', onPress: () => openAddPlayers(ladder) },
          canManage && { label: t('menu.edit'), icon: 'pencil', onPress: () => router.push(`/ladders/${id}/edit`) },
          canManage && isClosed && { label: t('menu.reopen'), icon: 'lock-open-outline', onPress: toggleClosed },
          canManage && !isClosed && { label: t('menu.close'), icon: 'lock-outline', onPress: closeDialog.open },
          canLeave && { label: t('menu.leave'), icon: 'exit-run', onPress: leaveDialog.open, isDestructive: true },
        ]}
      />
      <ConfirmDialog
        isOpen={closeDialog.isOpen}
        onClose={closeDialog.close}
        title={t('menu.closeTitle')}
        message={t('menu.closeMessage')}
        confirmLabel={t('menu.closeConfirm')}
        onConfirm={toggleClosed}
        isLoading={update.isPending}
        isDestructive
      />
      <ConfirmDialog
        isOpen={leaveDialog.isOpen}
        onClose={leaveDialog.close}
        title={t('menu.leaveTitle')}
        message={t('menu.leaveMessage')}
        confirmLabel={t('menu.leaveConfirm')}
        onConfirm={() => leave.mutate({ path: { id } })}
        isLoading={leave.isPending}
        isDestructive
      />
    </>
  );
}
