import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { PixelRatio, type LayoutChangeEvent, type LayoutRectangle } from 'react-native';
import type { Motion } from '@/core/pose/motion';
import { isAppActive, runWhenAppIsActive } from '@/lib/figure/appState';
import { createFigureScene, type FigureScene } from '@/lib/figure/figureScene';
import { startFrameLoop } from '@/lib/frameLoop';
import { usePalette } from '@/theme/palette';

// The GL surface is resized some frames after the layout event, and a resize clears it.
const REDRAW_AFTER_CHANGE_MS = 300;

/**
 * Draws `motion` while the screen is focused. Errors go to the nearest error boundary.
 * Android destroys the context of a covered screen and creates another on return, which replaces the scene.
 */
export function useFigureScene(motion: Motion | null, isPlaying: boolean) {
  const { showBoundary } = useErrorBoundary();
  const isFocused = useIsFocused();
  const palette = usePalette();
  const colors = useMemo(
    () => ({ background: palette.page, floor: palette.figureFloor, accent: palette.accentFill }),
    [palette],
  );
  const [scene, setScene] = useState<FigureScene | null>(null);
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  const timeSec = useRef(0);
  const yawOffsetDeg = useRef(0);

  useEffect(() => () => scene?.dispose(), [scene]);

  useEffect(() => {
    timeSec.current = 0;
    if (motion) scene?.setMotion(motion);
  }, [scene, motion]);

  useEffect(() => {
    if (!scene || !size || !motion || !isFocused) return;
    scene.setColors(colors);
    scene.setSize(size.width * PixelRatio.get(), size.height * PixelRatio.get());

    let msSinceChange = 0;
    let drawnYawDeg = yawOffsetDeg.current;
    return startFrameLoop((frameMs) => {
      if (!isAppActive()) return;
      msSinceChange += frameMs;
      const isStill = !isPlaying && drawnYawDeg === yawOffsetDeg.current;
      if (isStill && msSinceChange > REDRAW_AFTER_CHANGE_MS && !scene.isContextLost()) return;
      if (isPlaying) timeSec.current += frameMs / 1000;
      drawnYawDeg = yawOffsetDeg.current;
      try {
        scene.renderFrame(timeSec.current, drawnYawDeg);
      } catch (error) {
        showBoundary(error);
      }
    });
  }, [scene, size, colors, motion, isFocused, isPlaying, showBoundary]);

  function initializeScene(gl: ExpoWebGLRenderingContext) {
    try {
      setScene(createFigureScene(gl, colors));
    } catch (error) {
      showBoundary(error);
    }
  }

  function rotateCamera(deltaDeg: number) {
    yawOffsetDeg.current += deltaDeg;
  }

  return {
    rotateCamera,
    handleContextCreate: (gl: ExpoWebGLRenderingContext) => runWhenAppIsActive(() => initializeScene(gl)),
    handleLayout: (event: LayoutChangeEvent) => setSize(event.nativeEvent.layout),
  };
}
