import { type RefObject, useEffect, useRef } from 'react';
import { Keyboard, type LayoutChangeEvent, type ScrollView, TextInput } from 'react-native';

import { spacing } from '@/theme';

/** Leaves room for the hint or error below a field. */
const BOTTOM_MARGIN = spacing.xxxl;

type ScrollViewProps = { ref: RefObject<ScrollView | null>; onLayout: (event: LayoutChangeEvent) => void };

/**
 * Props for a `ScrollView` inside a `KeyboardAvoidingView`. When the keyboard shrinks the view, iOS leaves the focused
 * input where it was, so the last field of a form would be out of sight.
 */
export function useRevealFocusedInput(): ScrollViewProps {
  const ref = useRef<ScrollView>(null);
  const viewportHeight = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = ref.current?.getNativeScrollRef();
      if (!scrollView) return;
      // `y` ignores the scroll offset. The callback is not called for an input of another screen or of a sheet.
      TextInput.State.currentlyFocusedInput()?.measureLayout(scrollView, (_x, y, _width, height) =>
        ref.current?.scrollTo({ y: Math.max(y + height + BOTTOM_MARGIN - viewportHeight.current, 0) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return { ref, onLayout: (event) => (viewportHeight.current = event.nativeEvent.layout.height) };
}
