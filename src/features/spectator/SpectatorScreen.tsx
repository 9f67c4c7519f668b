import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import { getMatchOptions } from '@/api/generated/@tanstack/react-query.gen';
import { DarkScreen } from '@/components/court/DarkScreen';
import { ZonesSkeleton } from '@/components/court/ZonesSkeleton';
import { goBack } from '@/components/goBack';
import { MessageCard } from '@/components/MessageCard';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { useLiveTopic } from '@/live/liveContext';

import { FollowedMatch } from './FollowedMatch';

/** Follows a match that another device is scoring. Always dark, like Live scoring. */
export function SpectatorScreen({ matchId }: { matchId: string }): ReactNode {
  const { t } = useTranslation(['spectator', 'common']);
  const query = useQuery(getMatchOptions({ path: { id: matchId } }));
  // react-query keeps the last data after a failed refetch, even of a match that no longer exists.
  const isGone = hasErrorCode(query.error, 'not_found');
  useLiveTopic(`match.${matchId}`);

  const fallback = isGone ? (
    <MessageCard
      icon="scoreboard-outline"
      title={t('gone.title')}
      message={t('gone.message')}
      action={{ label: t('common:actions.back'), onPress: goBack }}
    />
  ) : (
    <QueryFallback query={query} skeleton={<ZonesSkeleton />} />
  );

  return (
    <DarkScreen>
      {query.data && !isGone ? <FollowedMatch match={query.data} /> : <Screen title={t('title')}>{fallback}</Screen>}
    </DarkScreen>
  );
}
