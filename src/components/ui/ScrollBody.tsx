import { useCallback, useImperativeHandle, useRef, type PropsWithChildren, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ScrollContainerContext } from '@/context/ScrollContainerContext';
import { useScrollIntoView } from '@/hooks/ui/useScrollIntoView';
import { GUTTER, SPACE } from '@/theme/metrics';
import { layout } from './layoutStyles';

export interface ScrollBodyHandle {
  scrollToTop(): void;
}

/** The scrolling content of a screen. It keeps the focused field above the keyboard. */
export function ScrollBody({ ref, children }: PropsWithChildren<{ ref?: Ref<ScrollBodyHandle> }>) {
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const scrollBy = useCallback(
    (distance: number) =>
      scrollRef.current?.scrollTo({ y: scrollOffset.current + distance, animated: false }),
    [],
  );
  const { viewportRef, scrollContainer, handleViewportLayout } = useScrollIntoView(scrollBy);
  useImperativeHandle(ref, () => ({
    scrollToTop: () => scrollRef.current?.scrollTo({ y: 0, animated: false }),
  }));

  return (
    <View ref={viewportRef} style={layout.fill} onLayout={handleViewportLayout}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        contentContainerStyle={styles.content}
        onScroll={(event) => (scrollOffset.current = event.nativeEvent.contentOffset.y)}
      >
        <ScrollContainerContext value={scrollContainer}>{children}</ScrollContainerContext>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACE.lg,
    paddingHorizontal: GUTTER,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.lg,
  },
});
