import { Children, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme';

type ChipRowProps = {
  isWrapping?: boolean;
  /** Keeps this chip in view, also when it was not selected by a tap. */
  selectedIndex?: number;
  children: ReactNode;
};

/** Unless it wraps, it scrolls sideways through the padding of its screen or sheet. */
export function ChipRow({ isWrapping, selectedIndex = 0, children }: ChipRowProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const overflowWidth = Math.max(contentWidth - useWindowDimensions().width, 0);
  // In proportion to the index: the first chip is at the left edge, the last at the right, and the others between.
  const offset = (overflowWidth * selectedIndex) / Math.max(Children.count(children) - 1, 1);

  useEffect(() => {
    scroller.current?.scrollTo({ x: offset });
  }, [offset]);

  if (isWrapping) return <View style={styles.wrapping}>{children}</View>;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      onContentSizeChange={setContentWidth}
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
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginVertical: -TARGET_OVERHANG },
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -TARGET_OVERHANG,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
