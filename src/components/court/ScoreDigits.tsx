import { type ReactNode, useState } from 'react';
import { type LayoutRectangle, StyleSheet, Text, View } from 'react-native';

import { fontFamilies, palette } from '@/theme';

// Fractions of the font size. The width allows for "AD", the widest label; a digit is shorter than its font size.
const DIGIT_WIDTH_RATIO = 0.8;
const DIGIT_HEIGHT_RATIO = 0.9;
const LINE_HEIGHT_RATIO = 1.22;
const LETTER_SPACING_RATIO = -0.03;

function getFontSize({ width, height }: Pick<LayoutRectangle, 'width' | 'height'>, score: string): number {
  // One and two digits share a size, so that the score does not jump at 10.
  const digitCount = Math.max(score.length, 2);
  return Math.floor(Math.min(height / DIGIT_HEIGHT_RATIO, width / (digitCount * DIGIT_WIDTH_RATIO)));
}

/** Fills the free area of a zone with `score`, whatever the system's text size. */
export function ScoreDigits({ score, testID }: { score: string; testID: string }): ReactNode {
  const [area, setArea] = useState({ width: 100, height: 100 });
  const fontSize = getFontSize(area, score);
  const metrics = {
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT_RATIO,
    letterSpacing: fontSize * LETTER_SPACING_RATIO,
  };

  return (
    <View style={styles.area} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
      <Text
        testID={testID}
        allowFontScaling={false}
        style={[styles.digits, metrics, { top: (area.height - metrics.lineHeight) / 2, height: metrics.lineHeight }]}
      >
        {score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, pointerEvents: 'none' },
  digits: {
    position: 'absolute',
    left: 0,
    right: 0,
    color: palette.white,
    fontFamily: fontFamilies.bold,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
    textAlign: 'center',
  },
});
