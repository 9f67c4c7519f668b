import { type ReactNode, useEffect, useState, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { spacing } from '@/theme';

import type { DrawModel } from '../drawModel';
import { formatRound, useTournamentText } from '../drawText';

/** Leaves the end of the previous chip in view. */
const LEADING_WIDTH = 72;

type Props = { draw: DrawModel; rounds: number[]; value: number; onChange: (round: number) => void };

/** Unlike a ChipRow, it scrolls to the selected chip, which also changes when the bracket is swiped. */
export function RoundPicker({ draw, rounds, value, onChange }: Props): ReactNode {
  const t = useTournamentText();
  const scroller = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<number, number>>({});
  const selectedOffset = offsets[value] ?? 0;

  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, selectedOffset - LEADING_WIDTH) });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {rounds.map((round) => (
        <View
          key={round}
          onLayout={({ nativeEvent: { layout } }) => setOffsets((current) => ({ ...current, [round]: layout.x }))}
        >
          <Chip
            label={formatRound(t, draw, round, 'round')}
            isSelected={round === value}
            onPress={() => onChange(round)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginTop: -spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
