import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { INLINE_ERROR } from '@/api/queryClient';
import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { goBack } from '@/components/goBack';
import { IconButton } from '@/components/IconButton';
import { DeleteMatchDialog } from '@/components/match/DeleteMatchDialog';
import { canRematch, getMatchPermissions } from '@/components/match/matchPermissions';
import { useDisclosure } from '@/components/useDisclosure';
import { useCurrentUser } from '@/session/currentUser';
import { type MatchView, useLocalMatch, useMatchActions } from '@/sync';

type DialogProps = { match: MatchView; isOpen: boolean; onClose: () => void };

function ReopenDialog({ match, isOpen, onClose }: DialogProps): ReactNode {
  const { t } = useTranslation('matchSummary');
  const { adoptServerMatch, reopenMatch } = useMatchActions();
  const localMatch = useLocalMatch(match.id);
  const reopening = useMutation({
    ...INLINE_ERROR,
    mutationFn: async () => {
      // An up-to-date local copy needs no request, so a match scored on this phone reopens offline.
      if (match.serverMatch && localMatch?.revision !== match.serverMatch.revision) await adoptServerMatch(match.id);
      reopenMatch(match.id);
      router.replace(`/matches/${match.id}/score`);
    },
  });

  return (
    <ConfirmDialog
      isOpen={isOpen}
      onClose={onClose}
      title={t('reopenDialog.title')}
      message={t('reopenDialog.message')}
      confirmLabel={t('reopenDialog.confirm')}
      onConfirm={() => reopening.mutate()}
      isLoading={reopening.isPending}
      error={reopening.error ? getErrorMessage(reopening.error) : undefined}
    />
  );
}

type Props = { match: MatchView; extraActions: readonly (SheetAction | false)[] };

export function MatchMenu({ match, extraActions }: Props): ReactNode {
  const { t } = useTranslation('matchSummary');
  const user = useCurrentUser();
  const menu = useDisclosure();
  const reopenDialog = useDisclosure();
  const deleteDialog = useDisclosure();
  const { canEdit, canReopen, canDelete } = getMatchPermissions(match);

  const actions: (SheetAction | false)[] = [
    canRematch(match, user.id) && {
      label: t('actions.rematchWithChanges'),
      description: t('actions.rematchWithChangesHint'),
      icon: 'account-switch-outline',
      onPress: () => router.push(`/matches/new?rematchOf=${match.id}`),
    },
    canEdit && {
      label: t('actions.edit'),
      icon: 'pencil-outline',
      onPress: () => router.push(`/matches/${match.id}/edit`),
    },
    canReopen && {
      label: t('actions.reopen'),
      description: t('actions.reopenHint'),
      icon: 'undo',
      onPress: reopenDialog.open,
    },
    ...extraActions,
    canDelete && {
      label: t('actions.delete'),
      icon: 'delete-outline',
      isDestructive: true,
      onPress: deleteDialog.open,
    },
  ];
  if (!actions.some(Boolean)) return null;

  return (
    <>
      <IconButton icon="dots-horizontal" label={t('actions.menuTitle')} onPress={menu.open} />
      <ActionSheet isOpen={menu.isOpen} onClose={menu.close} title={t('actions.menuTitle')} actions={actions} />
      <ReopenDialog match={match} isOpen={reopenDialog.isOpen} onClose={reopenDialog.close} />
      <DeleteMatchDialog
        matchId={match.id}
        isOpen={deleteDialog.isOpen}
        onClose={deleteDialog.close}
        onDeleted={goBack}
      />
    </>
  );
}
