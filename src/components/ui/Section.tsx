import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { layout } from './layoutStyles';
import { Surface } from './Surface';

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={layout.column}>
      <AppText role="heading" variant="overline" tone="faint">
        {title}
      </AppText>
      <Surface>{children}</Surface>
    </View>
  );
}
