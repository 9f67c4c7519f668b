import type { Draw, Entrant, TournamentFixture } from '@/api/generated';
import { formatSideName } from '@/format/names';
import { replayMatch, type Side } from '@/scoring';
import { isInProgress, type LocalMatch, type MatchSetup } from '@/sync';

export const MIN_ENTRANT_COUNT = 4;
export const MAX_ENTRANT_COUNT = 64;

/** `isScoredHere`: the score comes from a match on this device, which may not have synced yet. */
export type Fixture = TournamentFixture & { isScoredHere?: boolean };

export type DrawModel = Omit<Draw, 'fixtures'> & {
  fixtures: Fixture[];
  isKnockout: boolean;
  roundCount: number;
  ownEntrant: Entrant | undefined;
};

/** `localMatches` are newest first. Those that score an unfinished fixture replace what the server last said of it. */
export function buildDrawModel(draw: Draw, userId: string, localMatches: readonly LocalMatch[] = []): DrawModel {
  const pendingMatches = localMatches.filter(
    (match) => match.status !== 'abandoned' && (match.isUnsynced || isInProgress(match)),
  );
  return {
    ...draw,
    fixtures: draw.fixtures.map((fixture) => {
      const match = pendingMatches.find(({ context }) => context?.id === fixture.id);
      return match && isUnplayed(fixture) ? applyLocalMatch(fixture, match) : fixture;
    }),
    isKnockout: draw.tournament.type === 'singleElim',
    roundCount: draw.fixtures.at(-1)?.round ?? 0,
    ownEntrant: draw.entrants.find(({ players }) => players.some((player) => player.userId === userId)),
  };
}

function applyLocalMatch(fixture: Fixture, match: LocalMatch): Fixture {
  return {
    ...fixture,
    status: isInProgress(match) ? 'live' : 'awaitingConfirm',
    matchId: match.id,
    sets: match.typedSets ?? replayMatch(match, match.events).sets,
    isScoredHere: true,
  };
}

/** True until a result is submitted or a walkover is awarded. */
export function isUnplayed({ status }: Fixture): boolean {
  return status === 'scheduled' || status === 'live';
}

export function findEntrant(draw: DrawModel, seed: number | null): Entrant | undefined {
  return seed === null ? undefined : draw.entrants[seed - 1];
}

export function findSideEntrant(draw: DrawModel, fixture: Fixture, side: Side): Entrant | undefined {
  return findEntrant(draw, fixture[`seed${side}`]);
}

export function getEntrantName({ players }: Pick<Entrant, 'players'>): string {
  return formatSideName(players.map(({ displayName }) => displayName));
}

export function findEntrantSide(fixture: Fixture, entrant: Entrant | undefined): Side | null {
  if (fixture.seedA === entrant?.seed) return 'A';
  return fixture.seedB === entrant?.seed ? 'B' : null;
}

/** The knockout fixture whose winner takes `side` of `fixture`. */
export function findFeeder(draw: DrawModel, fixture: Fixture, side: Side): Fixture | undefined {
  const feederPosition = 2 * fixture.position + (side === 'A' ? 0 : 1);
  return draw.fixtures.find(({ round, position }) => round === fixture.round - 1 && position === feederPosition);
}

/** Every fixture but the byes, by time and then court. */
export function getSchedule(fixtures: readonly Fixture[]): Fixture[] {
  return fixtures
    .filter(({ status }) => status !== 'bye')
    .map((fixture) => ({ fixture, time: Date.parse(fixture.scheduledAt ?? '') }))
    .sort((first, second) => first.time - second.time || (first.fixture.court ?? 0) - (second.fixture.court ?? 0))
    .map(({ fixture }) => fixture);
}

export function getEntrantSchedule(draw: DrawModel, entrant: Entrant | undefined): Fixture[] {
  return getSchedule(draw.fixtures.filter((fixture) => findEntrantSide(fixture, entrant)));
}

/** Null while a side is unknown. */
export function buildMatchSetup(draw: DrawModel, fixture: Fixture): MatchSetup | null {
  const sideA = findSideEntrant(draw, fixture, 'A')?.players;
  const sideB = findSideEntrant(draw, fixture, 'B')?.players;
  if (!sideA || !sideB) return null;
  const { sport, format, options } = draw.tournament;
  return { sport, format, options, sideA, sideB, rated: true, context: { type: 'tournament', id: fixture.id } };
}
