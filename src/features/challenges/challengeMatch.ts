import type { LadderChallenge, Person } from '@/api/generated';
import type { ArrangedMatch } from '@/components/arrangedMatch/useArrangedMatch';
import { toMatchPlayer } from '@/components/players/toMatchPlayer';
import { getDefaultOptions, SPORT_FORMATS } from '@/scoring';
import { useCurrentUser } from '@/session/currentUser';

export function getChallengeOpponent({ sender, recipient }: LadderChallenge, userId: string): Person {
  return recipient.id === userId ? sender : recipient;
}

export function needsReply({ status, recipient }: LadderChallenge, userId: string): boolean {
  return status === 'pending' && recipient.id === userId;
}

/** The user is on side A. */
export function useChallengeMatch(challenge: LadderChallenge): ArrangedMatch {
  const user = useCurrentUser();
  const { id, sport, sender, recipient, ladder, options, matchId } = challenge;
  const [playerA, playerB] = recipient.id === user.id ? [recipient, sender] : [sender, recipient];
  return {
    resultId: matchId,
    setup: {
      sport,
      format: SPORT_FORMATS[sport].includes('team') ? 'team' : 'singles',
      options: ladder?.options ?? options ?? getDefaultOptions(sport),
      sideA: [toMatchPlayer(playerA)],
      sideB: [toMatchPlayer(playerB)],
      rated: true,
      context: { type: 'challenge', id },
    },
  };
}
