import type { ReactNode } from 'react';

import type { MatchPlayer, MatchView } from '@/sync';

import type { AvatarSubject } from '../Avatar';
import { Scoreboard } from '../Scoreboard';

export function toAvatarSubject({ userId, displayName, photoUrl }: MatchPlayer): AvatarSubject {
  return { id: userId, name: displayName, photoUrl };
}

type Props = { match: Pick<MatchView, 'sport' | 'sideA' | 'sideB' | 'sets' | 'winner'>; size?: 'regular' | 'large' };

export function MatchScoreboard({ match, size }: Props): ReactNode {
  return (
    <Scoreboard
      sport={match.sport}
      sideA={match.sideA.map(toAvatarSubject)}
      sideB={match.sideB.map(toAvatarSubject)}
      sets={match.sets}
      winner={match.winner}
      size={size}
    />
  );
}
