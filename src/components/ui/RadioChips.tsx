import { ScrollView, View } from 'react-native';
import { layout } from './layoutStyles';
import { ToggleChip } from './ToggleChip';

export interface SingleChoiceProps<Option extends string> {
  label: string;
  options: readonly Option[];
  value: Option | null;
  getOptionLabel: (option: Option) => string;
  onChange: (option: Option) => void;
}

interface RadioChipsProps<Option extends string> extends SingleChoiceProps<Option> {
  /** Lays the chips out in one edge-to-edge scrolling line instead of wrapping them. */
  isScrollable?: boolean;
}

export function RadioChips<Option extends string>(props: RadioChipsProps<Option>) {
  const chips = props.options.map((option) => (
    <ToggleChip
      key={option}
      role="radio"
      label={props.getOptionLabel(option)}
      isActive={option === props.value}
      onPress={() => props.onChange(option)}
    />
  ));

  return (
    <View role="radiogroup" aria-label={props.label}>
      {props.isScrollable ? (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={[layout.row, layout.gutter]}
        >
          {chips}
        </ScrollView>
      ) : (
        <View style={layout.wrapRow}>{chips}</View>
      )}
    </View>
  );
}
