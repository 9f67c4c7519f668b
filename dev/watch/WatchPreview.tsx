import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { lightColors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { textVariants } from '@/theme/typography';

import { WatchApp } from '../../watch/WatchApp';
import { previewServices } from './previewServices';

/** The smallest and the largest common Wear OS screens, in dp. */
const DIAMETERS = [192, 227] as const;

export function WatchPreview(): ReactNode {
  const [diameter, setDiameter] = useState<number>(DIAMETERS[0]);

  return (
    <View style={styles.page}>
      <View testID="watchCase" style={styles.case}>
        <View style={[styles.screen, { width: diameter, height: diameter }]}>
          <WatchApp {...previewServices} />
        </View>
      </View>
      <View role="radiogroup" aria-label="Screen size" style={styles.sizes}>
        {DIAMETERS.map((size) => (
          <Pressable
            key={size}
            role="radio"
            aria-checked={size === diameter}
            onPress={() => setDiameter(size)}
            style={[styles.size, size === diameter && styles.selectedSize]}
          >
            <Text style={textVariants.label}>{size} dp</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    backgroundColor: lightColors.border,
  },
  case: { padding: spacing.sm, borderRadius: radii.pill, backgroundColor: '#262626' },
  screen: { overflow: 'hidden', borderRadius: radii.pill, userSelect: 'none' },
  sizes: { flexDirection: 'row', gap: spacing.sm },
  size: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radii.pill },
  selectedSize: { backgroundColor: lightColors.surface },
});
