import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { darkColors, palette } from '@/theme';

const DURATION_MS = 1800;
const PIECE_COUNT = 36;
const PIECE_COLORS = [palette.lime, palette.gold, darkColors.primaryText, palette.blue];
const GOLDEN_RATIO = 1.618034;

/** A burst of confetti over the screen. It plays once on mount, and not under reduced motion. */
export function Celebration(): ReactNode {
  const isReducedMotion = useReducedMotion();
  const [isFinished, setIsFinished] = useState(false);
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
    const timer = setTimeout(() => setIsFinished(true), DURATION_MS);
    return () => clearTimeout(timer);
  }, [progress]);

  if (isReducedMotion || isFinished) return null;

  return (
    <Portal>
      <View aria-hidden style={styles.overlay}>
        {Array.from({ length: PIECE_COUNT }, (_, index) => (
          <ConfettiPiece key={index} index={index} progress={progress} />
        ))}
      </View>
    </Portal>
  );
}

type ConfettiPieceProps = { index: number; progress: SharedValue<number> };

function ConfettiPiece({ index, progress }: ConfettiPieceProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const direction = index / (PIECE_COUNT - 1) - 0.5;
  // Multiples of the golden ratio scatter evenly and keep the render pure.
  const launchSpeed = 0.5 + ((index * GOLDEN_RATIO) % 1);

  const motionStyle = useAnimatedStyle(() => {
    const time = progress.get();
    return {
      opacity: Math.min(1, 4 * (1 - time)),
      transform: [
        { translateX: direction * width * 1.2 * Math.sqrt(time) },
        { translateY: height * (1.5 * time * time - launchSpeed * time) },
        { rotate: `${(index * 40 + time * 1200 * direction).toFixed(1)}deg` },
      ],
    };
  });

  const backgroundColor = PIECE_COLORS[index % PIECE_COLORS.length];
  return <Animated.View style={[styles.piece, { backgroundColor }, motionStyle]} />;
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', top: '38%', left: '50%', width: 8, height: 14, borderRadius: 2 },
});
