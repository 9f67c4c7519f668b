import { useCallback, useEffect, useState } from 'react';

import { createTapGuard, type ScoreAction } from '@/scoring';
import type { LocalMatch } from '@/sync';
import { useMatchActions } from '@/sync/storeHooks';

import { type ScoreModel, useScoreModel } from './useScoreModel';

export type LiveMatchModel = ScoreModel & {
  match: LocalMatch;
  /** Appends `action`, unless it comes from the second tap of an accidental double tap. */
  recordTap: (action: ScoreAction) => void;
};

export function useLiveMatch(match: LocalMatch): LiveMatchModel {
  const { id } = match;
  const { appendEvent, retrySync } = useMatchActions();
  const [acceptTap] = useState(createTapGuard);
  const scoreModel = useScoreModel(match);

  // The watch may have scored further since this device last saw the match.
  useEffect(() => retrySync(), [retrySync]);

  const recordTap = useCallback(
    (action: ScoreAction) => {
      if (acceptTap(Date.now())) appendEvent(id, action);
    },
    [acceptTap, appendEvent, id],
  );

  return { ...scoreModel, match, recordTap };
}
