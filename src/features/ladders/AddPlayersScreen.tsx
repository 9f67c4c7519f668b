import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Ladder, listLadderEntries } from '@/api/generated';
import {
  addLadderPlayersMutation,
  listClubMembersInfiniteOptions,
  listLadderEntriesQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { fetchAllRows, usePagedQuery } from '@/api/pagination';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { FormScreen } from '@/components/FormScreen';
import { goBack } from '@/components/goBack';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { MessageCard } from '@/components/MessageCard';
import { PagedList } from '@/components/PagedList';
import { flattenPages } from '@/components/QueryList';
import { SearchField } from '@/components/SearchField';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { formatOrdinal } from '@/format/numbers';

function useEntrantIds(id: string): Set<string> {
  const { data: entries = [] } = useQuery({
    queryKey: listLadderEntriesQueryKey({ path: { id } }),
    queryFn: () => fetchAllRows(({ query }) => listLadderEntries({ path: { id }, query })),
  });
  return new Set(entries.map(({ player }) => player.id));
}

/** Members join in the order in which they are tapped, which brings an existing ladder in. */
export function AddPlayersScreen({ ladder }: { ladder: Ladder }): ReactNode {
  const { t } = useTranslation('ladders');
  const [search, setSearch] = useState('');
  const [userIds, setUserIds] = useState<string[]>([]);
  const entrantIds = useEntrantIds(ladder.id);
  const query = usePagedQuery({
    ...listClubMembersInfiniteOptions({ path: { id: ladder.groupId }, query: { search: search.trim() || undefined } }),
    placeholderData: keepPreviousData,
  });
  const mutation = useMutation({ ...addLadderPlayersMutation(), onSuccess: goBack });
  const candidates = flattenPages(query.data)
    .map(({ user }) => user)
    .filter(({ id }) => !entrantIds.has(id));

  function togglePlayer(userId: string): void {
    setUserIds(userIds.includes(userId) ? userIds.filter((id) => id !== userId) : [...userIds, userId]);
  }

  return (
    <FormScreen
      hasUnsavedInput={userIds.length > 0}
      title={t('menu.addPlayers')}
      isScrollable={false}
      footer={
        <Button
          label={t('add.submit', { count: userIds.length })}
          isDisabled={userIds.length === 0}
          isLoading={mutation.isPending}
          onPress={() => mutation.mutate({ path: { id: ladder.id }, body: { userIds } })}
        />
      }
    >
      <PagedList
        isCard
        query={query}
        items={candidates}
        keyExtractor={({ id }) => id}
        header={
          <>
            <Text variant="bodySmall" tone="muted">
              {t('add.hint')}
            </Text>
            <SearchField value={search} onChangeText={setSearch} placeholder={t('add.search')} maxLength={30} />
          </>
        }
        renderItem={({ id, displayName, photoUrl }) => {
          const index = userIds.indexOf(id);
          return (
            <ListRow
              role="checkbox"
              aria-checked={index >= 0}
              avatar={<Avatar id={id} name={displayName} photoUrl={photoUrl} />}
              title={displayName}
              trailing={
                index >= 0 ? (
                  <StatusPill tone="primary" label={formatOrdinal(ladder.playerCount + index + 1)} />
                ) : (
                  <Icon name="plus-circle-outline" tone="muted" />
                )
              }
              isHighlighted={index >= 0}
              onPress={() => togglePlayer(id)}
            />
          );
        }}
        empty={
          !query.hasNextPage && (
            <MessageCard
              icon="account-check"
              title={t('add.emptyTitle')}
              message={t('add.emptyMessage')}
              action={{ label: t('add.invite'), onPress: () => router.push(`/clubs/${ladder.groupId}/invite`) }}
            />
          )
        }
      />
    </FormScreen>
  );
}
