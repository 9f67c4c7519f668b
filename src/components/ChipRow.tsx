import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

type ChipRowProps = {
  isWrapping?: boolean;
  /** Brings the last chips into view, for a selection that was not made by tapping one. */
  isScrolledToEnd?: boolean;
  children: ReactNode;
};

/** Unless it wraps, it scrolls sideways through the padding of its screen or sheet. */
export function ChipRow({ isWrapping, isScrolledToEnd, children }: ChipRowProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    if (isScrolledToEnd) scroller.current?.scrollToEnd();
    else scroller.current?.scrollTo({ x: 0 });
  }, [isScrolledToEnd]);

  if (isWrapping) return <View style={styles.wrapping}>{children}</View>;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      onContentSizeChange={() => isScrolledToEnd && scroller.current?.scrollToEnd({ animated: false })}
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
