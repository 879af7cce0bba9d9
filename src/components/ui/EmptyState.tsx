import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, IS_NARROW_PHONE, SPACE } from '@/theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** Fills a screen that has nothing to show. `children` are its buttons. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      <Icon name={icon} size={64} tone="faint" />
      <AppText role="heading" variant={IS_NARROW_PHONE ? 'heading' : 'title'} align="center">
        {title}
      </AppText>
      <AppText tone="secondary" align="center">
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm, padding: GUTTER },
  actions: { width: '100%', maxWidth: 400, gap: SPACE.md, marginTop: SPACE.md },
});
