import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { joinCaption } from '@/components/match/matchCaptions';
import { MessageCard } from '@/components/MessageCard';
import { Text } from '@/components/Text';
import { formatDayAndTime } from '@/format/dates';
import { spacing } from '@/theme';

import { type DrawModel, type Fixture, getEntrantSchedule, getSchedule } from '../drawModel';
import { formatCourt, formatRound, formatState, useTournamentText } from '../drawText';
import { FixtureCard, type FixtureViewProps } from './FixtureCard';

const FILTERS = ['upcoming', 'finished', 'own'] as const;

type Filter = (typeof FILTERS)[number];

function selectFixtures(draw: DrawModel, filter: Filter): Fixture[] {
  if (filter === 'own') return getEntrantSchedule(draw, draw.ownEntrant);
  if (filter === 'upcoming') return getSchedule(draw.fixtures.filter(({ winner }) => winner === null));
  return getSchedule(draw.fixtures.filter(({ winner }) => winner !== null)).reverse();
}

export function Schedule({ draw, refreshControl, onSelect }: FixtureViewProps): ReactNode {
  const t = useTournamentText();
  const { status } = draw.tournament;
  const [filter, setFilter] = useState<Filter>(status === 'complete' ? 'finished' : 'upcoming');
  const fixtures = useMemo(() => selectFixtures(draw, filter), [draw, filter]);
  const isOffered: Record<Filter, boolean> = {
    upcoming: status !== 'complete' || filter === 'upcoming',
    finished: status === 'running' || status === 'complete',
    own: draw.ownEntrant !== undefined,
  };
  const filters = FILTERS.filter((value) => isOffered[value]);

  function renderFixture({ item: fixture, index }: { item: Fixture; index: number }): ReactElement {
    const { scheduledAt, round } = fixture;
    const caption = joinCaption(
      formatState(t, fixture),
      formatCourt(t, fixture),
      formatRound(t, draw, round, 'fixture'),
    );
    return (
      <View style={styles.row}>
        {scheduledAt !== null && scheduledAt !== fixtures[index - 1]?.scheduledAt && (
          <Text role="heading" variant="bodyStrong" isTabular style={styles.heading}>
            {formatDayAndTime(scheduledAt)}
          </Text>
        )}
        <FixtureCard draw={draw} fixture={fixture} caption={caption} onSelect={onSelect} />
      </View>
    );
  }

  return (
    <>
      {filters.length > 1 && (
        <View style={styles.filters}>
          <ChipRow selectedIndex={filters.indexOf(filter)}>
            {filters.map((value) => (
              <Chip
                key={value}
                label={t(`schedule.filters.${value}`)}
                isSelected={value === filter}
                onPress={() => setFilter(value)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <FlashList
        key={filter}
        data={fixtures}
        renderItem={renderFixture}
        keyExtractor={({ id }) => id}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListEmptyComponent={<MessageCard icon="calendar-check" title={t(`schedule.empty.${filter}`)} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingTop: 2, paddingBottom: spacing.xs },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  row: { paddingBottom: spacing.sm },
  heading: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm, paddingBottom: 2 },
});
