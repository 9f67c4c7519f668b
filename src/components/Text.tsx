import { type ReactNode, use } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { CONTROL_MAX_FONT_SCALE, FontScalingContext, textVariants, useTheme, type TextVariant } from '@/theme';

import { TEXT_TONE_ROLES, type TextTone } from './tones';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  tone?: TextTone;
  /** Overrides `tone`. */
  color?: string;
  align?: 'center' | 'right';
  /** Uses equal-width digits, so that numbers align in columns and keep their width. */
  isTabular?: boolean;
  /** Takes the remaining width of a row. */
  isFlexible?: boolean;
};

/** Above this size, one word can be wider than a small phone. */
const MAX_SCALED_FONT_SIZE = 36;

/** A surname or an email address of this length would break mid-word on a small phone at 200%. */
const LONG_WORD_PATTERN = /[^\s-]{15}/;

/** Body text doubles. Headings are already legible, so the larger they are, the less they grow. */
function getMaxFontScale(fontSize: number, content: ReactNode): number {
  const hasLongWord = typeof content === 'string' && LONG_WORD_PATTERN.test(content);
  return Math.min(hasLongWord ? CONTROL_MAX_FONT_SCALE : 2, Math.max(1.25, MAX_SCALED_FONT_SIZE / fontSize));
}

export function Text({
  variant = 'body',
  tone = 'default',
  color,
  align,
  isTabular,
  isFlexible,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const isFontScalingAllowed = use(FontScalingContext);
  const variantStyle = textVariants[variant];

  return (
    <NativeText
      allowFontScaling={isFontScalingAllowed}
      maxFontSizeMultiplier={getMaxFontScale(variantStyle.fontSize, props.children)}
      {...props}
      style={[
        styles.text,
        variantStyle,
        { color: color ?? colors[TEXT_TONE_ROLES[tone]], textAlign: align },
        isTabular && styles.tabular,
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
  flexible: { flex: 1 },
});
