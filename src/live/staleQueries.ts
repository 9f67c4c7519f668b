import type { QueryKey } from '@tanstack/react-query';

import type * as sdk from '@/api/generated/sdk.gen';

import { type Change, parseTopic } from './frames';

/** Keys match partially, so this matches every generated key, and none of the string keys of device state. */
const ALL_SERVER_QUERIES: QueryKey = [{}];

/** Matches each generated query of `operation`, or only those about `id`. */
function buildKey(operation: keyof typeof sdk, id?: unknown): QueryKey {
  return [id === undefined ? { _id: operation } : { _id: operation, path: { id } }];
}

function buildKeys(...operations: (keyof typeof sdk)[]): QueryKey[] {
  return operations.map((operation) => buildKey(operation));
}

function getClubKeys({ change, data }: Change): QueryKey[] {
  switch (change) {
    case 'matches':
      return [
        buildKey('getMatch', data.matchId),
        buildKey('getOrganiserReview', data.matchId),
        ...buildKeys('listLiveMatches', 'listClubMatches', 'getLeaderboard', 'listLadderChallenges'),
      ];
    case 'tournaments':
      return [buildKey('getTournament', data.tournamentId), ...buildKeys('listTournaments', 'listRunningTournaments')];
    case 'ladders':
      return buildKeys('listLadders', 'getLadder', 'listLadderEntries', 'listLadderMoves', 'listLadderChallenges');
    case 'fixtures':
      return buildKeys('listFixtures', 'getFixture', 'listFixtureResults');
    case 'members':
      return buildKeys('listClubs', 'getClub', 'listClubMembers', 'listPeople', 'getLeaderboard');
    default:
      return [ALL_SERVER_QUERIES];
  }
}

/** The queries that any missed change to `topic` could have made stale. */
export function getTopicKeys(topic: string): QueryKey[] {
  const { resourceType, id } = parseTopic(topic);
  if (resourceType === 'match') return [buildKey('getMatch', id)];
  return resourceType === 'tournament' ? [buildKey('getTournament', id)] : [ALL_SERVER_QUERIES];
}

/** A club's changes are frequent, so each names its queries. The user's own are rare and reach most screens. */
export function getChangeKeys(change: Change): QueryKey[] {
  if (change.change === 'notifications') return buildKeys('listNotifications', 'getUnreadCount');
  return parseTopic(change.topic).resourceType === 'club' ? getClubKeys(change) : getTopicKeys(change.topic);
}
