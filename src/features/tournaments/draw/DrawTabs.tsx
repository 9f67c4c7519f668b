import { memo, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { joinCaption } from '@/components/match/matchCaptions';
import { Row } from '@/components/Row';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SportGlyph } from '@/components/SportGlyph';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useRefreshControl } from '@/components/useRefreshControl';
import { BAR_MAX_FONT_SCALE, spacing, useTheme } from '@/theme';

import type { DrawModel } from '../drawModel';
import { formatDates, formatDiscipline, useTournamentText } from '../drawText';
import { EntrantList } from '../entrants/EntrantList';
import { FixtureSheet } from '../fixture/FixtureSheet';
import { TournamentStatusPill } from '../TournamentStatusPill';
import { Bracket } from './Bracket';
import { Schedule } from './Schedule';
import { Standings } from './Standings';

type DrawView = 'bracket' | 'standings' | 'schedule' | 'entrants';

type Props = {
  draw: DrawModel;
  onRefresh: () => Promise<unknown>;
  /** A preview's fixtures are not stored, so they have no actions. Its screen has a summary of its own. */
  isPreview?: boolean;
};

function getViews(draw: DrawModel): [DrawView, ...DrawView[]] {
  if (draw.isKnockout) return ['bracket', 'schedule', 'entrants'];
  return draw.standings.length > 0 ? ['standings', 'schedule', 'entrants'] : ['schedule', 'entrants'];
}

function DrawSummary({ draw }: { draw: DrawModel }): ReactNode {
  const t = useTournamentText();
  const { colors } = useTheme();
  const { tournament } = draw;

  return (
    <Row gap="xs">
      <SportGlyph sport={tournament.sport} size={16} color={colors.textMuted} />
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} isFlexible>
        {joinCaption(
          formatDiscipline(t, tournament),
          t('entrantCount', { count: draw.entrants.length }),
          formatDates(tournament),
        )}
      </Text>
      <TournamentStatusPill status={tournament.status} />
    </Row>
  );
}

export const DrawTabs = memo(function DrawTabs({ draw, onRefresh, isPreview = false }: Props): ReactNode {
  const t = useTournamentText();
  const views = getViews(draw);
  const [view, setView] = useState(views[0]);
  const [fixtureId, setFixtureId] = useState<string | null>(null);
  const refreshControl = useRefreshControl(onRefresh);
  const selectedFixture = draw.fixtures.find(({ id }) => id === fixtureId);
  const fixtureViewProps = { draw, refreshControl, onSelect: isPreview ? undefined : setFixtureId };

  return (
    <>
      <Stack gap="sm" style={styles.header}>
        {!isPreview && <DrawSummary draw={draw} />}
        <SegmentedControl
          label={t('views.label')}
          options={views.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </Stack>
      {view === 'bracket' && <Bracket {...fixtureViewProps} />}
      {view === 'schedule' && <Schedule {...fixtureViewProps} />}
      {(view === 'standings' || view === 'entrants') && (
        <ScrollView key={view} refreshControl={refreshControl} contentContainerStyle={styles.content}>
          {view === 'standings' ? <Standings draw={draw} /> : <EntrantList draw={draw} />}
        </ScrollView>
      )}
      {selectedFixture && (
        <FixtureSheet key={fixtureId} draw={draw} fixture={selectedFixture} onClose={() => setFixtureId(null)} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
});
