import { type ReactNode, useRef } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, StyleSheet, TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme/metrics';

/** Space below a focused input, for its hint or error. */
const FOCUSED_INPUT_MARGIN = SPACING.xxl;

/** A screen's scrolling column, with the screen margin and the bottom inset. */
export function ScrollContent({ contentContainerStyle, ...props }: ScrollViewProps): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.xl;
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const hasFocusRef = useRef(false);

  /**
   * Opening the keyboard resizes this view after the input has focus, which can move the input out
   * of the viewport.
   */
  function scrollToFocusedInput(): void {
    const scrollView = scrollViewRef.current;
    const input = Keyboard.isVisible() ? TextInput.State.currentlyFocusedInput() : null;

    input?.measureInWindow((_inputX, inputY, _inputWidth, inputHeight) => {
      scrollView?.getNativeScrollRef()?.measureInWindow((_x, y, _width, height) => {
        const hiddenHeight = inputY + inputHeight + FOCUSED_INPUT_MARGIN - (y + height);
        if (hiddenHeight > 0) {
          scrollView.scrollTo({ y: scrollOffsetRef.current + hiddenHeight });
        }
      });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      onLayout={() => hasFocusRef.current && scrollToFocusedInput()}
      // Focus events bubble, so `hasFocusRef` is true only for an input inside this view.
      onFocus={() => (hasFocusRef.current = true)}
      onBlur={() => (hasFocusRef.current = false)}
      onScroll={({ nativeEvent }) => (scrollOffsetRef.current = nativeEvent.contentOffset.y)}
      scrollEventThrottle={16}
      {...props}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
