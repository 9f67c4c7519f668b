import { useCallback, useEffect, useMemo, useState } from 'react';

import { formatSideName } from '@/format/names';
import {
  type BySide,
  createIncrementalReplay,
  createTapGuard,
  getScoreboard,
  mapSides,
  type MatchState,
  type ScoreAction,
  type Scoreboard,
} from '@/scoring';
import type { LocalMatch, MatchPlayer } from '@/sync';
import { useMatchActions } from '@/sync/storeHooks';

export type LiveMatchModel = {
  match: LocalMatch;
  state: MatchState;
  scoreboard: Scoreboard;
  players: BySide<MatchPlayer[]>;
  sideNames: BySide<string>;
  /** Appends `action`, unless it comes from the second tap of an accidental double tap. */
  recordTap: (action: ScoreAction) => void;
};

export function useLiveMatch(match: LocalMatch): LiveMatchModel {
  const { id, sport, format, options, events, sideA, sideB } = match;
  const { appendEvent, retrySync } = useMatchActions();
  const [acceptTap] = useState(createTapGuard);
  const replayEvents = useMemo(() => createIncrementalReplay({ sport, format, options }), [sport, format, options]);
  const state = replayEvents(events);
  const scoreboard = useMemo(() => getScoreboard(state), [state]);
  const players = { A: sideA, B: sideB };
  const sideNames = mapSides((side) => formatSideName(players[side].map(({ displayName }) => displayName)));

  // The watch may have scored further since this device last saw the match.
  useEffect(() => retrySync(), [retrySync]);

  const recordTap = useCallback(
    (action: ScoreAction) => {
      if (acceptTap(Date.now())) appendEvent(id, action);
    },
    [acceptTap, appendEvent, id],
  );

  return { match, state, scoreboard, players, sideNames, recordTap };
}
