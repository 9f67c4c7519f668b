import { isMatchTiebreak } from './rules';
import type { MatchConfig, PeriodsOptions, Sport } from './types';

/** A key of the `scoring:setNames` strings, with the number to interpolate. */
type SetName = {
  key: 'set' | 'game' | 'period' | 'quarter' | 'half' | 'overtime' | 'laterOvertime' | 'matchTiebreak' | 'firstTo';
  number: number;
};

const SPORTS_PLAYED_IN_SETS: readonly Sport[] = ['tennis', 'padel', 'volleyball'];
const PERIOD_KEYS_BY_COUNT: Record<number, SetName['key']> = { 2: 'half', 4: 'quarter' };

function getPeriodName({ periodCount, targetPoints }: PeriodsOptions, number: number): SetName {
  if (targetPoints) return { key: 'firstTo', number: targetPoints };
  const overtimeNumber = number - periodCount;
  if (overtimeNumber > 0) return { key: overtimeNumber === 1 ? 'overtime' : 'laterOvertime', number: overtimeNumber };
  return { key: PERIOD_KEYS_BY_COUNT[periodCount] ?? 'period', number };
}

/** What the sport calls the entry at `setIndex` of `MatchState.sets`. */
export function getSetName({ sport, options }: Pick<MatchConfig, 'sport' | 'options'>, setIndex: number): SetName {
  const number = setIndex + 1;
  if (options.kind === 'periods') return getPeriodName(options, number);
  if (isMatchTiebreak(options, setIndex)) return { key: 'matchTiebreak', number };
  return { key: SPORTS_PLAYED_IN_SETS.includes(sport) ? 'set' : 'game', number };
}
