import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { createStyleHook } from '@/theme/createStyleHook';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const TABS = [
  { routeName: 'index', titleKey: 'programs.title', icon: 'repeat-outline' },
  { routeName: 'library', titleKey: 'library.title', icon: 'body-outline' },
  { routeName: 'settings', titleKey: 'settings.title', icon: 'settings-outline' },
] as const;

// iOS has no accessibility trait for a tab.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Replaces the router's own bar, whose animated views and layout passes slow down launch. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const selectedRouteName = state.routeNames[state.index];

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, titleKey, icon }) => {
        const title = t(titleKey);
        const isSelected = routeName === selectedRouteName;
        const tone = isSelected ? 'accent' : 'faint';
        return (
          <Touchable
            key={routeName}
            role={TAB_ROLE}
            label={title}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            haptic="selection"
            style={styles.tab}
            onPress={() => navigation.navigate(routeName)}
          >
            <Icon name={icon} size={24} tone={tone} />
            <AppText variant="captionStrong" tone={tone} allowFontScaling={false}>
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: palette.inset, backgroundColor: palette.page },
  tab: { flex: 1, height: 60, alignItems: 'center', justifyContent: 'center' },
}));
