import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { NameField, nameSchema } from '@/components/NameField';
import { ScoringOptionsRow } from '@/components/scoringOptions/ScoringOptionsRow';
import { FormScreen } from '@/components/FormScreen';
import { SportGrid } from '@/components/SportGrid';
import { Stepper } from '@/components/Stepper';
import { SwitchRow } from '@/components/SwitchRow';
import { getDefaultOptions, type ScoringOptions, type Sport, SPORTS } from '@/scoring';

const MAX_CHALLENGE_RANGE = 10;
const MARK_DIRTY = { shouldDirty: true };

const formSchema = z.object({
  name: nameSchema,
  sport: z.enum(SPORTS),
  options: z.custom<ScoringOptions>(),
  challengeRange: z.number(),
  hasForfeits: z.boolean(),
});

type LadderValues = z.infer<typeof formSchema>;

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
  const { control, handleSubmit, setValue, formState } = useForm({ resolver: zodResolver(formSchema), defaultValues });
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
      <NameField control={control} name="name" placeholder={t('form.namePlaceholder')} />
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
