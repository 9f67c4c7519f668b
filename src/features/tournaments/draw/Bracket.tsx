import { type ReactNode, useDeferredValue, useRef, useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, ScrollView, useWindowDimensions, View } from 'react-native';

import { joinCaption } from '@/components/match/matchCaptions';
import { createStyles, radii, spacing } from '@/theme';

import { type DrawModel, findEntrantSide, type Fixture } from '../drawModel';
import { formatCourt, formatSlot, formatState, useTournamentText } from '../drawText';
import { FixtureCard, type FixtureViewProps, useCardMetrics } from './FixtureCard';
import { RoundPicker } from './RoundPicker';

const CARD_WIDTHS = { singles: 224, doubles: 272, team: 248 };
const WIDTH_PER_EXTRA_SET = 20;
/** How much of the next round stays in view, to show that the bracket scrolls sideways. */
const MIN_PEEK_WIDTH = 52;
const CONNECTOR_WIDTH = 28;
const CARD_GAP = spacing.lg;

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

/** The middle of the fixture's cell, as a fraction of the bracket's height. */
function getCentre(draw: DrawModel, { round, position }: Fixture): number {
  return (position + 0.5) / 2 ** (draw.roundCount - round);
}

/**
 * Opens at the user's latest fixture; for anyone else, at the first that is undecided, or the final. `anchor` is its
 * position as a fraction of the bracket's height.
 */
function getOpeningView(draw: DrawModel): { round: number; anchor: number } {
  const ownFixture = draw.fixtures.filter((fixture) => findEntrantSide(fixture, draw.ownEntrant)).at(-1);
  const fixture = ownFixture ?? draw.fixtures.find(({ winner }) => winner === null) ?? draw.fixtures.at(-1);
  if (!fixture) return { round: 1, anchor: 0 };
  // A fixture that is waiting for a side, and a finished final, are shown with the round that leads to them.
  const isWaiting = fixture.seedA === null || fixture.seedB === null;
  const isFinishedFinal = fixture.round === draw.roundCount && fixture.winner !== null;
  return {
    round: isWaiting || isFinishedFinal ? Math.max(fixture.round - 1, 1) : fixture.round,
    anchor: getCentre(draw, fixture),
  };
}

/**
 * Scrolls sideways one round at a time. The round at the left edge is stacked without gaps and the later rounds fan in
 * from it, so that no round of a 64-entrant draw is spread over empty screens.
 */
