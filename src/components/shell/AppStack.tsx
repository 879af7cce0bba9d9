import { Stack } from 'expo-router';
import { useReducedMotion } from '@/context/ReducedMotionContext';
import { usePalette } from '@/theme/palette';
import { renderWithErrorBoundary } from './ScreenErrorBoundary';

export function AppStack() {
  const palette = usePalette();
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack
      screenLayout={renderWithErrorBoundary}
      screenOptions={{
        headerShown: false,
        animation,
        // From iOS 26 a swipe anywhere goes back by default, which competes with rotating the figure.
        fullScreenGestureEnabled: false,
        contentStyle: { backgroundColor: palette.page },
      }}
    />
  );
}
