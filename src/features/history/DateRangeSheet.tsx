import { endOfYear } from 'date-fns/endOfYear';
import { isSameDay } from 'date-fns/isSameDay';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';
import { subYears } from 'date-fns/subYears';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { DateTimeRow } from '@/components/DateTimeRow';
import { ListCard } from '@/components/ListCard';
import { Sheet } from '@/components/Sheet';

import type { DateRange } from './historyFilters';

const PERIODS = ['last7Days', 'last30Days', 'thisYear', 'lastYear'] as const;

function getPeriodRanges(today: Date): Record<(typeof PERIODS)[number], DateRange> {
  return {
    last7Days: { firstDay: subDays(today, 6), lastDay: today },
    last30Days: { firstDay: subDays(today, 29), lastDay: today },
    thisYear: { firstDay: startOfYear(today), lastDay: today },
    lastYear: { firstDay: startOfYear(subYears(today, 1)), lastDay: endOfYear(subYears(today, 1)) },
  };
}

function isSameRange(first: DateRange, second: DateRange): boolean {
  return isSameDay(first.firstDay, second.firstDay) && isSameDay(first.lastDay, second.lastDay);
}

type Props = { value: DateRange | null; onChange: (range: DateRange | null) => void; onClose: () => void };

/** Mount it only while it is open, so that the draft starts from `value`. */
export function DateRangeSheet({ value, onChange, onClose }: Props): ReactNode {
  const { t } = useTranslation('history');
  const today = new Date();
  const periodRanges = getPeriodRanges(today);
  const [draft, setDraft] = useState(value ?? periodRanges.last30Days);

  function applyRange(range: DateRange | null): void {
    onClose();
    onChange(range);
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('filters.date')}
      footer={<Button label={t('filters.apply')} onPress={() => applyRange(draft)} />}
    >
      <ChipRow isWrapping>
        <Chip label={t('filters.anyTime')} isSelected={!value} onPress={() => applyRange(null)} />
        {PERIODS.map((period) => (
          <Chip
            key={period}
            label={t(`periods.${period}`)}
            isSelected={value !== null && isSameRange(value, periodRanges[period])}
            onPress={() => applyRange(periodRanges[period])}
          />
        ))}
      </ChipRow>
      <ListCard>
        <DateTimeRow
          mode="date"
          label={t('filters.from')}
          value={draft.firstDay}
          maximumDate={today}
          onChange={(firstDay) => setDraft({ firstDay, lastDay: max([firstDay, draft.lastDay]) })}
        />
        <DateTimeRow
          mode="date"
          label={t('filters.to')}
          value={draft.lastDay}
          maximumDate={today}
          onChange={(lastDay) => setDraft({ firstDay: min([draft.firstDay, lastDay]), lastDay })}
        />
      </ListCard>
    </Sheet>
  );
}
