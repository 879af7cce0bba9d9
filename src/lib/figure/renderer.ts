import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { LinearSRGBColorSpace, WebGLRenderer } from 'three';

export function createRenderer(
  gl: ExpoWebGLRenderingContext,
  onShaderError: (error: Error) => void,
): WebGLRenderer {
  // A phone has no canvas element. Given a context, three uses only these members of one.
  const canvas: Partial<HTMLCanvasElement> = {
    width: gl.drawingBufferWidth,
    height: gl.drawingBufferHeight,
    addEventListener: () => {},
    removeEventListener: () => {},
  };
  const renderer = new WebGLRenderer({ canvas: canvas as HTMLCanvasElement, context: gl });
  // No output conversion, so the background reaches the screen with the value of the surrounding view.
  renderer.outputColorSpace = LinearSRGBColorSpace;
  renderer.debug.onShaderError = (_context, program, vertexShader, fragmentShader) => {
    const logs = [
      gl.getProgramInfoLog(program),
      gl.getShaderInfoLog(vertexShader),
      gl.getShaderInfoLog(fragmentShader),
    ];
    onShaderError(new Error(`Shader program failed to link: ${logs.join('\n').trim()}`));
  };
  return renderer;
}
