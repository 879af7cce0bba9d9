import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useRowDragActions } from '@/context/RowDragContext';
import { MIN_TARGET_SIZE } from '@/theme/metrics';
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
  const [isDragging, setIsDragging] = useState(false);
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(DRAG_ACTIVATION_DISTANCE)
        .onStart(({ absoluteY, y }) => {
          setIsDragging(true);
          // A fast finger has already left the handle when the gesture activates.
          startDrag(rowKey, absoluteY - y + MIN_TARGET_SIZE / 2);
          moveDrag(absoluteY);
        })
        .onUpdate(({ absoluteY }) => moveDrag(absoluteY))
        .onEnd((_event, isDropped) => {
          endDrag(isDropped);
          // Releasing a mouse button also presses the handle, directly after this event.
          requestAnimationFrame(() => setIsDragging(false));
        }),
    [rowKey, startDrag, moveDrag, endDrag],
  );

  function handlePress() {
    if (!isDragging) onPress();
  }

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>
        <IconButton
          icon="reorder-two-outline"
          tone="faint"
          label={t('editor.move', { name })}
          onPress={handlePress}
        />
      </View>
    </GestureDetector>
  );
}
