import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { PerspectiveCamera, Scene } from 'three';
import {
  computeCameraPosition,
  computeFraming,
  VERTICAL_FIELD_OF_VIEW_DEG,
  type Framing,
} from '@/core/pose/camera';
import { sampleMotion, type Motion } from '@/core/pose/motion';
import { createFloor } from './floor';
import { createMannequin } from './mannequin';
import { createPalette, updatePalette, type FigureColors } from './palette';
import { createRenderer } from './renderer';
import { computeRig } from './rig';

export interface FigureScene {
  /** Allocates no GL resource, so one scene serves any number of motions. */
  setMotion(motion: Motion): void;
  setColors(colors: FigureColors): void;
  /**
   * Call on each layout of the view, in physical pixels: on a phone, `gl.drawingBufferWidth` and
   * `gl.drawingBufferHeight` keep the values that they had when the context was created.
   */
  setSize(widthPx: number, heightPx: number): void;
  /**
   * A positive `yawOffsetDeg` orbits the camera to its right. Before `setMotion`, draws the background only.
   * Throws if the context is lost or a shader failed to link.
   */
  renderFrame(timeSec: number, yawOffsetDeg: number): void;
  isContextLost(): boolean;
  dispose(): void;
}

export function createFigureScene(gl: ExpoWebGLRenderingContext, colors: FigureColors): FigureScene {
  let motion: Motion | undefined;
  let framing: Framing | undefined;
  let shaderError: Error | undefined;

  const renderer = createRenderer(gl, (error) => {
    shaderError = error;
  });
  const palette = createPalette(colors);
  const floor = createFloor(palette);
  const mannequin = createMannequin(palette);
  const meshes = [floor.mesh, mannequin.mesh];
  const camera = new PerspectiveCamera(VERTICAL_FIELD_OF_VIEW_DEG);
  const scene = new Scene();
  for (const mesh of meshes) {
    // The vertex shaders position the meshes, so three's bounding spheres do not apply.
    mesh.frustumCulled = false;
    scene.add(mesh);
  }

  function setMotion(nextMotion: Motion): void {
    motion = nextMotion;
    framing = undefined;
    floor.setBounds(motion.bounds);
  }

  function setSize(widthPx: number, heightPx: number): void {
    if (widthPx < 1 || heightPx < 1) return;
    renderer.setDrawingBufferSize(Math.round(widthPx), Math.round(heightPx), 1);
    camera.aspect = widthPx / heightPx;
    framing = undefined;
  }

  function updateCamera({ bounds, startYawDeg }: Motion, yawOffsetDeg: number): void {
    if (!framing) {
      framing = computeFraming(bounds, camera.aspect);
      // A narrow depth range keeps a 16-bit depth buffer precise.
      camera.near = framing.distance / 3;
      camera.far = framing.distance * 2;
      camera.updateProjectionMatrix();
    }
    camera.position.copy(computeCameraPosition(framing, startYawDeg + yawOffsetDeg));
    camera.lookAt(framing.target.x, framing.target.y, framing.target.z);
  }

  function renderFrame(timeSec: number, yawOffsetDeg: number): void {
    if (gl.isContextLost()) throw new Error('The GL context is lost');

    renderer.setClearColor(palette.backgroundColor.value);
    if (motion) {
      const rig = computeRig(sampleMotion(motion, timeSec));
      mannequin.setRig(rig);
      floor.setRig(rig);
      updateCamera(motion, yawOffsetDeg);
      renderer.render(scene, camera);
    } else {
      renderer.clear();
    }
    if (shaderError) throw shaderError;
    gl.endFrameEXP();
  }

  function dispose(): void {
    for (const mesh of meshes) {
      mesh.geometry.dispose();
      mesh.material.dispose();
    }
    renderer.dispose();
  }

  setSize(gl.drawingBufferWidth, gl.drawingBufferHeight);
  return {
    setMotion,
    setColors: (nextColors) => updatePalette(palette, nextColors),
    setSize,
    renderFrame,
    isContextLost: () => gl.isContextLost(),
    dispose,
  };
}
