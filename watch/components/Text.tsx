import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { textVariants, type TextVariant } from '@/theme/typography';

import { colors } from '../theme';

/** Wear OS's largest text size. */
const MAX_FONT_SCALE = 1.24;

type Props = TextProps & { variant?: TextVariant; color?: string };

export function Text({ variant = 'caption', color = colors.text, style, ...props }: Props): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[textVariants[variant], styles.text, { color }, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'center', fontVariant: ['tabular-nums'], includeFontPadding: false },
});
