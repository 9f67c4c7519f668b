import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { ListCard } from '@/components/ListCard';
import { ScoringOptionsRow } from '@/components/scoringOptions/ScoringOptionsRow';
import { FormScreen } from '@/components/FormScreen';
import { SportGrid } from '@/components/SportGrid';
import { Stepper } from '@/components/Stepper';
import { SwitchRow } from '@/components/SwitchRow';
import { getDefaultOptions, type ScoringOptions, type Sport, SPORTS } from '@/scoring';

const NAME_MIN_LENGTH = 2;
const NAME_MAX_LENGTH = 60;
const MAX_CHALLENGE_RANGE = 10;
const MARK_DIRTY = { shouldDirty: true };

type LadderValues = {
  name: string;
  sport: Sport;
  options: ScoringOptions;
  challengeRange: number;
  hasForfeits: boolean;
};

type Props = {
  title: string;
  submitLabel: string;
  defaultValues: LadderValues;
  /** The sports on offer. Omitted once the ladder exists, as its sport is fixed. */
  sports?: Sport[];
  isSaving: boolean;
  onSubmit: (values: LadderValues) => void;
};

export function LadderForm({ title, submitLabel, defaultValues, sports, isSaving, onSubmit }: Props): ReactNode {
  const { t } = useTranslation('ladders');
  const schema = z.object({
    name: z.string().trim().min(NAME_MIN_LENGTH, t('form.nameError')),
    sport: z.enum(SPORTS),
    options: z.custom<ScoringOptions>(),
    challengeRange: z.number(),
    hasForfeits: z.boolean(),
  });
  const { control, handleSubmit, setValue, formState } = useForm({ resolver: zodResolver(schema), defaultValues });
  const [sport, options, challengeRange, hasForfeits] = useWatch({
    control,
    name: ['sport', 'options', 'challengeRange', 'hasForfeits'],
  });

  function changeSport(next: Sport): void {
    setValue('sport', next, MARK_DIRTY);
    setValue('options', getDefaultOptions(next), MARK_DIRTY);
  }

  return (
    <FormScreen
      hasUnsavedInput={formState.isDirty}
      title={title}
      footer={<Button label={submitLabel} isLoading={isSaving} onPress={handleSubmit(onSubmit)} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        maxLength={NAME_MAX_LENGTH}
      />
      {sports && <SportGrid sports={sports} value={sport} onChange={changeSport} />}
      <ListCard>
        <ScoringOptionsRow sport={sport} value={options} onChange={(next) => setValue('options', next, MARK_DIRTY)} />
      </ListCard>
      <ListCard>
        <Stepper
          label={t('form.range')}
          value={challengeRange}
          onChange={(next) => setValue('challengeRange', next, MARK_DIRTY)}
          min={1}
          max={MAX_CHALLENGE_RANGE}
          formatValue={(count) => t('form.rangeValue', { count })}
        />
        <SwitchRow
          title={t('form.forfeits')}
          subtitle={t('form.forfeitsHint')}
          value={hasForfeits}
          onValueChange={(next) => setValue('hasForfeits', next, MARK_DIRTY)}
        />
      </ListCard>
    </FormScreen>
  );
}
