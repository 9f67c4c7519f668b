import { subDays } from 'date-fns/subDays';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type BySide, SIDES, type Sport } from '@/scoring';

import { ChipChoice } from '../ChipChoice';
import { DateTimeRow } from '../DateTimeRow';
import { FieldError } from '../FieldError';
import { ListCard } from '../ListCard';
import { ScoreGrid } from './ScoreGrid';
import type { TypedScoreForm } from './useTypedScoreForm';

const EARLY_END_REASONS = ['timeUp', 'retired', 'walkover', 'abandoned'] as const;
const MAX_AGE_DAYS = 30;

export type TypedScoreFieldsProps = {
  form: TypedScoreForm;
  sport: Sport;
  sideNames: BySide<string>;
  hasDate?: boolean;
  /** False where the result needs a winner. */
  canAbandon?: boolean;
};

export function TypedScoreFields({
  form,
  sport,
  sideNames,
  hasDate = true,
  canAbandon = true,
}: TypedScoreFieldsProps): ReactNode {
  const { t } = useTranslation(['matchSetup', 'scoring']);
  const isWinnerChosen = form.endReason === 'retired' || form.endReason === 'walkover';
  const earlyEndReasons = EARLY_END_REASONS.filter((reason) => canAbandon || reason !== 'abandoned');
  const now = new Date();

  return (
    <>
      {form.endReason !== 'walkover' && <ScoreGrid form={form} sport={sport} sideNames={sideNames} />}
      <ChipChoice
        label={t('typedScore.ending')}
        options={[
          { value: 'completed', label: t('typedScore.completed') },
          ...earlyEndReasons.map((value) => ({ value, label: t(`scoring:endReasons.${value}`) })),
        ]}
        value={form.endReason}
        onChange={(endReason) => form.change({ endReason })}
      />
      {isWinnerChosen && (
        <ChipChoice
          label={t('typedScore.winner')}
          options={SIDES.map((side) => ({ value: side, label: sideNames[side] }))}
          value={form.chosenWinner}
          onChange={(chosenWinner) => form.change({ chosenWinner })}
        />
      )}
      {form.isWinnerMissing && (
        <FieldError message={t(isWinnerChosen ? 'typedScore.winnerMissing' : 'typedScore.noLeader')} />
      )}
      {hasDate && (
        <ListCard>
          <DateTimeRow
            mode="date"
            label={t('typedScore.playedOn')}
            value={form.playedAt}
            minimumDate={subDays(now, MAX_AGE_DAYS)}
            maximumDate={now}
            onChange={(playedAt) => form.change({ playedAt })}
          />
        </ListCard>
      )}
    </>
  );
}
