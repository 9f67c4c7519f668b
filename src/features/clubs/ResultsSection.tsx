import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listClubMatchesInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from '@/api/pagination';
import { CardSkeleton } from '@/components/CardSkeleton';
import { MatchCard } from '@/components/match';
import { MessageCard } from '@/components/MessageCard';
import { QueryList } from '@/components/QueryList';
import { toMatchView } from '@/sync';

export function ResultsSection({ clubId }: { clubId: string }): ReactNode {
  const { t } = useTranslation('clubs');
  const query = usePagedQuery(listClubMatchesInfiniteOptions({ path: { id: clubId } }));

  return (
    <QueryList
      query={query}
      keyExtractor={(match) => match.id}
      renderItem={(match) => <MatchCard match={toMatchView(match)} />}
      skeleton={[0, 1, 2].map((index) => (
        <CardSkeleton key={index} />
      ))}
      empty={
        <MessageCard
          icon="scoreboard-outline"
          title={t('results.emptyTitle')}
          message={t('results.emptyMessage')}
          action={{ label: t('results.score'), onPress: () => router.push(`/matches/new?groupId=${clubId}`) }}
        />
      }
    />
  );
}
