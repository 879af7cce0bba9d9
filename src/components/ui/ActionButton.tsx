import { ActivityIndicator } from 'react-native';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, SPACE } from '@/theme/metrics';
import { usePalette, type Tone } from '@/theme/palette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layoutStyles';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = {
  primary: 'onAccent',
  secondary: 'accent',
  danger: 'danger',
  /** Looks disabled but accepts presses. */
  muted: 'faint',
  dashed: 'accent',
  text: 'accent',
} satisfies Record<string, Tone>;

export interface ActionButtonProps extends Omit<TouchableProps, 'children'> {
  variant?: keyof typeof TONES;
  icon?: IconName;
  isBusy?: boolean;
}

export function ActionButton({
  variant = 'primary',
  icon,
  isBusy = false,
  style,
  ...touchableProps
}: ActionButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const tone = TONES[variant];
  const isCompact = variant === 'text' || variant === 'dashed';

  return (
    <Touchable aria-busy={isBusy} style={[styles.button, styles[variant], style]} {...touchableProps}>
      {isBusy && <ActivityIndicator aria-hidden color={palette.text[tone]} />}
      {icon && !isBusy && <Icon name={icon} tone={tone} />}
      <AppText
        variant={isCompact ? 'labelStrong' : 'bodyStrong'}
        tone={tone}
        align="center"
        style={layout.shrink}
      >
        {touchableProps.label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
  primary: { minHeight: 54, backgroundColor: palette.accentFill },
  secondary: { minHeight: 54, borderWidth: 1.5, borderColor: palette.text.accent },
  danger: { minHeight: 54, borderWidth: 1.5, borderColor: palette.text.danger },
  muted: { minHeight: 54, backgroundColor: palette.inset },
  dashed: {
    minHeight: 48,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADIUS.field,
    borderColor: palette.text.accent,
  },
  text: { paddingHorizontal: SPACE.xs },
}));
