import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatScorePair } from '@/format/numbers';
import { type BySide, type GameBreakdown, type PointBreakdown, SIDES } from '@/scoring';
import { createStyles, radii, spacing } from '@/theme';

const MARKED_STAKES = ['matchPoint', 'setPoint', 'breakPoint'] as const;

type PointChipProps = { point: PointBreakdown; nextPoint: PointBreakdown | undefined; names: BySide<string> };

/** Shows the score after a rally, in its winner's colour, and what that score puts at stake in the next rally. */
function PointChip({ point, nextPoint, names }: PointChipProps): ReactNode {
  const { t } = useTranslation('matchSummary');
  const styles = useStyles();
  const score = point.labels ? formatScorePair(point.labels.A, point.labels.B) : t('breakdown.game');
  const stake = MARKED_STAKES.find((candidate) => SIDES.some((side) => nextPoint?.stakes[side] === candidate));

  return (
    <Row
      gap="xs"
      accessible
      role="group"
      aria-label={t('breakdown.pointLabel', { name: names[point.winner], score })}
      style={styles.chip}
    >
      <Text variant="captionStrong" tone={`side${point.winner}`} isTabular>
        {score}
      </Text>
      {stake && (
        <Text variant="captionStrong" tone="warning">
          {t(`breakdown.stakes.${stake}`)}
        </Text>
      )}
    </Row>
  );
}

function getOutcomeKey({ isTiebreak, isBreak }: GameBreakdown): 'tiebreakWon' | 'broke' | 'held' {
  if (isTiebreak) return 'tiebreakWon';
  return isBreak ? 'broke' : 'held';
}

export function GamePoints({ game, names }: { game: GameBreakdown; names: BySide<string> }): ReactNode {
  const { t } = useTranslation('matchSummary');
  const styles = useStyles();
  const { gamesAfter, winner, points } = game;

  return (
    <Stack gap="sm" style={styles.game}>
      {gamesAfter && (
        <Row gap="md">
          <Text variant="label" isTabular>
            {formatScorePair(gamesAfter.A, gamesAfter.B)}
          </Text>
          <Text variant={game.isBreak ? 'label' : 'bodySmall'} tone={winner ? `side${winner}` : 'muted'} isFlexible>
            {winner ? t(`breakdown.${getOutcomeKey(game)}`, { name: names[winner] }) : t('breakdown.unfinished')}
          </Text>
        </Row>
      )}
      <Row gap="xs" isWrapping>
        {points.map((point, index) => (
          <PointChip key={index} point={point} nextPoint={points[index + 1]} names={names} />
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  game: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  chip: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
