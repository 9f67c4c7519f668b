import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Row } from './Row';

type ChipRowProps = { isWrapping?: boolean; children: ReactNode };

/** Unless it wraps, it scrolls sideways through the padding of its screen or sheet. */
export function ChipRow({ isWrapping, children }: ChipRowProps): ReactNode {
  if (isWrapping) {
    return (
      <Row isWrapping style={styles.wrapping}>
        {children}
      </Row>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

// A chip's touch target is taller than its pill; the negative margin cancels the difference.
const TARGET_OVERHANG = 6;

const styles = StyleSheet.create({
  wrapping: { rowGap: 0, marginVertical: -TARGET_OVERHANG },
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -TARGET_OVERHANG,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
