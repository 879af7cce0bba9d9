import { GLView } from 'expo-gl';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useFigureScene } from '@/hooks/figure/useFigureScene';
import { getMotion, type PlayableAnimation } from '@/lib/figure/motionCache';
import { layout } from '../ui/layoutStyles';

const DEGREES_PER_POINT = 0.6;
const DRAG_ACTIVATION_DISTANCE = 6;

interface FigureCanvasProps {
  label: string;
  /** Null while loading, which keeps the last frame. */
  animation: PlayableAnimation | null;
  isMirrored: boolean;
  isPlaying: boolean;
}

/** The 3D figure. A horizontal drag rotates it and a vertical one scrolls the page. */
export const FigureCanvas = memo(function FigureCanvas({
  label,
  animation,
  isMirrored,
  isPlaying,
}: FigureCanvasProps) {
  const motion = animation && getMotion(animation, isMirrored);
  const { rotateCamera, handleContextCreate, handleLayout } = useFigureScene(motion, isPlaying);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onChange(({ changeX }) => rotateCamera(-changeX * DEGREES_PER_POINT));

  // On Android each modal needs its own gesture root, and the figure also appears in modals.
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={label}
          collapsable={false}
          style={layout.fill}
          onLayout={handleLayout}
        >
          <GLView style={StyleSheet.absoluteFill} onContextCreate={handleContextCreate} />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
});
