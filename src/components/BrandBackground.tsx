import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { brandTheme, gradients, palette, ThemeContext } from '@/theme';

// A tennis court in feet: doubles lines, singles lines, net, service lines and centre line.
const COURT_PATH = 'M0 0h36v78H0zM4.5 0v78M31.5 0v78M-2 39h40M4.5 18h27M4.5 60h27M18 18v42';

/** The green gradient with court lines. Its children take the brand colour roles. */
export function BrandBackground({ style, children, ...props }: ViewProps): ReactNode {
  return (
    <LinearGradient
      {...props}
      colors={gradients.hero}
      start={{ x: 0.1, y: 0 }}
      end={{ x: 0.9, y: 1 }}
      style={[styles.background, style]}
    >
      <View aria-hidden style={styles.court}>
        <Svg width="100%" height="100%" viewBox="0 0 80 80" preserveAspectRatio="xMaxYMid slice">
          <Path
            d={COURT_PATH}
            transform="translate(42 19) rotate(-15) scale(0.85)"
            fill="none"
            stroke={palette.white}
            strokeOpacity={0.14}
            strokeWidth={0.4}
          />
        </Svg>
      </View>
      <ThemeContext value={brandTheme}>{children}</ThemeContext>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  background: { overflow: 'hidden' },
  court: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
