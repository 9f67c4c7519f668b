import type { ReactElement, ReactNode } from 'react';
import { type RefreshControlProps, useWindowDimensions, View } from 'react-native';

import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { joinCaption } from '@/components/match/matchCaptions';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatScoreLine, getScoreColumns, type ScoreColumn } from '@/format/scores';
import type { Side } from '@/scoring';
import { CONTROL_MAX_FONT_SCALE, createStyles, radii, spacing } from '@/theme';

import { type DrawModel, findEntrantSide, type Fixture } from '../drawModel';
import { formatRound, formatSide, useTournamentText } from '../drawText';

const CAPTION_HEIGHT = 20;
const LINE_HEIGHT = 38;
const SEED_WIDTH = 22;
/** With more sets than this, the scores are set smaller to leave room for the name. */
const MAX_SPACIOUS_SET_COUNT = 3;
const SCORE_METRICS = {
  spacious: { digitWidth: 9, gap: 7, leading: 'label', trailing: 'bodySmall' },
  dense: { digitWidth: 8, gap: 5, leading: 'captionStrong', trailing: 'caption' },
} as const;
// The card's top and bottom borders and the divider between its lines.
const BORDER_HEIGHT = 3;

const CAPTION_TONES = {
  bye: 'muted',
  scheduled: 'muted',
  finished: 'muted',
  live: 'danger',
  awaitingConfirm: 'warning',
  disputed: 'warning',
} as const;

/** The props of the bracket and the schedule. */
export type FixtureViewProps = {
  draw: DrawModel;
  refreshControl: ReactElement<RefreshControlProps> | undefined;
  onSelect?: (fixtureId: string) => void;
};

type CardMetrics = { scale: number; captionHeight: number; lineHeight: number; height: number };

/** Every card has the same height at a given text size, so that the bracket can position them. */
export function useCardMetrics(): CardMetrics {
  const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), CONTROL_MAX_FONT_SCALE);
  const captionHeight = Math.round(CAPTION_HEIGHT * scale);
  const lineHeight = Math.round(LINE_HEIGHT * scale);
  return { scale, captionHeight, lineHeight, height: captionHeight + 2 * lineHeight + BORDER_HEIGHT };
}

type Props = Pick<FixtureViewProps, 'draw' | 'onSelect'> & { fixture: Fixture; caption: string };

export function FixtureCard({ draw, fixture, caption, onSelect }: Props): ReactNode {
  const t = useTournamentText();
  const styles = useStyles();
  const { captionHeight } = useCardMetrics();
  const { sport } = draw.tournament;
  const { status, winner, sets } = fixture;
  const columns = getScoreColumns(sport, sets);
  const isLive = status === 'live';
  const onPress = onSelect && status !== 'bye' ? () => onSelect(fixture.id) : undefined;
  const Container = onPress ? Touchable : View;
  const label = t('fixture.label', {
    round: formatRound(t, draw, fixture.round, 'fixture'),
    sideA: formatSide(t, draw, fixture, 'A'),
    sideB: formatSide(t, draw, fixture, 'B'),
    caption: joinCaption(
      caption,
      winner && status !== 'bye' ? t('fixture.winnerLabel', { name: formatSide(t, draw, fixture, winner) }) : null,
      formatScoreLine(sport, sets),
    ),
  });

  return (
    <Container accessible aria-label={label} {...(onPress && { onPress })}>
      <Row gap="xs" style={[styles.caption, { height: captionHeight }]}>
        {isLive && <Icon name="circle" size={9} tone="danger" />}
        <Text
          variant={CAPTION_TONES[status] === 'muted' ? 'caption' : 'captionStrong'}
          tone={CAPTION_TONES[status]}
          numberOfLines={1}
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        >
          {caption}
        </Text>
      </Row>
      <View style={[styles.card, isLive && styles.live]}>
        <SideLine draw={draw} fixture={fixture} side="A" columns={columns} />
        <Divider />
        <SideLine draw={draw} fixture={fixture} side="B" columns={columns} />
      </View>
    </Container>
  );
}

type SideLineProps = { draw: DrawModel; fixture: Fixture; side: Side; columns: ScoreColumn[] };

function SideLine({ draw, fixture, side, columns }: SideLineProps): ReactNode {
  const t = useTournamentText();
  const styles = useStyles();
  const { lineHeight, scale } = useCardMetrics();
  const seed = fixture[`seed${side}`];
  const isOut = seed === null || (fixture.winner !== null && fixture.winner !== side);
  const isOwn = findEntrantSide(fixture, draw.ownEntrant) === side;
  const isAwarded = fixture.winner === side && fixture.status === 'finished' && fixture.endReason !== 'completed';
  const score = SCORE_METRICS[columns.length > MAX_SPACIOUS_SET_COUNT ? 'dense' : 'spacious'];
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: CONTROL_MAX_FONT_SCALE };

  return (
    <Row gap="none" style={[styles.line, isOwn && styles.ownLine, { height: lineHeight }]}>
      <Text {...textProps} variant="caption" tone="muted" isTabular style={{ width: SEED_WIDTH * scale }}>
        {seed}
      </Text>
      <Text {...textProps} variant={isOut ? 'bodySmall' : 'label'} tone={isOut ? 'muted' : 'default'} isFlexible>
        {formatSide(t, draw, fixture, side)}
      </Text>
      {isAwarded && <Icon name="check" size={16} tone="primary" />}
      {columns.map(({ scores, leader }, index) => (
        <Text
          key={index}
          {...textProps}
          variant={leader === side ? score.leading : score.trailing}
          tone={leader === side ? 'default' : 'muted'}
          align="right"
          isTabular
          style={[
            styles.score,
            { minWidth: (score.gap + score.digitWidth * String(Math.max(scores.A, scores.B)).length) * scale },
          ]}
        >
          {scores[side]}
        </Text>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  caption: { paddingHorizontal: spacing.xs },
  card: {
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  live: { borderColor: colors.dangerText },
  line: { paddingHorizontal: 10 },
  ownLine: { backgroundColor: colors.highlight },
  score: { flexShrink: 0 },
}));
