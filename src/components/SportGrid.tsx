import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPORTS, type Sport } from '@/scoring';
import { createStyles, radii, spacing, useIsLargeText, useTheme } from '@/theme';

import { ControlLabel } from './ControlLabel';
import { SportGlyph } from './SportGlyph';
import { Touchable } from './Touchable';

type SportTilesProps = {
  sports?: readonly Sport[];
  selectedSports: readonly (Sport | null)[];
  role: 'radio' | 'checkbox';
  onPress: (sport: Sport) => void;
};

function SportTiles({ sports = SPORTS, selectedSports, role, onPress }: SportTilesProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  return (
    <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={t('sport')} style={styles.grid}>
      {sports.map((sport) => {
        const isSelected = selectedSports.includes(sport);
        return (
          <View key={sport} style={[styles.cell, isLargeText && styles.wideCell]}>
            <Touchable
              role={role}
              aria-checked={isSelected}
              onPress={() => onPress(sport)}
              style={[styles.tile, isSelected && styles.selected]}
            >
              <SportGlyph sport={sport} size={28} color={isSelected ? colors.accent : undefined} />
              <ControlLabel color={isSelected ? colors.onPrimary : colors.text} style={styles.label}>
                {t(`sports.${sport}`)}
              </ControlLabel>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

type SportGridProps = {
  value: Sport | null;
  onChange: (sport: Sport) => void;
  sports?: readonly Sport[];
};

/** A tap on the selected sport is no change, so a form keeps the scoring that was chosen for it. */
export function SportGrid({ value, onChange, sports }: SportGridProps): ReactNode {
  return (
    <SportTiles
      role="radio"
      sports={sports}
      selectedSports={[value]}
      onPress={(sport) => sport !== value && onChange(sport)}
    />
  );
}

type SportMultiGridProps = { values: readonly Sport[]; onChange: (sports: Sport[]) => void };

export function SportMultiGrid({ values, onChange }: SportMultiGridProps): ReactNode {
  function toggleSport(sport: Sport): void {
    onChange(values.includes(sport) ? values.filter((value) => value !== sport) : [...values, sport]);
  }
  return <SportTiles role="checkbox" selectedSports={values} onPress={toggleSport} />;
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  wideCell: { width: '50%' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    paddingHorizontal: 2,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { letterSpacing: -0.2 },
}));
