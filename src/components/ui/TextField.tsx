import type { ReactElement } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';
import { useFieldFocus } from '@/hooks/ui/useFieldFocus';
import { SPACE } from '@/theme/metrics';
import { AppText } from './AppText';
import { BaseInput } from './BaseInput';
import { LabeledField } from './LabeledField';

/** Turns off the keyboard's corrections, for keys, model names and JSON. */
export const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} satisfies TextInputProps;

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  hint?: string;
  error?: ReactElement;
}

export function TextField({ label, hint, error, style, ...inputProps }: TextFieldProps) {
  const { fieldRef, isFocused, handleFocus, handleBlur } = useFieldFocus();
  return (
    <LabeledField ref={fieldRef} label={label}>
      <BaseInput
        label={label}
        accessibilityHint={hint}
        isFocused={isFocused}
        isInvalid={error !== undefined}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        onFocus={handleFocus}
        onBlur={handleBlur}
        {...inputProps}
      />
      {error}
      {hint !== undefined && (
        <AppText variant="caption" tone="faint">
          {hint}
        </AppText>
      )}
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm + SPACE.xs },
  multiline: { minHeight: 88, maxHeight: 140, textAlignVertical: 'top' },
});
