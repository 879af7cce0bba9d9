import { createStyleHook } from '@/theme/createStyleHook';
import { MIN_TARGET_SIZE, RADIUS } from '@/theme/metrics';
import type { Tone } from '@/theme/palette';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  variant?: 'plain' | 'inset' | 'accent';
  tone?: Tone;
  size?: number;
}

export function IconButton({
  icon,
  variant = 'plain',
  tone = variant === 'accent' ? 'onAccent' : 'main',
  size = MIN_TARGET_SIZE,
  style,
  ...touchableProps
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      style={[styles.button, styles[variant], { width: size, height: size }, style]}
      {...touchableProps}
    >
      <Icon name={icon} tone={tone} size={size / 2} />
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  plain: {},
  inset: { backgroundColor: palette.inset },
  accent: { backgroundColor: palette.accentFill },
}));
