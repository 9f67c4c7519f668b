import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Side, SIDES } from '@/scoring';

import { getZoneScore } from '@/components/court/ScoreFace';
import { SetsStrip } from '@/components/court/SetsStrip';
import type { LiveMatchModel } from '@/liveMatch/useLiveMatch';
import { PausePanel, TimeoutPanel, TossPanel } from './BreakPanels';
import { ScoreZone } from './ScoreZone';

const SWAPPED_SIDES: readonly Side[] = ['B', 'A'];

/** The two tap zones, or the panel that replaces them while play is stopped. */
export function Court({ model, isSwapped }: { model: LiveMatchModel; isSwapped: boolean }): ReactNode {
  const { match, state, sideNames, recordTap } = model;
  const lastEvent = match.events.at(-1);
  // A timeout that was already in the log when the screen opened is over.
  const [endedTimeoutSeq, setEndedTimeoutSeq] = useState(lastEvent?.seq);

  if (match.status === 'paused') return <PausePanel model={model} />;
  if (lastEvent?.type === 'timeout' && lastEvent.seq !== endedTimeoutSeq) {
    return <TimeoutPanel model={model} timeout={lastEvent} onEnd={() => setEndedTimeoutSeq(lastEvent.seq)} />;
  }
  if (state.isTossDue) return <TossPanel model={model} />;

  const sides = isSwapped ? SWAPPED_SIDES : SIDES;
  const [topZone, bottomZone] = sides.map((side) => (
    <ScoreZone key={side} {...getZoneScore(model, side)} onTap={recordTap} />
  ));

  return (
    <View style={styles.court}>
      {topZone}
      <SetsStrip state={state} sides={sides} sideNames={sideNames} />
      {bottomZone}
    </View>
  );
}

const styles = StyleSheet.create({ court: { flex: 1 } });
