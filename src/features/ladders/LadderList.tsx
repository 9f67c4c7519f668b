import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Ladder } from '@/api/generated';
import { listLaddersInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from '@/api/pagination';
import { Button } from '@/components/Button';
import { CompetitionCard } from '@/components/CompetitionCard';
import { joinCaption } from '@/components/match/matchCaptions';
import { MessageCard } from '@/components/MessageCard';
import { flattenPages, QueryList } from '@/components/QueryList';
import { StatusPill } from '@/components/StatusPill';
import { getFirstName } from '@/format/names';
import { formatOrdinal } from '@/format/numbers';

function LadderCard({ ladder }: { ladder: Ladder }): ReactNode {
  const { t } = useTranslation(['ladders', 'common']);
  const { ownPosition, leaderName, isClosed } = ladder;
  const isPlaying = ownPosition !== null && !isClosed;
  return (
    <CompetitionCard
      sport={ladder.sport}
      name={ladder.name}
      description={joinCaption(t(`common:sports.${ladder.sport}`), t('playerCount', { count: ladder.playerCount }))}
      caption={joinCaption(
        leaderName && t(isClosed ? 'list.winner' : 'list.leader', { name: getFirstName(leaderName) }),
        !leaderName && !isClosed && t('list.noPlayers'),
      )}
      pill={
        isClosed ? (
          <StatusPill tone="neutral" label={t('closed')} />
        ) : (
          isPlaying && <StatusPill label={t('hero.position', { position: formatOrdinal(ownPosition) })} />
        )
      }
      isHighlighted={isPlaying}
      onPress={() => router.push(`/ladders/${ladder.id}`)}
    />
  );
}

export function LadderList({ clubId, canManage }: { clubId: string; canManage: boolean }): ReactNode {
  const { t } = useTranslation('ladders');
  const query = usePagedQuery(listLaddersInfiniteOptions({ query: { groupId: clubId } }));
  const create = {
    label: t('list.create'),
    icon: 'plus',
    onPress: () => router.push(`/ladders/new?groupId=${clubId}`),
  } as const;
  return (
    <QueryList
      query={query}
      keyExtractor={({ id }) => id}
      renderItem={(ladder) => <LadderCard ladder={ladder} />}
      header={canManage && flattenPages(query.data).length > 0 && <Button {...create} variant="secondary" />}
      empty={
        <MessageCard
          icon="ladder"
          title={t('list.emptyTitle')}
          message={t(canManage ? 'list.emptyOrganiser' : 'list.emptyMember')}
          action={canManage ? create : undefined}
        />
      }
    />
  );
}
