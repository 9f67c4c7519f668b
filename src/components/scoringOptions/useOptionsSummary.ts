import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { PeriodsOptions, ScoringOptions, SetsOptions } from '@/scoring';

type Translate = TFunction<'matchSetup'>;

const STANDARD_GAMES_PER_SET = 6;

function describeSets({ bestOf, gamesPerSet, deuceRule, finalSetRule }: SetsOptions, t: Translate): string {
  const length = bestOf === 1 ? t('options.summary.oneSet') : t('options.summary.bestOf', { count: bestOf });
  return [
    gamesPerSet === STANDARD_GAMES_PER_SET ? length : `${length} ${t('options.summary.to', { count: gamesPerSet })}`,
    deuceRule !== 'advantage' && t(`options.deuceRules.${deuceRule}`).toLowerCase(),
    finalSetRule !== 'standard' && t(`options.finalSetRules.${finalSetRule}`).toLowerCase(),
  ]
    .filter(Boolean)
    .join(' · ');
}

function describePeriods({ periodCount, targetPoints }: PeriodsOptions, t: Translate): string {
  if (targetPoints) return t('options.summary.firstTo', { count: targetPoints });
  if (periodCount === 4) return t('options.summary.quarters');
  if (periodCount === 2) return t('options.summary.halves');
  return t('options.summary.periods', { count: periodCount });
}

/** One line, such as "Best of 3 · golden point". */
export function useOptionsSummary(options: ScoringOptions): string {
  const { t } = useTranslation('matchSetup');
  if (options.kind === 'sets') return describeSets(options, t);
  if (options.kind === 'periods') return describePeriods(options, t);
  const { bestOf, targetPoints } = options;
  const length = bestOf === 1 ? t('options.summary.oneGame') : t('options.summary.bestOf', { count: bestOf });
  return `${length} ${t('options.summary.to', { count: targetPoints })}`;
}
