import type { Challenge } from '@/api/generated';
import { useCurrentUser } from '@/session/currentUser';
import { useOpenChallenges } from '@/session/useOpenChallenges';

import { needsReply } from './challengeMatch';

export function useChallengesToAnswer(): Challenge[] {
  const user = useCurrentUser();
  const { data: challenges = [] } = useOpenChallenges();
  return challenges.filter((challenge) => needsReply(challenge, user.id));
}
