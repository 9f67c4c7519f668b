import { useQuery } from '@tanstack/react-query';

import { getMatchOptions } from '@/api/generated/@tanstack/react-query.gen';
import { useCurrentUser } from '@/session/currentUser';
import { isInProgress, type MatchView, toMatchView } from '@/sync';

import { useLiveTopic } from './liveContext';

/** Returns a listed match with its latest point, if someone else is scoring it. */
export function useFollowedMatch(match: MatchView): MatchView {
  const user = useCurrentUser();
  const isFollowed = isInProgress(match) && match.createdBy !== user.id;
  const { data } = useQuery({ ...getMatchOptions({ path: { id: match.id } }), enabled: isFollowed });
  useLiveTopic(isFollowed ? `match.${match.id}` : null);
  return isFollowed && data ? toMatchView(data) : match;
}
