import type { Draw, Entrant, Tournament, TournamentFixture } from '@/api/generated';
import { getDefaultOptions } from '@/scoring';
import { createClubMates } from '@test/clubMates';
import { buildPageReply, type TestUser } from '@test/server';

const TOURNAMENT_ID = buildId(1);
export const TOURNAMENT_URL = `/tournaments/${TOURNAMENT_ID}`;

export function buildId(number: number) {
  return `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
}

export function buildEntrants(...players: (TestUser | string)[]): Entrant[] {
  return players.map((player, index) => ({
    id: buildId(100 + index),
    seed: index + 1,
    players: [
      typeof player === 'string'
        ? { userId: null, displayName: player, photoUrl: null, isGuest: true }
        : { userId: player.id, displayName: player.displayName, photoUrl: null, isGuest: false },
    ],
    rating: null,
    isWithdrawn: false,
  }));
}

export function buildFixture(
  round: number,
  position: number,
  fields: Partial<TournamentFixture> = {},
): TournamentFixture {
  return {
    id: buildId(1000 * round + position),
    round,
    position,
    seedA: null,
    seedB: null,
    scheduledAt: `2027-01-16T1${round}:00:00Z`,
    court: position + 1,
    status: 'scheduled',
    winner: null,
    endReason: null,
    matchId: null,
    sets: [],
    ...fields,
  };
}

export function buildTournament(fields: Partial<Tournament> = {}): Tournament {
  return {
    id: TOURNAMENT_ID,
    groupId: buildId(2),
    name: 'Club championship',
    sport: 'tennis',
    format: 'singles',
    type: 'singleElim',
    status: 'running',
    options: getDefaultOptions('tennis'),
    startsAt: '2027-01-16T10:00:00Z',
    endsOn: '2027-01-16',
    timeZone: 'UTC',
    dailyStartTime: '10:00:00',
    dailyEndTime: '18:00:00',
    courtCount: 2,
    slotMinutes: 60,
    entrantCount: 4,
    isEntered: true,
    canManage: false,
    isSeededManually: false,
    championSeed: null,
    publicToken: null,
    ...fields,
  };
}

/** A running knockout in which Maya meets a guest and Tom meets another. The server replies with `draw` as it is then. */
export function createKnockoutScenario(tournamentFields: Partial<Tournament> = {}) {
  const { server, maya, tom, club } = createClubMates();
  const draw: Draw = {
    tournament: buildTournament({ groupId: club.id, ...tournamentFields }),
    entrants: buildEntrants(maya, tom, 'Chen Sato', 'Ana Bello'),
    fixtures: [
      buildFixture(1, 0, { seedA: 1, seedB: 4 }),
      buildFixture(1, 1, { seedA: 2, seedB: 3 }),
      buildFixture(2, 0),
    ],
    standings: [],
  };
  server.addRoute('GET', '/tournaments/:id', () => ({ body: draw }));
  server.addRoute('GET', '/tournaments/running', () =>
    buildPageReply(draw.tournament.status === 'running' ? [draw.tournament] : []),
  );

  /** Accepts a write, and returns a function that gives the latest such request. */
  function acceptWrite(method: 'POST' | 'PUT' | 'DELETE', path: string, applyChange = () => {}) {
    server.addRoute(method, TOURNAMENT_URL + path, () => (applyChange(), { status: 204 }));
    return () =>
      server.requests.findLast((request) => request.method === method && request.path === TOURNAMENT_URL + path);
  }
  return { server, maya, tom, club, draw, acceptWrite };
}
