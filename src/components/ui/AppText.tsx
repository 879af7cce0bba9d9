import { Text, type TextProps } from 'react-native';
import { usePalette, type Tone } from '@/theme/palette';
import { getMaxFontScale, TEXT_STYLES, type TextVariant } from '@/theme/textStyles';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'center' | 'right';
}

export function AppText({ variant = 'body', tone = 'main', align, style, ...textProps }: AppTextProps) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[TEXT_STYLES[variant], { color: palette.text[tone], textAlign: align }, style]}
      {...textProps}
    />
  );
}
