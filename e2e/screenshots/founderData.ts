/** What the demo data lacks: a club with nothing in it, and one in which names are as long as they may be. */
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { setHours } from 'date-fns/setHours';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';

import * as api from '@/api/generated';

import { createClubOf, createPlayer, type Player } from '../support/players';
import { fetchPublicToken } from './demoData';
import { RULES, submitWin } from './results';

const LONG_EVENT_NAME = 'Sir Reginald Worthington Memorial Mixed Handicap (Over-45s)';
const MEMBER_NAMES = ['Wilhelmina Vandenberghe-Okonjo', 'María-José Fernández de la Paz'] as const;
const GUEST_NAMES = ['Konstantinos Papadopoulos-Grey', 'jo', 'Siobhán O’Callaghan', 'DAVE (coach)', '李明'];

type PathParams = Record<string, string>;

function getRequestOptions({ client }: Player) {
  return { client, throwOnError: true } as const;
}

async function createTournament(founder: Player, groupId: string, setup: Partial<api.CreateTournament>) {
  const startsAt = setHours(startOfTomorrow(), 10).toISOString();
  const body = { ...RULES, groupId, name: LONG_EVENT_NAME, type: 'singleElim', startsAt, ...setup } as const;
  return (await api.createTournament({ ...getRequestOptions(founder), body })).data.id;
}

async function createTournaments(founder: Player, groupId: string, players: api.PlayerRef[]): Promise<PathParams> {
  const entrants = players.map((player) => [player]);
  const pairs = [0, 2, 4, 6].map((index) => players.slice(index, index + 2));
  const guests = Array.from({ length: 20 }, (_, index) => [{ guestName: `Guest ${index + 1}` }]);
  const endsOn = formatISO(startOfTomorrow(), { representation: 'date' });
  const doublesKnockout = await createTournament(founder, groupId, { format: 'doubles', entrants: pairs });
  const longRoundRobin = await createTournament(founder, groupId, { type: 'roundRobin', entrants });
  const draftTournament = await createTournament(founder, groupId, { format: 'doubles' });
  for (const id of [doublesKnockout, longRoundRobin]) {
    await api.publishDraw({ ...getRequestOptions(founder), path: { id } });
    await api.enableTournamentLink({ ...getRequestOptions(founder), path: { id } });
  }
  return {
    doublesKnockout,
    longRoundRobin,
    draftTournament,
    overrunTournament: await createTournament(founder, groupId, { type: 'roundRobin', entrants, endsOn }),
    largeRoundRobin: await createTournament(founder, groupId, { type: 'roundRobin', entrants: guests }),
    doublesKnockoutToken: await fetchPublicToken(founder, doublesKnockout),
    roundRobinToken: await fetchPublicToken(founder, longRoundRobin),
  };
}

async function createLadders(founder: Player, groupId: string, members: [Player, Player]): Promise<PathParams> {
  const options = getRequestOptions(founder);
  const body = { groupId, name: LONG_EVENT_NAME, sport: RULES.sport, options: RULES.options, hasForfeits: true };
  const emptyLadder = (await api.createLadder({ ...options, body })).data.id;
  const longLadder = (await api.createLadder({ ...options, body })).data.id;
  const userIds = [...members, founder].map(({ id }) => id);
  await api.addLadderPlayers({ ...options, path: { id: longLadder }, body: { userIds } });
  const proposedAt = addDays(new Date(), 2).toISOString();
  const { data: challenge } = await api.sendChallenge({
    ...options,
    body: { toId: members[0].id, sport: RULES.sport, ladderId: longLadder, proposedAt, message: 'u free weds??' },
  });
  const disputedLadderMatch = await createDisputedMatch(longLadder, members);
  return { emptyLadder, longLadder, longChallenge: challenge.id, disputedLadderMatch };
}

async function createDisputedMatch(ladderId: string, [opponent, scorer]: [Player, Player]): Promise<string> {
  const { data: challenge } = await api.sendChallenge({
    ...getRequestOptions(scorer),
    body: { toId: opponent.id, sport: RULES.sport, ladderId, proposedAt: new Date().toISOString() },
  });
  await api.acceptChallenge({ ...getRequestOptions(opponent), path: { id: challenge.id } });
  const { id, revision } = await submitWin(scorer, opponent, { contextType: 'challenge', contextId: challenge.id });
  const body = { revision, reason: 'second set was 7-5 not 6-4' };
  await api.disputeMatch({ ...getRequestOptions(opponent), path: { id }, body });
  return id;
}

/** Returns the values of the `:name` parameters in the paths of the founder's screens. */
export async function createFounderData(founder: Player): Promise<PathParams> {
  const options = getRequestOptions(founder);
  const members = await Promise.all([createPlayer(MEMBER_NAMES[0]), createPlayer(MEMBER_NAMES[1])]);
  const emptyClub = (await createClubOf(founder)).id;
  const longClub = (await createClubOf(founder, ...members)).id;
  const name = 'St Margaret’s & Upper Wolverhampton Lawn Tennis Club (1923)';
  await api.updateClub({ ...options, path: { id: longClub }, body: { name } });
  const players = [
    ...[founder, ...members].map(({ id }) => ({ userId: id })),
    ...GUEST_NAMES.map((guestName) => ({ guestName })),
  ];
  const { data: fixture } = await api.createFixture({
    ...options,
    body: {
      ...RULES,
      format: 'doubles',
      groupId: longClub,
      sideA: players.slice(0, 2),
      sideB: players.slice(2, 4),
      cadence: 'fortnightly',
      nextAt: addDays(new Date(), 2).toISOString(),
    },
  });

  return {
    emptyClub,
    longClub,
    longFixture: fixture.id,
    ...(await createLadders(founder, longClub, members)),
    ...(await createTournaments(founder, longClub, players)),
  };
}
