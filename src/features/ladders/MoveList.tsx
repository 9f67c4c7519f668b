import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LadderMove } from '@/api/generated';
import { listLadderMovesInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from '@/api/pagination';
import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { joinCaption } from '@/components/match/matchCaptions';
import { MessageCard } from '@/components/MessageCard';
import { QueryList } from '@/components/QueryList';
import { formatDate } from '@/format/dates';
import { formatOrdinal } from '@/format/numbers';

import { PositionChange } from './PositionChange';

function MoveRow({ move }: { move: LadderMove }): ReactNode {
  const { t } = useTranslation('ladders');
  const { player, opponentName, fromPosition, toPosition, matchId } = move;
  return (
    <ListRow
      avatar={<Avatar id={player.id} name={player.displayName} photoUrl={player.photoUrl} />}
      title={t(`moves.${move.reason}`, { name: player.displayName, opponent: opponentName ?? t('moves.formerPlayer') })}
      subtitle={joinCaption(
        t('moves.positions', { from: formatOrdinal(fromPosition), to: formatOrdinal(toPosition) }),
        formatDate(move.movedAt),
      )}
      trailing={<PositionChange change={fromPosition - toPosition} />}
      onPress={matchId ? () => router.push(`/matches/${matchId}`) : undefined}
    />
  );
}

export function MoveList({ ladderId, header }: { ladderId: string; header: ReactNode }): ReactNode {
  const { t } = useTranslation('ladders');
  const query = usePagedQuery(listLadderMovesInfiniteOptions({ path: { id: ladderId } }));
  return (
    <QueryList
      isCard
      query={query}
      header={header}
      keyExtractor={({ id }) => id}
      renderItem={(move) => <MoveRow move={move} />}
      empty={<MessageCard icon="swap-vertical" title={t('moves.emptyTitle')} message={t('moves.emptyMessage')} />}
    />
  );
}
