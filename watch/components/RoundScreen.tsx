import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme/metrics';

import { colors } from '../theme';
import { Text } from './Text';

type Props = { title?: string; message?: string; children?: ReactNode };

/** A centred column that fits a circle, and scrolls when it is taller than the screen. */
export function RoundScreen({ title, message, children }: Props): ReactNode {
  return (
    // The key resets the scroll position when one page replaces another.
    <ScrollView key={title} contentContainerStyle={styles.content}>
      {title && (
        <Text role="heading" variant="label" color={colors.accent} style={styles.title}>
          {title}
        </Text>
      )}
      {message && <Text style={styles.message}>{message}</Text>}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The bottom padding lets the last button scroll clear of the circle's edge.
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, padding: '10%', paddingBottom: '14%' },
  title: { marginHorizontal: '10%' },
  message: { marginBottom: spacing.xs },
});
