import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ListCard';
import { isAwaitingUser } from '@/components/match/matchPermissions';
import { MatchRow } from '@/components/match/MatchRow';
import { MessageCard } from '@/components/MessageCard';
import { QueryFallback } from '@/components/QueryFallback';
import { SectionHeader } from '@/components/SectionHeader';
import { useClubs } from '@/session/currentClub';
import { useOpenMatches } from '@/session/useOpenMatches';
import { useRecentMatches } from '@/session/useRecentMatches';
import { isInProgress } from '@/sync';

const RESULT_COUNT = 3;

/** Leaves out the matches that have their own card at the top of Home. */
export function RecentResults(): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const { matches, query } = useRecentMatches();
  const hasOpenMatch = useOpenMatches().length > 0;
  const results = matches.filter((match) => !isInProgress(match) && !isAwaitingUser(match)).slice(0, RESULT_COUNT);

  if (results.length === 0) {
    if (hasOpenMatch) return null;
    return query.data === undefined ? <QueryFallback query={query} /> : <NoMatchesCard />;
  }
  return (
    <>
      <SectionHeader
        icon="history"
        title={t('recentResults')}
        action={{ label: t('common:actions.seeAll'), onPress: () => router.navigate('/history') }}
      />
      <ListCard>
        {results.map((match) => (
          <MatchRow key={match.id} match={match} />
        ))}
      </ListCard>
    </>
  );
}

function NoMatchesCard(): ReactNode {
  const { t } = useTranslation('home', { keyPrefix: 'empty' });
  const hasNoClub = useClubs().data?.length === 0;
  return (
    <MessageCard
      icon="scoreboard-outline"
      title={t('title')}
      message={t('message')}
      action={hasNoClub ? { label: t('joinClub'), onPress: () => router.push('/clubs/join') } : undefined}
    />
  );
}
