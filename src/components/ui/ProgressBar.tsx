import { View } from 'react-native';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS } from '@/theme/metrics';

interface ProgressBarProps {
  label: string;
  percent: number;
}

export function ProgressBar({ label, percent }: ProgressBarProps) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: { height: 6, overflow: 'hidden', borderRadius: RADIUS.pill, backgroundColor: palette.inset },
  fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: palette.text.rest },
}));
