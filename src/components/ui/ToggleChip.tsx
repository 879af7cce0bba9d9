import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, SPACE } from '@/theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layoutStyles';
import { Touchable } from './Touchable';

interface ToggleChipProps {
  label: string;
  /** A `button` with `isActive` is a disclosure. */
  role: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  isActive?: boolean;
  onPress: () => void;
}

export function ToggleChip({ label, role, icon, isActive, onPress }: ToggleChipProps) {
  const styles = useStyles();
  const tone = isActive ? 'onAccent' : 'main';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isActive}
      aria-expanded={role === 'button' ? isActive : undefined}
      haptic="selection"
      style={[styles.chip, isActive && styles.active]}
      onPress={onPress}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <AppText variant="labelStrong" tone={tone} style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.inset,
  },
  active: { backgroundColor: palette.accentFill },
}));
