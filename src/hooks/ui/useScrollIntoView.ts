import { useCallback, useMemo, useRef } from 'react';
import type { View } from 'react-native';
import { SPACE } from '@/theme/metrics';

/**
 * Scrolls views into the viewport at `viewportRef`, and keeps the focused field there when the keyboard
 * shrinks the viewport. `scrollBy` must be stable.
 */
export function useScrollIntoView(scrollBy: (distance: number) => void) {
  const viewportRef = useRef<View>(null);
  const focusedField = useRef<View | null>(null);

  const scrollIntoView = useCallback(
    (view: View | null) => {
      viewportRef.current?.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
        view?.measureInWindow((_viewX, top, _viewWidth, height) => {
          // An unmounted view measures as empty.
          if (!height) return;
          const distanceToTop = top - SPACE.sm - viewportTop;
          const distanceToBottom = top + height + SPACE.sm - (viewportTop + viewportHeight);
          if (distanceToTop < 0 || distanceToBottom > 0)
            scrollBy(distanceToTop < 0 ? distanceToTop : distanceToBottom);
        });
      });
    },
    [scrollBy],
  );

  const scrollContainer = useMemo(
    () => ({
      scrollIntoView,
      setFocusedField(field: View | null) {
        focusedField.current = field;
        scrollIntoView(field);
      },
    }),
    [scrollIntoView],
  );

  const handleViewportLayout = () => scrollIntoView(focusedField.current);

  return { viewportRef, scrollContainer, handleViewportLayout };
}
