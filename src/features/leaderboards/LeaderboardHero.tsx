import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipChoice } from '@/components/ChipChoice';
import { Hero } from '@/components/Hero';
import { MemberOnlyCard } from '@/components/MemberOnlyCard';
import { OptionSheet } from '@/components/OptionSheet';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { SportGlyph } from '@/components/SportGlyph';
import { useDisclosure } from '@/components/useDisclosure';
import type { Sport } from '@/scoring';
import { useCurrentUser } from '@/session/currentUser';
import { palette, spacing } from '@/theme';

import { type LeaderboardFilter, PERIODS, SORTS } from './leaderboardFilter';

/** On a narrower screen, or with larger text, the filter's full label does not fit beside the sport. */
const MIN_FULL_LABEL_WIDTH = 375;

type Props = {
  sports: readonly Sport[];
  sport: Sport;
  onSportChange: (sport: Sport) => void;
  filter: LeaderboardFilter;
  onFilterChange: (filter: LeaderboardFilter) => void;
  children: ReactNode;
};

/** The sport and filter pickers, above `children`. A free user who taps the filter is shown what it offers. */
export function LeaderboardHero({ sports, sport, onSportChange, filter, onFilterChange, children }: Props): ReactNode {
  const { t } = useTranslation(['leaderboards', 'common']);
  const { isMember } = useCurrentUser();
  const sportSheet = useDisclosure();
  const filterSheet = useDisclosure();
  const labels = { period: t(`periods.${filter.period}`), sort: t(`sorts.${filter.sort}`) };
  const fullLabel = t('filter.label', labels);
  const shortLabel = filter.period === 'allTime' ? labels.sort : labels.period;
  const { width, fontScale } = useWindowDimensions();
  const hasFullLabel = width / fontScale >= MIN_FULL_LABEL_WIDTH;

  return (
    <>
      <Hero style={styles.hero}>
        <Row justify="space-between" isWrapping style={styles.pickers}>
          <Chip
            isDropdown
            icon={<SportGlyph sport={sport} size={16} color={palette.white} />}
            label={t(`common:sports.${sport}`)}
            onPress={sportSheet.open}
          />
          <Chip
            isDropdown
            label={hasFullLabel ? fullLabel : shortLabel}
            aria-label={fullLabel}
            onPress={filterSheet.open}
          />
        </Row>
        {children}
      </Hero>
      <Sheet isOpen={filterSheet.isOpen && !isMember} onClose={filterSheet.close} title={t('filter.title')}>
        <MemberOnlyCard title={t('memberOnly.title')} message={t('memberOnly.message')} />
      </Sheet>
      <OptionSheet
        isOpen={sportSheet.isOpen}
        onClose={sportSheet.close}
        title={t('common:sport')}
        options={sports.map((value) => ({
          value,
          label: t(`common:sports.${value}`),
          icon: <SportGlyph sport={value} />,
        }))}
        value={sport}
        onChange={onSportChange}
      />
      <Sheet
        isOpen={filterSheet.isOpen && isMember}
        onClose={filterSheet.close}
        title={t('filter.title')}
        footer={<Button label={t('common:actions.done')} onPress={filterSheet.close} />}
      >
        <ChipChoice
          label={t('filter.period')}
          options={PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }))}
          value={filter.period}
          onChange={(period) => onFilterChange({ ...filter, period })}
        />
        <ChipChoice
          label={t('filter.sort')}
          options={SORTS.map((value) => ({ value, label: t(`sorts.${value}`) }))}
          value={filter.sort}
          onChange={(sort) => onFilterChange({ ...filter, sort })}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: 0, paddingHorizontal: spacing.md },
  pickers: { rowGap: 0, columnGap: spacing.xs },
});
