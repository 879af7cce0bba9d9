import type { PropsWithChildren, Ref } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { layout } from './layoutStyles';

interface LabeledFieldProps extends PropsWithChildren {
  label: string;
  ref?: Ref<View>;
}

/** Shows `label` above a control. The control carries its own accessibility label. */
export function LabeledField({ label, ref, children }: LabeledFieldProps) {
  return (
    <View ref={ref} collapsable={false} style={layout.tightColumn}>
      <AppText aria-hidden variant="captionStrong" tone="secondary">
        {label}
      </AppText>
      {children}
    </View>
  );
}
