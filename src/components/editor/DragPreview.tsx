import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useExercisesById } from '@/context/ExercisesContext';
import type { EditorRow } from '@/core/draft/editorRows';
import { getExercise } from '@/core/exercise/exercise';
import { DRAGGED_ROW_HEIGHT, DROP_INDICATOR_HEIGHT } from '@/hooks/editor/useRowDrag';
import { useLocalize } from '@/hooks/ui/useLanguage';
import { formatCircuitName } from '@/i18n/formatProgram';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, SPACE } from '@/theme/metrics';
import { ExerciseThumbnail } from '../figure/ExerciseThumbnail';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layoutStyles';

interface DragPreviewProps {
  row: EditorRow;
  previewY: SharedValue<number>;
  indicatorY: SharedValue<number>;
}

/** The copy of a row that follows the finger, and the line where it will be dropped. */
export function DragPreview({ row, previewY, indicatorY }: DragPreviewProps) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const exercisesById = useExercisesById();
  const styles = useStyles();
  const previewPosition = useAnimatedStyle(() => ({ transform: [{ translateY: previewY.get() }] }));
  const indicatorPosition = useAnimatedStyle(() => ({ transform: [{ translateY: indicatorY.get() }] }));
  const exercise = row.type === 'item' ? getExercise(exercisesById, row.item.exerciseId) : null;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Animated.View style={[styles.indicator, indicatorPosition]} />
      <Animated.View testID="editor.drag_preview" style={[layout.row, styles.preview, previewPosition]}>
        {exercise && <ExerciseThumbnail exercise={exercise} />}
        <AppText variant="bodyStrong" numberOfLines={1} style={layout.fill}>
          {exercise ? localize(exercise.name) : formatCircuitName(t, row.circuit.name, row.circuitIndex)}
        </AppText>
        <Icon name="reorder-two-outline" tone="accent" />
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  layer: { overflow: 'hidden' },
  indicator: {
    position: 'absolute',
    top: -DROP_INDICATOR_HEIGHT / 2,
    left: SPACE.sm,
    right: SPACE.sm,
    height: DROP_INDICATOR_HEIGHT,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.text.accent,
  },
  preview: {
    position: 'absolute',
    top: -DRAGGED_ROW_HEIGHT / 2,
    left: '22%',
    right: SPACE.md,
    height: DRAGGED_ROW_HEIGHT,
    paddingHorizontal: SPACE.sm + SPACE.xs,
    borderWidth: 1,
    borderColor: palette.text.accent,
    borderRadius: RADIUS.field,
    backgroundColor: palette.accentTint,
  },
}));
