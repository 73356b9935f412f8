import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ChipGroup, type ChipGroupProps } from './ChipGroup';
import { SquareButton } from './SquareButton';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Row } from '../Stack';

/** The distance that one press of the arrow scrolls, as a fraction of `viewportWidth`. */
const SCROLL_FRACTION = 0.7;

/** A `ChipGroup` on one scrolling line, with an arrow button if its chips overflow. */
export function FilterChips<Value extends string>(props: ChipGroupProps<Value>): ReactNode {
  const { t } = useTranslation();
  const { isMotionReduced } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const maxScrollOffset = Math.floor(contentWidth - viewportWidth);
  const isAtEnd = scrollOffset >= maxScrollOffset;

  function scrollChips(): void {
    const x = isAtEnd ? 0 : scrollOffset + viewportWidth * SCROLL_FRACTION;

    scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }

  return (
    <Row>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        onContentSizeChange={(width) => setContentWidth(width)}
        onScroll={({ nativeEvent }) => setScrollOffset(Math.ceil(nativeEvent.contentOffset.x))}
        scrollEventThrottle={16}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <ChipGroup {...props} />
      </ScrollView>
      {maxScrollOffset > 0 && (
        <SquareButton
          icon={isAtEnd ? 'chevron-back' : 'chevron-forward'}
          label={t('common.moreFilters')}
          onPress={scrollChips}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginLeft: -SPACING.lg },
  content: { paddingLeft: SPACING.lg },
});
