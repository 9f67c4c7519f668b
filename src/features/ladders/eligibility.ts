import type { LadderDetail, LadderEntry } from '@/api/generated';

export type Eligibility =
  | { kind: 'available' | 'own' | 'closed' | 'notJoined' | 'below' }
  | { kind: 'outOfRange'; requiredPosition: number }
  | { kind: 'open'; challengeId: string }
  | { kind: 'cooldown'; availableAt: string };

/** Whether the user can challenge `entry`, or why not. It only explains: the server decides when one is sent. */
export function getEligibility(ladder: LadderDetail, { player, position }: LadderEntry): Eligibility {
  const { ownPosition, challengeRange } = ladder;
  const restriction = ladder.restrictions.find(({ userId }) => userId === player.id);
  if (position === ownPosition) return { kind: 'own' };
  if (ladder.isClosed) return { kind: 'closed' };
  if (ownPosition === null) return { kind: 'notJoined' };
  if (restriction?.openChallengeId) return { kind: 'open', challengeId: restriction.openChallengeId };
  if (position > ownPosition) return { kind: 'below' };
  if (ownPosition - position > challengeRange)
    return { kind: 'outOfRange', requiredPosition: position + challengeRange };
  return restriction ? { kind: 'cooldown', availableAt: restriction.availableAt } : { kind: 'available' };
}
