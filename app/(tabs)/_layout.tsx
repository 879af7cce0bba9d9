import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { renderWithErrorBoundary } from '@/components/shell/ScreenErrorBoundary';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useServices } from '@/context/ServicesContext';
import { usePalette } from '@/theme/palette';
import { TEXT_STYLES } from '@/theme/textStyles';

const TAB_BAR_HEIGHT = 60;

function createTabOptions(title: string, icon: IconName) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }: { focused: boolean }) => (
      <Icon name={icon} size={24} tone={focused ? 'accent' : 'faint'} />
    ),
  };
}

export default function TabLayout() {
  const { t } = useTranslation();
  const { triggerHaptic } = useServices();
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  return (
    <Tabs
      screenLayout={renderWithErrorBoundary}
      screenListeners={{ tabPress: () => triggerHaptic('selection') }}
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: palette.page },
        tabBarActiveTintColor: palette.text.accent,
        tabBarInactiveTintColor: palette.text.faint,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: TEXT_STYLES.captionStrong,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          borderTopColor: palette.inset,
          backgroundColor: palette.page,
          elevation: 0,
        },
      }}
    >
      <Tabs.Screen name="index" options={createTabOptions(t('programs.title'), 'repeat-outline')} />
      <Tabs.Screen name="library" options={createTabOptions(t('library.title'), 'body-outline')} />
      <Tabs.Screen name="settings" options={createTabOptions(t('settings.title'), 'settings-outline')} />
    </Tabs>
  );
}
