import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Sport } from '@/scoring';

import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

type SportChipsProps = {
  sports: readonly Sport[];
  value: Sport | null;
  onChange: (sport: Sport) => void;
};

/** As in `SportGrid`, a tap on the selected sport is no change. */
export function SportChips({ sports, value, onChange }: SportChipsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ChipRow selectedIndex={value ? sports.indexOf(value) : 0}>
      {sports.map((sport) => (
        <Chip
          key={sport}
          label={t(`sports.${sport}`)}
          isSelected={sport === value}
          onPress={() => sport !== value && onChange(sport)}
        />
      ))}
    </ChipRow>
  );
}
