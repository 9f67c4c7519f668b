import { useState } from 'react';

import {
  findScoreErrors,
  findWinner,
  getLeader,
  type ScoreError,
  type ScoringOptions,
  type SetScore,
  type Side,
} from '@/scoring';
import type { EndReason, TypedResult } from '@/sync';

import { countVisibleRows, EMPTY_ROW, formatScoreRows, parseScoreRows, type ScoreRow } from './scoreRows';

type Values = { rows: ScoreRow[]; endReason: EndReason; chosenWinner: Side | null; playedAt: Date };

export type TypedScoreForm = Values & {
  options: ScoringOptions;
  sets: SetScore[];
  isDirty: boolean;
  /** Both are reported only after an attempt to submit. */
  scoreErrors: ScoreError[];
  isWinnerMissing: boolean;
  change: (values: Partial<Values>) => void;
  /** Calls `onValid` if the result is complete and reachable, and shows the errors otherwise. */
  submit: (onValid: (result: TypedResult) => void) => void;
};

function getWinner(options: ScoringOptions, sets: SetScore[], { endReason, chosenWinner }: Values): Side | null {
  switch (endReason) {
    case 'completed':
      return findWinner(options, sets);
    case 'timeUp':
      return getLeader(options, sets);
    case 'retired':
    case 'walkover':
      return chosenWinner;
    case 'abandoned':
      return null;
  }
}

export function useTypedScoreForm(options: ScoringOptions, initialResult?: TypedResult): TypedScoreForm {
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [initialValues] = useState<Values>(() => ({
    rows: formatScoreRows(options, initialResult?.sets ?? []),
    endReason: initialResult?.endReason ?? 'completed',
    chosenWinner: initialResult?.winner ?? null,
    playedAt: initialResult ? new Date(initialResult.playedAt) : new Date(),
  }));
  const [values, setValues] = useState(initialValues);

  const { rows, endReason, playedAt } = values;
  const sets = endReason === 'walkover' ? [] : parseScoreRows(options, rows);
  const scoreErrors = findScoreErrors(options, sets, { isPartial: endReason !== 'completed' });
  const winner = getWinner(options, sets, values);
  const isWinnerMissing = scoreErrors.length === 0 && winner === null && endReason !== 'abandoned';

  return {
    ...values,
    options,
    sets,
    isDirty: values !== initialValues,
    rows: Array.from({ length: countVisibleRows(options, sets) }, (_, index) => rows[index] ?? EMPTY_ROW),
    scoreErrors: isSubmitted ? scoreErrors : [],
    isWinnerMissing: isSubmitted && isWinnerMissing,
    change: (changes) => setValues((previous) => ({ ...previous, ...changes })),
    submit: (onValid) => {
      setIsSubmitted(true);
      if (scoreErrors.length > 0 || isWinnerMissing) return;
      onValid({ sets, endReason, winner, playedAt: playedAt.toISOString() });
    },
  };
}
