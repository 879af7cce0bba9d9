const PARAMETERS = { VERSION: 'OpenGL ES 3.0', SCISSOR_BOX: [0, 0, 300, 200], VIEWPORT: [0, 0, 300, 200] };

/** A context that records each call in `calls` and draws nothing. A GL constant's value is its name. */
export function createFakeGlContext({ linkStatus = true, isContextLost = false } = {}) {
  const calls = [];
  const queries = {
    getContextAttributes: () => ({ alpha: true }),
    getExtension: () => null,
    getParameter: (name) => PARAMETERS[name] ?? 16,
    getProgramInfoLog: () => (linkStatus ? '' : 'too many uniforms'),
    getProgramParameter: (_, name) => (name === 'LINK_STATUS' ? linkStatus : 0),
    getShaderInfoLog: () => '',
    getShaderPrecisionFormat: () => ({ precision: 23 }),
    isContextLost: () => isContextLost,
  };
  const gl = new Proxy(
    { drawingBufferWidth: 300, drawingBufferHeight: 200 },
    {
      get(properties, name) {
        if (name in properties) return properties[name];
        if (name === name.toUpperCase()) return name;
        return (...args) => {
          calls.push({ name, args });
          return name in queries ? queries[name](...args) : {};
        };
      },
    },
  );
  return { gl, calls };
}
