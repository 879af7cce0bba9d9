import { View } from 'react-native';
import { createStyleHook } from '@/theme/createStyleHook';
import { IS_NARROW_PHONE, RADIUS, SPACE } from '@/theme/metrics';
import { AppText } from './AppText';
import type { SingleChoiceProps } from './RadioChips';
import { Touchable } from './Touchable';

const LABEL_VARIANT = IS_NARROW_PHONE ? 'captionStrong' : 'labelStrong';

export function SegmentedControl<Option extends string>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: SingleChoiceProps<Option>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          label={getOptionLabel(option)}
          aria-checked={option === value}
          haptic="selection"
          style={[styles.segment, option === value && styles.selected]}
          onPress={() => onChange(option)}
        >
          <AppText variant={LABEL_VARIANT} tone={option === value ? 'onAccent' : 'secondary'} align="center">
            {getOptionLabel(option)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.field,
    backgroundColor: palette.inset,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs / 2,
    borderRadius: RADIUS.field,
  },
  selected: { backgroundColor: palette.accentFill },
}));
