import { type BySide, mapSides, type MatchFormat } from '@/scoring';
import type { MatchPlayer } from '@/sync';

export const SIDE_SIZES: Record<MatchFormat, { min: number; max: number }> = {
  singles: { min: 1, max: 1 },
  doubles: { min: 2, max: 2 },
  team: { min: 1, max: 15 },
};

export function isSideComplete(format: MatchFormat, players: MatchPlayer[]): boolean {
  return players.length >= SIDE_SIZES[format].min;
}

/** Drops the players for whom `format` has no room. */
export function changeFormat<Draft extends { format: MatchFormat; sides: BySide<MatchPlayer[]> }>(
  draft: Draft,
  format: MatchFormat,
): Draft {
  return { ...draft, format, sides: mapSides((side) => draft.sides[side].slice(0, SIDE_SIZES[format].max)) };
}
