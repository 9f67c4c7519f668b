import { zodResolver } from '@hookform/resolvers/zod';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactNode } from 'react';
import { type Control, useController, useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { DateTimeRow } from '@/components/DateTimeRow';
import { FieldError } from '@/components/FieldError';
import { FormatControl } from '@/components/FormatControl';
import { ListCard } from '@/components/ListCard';
import { NameField } from '@/components/NameField';
import { ScoringOptionsRow } from '@/components/scoringOptions/ScoringOptionsRow';
import { FormScreen } from '@/components/FormScreen';
import { SectionHeader } from '@/components/SectionHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SportGrid } from '@/components/SportGrid';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { type MatchFormat, SPORT_FORMATS, SPORTS } from '@/scoring';

import { useTournamentText } from '../drawText';
import { createRules, createSetupSchema, type SetupValues } from './setupForm';

const TYPES = ['singleElim', 'roundRobin'] as const;
const COURT_RANGE = { min: 1, max: 32 };
const SLOT_RANGE = { min: 10, max: 240, step: 5 };
/** For the fields that the error of `endsAt` depends on. */
const REVALIDATE_END = { deps: 'endsAt' } as const;

type Props = {
  title: string;
  submitLabel: string;
  defaultValues: SetupValues;
  /** The format that the tournament's entrants already have. */
  fixedFormat?: MatchFormat;
  isSubmitting: boolean;
  onSubmit: (values: SetupValues) => void;
};

export function SetupFormScreen({
  title,
  submitLabel,
  defaultValues,
  fixedFormat,
  isSubmitting,
  onSubmit,
}: Props): ReactNode {
  const t = useTournamentText();
  const { control, handleSubmit, formState } = useForm({ resolver: zodResolver(createSetupSchema(t)), defaultValues });

  return (
    <FormScreen
      hasUnsavedInput={formState.isDirty}
      title={title}
      footer={<Button label={submitLabel} isLoading={isSubmitting} onPress={handleSubmit(onSubmit)} />}
    >
      <NameField control={control} name="name" placeholder={t('form.namePlaceholder')} />
      <RuleFields control={control} fixedFormat={fixedFormat} />
      <TypeField control={control} />
      <TimetableFields control={control} />
    </FormScreen>
  );
}

type FieldsProps = { control: Control<SetupValues> };

function RuleFields({ control, fixedFormat }: FieldsProps & Pick<Props, 'fixedFormat'>): ReactNode {
  const t = useTournamentText();
  const { value: rules, onChange } = useController({ control, name: 'rules' }).field;
  const { sport, format, options } = rules;
  const sports = SPORTS.filter((other) => !fixedFormat || SPORT_FORMATS[other].includes(fixedFormat));

  return (
    <>
      <SportGrid sports={sports} value={sport} onChange={(next) => onChange(createRules(next, format))} />
      {fixedFormat ? (
        <Text variant="caption" tone="muted">
          {t('form.formatLocked', { formatName: t(`common:formats.${fixedFormat}`) })}
        </Text>
      ) : (
        <FormatControl value={format} onChange={(next) => onChange({ ...rules, format: next })} />
      )}
      <ListCard>
        <ScoringOptionsRow sport={sport} value={options} onChange={(next) => onChange({ ...rules, options: next })} />
      </ListCard>
    </>
  );
}

function TypeField({ control }: FieldsProps): ReactNode {
  const t = useTournamentText();
  const { value, onChange } = useController({ control, name: 'type' }).field;

  return (
    <>
      <SectionHeader icon="tournament" title={t('form.type')} />
      <SegmentedControl
        label={t('form.type')}
        options={TYPES.map((type) => ({ value: type, label: t(`types.${type}`) }))}
        value={value}
        onChange={onChange}
      />
      <Text variant="bodySmall" tone="muted">
        {t(`form.typeHints.${value}`)}
      </Text>
    </>
  );
}

function TimetableFields({ control }: FieldsProps): ReactNode {
  const t = useTournamentText();
  const start = useController({ control, name: 'startsAt', rules: REVALIDATE_END }).field;
  const { field: end, fieldState } = useController({ control, name: 'endsAt' });
  const courts = useController({ control, name: 'courtCount' }).field;
  const slot = useController({ control, name: 'slotMinutes', rules: REVALIDATE_END }).field;

  /** The last day moves with the first, so the tournament keeps its length. */
  function changeFirstDay(startsAt: Date): void {
    start.onChange(startsAt);
    end.onChange(addDays(end.value, differenceInCalendarDays(startsAt, start.value)));
  }

  return (
    <>
      <SectionHeader icon="calendar-clock" title={t('form.timetable')} />
      <ListCard>
        <DateTimeRow mode="date" label={t('form.firstDay')} value={start.value} onChange={changeFirstDay} />
        <DateTimeRow
          mode="date"
          label={t('form.lastDay')}
          value={end.value}
          minimumDate={start.value}
          onChange={end.onChange}
        />
        <DateTimeRow mode="time" label={t('form.opensAt')} value={start.value} onChange={start.onChange} />
        <DateTimeRow mode="time" label={t('form.closesAt')} value={end.value} onChange={end.onChange} />
      </ListCard>
      <FieldError message={fieldState.error?.message} />
      <ListCard>
        <Stepper label={t('form.courts')} value={courts.value} onChange={courts.onChange} {...COURT_RANGE} />
        <Stepper
          label={t('form.slot')}
          value={slot.value}
          onChange={slot.onChange}
          formatValue={(count) => t('form.minutes', { count })}
          {...SLOT_RANGE}
        />
      </ListCard>
    </>
  );
}
