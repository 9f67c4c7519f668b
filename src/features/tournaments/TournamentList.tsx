import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { TournamentSummary } from '@/api/generated';
import { listTournamentsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from '@/api/pagination';
import { Button } from '@/components/Button';
import { CardSkeleton } from '@/components/CardSkeleton';
import { CompetitionCard } from '@/components/CompetitionCard';
import { joinCaption } from '@/components/match/matchCaptions';
import { MessageCard } from '@/components/MessageCard';
import { flattenPages, QueryList } from '@/components/QueryList';

import { formatDates, formatDiscipline, useTournamentText } from './drawText';
import { TournamentStatusPill } from './TournamentStatusPill';

export function TournamentList({ clubId, canManage }: { clubId: string; canManage: boolean }): ReactNode {
  const t = useTournamentText();
  const query = usePagedQuery(listTournamentsInfiniteOptions({ query: { groupId: clubId } }));
  const createAction = {
    label: t('list.create'),
    icon: 'plus',
    onPress: () => router.push(`/tournaments/new?groupId=${clubId}`),
  } as const;
  const hasTournaments = flattenPages(query.data).length > 0;

  return (
    <QueryList
      query={query}
      keyExtractor={({ id }) => id}
      renderItem={(tournament) => <TournamentCard tournament={tournament} />}
      skeleton={<CardSkeleton />}
      header={canManage && hasTournaments && <Button {...createAction} variant="secondary" />}
      empty={
        <MessageCard
          icon="tournament"
          title={t('list.emptyTitle')}
          message={t(canManage ? 'list.emptyOrganiser' : 'list.emptyMember')}
          action={canManage ? createAction : undefined}
        />
      }
    />
  );
}

function TournamentCard({ tournament }: { tournament: TournamentSummary }): ReactNode {
  const t = useTournamentText();
  const { id, name, sport, type, status, entrantCount, isEntered } = tournament;

  return (
    <CompetitionCard
      sport={sport}
      name={name}
      description={joinCaption(formatDiscipline(t, tournament), t(`types.${type}`))}
      caption={joinCaption(
        formatDates(tournament),
        t('entrantCount', { count: entrantCount }),
        isEntered && status !== 'complete' ? t('list.entered') : null,
      )}
      pill={<TournamentStatusPill status={status} />}
      isHighlighted={status === 'running'}
      onPress={() => router.push(`/tournaments/${id}`)}
    />
  );
}
