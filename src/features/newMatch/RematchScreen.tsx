import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { useMatchView } from '@/sync';

import { NewMatchScreen, type NewMatchScreenProps } from './NewMatchScreen';

/** New match, filled in from the match `matchId` once that has loaded. */
export function RematchScreen({ matchId, ...props }: NewMatchScreenProps & { matchId: string }): ReactNode {
  const { t } = useTranslation('newMatch');
  const { match, query } = useMatchView(matchId);
  if (match) return <NewMatchScreen {...props} rematchOf={match} />;
  return (
    <Screen title={t('title')}>
      <QueryFallback query={query} />
    </Screen>
  );
}
