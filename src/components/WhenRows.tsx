import { addYears } from 'date-fns/addYears';
import { setHours } from 'date-fns/setHours';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DateTimeRow } from './DateTimeRow';
import { FieldError } from './FieldError';
import { ListCard } from './ListCard';

const MAX_LATENESS_MS = 60 * 60 * 1000;
const DEFAULT_HOUR = 18;

/** Tomorrow evening. */
export function getDefaultTime(): Date {
  return setHours(startOfTomorrow(), DEFAULT_HOUR);
}

/** Allows a time within the last hour, for players who are already on court. */
export const upcomingTimeSchema = z.date().refine((time) => time.getTime() > Date.now() - MAX_LATENESS_MS);

type Props = { value: Date; onChange: (value: Date) => void; dateLabel?: string };

/** The date and time of a match to come, with an error if `upcomingTimeSchema` refuses it. */
export function WhenRows({ value, onChange, dateLabel }: Props): ReactNode {
  const { t } = useTranslation('arrangedMatch');
  const now = new Date();
  return (
    <>
      <ListCard>
        <DateTimeRow
          mode="date"
          label={dateLabel ?? t('date')}
          value={value}
          onChange={onChange}
          minimumDate={now}
          maximumDate={addYears(now, 1)}
        />
        <DateTimeRow mode="time" label={t('time')} value={value} onChange={onChange} />
      </ListCard>
      <FieldError message={upcomingTimeSchema.safeParse(value).success ? undefined : t('timePassed')} />
    </>
  );
}
