import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { OptionSheet } from '@/components/OptionSheet';
import { SportGlyph } from '@/components/SportGlyph';
import { formatDateRange } from '@/format/dates';
import { type Sport, SPORTS } from '@/scoring';

import { DateRangeSheet } from './DateRangeSheet';
import type { HistoryFilters } from './historyFilters';
import { OpponentSheet } from './OpponentSheet';

const FILTER_NAMES = ['sport', 'opponent', 'date'] as const;

type Props = { filters: HistoryFilters; onChange: (filters: HistoryFilters) => void };

export function FilterBar({ filters, onChange }: Props): ReactNode {
  const { t } = useTranslation(['history', 'common']);
  const [openSheet, setOpenSheet] = useState<(typeof FILTER_NAMES)[number] | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const valueLabels = {
    sport: filters.sport && t(`common:sports.${filters.sport}`),
    opponent: filters.opponent?.displayName,
    date: filters.dateRange && formatDateRange(filters.dateRange.firstDay, filters.dateRange.lastDay),
  };
  const sportOptions = SPORTS.map((sport) => ({
    value: sport,
    label: t(`common:sports.${sport}`),
    icon: <SportGlyph sport={sport} />,
  }));

  return (
    <>
      <ChipRow>
        {FILTER_NAMES.map((name) => (
          <Chip
            key={name}
            label={valueLabels[name] ?? t(`filters.${name}`)}
            isSelected={Boolean(valueLabels[name])}
            isDropdown
            onPress={() => setOpenSheet(name)}
          />
        ))}
      </ChipRow>
      <OptionSheet<Sport | null>
        isOpen={openSheet === 'sport'}
        onClose={closeSheet}
        title={t('filters.sport')}
        options={[{ value: null, label: t('filters.allSports'), icon: 'view-grid-outline' }, ...sportOptions]}
        value={filters.sport}
        onChange={(sport) => onChange({ ...filters, sport })}
      />
      <OpponentSheet
        isOpen={openSheet === 'opponent'}
        onClose={closeSheet}
        value={filters.opponent}
        onChange={(opponent) => onChange({ ...filters, opponent })}
      />
      {openSheet === 'date' && (
        <DateRangeSheet
          onClose={closeSheet}
          value={filters.dateRange}
          onChange={(dateRange) => onChange({ ...filters, dateRange })}
        />
      )}
    </>
  );
}
