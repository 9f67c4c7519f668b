import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { getScoreColumns } from '@/format/scores';
import { type BySide, getPoints, type MatchState, type Side } from '@/scoring';
import { createStyles, radii, spacing } from '@/theme';
import { Text } from '../Text';
import { Row } from '../Row';

type SetsStripProps = { state: MatchState; sides: readonly Side[]; sideNames: BySide<string> };

type ScoreCellProps = { score: number; isCurrent: boolean; isAhead: boolean };

/** A basketball game can have any number of overtimes; this many columns fit a small phone. */
const MAX_COLUMN_COUNT = 7;
const MAX_FONT_SCALE = 1.15;

/** The score of each set or period, between the zones. It also keeps a tap from landing in the wrong zone. */
export function SetsStrip({ state: { config, sets }, sides, sideNames }: SetsStripProps): ReactNode {
  const styles = useStyles();
  const allColumns =
    config.options.kind === 'periods'
      ? sets.map(getPoints)
      : getScoreColumns(config.sport, sets).map(({ scores }) => scores);
  const columns = allColumns.slice(-MAX_COLUMN_COUNT);

  return (
    <View style={styles.strip}>
      {sides.map((side) => (
        <Row key={side} gap="none" accessible testID={`sets-${side}`}>
          <Text
            variant="label"
            tone={`side${side}`}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            isFlexible
            style={styles.name}
          >
            {sideNames[side]}
          </Text>
          {columns.map((scores, index) => (
            <ScoreCell
              key={index}
              score={scores[side]}
              isCurrent={index === columns.length - 1}
              isAhead={scores[side] === Math.max(scores.A, scores.B)}
            />
          ))}
        </Row>
      ))}
    </View>
  );
}

const ScoreCell = memo(function ScoreCell({ score, isCurrent, isAhead }: ScoreCellProps): ReactNode {
  const styles = useStyles();

  return (
    <Text
      variant={isCurrent ? 'subheading' : 'bodyStrong'}
      tone={isAhead ? 'default' : 'muted'}
      align="center"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      isTabular
      style={isCurrent ? styles.currentCell : styles.cell}
    >
      {score}
    </Text>
  );
});

const useStyles = createStyles(({ colors }) => ({
  strip: { gap: 2, paddingVertical: 6, paddingLeft: spacing.lg, paddingRight: spacing.md },
  name: { marginRight: spacing.xs },
  cell: { minWidth: 30, flexShrink: 0 },
  currentCell: {
    minWidth: 38,
    flexShrink: 0,
    marginLeft: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceMuted,
    color: colors.accent,
  },
}));
