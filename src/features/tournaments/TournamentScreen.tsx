import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';

import { hasErrorCode } from '@/api/errors';
import type { Draw } from '@/api/generated';
import { CardSkeleton } from '@/components/CardSkeleton';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';

import { ChampionBanner } from './ChampionBanner';
import { DrawTabs } from './draw/DrawTabs';
import { useDraw, useDrawModel } from './drawQueries';
import { useTournamentText } from './drawText';
import { EntriesFooter } from './entrants/EntriesFooter';
import { EntriesView } from './entrants/EntriesView';
import { TournamentMenu } from './TournamentMenu';

export function TournamentScreen({ tournamentId }: { tournamentId: string }): ReactNode {
  const t = useTournamentText();
  const query = useDraw(tournamentId);

  // A stored draw outlives a failed refetch, but not the tournament's deletion or the user's removal from the club.
  const isGone = hasErrorCode(query.error, 'not_found');
  if (query.data && !isGone) return <LoadedTournament data={query.data} onRefresh={query.refetch} />;
  return (
    <Screen title={t('title')}>
      <QueryFallback query={query} skeleton={<CardSkeleton height={320} />} />
    </Screen>
  );
}

function LoadedTournament({ data, onRefresh }: { data: Draw; onRefresh: () => Promise<unknown> }): ReactNode {
  const draw = useDrawModel(data);
  const { id, name, status } = draw.tournament;
  const header = { title: name, headerRight: <TournamentMenu draw={draw} /> };
  useChampionReveal(id, status === 'complete');

  if (status === 'draft' || status === 'open') {
    return (
      <Screen {...header} onRefresh={onRefresh} footer={<EntriesFooter draw={draw} />}>
        <EntriesView draw={draw} />
      </Screen>
    );
  }
  return (
    <Screen {...header} isScrollable={false}>
      {status === 'complete' && <ChampionBanner draw={draw} />}
      <DrawTabs draw={draw} onRefresh={onRefresh} />
    </Screen>
  );
}

/** Opens the champion's screen for a user who was following the tournament when it ended. */
function useChampionReveal(tournamentId: string, isComplete: boolean): void {
  const isFocused = useIsFocused();
  const isRevealed = useRef(isComplete);

  useEffect(() => {
    if (!isComplete || !isFocused || isRevealed.current) return;
    isRevealed.current = true;
    router.push(`/tournaments/${tournamentId}/champion`);
  }, [tournamentId, isComplete, isFocused]);
}
