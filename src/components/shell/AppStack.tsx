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
      screenOptions={{ headerShown: false, animation, contentStyle: { backgroundColor: palette.page } }}
    />
  );
}
