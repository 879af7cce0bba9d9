import Ionicons from '@expo/vector-icons/Ionicons';
import { usePalette, type Tone } from '@/theme/palette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, tone = 'secondary' }: IconProps) {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={palette.text[tone]} />;
}
