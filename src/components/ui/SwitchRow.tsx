import { Pressable, StyleSheet, Switch } from 'react-native';
import { MIN_TARGET_SIZE } from '@/theme/metrics';
import { usePalette } from '@/theme/palette';
import { layout } from './layoutStyles';
import { RowLabel, type RowLabelProps } from './RowLabel';

interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...labelProps }: SwitchRowProps) {
  const palette = usePalette();
  // The row enlarges the touch target. Assistive technology operates the switch itself.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      style={[layout.row, styles.row]}
      onPress={() => onChange(!value)}
    >
      <RowLabel {...labelProps} />
      <Switch
        // On a phone, Switch ignores `aria-label`.
        accessibilityLabel={labelProps.label}
        value={value}
        thumbColor={palette.switchThumb}
        trackColor={{ false: palette.fieldBorder, true: palette.accentFill }}
        onValueChange={onChange}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE },
});
