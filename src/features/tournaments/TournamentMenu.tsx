import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { deleteTournamentMutation } from '@/api/generated/@tanstack/react-query.gen';
import { ActionSheet } from '@/components/ActionSheet';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { goBack } from '@/components/goBack';
import { IconButton } from '@/components/IconButton';
import { useDisclosure } from '@/components/useDisclosure';

import type { DrawModel } from './drawModel';
import { useTournamentText } from './drawText';
import { ExitDialog } from './entrants/ExitDialog';
import { PublicLinkSheet } from './PublicLinkSheet';

export function TournamentMenu({ draw }: { draw: DrawModel }): ReactNode {
  const t = useTournamentText();
  const menu = useDisclosure();
  const linkSheet = useDisclosure();
  const withdrawDialog = useDisclosure();
  const deleteDialog = useDisclosure();
  const deletion = useMutation({ ...deleteTournamentMutation(), onSuccess: goBack });

  const { tournament, ownEntrant } = draw;
  const { id, name, status, canManage, publicToken } = tournament;
  const isDrawn = draw.fixtures.length > 0;
  const canWithdraw = status === 'running' && ownEntrant?.isWithdrawn === false;

  return (
    <>
      {(publicToken !== null || (canManage && isDrawn)) && (
        <IconButton icon="share-variant-outline" label={t('publicLink.title')} onPress={linkSheet.open} />
      )}
      {(canManage || canWithdraw) && (
        <IconButton icon="dots-horizontal" label={t('common:actions.more')} onPress={menu.open} />
      )}
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={name}
        actions={[
          canManage &&
            !isDrawn && {
              label: t('form.editTitle'),
              icon: 'pencil-outline',
              onPress: () => router.push(`/tournaments/${id}/edit`),
            },
          canWithdraw && { label: t('entrants.withdraw'), icon: 'exit-run', onPress: withdrawDialog.open },
          canManage && {
            label: t('menu.delete'),
            icon: 'delete-outline',
            isDestructive: true,
            onPress: deleteDialog.open,
          },
        ]}
      />
      <PublicLinkSheet isOpen={linkSheet.isOpen} onClose={linkSheet.close} tournament={tournament} />
      {ownEntrant && withdrawDialog.isOpen && (
        <ExitDialog draw={draw} entrant={ownEntrant} onClose={withdrawDialog.close} />
      )}
      <ConfirmDialog
        isOpen={deleteDialog.isOpen}
        onClose={deleteDialog.close}
        title={t('menu.deleteTitle', { name })}
        message={t('menu.deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        onConfirm={() => deletion.mutate({ path: { id } })}
        isLoading={deletion.isPending}
        isDestructive
      />
    </>
  );
}
