import * as api from '@/api/generated';

import { createEmail, createPlayer, type Player, signInPlayer } from '../support/players';

/**
 * `organiser` is a paying member, `free` has a 30-character name, `founder` owns the clubs of founderData.ts,
 * `winner` has the data of winnerData.ts, `scorer` has only a case's `storedMatch`, `newcomer` has no data and
 * `unnamed` no profile.
 */
export type AccountName = 'organiser' | 'free' | 'founder' | 'winner' | 'scorer' | 'newcomer' | 'unnamed' | 'signedOut';

export async function signInAccount(name: AccountName): Promise<Player | undefined> {
  if (name === 'signedOut') return undefined;
  if (name === 'founder') return createPlayer('Bartholomew Montgomery-Wallace');
  if (name === 'winner' || name === 'scorer') return createPlayer('Maya Okafor');
  if (name === 'newcomer') return createPlayer('Robin Ashworth');
  return signInPlayer({ organiser: 'maya@example.com', free: 'alexandria@example.com', unnamed: createEmail() }[name]);
}

function findRow<Row>(page: { data: { results: Row[] } }, isMatch: (row: Row) => boolean): Row {
  const row = page.data.results.find(isMatch);
  if (!row) throw new Error(`No demo row matches ${isMatch}. Drop the development database to seed it again.`);
  return row;
}

export async function fetchPublicToken({ client }: Player, id: string): Promise<string> {
  const { data } = await api.getTournament({ client, throwOnError: true, path: { id } });
  if (!data.tournament.publicToken) throw new Error(`Tournament ${id} has no publicToken.`);
  return data.tournament.publicToken;
}

/** The values of the `:name` parameters in the paths of `SCREENS`. */
export async function fetchPathParams(player: Player): Promise<Record<string, string>> {
  const options = { client: player.client, throwOnError: true } as const;
  const club = findRow(await api.listClubs(options), ({ name }) => name === 'Riverside Racket Club');
  const clubOptions = { ...options, query: { groupId: club.id } };
  const people = await api.listPeople(options);
  const matches = await api.listMatches(options);
  const openMatches = await api.listOpenMatches(options);
  const liveMatches = await api.listLiveMatches({ ...options, path: { id: club.id } });
  const clubMatches = await api.listClubMatches({ ...options, path: { id: club.id } });
  const challenges = await api.listChallenges({ ...options, query: { isOpen: true } });
  const pastChallenges = await api.listChallenges({ ...options, query: { isOpen: false } });
  const fixtures = await api.listFixtures(options);
  const tournaments = await api.listTournaments(clubOptions);
  const runningTournaments = await api.listRunningTournaments(options);
  const knockout = findRow(tournaments, ({ name }) => name === 'Club championship').id;
  const largeKnockout = findRow(runningTournaments, ({ entrantCount }) => entrantCount === 64).id;

  return {
    club: club.id,
    inviteCode: club.inviteCode,
    friendCode: (await api.getFriendCode(options)).data.code,
    player: findRow(people, ({ displayName }) => displayName.startsWith('Alexandria')).id,
    rival: findRow(people, ({ displayName }) => displayName === 'Tom Hartley').id,
    confirmedMatch: findRow(matches, ({ status, sport }) => status === 'confirmed' && sport === 'tennis').id,
    doublesMatch: findRow(matches, ({ status, format }) => status === 'confirmed' && format === 'doubles').id,
    unconfirmedMatch: findRow(openMatches, ({ status }) => status === 'awaitingConfirm').id,
    disputedMatch: findRow(openMatches, ({ status }) => status === 'disputed').id,
    ownLiveMatch: findRow(openMatches, ({ status }) => status === 'live').id,
    clubLiveMatch: findRow(liveMatches, ({ contextType }) => contextType === 'tournament').id,
    tournamentMatch: findRow(
      clubMatches,
      ({ contextType, status }) => contextType === 'tournament' && status === 'confirmed',
    ).id,
    ladderMatch: findRow(
      clubMatches,
      ({ contextType, sideA }) => contextType === 'challenge' && sideA[0]?.displayName === 'Daniel Reyes',
    ).id,
    ladder: findRow(await api.listLadders(clubOptions), ({ sport }) => sport === 'squash').id,
    pendingChallenge: findRow(challenges, ({ ladder }) => ladder !== null).id,
    acceptedChallenge: findRow(challenges, ({ status }) => status === 'accepted').id,
    sentChallenge: findRow(challenges, ({ sport }) => sport === 'badminton').id,
    playedChallenge: findRow(pastChallenges, ({ status }) => status === 'played').id,
    fixture: findRow(fixtures, ({ sport }) => sport === 'tennis').id,
    pausedFixture: findRow(fixtures, ({ status }) => status === 'paused').id,
    knockout,
    knockoutToken: await fetchPublicToken(player, knockout),
    largeKnockout,
    largeKnockoutToken: await fetchPublicToken(player, largeKnockout),
    roundRobin: findRow(tournaments, ({ name }) => name === 'Winter squash league').id,
    openTournament: findRow(tournaments, ({ status }) => status === 'open').id,
    completeTournament: findRow(tournaments, ({ status }) => status === 'complete').id,
  };
}
