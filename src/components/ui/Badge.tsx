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
    <AppText variant="captionStrong" tone={TONES[variant]} style={[styles.badge, styles[variant]]}>
      {text}
    </AppText>
  );
}

const useStyles = createStyleHook((palette) => ({
  badge: { maxWidth: '100%', paddingHorizontal: SPACE.sm, paddingVertical: 2, borderRadius: RADIUS.badge },
  neutral: { backgroundColor: palette.inset },
  accent: { backgroundColor: palette.accentTint },
  hero: { backgroundColor: palette.heroInset },
}));