export function Bracket({ draw, refreshControl, onSelect }: FixtureViewProps): ReactNode {
  const styles = useStyles();
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const metrics = useCardMetrics();

  const [openingView] = useState(() => getOpeningView(draw));
  const [leftRound, setLeftRound] = useState(openingView.round);
  const isFirstRender = useDeferredValue(false, true);
  const verticalScroller = useRef<ScrollView>(null);
  const horizontalScroller = useRef<ScrollView>(null);
  const viewportHeight = useRef(0);
  const contentWidth = useRef(0);
  // The point in view, as a fraction of the bracket's height. It stays in view when the height changes.
  const anchor = useRef(openingView.anchor);

  const { format, options } = draw.tournament;
  const extraSetCount = options.kind === 'points' ? options.bestOf - 1 : 0;
  const preferredWidth = (CARD_WIDTHS[format] + extraSetCount * WIDTH_PER_EXTRA_SET) * metrics.scale;
  const cardWidth = Math.min(preferredWidth, windowWidth - spacing.lg - MIN_PEEK_WIDTH);
  const columnWidth = cardWidth + CONNECTOR_WIDTH;
  const finalWidth = windowWidth - 2 * spacing.lg;
  const rowHeight = metrics.height + CARD_GAP;
  const height = 2 ** (draw.roundCount - leftRound) * rowHeight;
  const rounds = Array.from({ length: draw.roundCount }, (_, index) => index + 1);

  /** The first render has only the cards near the opening view, because 63 cards would delay the screen. */
  function isRendered(fixture: Fixture): boolean {
    const distance = Math.abs(getCentre(draw, fixture) - openingView.anchor) * height;
    return !isFirstRender || (fixture.round <= leftRound + 1 && distance < windowHeight);
  }

  function scrollToAnchor(): void {
    const y = Math.max(0, anchor.current * height - viewportHeight.current / 2);
    verticalScroller.current?.scrollTo({ y, animated: false });
  }

  function updateAnchor({ nativeEvent }: ScrollEvent): void {
    anchor.current = Math.min(1, (nativeEvent.contentOffset.y + viewportHeight.current / 2) / height);
  }

  function showRound(round: number): void {
    setLeftRound(round);
    horizontalScroller.current?.scrollTo({ x: (round - 1) * columnWidth, animated: false });
  }

  /** Only the first layout and a rotation change the width. The height also changes in the middle of a swipe. */
  function restoreLeftRound(width: number): void {
    if (width !== contentWidth.current) showRound(leftRound);
    contentWidth.current = width;
  }

  function updateLeftRound({ nativeEvent }: ScrollEvent): void {
    const round = Math.round(nativeEvent.contentOffset.x / columnWidth) + 1;
    setLeftRound(Math.min(Math.max(round, 1), draw.roundCount));
  }

  function renderCell(fixture: Fixture): ReactNode {
    const { id, round } = fixture;
    const cellHeight = rowHeight * 2 ** Math.max(0, round - leftRound);
    if (!isRendered(fixture)) return <View key={id} style={{ height: cellHeight }} />;
    return (
      <BracketCell
        key={id}
        draw={draw}
        fixture={fixture}
        height={cellHeight}
        hasConnector={round >= leftRound && round < draw.roundCount}
        onSelect={onSelect}
      />
    );
  }

  return (
    <>
      <RoundPicker draw={draw} rounds={rounds} value={leftRound} onChange={showRound} />
      <ScrollView
        ref={verticalScroller}
        refreshControl={refreshControl}
        onLayout={({ nativeEvent }) => {
          viewportHeight.current = nativeEvent.layout.height;
          scrollToAnchor();
        }}
        onContentSizeChange={scrollToAnchor}
        onScrollEndDrag={updateAnchor}
        onMomentumScrollEnd={updateAnchor}
        contentContainerStyle={styles.verticalContent}
      >
        <ScrollView
          ref={horizontalScroller}
          horizontal
          snapToInterval={columnWidth}
          decelerationRate="fast"
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onScroll={updateLeftRound}
          onContentSizeChange={restoreLeftRound}
          contentContainerStyle={styles.horizontalContent}
        >
          {rounds.map((round) => (
            <View
              key={round}
              style={[styles.column, { width: round < draw.roundCount ? columnWidth : finalWidth, height }]}
            >
              {round >= leftRound - 1 && draw.fixtures.filter((fixture) => fixture.round === round).map(renderCell)}
            </View>
          ))}
        </ScrollView>
      </ScrollView>
    </>
  );
}

type CellProps = Pick<FixtureViewProps, 'draw' | 'onSelect'> & {
  fixture: Fixture;
  height: number;
  hasConnector: boolean;
};

/** A card centred in its share of the column, with its half of the connector to the next round. */
function BracketCell({ draw, fixture, height, hasConnector, onSelect }: CellProps): ReactNode {
  const t = useTournamentText();
  const styles = useStyles();
  const { captionHeight } = useCardMetrics();
  const state = formatState(t, fixture);
  const caption = fixture.status === 'live' ? joinCaption(state, formatCourt(t, fixture)) : state;
  const isUpper = fixture.position % 2 === 0;
  // The caption pushes the card's dividing line below the middle of the cell.
  const top = captionHeight / 2 + (isUpper ? height / 2 : 0);

  return (
    <View style={[styles.cell, { height, paddingRight: fixture.round < draw.roundCount ? CONNECTOR_WIDTH : 0 }]}>
      <FixtureCard draw={draw} fixture={fixture} caption={caption ?? formatSlot(t, fixture)} onSelect={onSelect} />
      {hasConnector && (
        <View style={[styles.elbow, isUpper ? styles.upperElbow : styles.lowerElbow, { top, height: height / 2 }]} />
      )}
      {hasConnector && !isUpper && <View style={[styles.stem, { top }]} />}
    </View>
  );
}

const LINE_WIDTH = 1.5;

const useStyles = createStyles(({ colors }) => ({
  verticalContent: { paddingBottom: spacing.lg },
  horizontalContent: { paddingHorizontal: spacing.lg },
  column: { overflow: 'hidden' },
  cell: { justifyContent: 'center' },
  elbow: {
    position: 'absolute',
    right: CONNECTOR_WIDTH / 2,
    width: CONNECTOR_WIDTH / 2,
    borderRightWidth: LINE_WIDTH,
    borderColor: colors.borderStrong,
  },
  upperElbow: { borderTopWidth: LINE_WIDTH, borderTopRightRadius: radii.sm },
  lowerElbow: { borderBottomWidth: LINE_WIDTH, borderBottomRightRadius: radii.sm },
  stem: {
    position: 'absolute',
    right: 0,
    width: CONNECTOR_WIDTH / 2,
    height: LINE_WIDTH,
    backgroundColor: colors.borderStrong,
  },
}));
