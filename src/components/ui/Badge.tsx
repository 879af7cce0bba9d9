import { View } from 'react-native';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, SPACE } from '@/theme/metrics';
import type { Tone } from '@/theme/palette';
import { AppText } from './AppText';

const TONES = { neutral: 'secondary', accent: 'accent', hero: 'onHero' } satisfies Record<string, Tone>;

interface BadgeProps {
  text: string;
  variant?: keyof typeof TONES;
}

export function Badge({ text, variant = 'neutral' }: BadgeProps) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[variant]]}>
      <AppText variant="captionStrong" tone={TONES[variant]}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  badge: { maxWidth: '100%', paddingHorizontal: SPACE.sm, paddingVertical: 2, borderRadius: RADIUS.badge },
  neutral: { backgroundColor: palette.inset },
  accent: { backgroundColor: palette.accentTint },
  hero: { backgroundColor: palette.heroInset },
}));
