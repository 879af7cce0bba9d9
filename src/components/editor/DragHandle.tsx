import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useRowDragActions } from '@/context/RowDragContext';
import { IconButton } from '../ui/IconButton';

// Below the scroll view's own threshold, so that the drag claims the touch first.
const DRAG_ACTIVATION_DISTANCE = 5;

interface DragHandleProps {
  rowKey: string;
  name: string;
  /** Opens the menu that offers the same moves as the drag. */
  onPress: () => void;
}

export function DragHandle({ rowKey, name, onPress }: DragHandleProps) {
  const { t } = useTranslation();
  const { startDrag, moveDrag, endDrag } = useRowDragActions();
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(DRAG_ACTIVATION_DISTANCE)
        .onStart(({ absoluteY }) => startDrag(rowKey, absoluteY))
        .onUpdate(({ absoluteY }) => moveDrag(absoluteY))
        .onEnd((_event, isDropped) => endDrag(isDropped)),
    [rowKey, startDrag, moveDrag, endDrag],
  );

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>
        <IconButton
          icon="reorder-two-outline"
          tone="faint"
          label={t('editor.move', { name })}
          onPress={onPress}
        />
      </View>
    </GestureDetector>
  );
}
