import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, SPACE } from '@/theme/metrics';
import { AppText } from './AppText';
import { layout } from './layoutStyles';

/** `children` are the trailing icon buttons. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="largeTitle" maxFontSizeMultiplier={1} style={layout.fill}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 72,
    paddingLeft: GUTTER,
    paddingRight: GUTTER - SPACE.sm,
    paddingTop: SPACE.sm,
  },
});
