import { Text, type TextProps } from 'react-native';
import type { Tone } from '@/theme/palette';
import { getMaxFontScale, TEXT_STYLES, useToneStyles, type TextVariant } from '@/theme/textStyles';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'center' | 'right';
}

export function AppText({ variant = 'body', tone = 'main', align, style, ...textProps }: AppTextProps) {
  const toneStyles = useToneStyles();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[TEXT_STYLES[variant], toneStyles[tone], align && { textAlign: align }, style]}
      {...textProps}
    />
  );
}
