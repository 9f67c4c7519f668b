import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { createStyles, fontFamilies, spacing } from '@/theme';

const RESULT_KEYS = { W: 'win', L: 'loss' } as const;

/** Recent results, in the order given. */
export function FormDots({ results }: { results: readonly ('W' | 'L')[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (results.length === 0) return null;

  const keys = results.map((result) => RESULT_KEYS[result]);
  const label = t('form.label', { results: keys.map((key) => t(`form.${key}`)).join(', ') });

  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {keys.map((key, index) => (
        <View key={index} style={[styles.dot, styles[key]]}>
          <Text allowFontScaling={false} style={[styles.initial, styles[`${key}Initial`]]}>
            {t(`form.${key}Initial`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 3 },
  dot: {
    width: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.xs,
  },
  win: { backgroundColor: colors.primary },
  loss: { backgroundColor: colors.surfaceMuted },
  initial: { fontFamily: fontFamilies.bold, fontSize: 10 },
  winInitial: { color: colors.onPrimary },
  lossInitial: { color: colors.textMuted },
}));
