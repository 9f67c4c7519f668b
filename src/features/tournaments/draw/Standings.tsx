import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ScoringOptions, Standing } from '@/api/generated';
import { Card } from '@/components/Card';
import { ListCard } from '@/components/ListCard';
import { joinCaption } from '@/components/match/matchCaptions';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatOrdinal, formatScorePair } from '@/format/numbers';
import { CONTROL_MAX_FONT_SCALE, createStyles, MIN_TOUCH_SIZE, spacing, useIsLargeText } from '@/theme';

import { type DrawModel, findEntrant, getEntrantName } from '../drawModel';
import { type Translate, useTournamentText } from '../drawText';
import { useCardMetrics } from './FixtureCard';

type Units = { sets: string | null; points: string };

/** What players of the sport call a standing's `sets` and `points`. Basketball has no sets. */
function getUnits(t: Translate, sport: string, { kind }: ScoringOptions): Units {
  if (kind === 'sets') return { sets: t('standings.units.sets'), points: t('standings.units.games') };
  const sets = t(sport === 'volleyball' ? 'standings.units.sets' : 'standings.units.games');
  return { sets: kind === 'periods' ? null : sets, points: t('standings.units.points') };
}

function formatTiebreak(t: Translate, { tiebreak, matches }: Standing, units: Units): string | null {
  if (!tiebreak || matches.won + matches.lost === 0) return null;
  const tally = formatScorePair(tiebreak.won, tiebreak.lost);
  if (tiebreak.rule === 'seed' || tiebreak.rule === 'headToHead') {
    return t(`standings.tiebreaks.${tiebreak.rule}`, { tally });
  }
  return t('standings.tiebreaks.ratio', { unit: (tiebreak.rule === 'setRatio' && units.sets) || units.points, tally });
}

export function Standings({ draw }: { draw: DrawModel }): ReactNode {
  const t = useTournamentText();
  const styles = useStyles();
  const units = getUnits(t, draw.tournament.sport, draw.tournament.options);
  const points = units.points.toLowerCase();
  const ratios = units.sets
    ? t('standings.twoRatios', { first: units.sets.toLowerCase(), second: points })
    : t('standings.oneRatio', { first: points });

  return (
    <>
      <ListCard>
        <Row aria-hidden gap="none" style={styles.header}>
          <Text variant="captionStrong" tone="muted" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE} isFlexible>
            {t('standings.entrant')}
          </Text>
          <Figures isHeader won={t('standings.won')} lost={t('standings.lost')} tally={units.sets ?? units.points} />
        </Row>
        {draw.standings.map((standing) => (
          <StandingRow key={standing.seed} draw={draw} standing={standing} units={units} />
        ))}
      </ListCard>
      <Card>
        <Stack gap="xs">
          <Text role="heading" variant="label">
            {t('standings.rulesTitle')}
          </Text>
          <Text variant="bodySmall" tone="muted">
            {t('standings.rules', { ratios })}
          </Text>
        </Stack>
      </Card>
    </>
  );
}

function StandingRow({ draw, standing, units }: { draw: DrawModel; standing: Standing; units: Units }): ReactNode {
  const t = useTournamentText();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const entrant = findEntrant(draw, standing.seed);
  if (!entrant) return null;
  const name = getEntrantName(entrant);
  const { rank, matches } = standing;
  const tally = units.sets === null ? standing.points : standing.sets;
  const note = joinCaption(entrant.isWithdrawn ? t('entrants.withdrawn') : null, formatTiebreak(t, standing, units));

  return (
    <View
      accessible
      aria-label={joinCaption(t('standings.rowLabel', { rank: formatOrdinal(rank), name, ...matches }), note)}
      style={[styles.row, entrant === draw.ownEntrant && styles.ownRow]}
    >
      <Row gap="none" justify="flex-end" isWrapping={isLargeText}>
        <Text variant="bodyStrong" tone={rank === 1 ? 'primary' : 'default'} isTabular style={styles.rank}>
          {rank}
        </Text>
        <Text
          variant="label"
          tone={entrant.isWithdrawn ? 'muted' : 'default'}
          numberOfLines={3}
          isFlexible
          style={isLargeText && styles.wideName}
        >
          {name}
        </Text>
        <Figures won={String(matches.won)} lost={String(matches.lost)} tally={formatScorePair(tally.won, tally.lost)} />
      </Row>
      {note !== '' && (
        <Text variant="caption" tone="muted" style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  );
}

type FiguresProps = { won: string; lost: string; tally: string; isHeader?: boolean };

function Figures({ won, lost, tally, isHeader }: FiguresProps): ReactNode {
  const { scale } = useCardMetrics();
  const cells = [
    { text: won, width: 24, variant: 'bodyStrong' },
    { text: lost, width: 28, variant: 'bodySmall' },
    { text: tally, width: 60, variant: 'bodySmall' },
  ] as const;

  // One row, so that the figures wrap together and stay under their headings.
  return (
    <Row gap="none">
      {cells.map(({ text, width, variant }, index) => (
        <Text
          key={index}
          variant={isHeader ? 'captionStrong' : variant}
          tone={isHeader || index > 0 ? 'muted' : 'default'}
          align="right"
          isTabular
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          style={{ minWidth: width * scale, flexShrink: 0 }}
        >
          {text}
        </Text>
      ))}
    </Row>
  );
}

const RANK_WIDTH = 30;

const useStyles = createStyles(({ colors }) => ({
  header: { paddingLeft: spacing.lg + RANK_WIDTH, paddingRight: spacing.lg, paddingVertical: 10 },
  row: {
    minHeight: MIN_TOUCH_SIZE + spacing.sm,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  ownRow: { backgroundColor: colors.highlight },
  rank: { minWidth: RANK_WIDTH, flexShrink: 0 },
  // Moves the figures to a line of their own.
  wideName: { minWidth: '75%' },
  note: { paddingLeft: RANK_WIDTH },
}));
