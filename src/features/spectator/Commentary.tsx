import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import type { MatchDetail } from '@/api/generated';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatAnnouncement } from '@/liveMatch/scoreText';
import type { ScoreModel } from '@/liveMatch/useScoreModel';
import { getEffectiveEvents, mapSides, replayMatch, type Side } from '@/scoring';
import { CONTROL_MAX_FONT_SCALE, createStyles, radii, spacing, useTheme } from '@/theme';

type Props = { match: MatchDetail; model: ScoreModel };

const RECENT_POINT_COUNT = 14;

function useUmpireCall({ match, model }: Props): string {
  const { t } = useTranslation('spectator');
  const lastEvent = match.events.at(-1);
  if (match.status === 'paused') return t('call.paused');
  if (!lastEvent) return t('call.waiting');
  const call = formatAnnouncement(model, replayMatch(match, match.events.slice(0, -1)), lastEvent);
  return call.charAt(0).toUpperCase() + call.slice(1);
}

/** The umpire's call after the last event, above who won each recent point. */
export function Commentary({ match, model }: Props): ReactNode {
  const styles = useStyles();
  const call = useUmpireCall({ match, model });
  useEffect(() => AccessibilityInfo.announceForAccessibility(call), [call]);

  return (
    <Stack gap="xs" style={styles.card}>
      <View style={styles.call}>
        <Text variant="label" align="center" numberOfLines={2} maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE} isTabular>
          {call}
        </Text>
      </View>
      <RecentPoints match={match} model={model} />
    </Stack>
  );
}

/** Side A's points are in the upper row and side B's in the lower, as their zones are, so colour is not the only cue. */
function RecentPoints({ match, model: { sideNames } }: Props): ReactNode {
  const { t } = useTranslation('spectator');
  const { colors } = useTheme();
  const styles = useStyles();
  const winners = getEffectiveEvents(match.events)
    .flatMap((event) => (event.type === 'point' ? event.side : []))
    .slice(-RECENT_POINT_COUNT);
  const counts = mapSides((side) => winners.filter((winner) => winner === side).length);
  const label = t('recentPoints', {
    total: winners.length,
    nameA: sideNames.A,
    countA: counts.A,
    nameB: sideNames.B,
    countB: counts.B,
  });

  const renderMark = (side: Side, index: number): ReactNode => (
    <View style={[styles.mark, winners[index] === side && { backgroundColor: colors[`side${side}Text`] }]} />
  );

  return (
    <Row gap="xs" accessible role="img" aria-label={label}>
      {Array.from({ length: RECENT_POINT_COUNT }, (_, index) => (
        <Stack key={index} gap="xs" isFlexible>
          {renderMark('A', index)}
          {renderMark('B', index)}
        </Stack>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    marginTop: spacing.md,
    padding: spacing.md,
    paddingTop: spacing.xs,
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  // Fits two lines, so that the zones keep their size from one call to the next.
  call: { minHeight: 40, justifyContent: 'center' },
  mark: { height: 8, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
}));
