import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listBlockedPlayersInfiniteOptions, unblockPlayerMutation } from '@/api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from '@/api/pagination';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { MessageCard } from '@/components/MessageCard';
import { QueryList } from '@/components/QueryList';
import { Screen } from '@/components/Screen';

export function BlockedPlayersScreen(): ReactNode {
  const { t } = useTranslation('moderation');
  const query = usePagedQuery(listBlockedPlayersInfiniteOptions());
  const unblock = useMutation(unblockPlayerMutation());

  return (
    <Screen title={t('blocked.title')} isScrollable={false}>
      <QueryList
        query={query}
        isCard
        keyExtractor={(player) => player.id}
        renderItem={({ id, displayName, photoUrl }) => (
          <ListRow
            avatar={<Avatar name={displayName} id={id} photoUrl={photoUrl} />}
            title={displayName}
            control={
              <Button
                variant="secondary"
                size="small"
                label={t('blocked.unblock')}
                aria-label={t('blocked.unblockLabel', { name: displayName })}
                isLoading={unblock.isPending && unblock.variables.path.id === id}
                onPress={() => unblock.mutate({ path: { id } })}
              />
            }
          />
        )}
        empty={<MessageCard icon="cancel" title={t('blocked.emptyTitle')} message={t('blocked.emptyMessage')} />}
      />
    </Screen>
  );
}
