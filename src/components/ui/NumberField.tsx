import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';
import { clampToRange, type Range } from '@/core/limits';
import { useFieldFocus } from '@/hooks/ui/useFieldFocus';
import { SPACE } from '@/theme/metrics';
import { usePalette } from '@/theme/palette';
import { getMaxFontScale } from '@/theme/textStyles';
import { AppText } from './AppText';
import { BaseInput } from './BaseInput';
import { IconButton } from './IconButton';
import { layout } from './layoutStyles';
import { RowLabel, type RowLabelProps } from './RowLabel';

const INPUT_WIDTH = 58;
const DIGITS = /^\d{0,4}$/;

export interface NumberFieldProps extends RowLabelProps {
  /** Null shows an empty field, for example when several items differ. */
  value: number | null;
  /** Bounds the steppers. Typed values are not clamped, so that validation can name the limit. */
  range: Range;
  step?: number;
  /** Shown below the field, at full width. */
  footnote?: string;
  error?: ReactElement;
  inputRef?: Ref<TextInput>;
  /** An emptied field reports 0. */
  onChange: (value: number, isTyping: boolean) => void;
}

export function NumberField({
  value,
  range,
  step = 1,
  footnote,
  error,
  inputRef,
  onChange,
  ...labelProps
}: NumberFieldProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const fontScale = clampToRange(useWindowDimensions().fontScale, { min: 1, max: getMaxFontScale('body') });
  const { fieldRef, isFocused, handleFocus, handleBlur } = useFieldFocus();
  const [typedText, setTypedText] = useState<string | null>(null);
  // False once the value changes by other means, such as undo.
  const isTyping = typedText !== null && Number(typedText) === value;
  // A value below the minimum may be the start of a valid one, as 4 is of 45.
  const visibleError = isTyping && value < range.min ? undefined : error;
  const { label, isDimmed } = labelProps;

  function handleChangeText(text: string) {
    const digits = text.trim();
    if (!DIGITS.test(digits)) return;
    setTypedText(digits);
    onChange(Number(digits), true);
  }

  function handleInputBlur() {
    setTypedText(null);
    handleBlur();
  }

  const stepCount = (value ?? 0) / step;
  const changeToStep = (count: number) => onChange(clampToRange(count * step, range), false);

  return (
    <View ref={fieldRef} collapsable={false} style={layout.tightColumn}>
      <View style={layout.wrapRow}>
        <RowLabel {...labelProps} />
        <View style={styles.stepper}>
          <IconButton
            icon="remove"
            variant="inset"
            haptic="selection"
            label={t('common.decrease', { label })}
            disabled={value !== null && value <= range.min}
            onPress={() => changeToStep(Math.ceil(stepCount) - 1)}
          />
          <BaseInput
            ref={inputRef}
            label={label}
            accessibilityHint={footnote ?? labelProps.hint}
            value={isTyping ? typedText : String(value ?? '')}
            placeholder={value === null ? '–' : undefined}
            isFocused={isFocused}
            isInvalid={visibleError !== undefined}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            style={[
              styles.input,
              { width: INPUT_WIDTH * fontScale },
              isDimmed && { color: palette.text.faint },
            ]}
            onChangeText={handleChangeText}
            onFocus={handleFocus}
            onBlur={handleInputBlur}
          />
          <IconButton
            icon="add"
            variant="inset"
            haptic="selection"
            label={t('common.increase', { label })}
            disabled={value !== null && value >= range.max}
            onPress={() => changeToStep(Math.floor(stepCount) + 1)}
          />
        </View>
      </View>
      {footnote !== undefined && (
        <AppText variant="caption" tone="faint">
          {footnote}
        </AppText>
      )}
      {visibleError}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginLeft: 'auto' },
  input: { paddingHorizontal: 0, textAlign: 'center', fontWeight: '600' },
});
