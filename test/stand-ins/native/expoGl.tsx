import { View } from 'react-native';

export const GL_VIEW_TEST_ID = 'native.glView';

const CONSTANT_NAME = /^[A-Z\d_]+$/;

/** A test fires `contextCreate` on this view, as the native surface does. */
export function GLView(props) {
  return <View testID={GL_VIEW_TEST_ID} {...props} />;
}

/** Creates a context that accepts three's calls, draws nothing and counts the calls and the frames. */
export function createGlContext({ canLinkShaders = true } = {}) {
  const status = { callCount: 0, frameCount: 0, viewportSize: null, isDestroyed: false };
  const methods = {
    isContextLost: () => false,
    getParameter: (name) => ({ VERSION: 'WebGL 2.0', VIEWPORT: [], SCISSOR_BOX: [] })[name] ?? 16,
    getProgramParameter: (_program, name) => (name === 'LINK_STATUS' ? canLinkShaders : 0),
    getShaderPrecisionFormat: () => ({ precision: 23 }),
    getProgramInfoLog: () => '',
    getShaderInfoLog: () => '',
    viewport: (_x, _y, width, height) => (status.viewportSize = { width, height }),
    endFrameEXP: () => status.frameCount++,
  };

  function callMethod(name, args) {
    // expo-gl ignores a call on a destroyed context.
    if (status.isDestroyed) return undefined;
    status.callCount++;
    return name in methods ? methods[name](...args) : {};
  }

  const properties = { drawingBufferWidth: 1, drawingBufferHeight: 1 };
  const gl = new Proxy(properties, {
    get(_target, name) {
      if (typeof name === 'symbol' || name in properties) return properties[name];
      return CONSTANT_NAME.test(name) ? name : (...args) => callMethod(name, args);
    },
  });
  return { gl, status };
}
