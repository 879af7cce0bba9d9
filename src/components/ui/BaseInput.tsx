import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createStyleHook } from '@/theme/createStyleHook';
import { MIN_TARGET_SIZE, RADIUS } from '@/theme/metrics';
import { usePalette } from '@/theme/palette';
import { getMaxFontScale, TEXT_STYLES } from '@/theme/textStyles';

interface BaseInputProps extends TextInputProps {
  label: string;
  isFocused: boolean;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export function BaseInput({ label, isFocused, isInvalid, style, ...inputProps }: BaseInputProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={getMaxFontScale('body')}
      placeholderTextColor={palette.text.faint}
      cursorColor={palette.text.accent}
      style={[styles.input, isFocused && styles.focused, isInvalid && styles.invalid, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  input: {
    minHeight: MIN_TARGET_SIZE,
    borderWidth: 1,
    borderColor: palette.fieldBorder,
    borderRadius: RADIUS.field,
    backgroundColor: palette.page,
    color: palette.text.main,
    ...TEXT_STYLES.input,
  },
  focused: {
    borderColor: palette.text.accent,
    outlineColor: palette.text.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: palette.text.danger, outlineColor: palette.text.danger },
}));
