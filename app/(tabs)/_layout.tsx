import { Tabs } from 'expo-router/js-tabs';
import { renderWithErrorBoundary } from '@/components/shell/ScreenErrorBoundary';
import { TabBar } from '@/components/shell/TabBar';
import { usePalette } from '@/theme/palette';

export default function TabLayout() {
  const palette = usePalette();
  return (
    <Tabs
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      screenLayout={renderWithErrorBoundary}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: palette.page } }}
    />
  );
}
