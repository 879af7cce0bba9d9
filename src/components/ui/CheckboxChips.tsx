import { View } from 'react-native';
import { toggleElement } from '@/core/collections';
import { layout } from './layoutStyles';
import { ToggleChip } from './ToggleChip';

interface CheckboxChipsProps<Option extends string> {
  label: string;
  options: readonly Option[];
  values: Option[];
  getOptionLabel: (option: Option) => string;
  onChange: (values: Option[]) => void;
}

export function CheckboxChips<Option extends string>({
  label,
  options,
  values,
  getOptionLabel,
  onChange,
}: CheckboxChipsProps<Option>) {
  return (
    <View role="group" aria-label={label} style={layout.wrapRow}>
      {options.map((option) => (
        <ToggleChip
          key={option}
          role="checkbox"
          label={getOptionLabel(option)}
          isActive={values.includes(option)}
          onPress={() => onChange(toggleElement(values, option))}
        />
      ))}
    </View>
  );
}
