import { useEffect } from 'react';

import { canUndo, type ScoreAction } from '@/scoring';
import type { LocalMatch } from '@/sync';
import { useMatchActions } from '@/sync/storeHooks';

import { type ScoreModel, useScoreModel } from './useScoreModel';
import { useTapGuard } from './useTapGuard';

export type LiveMatchModel = ScoreModel & {
  match: LocalMatch;
  canUndo: boolean;
  /** Appends `action`, unless it comes from the second tap of an accidental double tap. */
  recordTap: (action: ScoreAction) => void;
};

export function useLiveMatch(match: LocalMatch): LiveMatchModel {
  const { id } = match;
  const { appendEvent, retrySync } = useMatchActions();
  const runGuarded = useTapGuard();
  const scoreModel = useScoreModel(match);

  // The watch may have scored further since this device last saw the match.
  useEffect(() => retrySync(), [retrySync]);

  const recordTap = (action: ScoreAction): void => runGuarded(() => appendEvent(id, action));

  return { ...scoreModel, match, canUndo: canUndo(match.events), recordTap };
}
