import { View } from 'react-native';
import type { Exercise } from '@/core/exercise/exercise';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS } from '@/theme/metrics';
import { Icon } from '../ui/Icon';
import { Silhouette } from './Silhouette';

const THUMBNAIL_SIZE = 44;

export function ExerciseThumbnail({ exercise }: { exercise: Exercise }) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {exercise.stillPose ? (
        <Silhouette pose={exercise.stillPose} />
      ) : (
        <Icon name="body-outline" tone="faint" />
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  frame: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 2,
    borderRadius: RADIUS.badge,
    backgroundColor: palette.inset,
  },
}));
