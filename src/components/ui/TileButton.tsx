import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, SPACE } from '@/theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface TileButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function TileButton({ icon, label, onPress }: TileButtonProps) {
  const styles = useStyles();
  return (
    <Touchable label={label} style={styles.tile} onPress={onPress}>
      <Icon name={icon} tone="accent" />
      <AppText variant="captionStrong" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  tile: {
    flexGrow: 1,
    minWidth: 72,
    alignItems: 'center',
    gap: 2,
    padding: SPACE.sm,
    borderRadius: RADIUS.field,
    backgroundColor: palette.card,
  },
}));
