import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { CONTROL_MAX_FONT_SCALE, radii, spacing } from '@/theme';

import { BrandBackground } from './BrandBackground';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

type HeroProps = {
  overline?: string;
  title?: string;
  /** Shown opposite `overline`, typically a `StatusPill`. */
  trailing?: ReactNode;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function Hero({ overline, title, trailing, children, style }: HeroProps): ReactNode {
  return (
    <BrandBackground style={[styles.hero, style]}>
      {(overline ?? title) ? (
        <Stack gap="xs">
          {(overline ?? trailing) ? (
            <Row justify="space-between" style={styles.topLine}>
              <Text variant="overline" tone="muted" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
                {overline}
              </Text>
              {trailing}
            </Row>
          ) : null}
          {title ? (
            <Text role="heading" variant="title">
              {title}
            </Text>
          ) : null}
        </Stack>
      ) : null}
      {children}
    </BrandBackground>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.md, padding: spacing.lg + 2, borderRadius: radii.xl },
  // A pill that does not fit beside the overline goes above it, and does not part it from the title.
  topLine: { flexWrap: 'wrap-reverse' },
});
