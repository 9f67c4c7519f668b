import type { BySide, Side } from './types';

export const SIDES: readonly Side[] = ['A', 'B'];

export type Tally = BySide<number>;

export const EMPTY_TALLY: Tally = { A: 0, B: 0 };

export function getOpponent(side: Side): Side {
  return side === 'A' ? 'B' : 'A';
}

export function mapSides<T>(getValue: (side: Side) => T): BySide<T> {
  return { A: getValue('A'), B: getValue('B') };
}

export function replaceSide<T>(values: BySide<T>, side: Side, value: T): BySide<T> {
  return side === 'A' ? { A: value, B: values.B } : { A: values.A, B: value };
}

export function addToTally(tally: Tally, side: Side, amount = 1): Tally {
  return replaceSide(tally, side, tally[side] + amount);
}

export function findTallyLeader(tally: Tally): Side | null {
  if (tally.A === tally.B) return null;
  return tally.A > tally.B ? 'A' : 'B';
}
