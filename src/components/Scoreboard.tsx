import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatSideName } from '@/format/names';
import { formatScoreLine, getScoreColumns, type ScoreColumn } from '@/format/scores';
import { type SetScore, type Side, SIDES, type Sport } from '@/scoring';
import { BAR_MAX_FONT_SCALE, CONTROL_MAX_FONT_SCALE, spacing, useIsLargeText } from '@/theme';

import type { AvatarSubject } from './Avatar';
import { AvatarStack } from './AvatarStack';
import { Row } from './Row';
import { Text } from './Text';

const SIZES = {
  regular: { avatarSize: 26, rowHeight: 32, name: 'label', score: 'bodyStrong', lead: 'default' },
  large: { avatarSize: 30, rowHeight: 38, name: 'bodyStrong', score: 'title', lead: 'primary' },
} as const;

/** With more columns than this, the avatars and the large digits leave no room for names. */
const MAX_SPACIOUS_COLUMN_COUNT = 3;

type ScoreboardProps = {
  sport: Sport;
  sideA: readonly AvatarSubject[];
  sideB: readonly AvatarSubject[];
  sets: readonly SetScore[];
  winner?: Side | null;
  size?: keyof typeof SIZES;
};

export function Scoreboard({ sport, sideA, sideB, sets, winner, size = 'regular' }: ScoreboardProps): ReactNode {
  const { t } = useTranslation();
  const columns = getScoreColumns(sport, sets);
  const isDense = columns.length > MAX_SPACIOUS_COLUMN_COUNT;
  const hasAvatars = !useIsLargeText() && !isDense;
  const metrics = { ...SIZES[size], ...(isDense && { name: SIZES.regular.name, score: SIZES.regular.score }) };
  const players = { A: sideA, B: sideB };
  const getName = (side: Side): string => formatSideName(players[side].map(({ name }) => name));
  const score = formatScoreLine(sport, sets);

  return (
    <Row
      accessible
      role="group"
      aria-label={t('scoreboard.label', { sideA: getName('A'), sideB: getName('B'), score })}
      gap={isDense ? 'sm' : 'lg'}
    >
      <View style={styles.names}>
        {SIDES.map((side) => (
          <Row key={side} style={{ height: metrics.rowHeight }}>
            {hasAvatars && <AvatarStack people={players[side]} size={metrics.avatarSize} maxCount={2} />}
            <Text
              variant={metrics.name}
              tone={winner && winner !== side ? 'muted' : 'default'}
              numberOfLines={1}
              maxFontSizeMultiplier={isDense ? BAR_MAX_FONT_SCALE : CONTROL_MAX_FONT_SCALE}
            >
              {getName(side)}
            </Text>
          </Row>
        ))}
      </View>
      {columns.map((column, index) => (
        <SetColumn key={index} column={column} metrics={metrics} />
      ))}
    </Row>
  );
}

type SetColumnProps = {
  column: ScoreColumn;
  metrics: Pick<(typeof SIZES)[keyof typeof SIZES], 'rowHeight' | 'score' | 'lead'>;
};

function SetColumn({ column, metrics }: SetColumnProps): ReactNode {
  const { scores, leader, tiebreakLoserPoints } = column;

  return (
    <View style={styles.column}>
      {SIDES.map((side) => (
        <Row key={side} gap="none" style={{ height: metrics.rowHeight }}>
          <Text
            variant={metrics.score}
            tone={leader === side ? metrics.lead : 'muted'}
            maxFontSizeMultiplier={MAX_SCORE_FONT_SCALE}
            isTabular
          >
            {scores[side]}
          </Text>
          {tiebreakLoserPoints !== null && leader !== side && (
            <Text variant="caption" tone="muted" allowFontScaling={false} style={styles.tiebreak}>
              {tiebreakLoserPoints}
            </Text>
          )}
        </Row>
      ))}
    </View>
  );
}

const MAX_SCORE_FONT_SCALE = 1.25;

const styles = StyleSheet.create({
  names: { flex: 1 },
  column: { minWidth: spacing.xl + 2, alignItems: 'center' },
  tiebreak: { position: 'absolute', left: '100%', top: 2, width: spacing.xl, paddingLeft: 1 },
});
