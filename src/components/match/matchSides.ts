import type { RatingChange } from '@/api/generated';
import { formatSideName } from '@/format/names';
import { type BySide, mapSides, type Side, SIDES } from '@/scoring';
import type { MatchPlayer, MatchSetup, MatchView } from '@/sync';

type MatchSides = Pick<MatchSetup, 'sideA' | 'sideB'>;

export function getSidePlayers(match: MatchSides, side: Side): MatchPlayer[] {
  return side === 'A' ? match.sideA : match.sideB;
}

export function getSideNames(match: MatchSides): BySide<string> {
  return mapSides((side) => formatSideName(getSidePlayers(match, side).map(({ displayName }) => displayName)));
}

/** Null if the user did not play. */
export function findUserSide(match: MatchSides, userId: string): Side | null {
  return SIDES.find((side) => getSidePlayers(match, side).some((player) => player.userId === userId)) ?? null;
}

export function findPlayer(match: MatchSides, userId: string | null): MatchPlayer | undefined {
  return userId === null ? undefined : [...match.sideA, ...match.sideB].find((player) => player.userId === userId);
}

export function findRatingChange(match: MatchView, userId: string | null): RatingChange | undefined {
  return match.serverMatch?.ratingChanges.find((change) => change.userId === userId);
}

export function isFormerPlayer({ userId, isGuest }: MatchPlayer): boolean {
  return userId === null && isGuest === false;
}

export function hasFormerPlayer(match: MatchSides): boolean {
  return [...match.sideA, ...match.sideB].some(isFormerPlayer);
}
