import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LadderDetail, LadderEntry } from '@/api/generated';
import {
  listLadderEntriesInfiniteOptions,
  removeLadderPlayerMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from '@/api/pagination';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { MessageCard } from '@/components/MessageCard';
import { QueryList } from '@/components/QueryList';

import { EntryRow } from './EntryRow';
import { EntrySheet } from './EntrySheet';
import { openAddPlayers } from './ladderRoutes';

type Selection = { entry: LadderEntry; overlay: 'sheet' | 'removal' | null };

export function PositionList({ ladder, header }: { ladder: LadderDetail; header: ReactNode }): ReactNode {
  const { t } = useTranslation(['ladders', 'common']);
  const queryClient = useQueryClient();
  const query = usePagedQuery(listLadderEntriesInfiniteOptions({ path: { id: ladder.id } }));
  // The entry outlives its overlay, which still shows it while closing.
  const [selection, setSelection] = useState<Selection | null>(null);
  const closeOverlay = (overlay: Selection['overlay']): void =>
    setSelection((current) => (current?.overlay === overlay ? { ...current, overlay: null } : current));
  const removal = useMutation({ ...removeLadderPlayerMutation(), onSettled: () => closeOverlay('removal') });
  const canAdd = ladder.canManage && !ladder.isClosed;

  return (
    <>
      <QueryList
        isCard
        // The rows also depend on the ladder's own query.
        query={{ ...query, refetch: () => queryClient.invalidateQueries() }}
        header={header}
        keyExtractor={({ player }) => player.id}
        renderItem={(entry) => (
          <EntryRow ladder={ladder} entry={entry} onPress={() => setSelection({ entry, overlay: 'sheet' })} />
        )}
        empty={
          <MessageCard
            icon="ladder"
            title={t('positions.emptyTitle')}
            message={t(canAdd ? 'positions.emptyOrganiser' : 'positions.emptyMember')}
            action={canAdd ? { label: t('menu.addPlayers'), onPress: () => openAddPlayers(ladder) } : undefined}
          />
        }
      />
      {selection && (
        <>
          <EntrySheet
            ladder={ladder}
            entry={selection.entry}
            isOpen={selection.overlay === 'sheet'}
            onClose={() => closeOverlay('sheet')}
            onRemove={() => setSelection({ ...selection, overlay: 'removal' })}
          />
          <ConfirmDialog
            isOpen={selection.overlay === 'removal'}
            onClose={() => closeOverlay('removal')}
            title={t('player.removeTitle', { name: selection.entry.player.displayName })}
            message={t('player.removeMessage')}
            confirmLabel={t('common:actions.remove')}
            onConfirm={() => removal.mutate({ path: { id: ladder.id, user_id: selection.entry.player.id } })}
            isLoading={removal.isPending}
            isDestructive
          />
        </>
      )}
    </>
  );
}
