import { useMemo } from 'react';

import { formatSideName } from '@/format/names';
import {
  type BySide,
  createIncrementalReplay,
  getScoreboard,
  mapSides,
  type MatchState,
  type ScoreAction,
  type Scoreboard,
} from '@/scoring';
import type { MatchPlayer, MatchSetup } from '@/sync';

/** What a screen needs to show a score, whether this device records it or follows it. */
export type ScoreModel = {
  state: MatchState;
  scoreboard: Scoreboard;
  players: BySide<MatchPlayer[]>;
  sideNames: BySide<string>;
};

type ScoredMatch = Omit<MatchSetup, 'rated' | 'context'> & { events: ScoreAction[] };

export function useScoreModel({ sport, format, options, events, sideA, sideB }: ScoredMatch): ScoreModel {
  const replayEvents = useMemo(() => createIncrementalReplay({ sport, format, options }), [sport, format, options]);
  const state = replayEvents(events);
  const scoreboard = useMemo(() => getScoreboard(state), [state]);
  const players = { A: sideA, B: sideB };
  const sideNames = mapSides((side) => formatSideName(players[side].map(({ displayName }) => displayName)));
  return { state, scoreboard, players, sideNames };
}
