import { prepareMotion } from '@/core/pose/motion';
import { STANDING_CLIP } from '@/core/pose/standingClip';
import { createFigureScene } from '@/lib/figure/figureScene';
import { PUSH_UP_CLIP } from '../pose/fixtures';
import { createFakeGlContext } from './fakeGlContext';

const COLORS = { background: '#0A0A0A', floor: '#222D33', accent: '#00E5FF' };
const STANDING_MOTION = prepareMotion(STANDING_CLIP, { settle: false });

// three's dispose calls self.cancelAnimationFrame. React Native defines `self`; Node does not.
globalThis.self = { cancelAnimationFrame: jest.fn() };

function setUpScene(contextOptions) {
  const { gl, calls } = createFakeGlContext(contextOptions);
  const scene = createFigureScene(gl, COLORS);
  scene.setMotion(STANDING_MOTION);
  return { scene, findCalls: (pattern) => calls.filter(({ name }) => pattern.test(name)) };
}

test('a frame is two draw calls followed by endFrameEXP', () => {
  const { scene, findCalls } = setUpScene();
  scene.renderFrame(0, 0);
  expect(findCalls(/^draw|^endFrame/).map(({ name }) => name)).toEqual([
    'drawElements',
    'drawElements',
    'endFrameEXP',
  ]);
});

test('changing the motion allocates no GL resource', () => {
  const { scene, findCalls } = setUpScene();
  scene.renderFrame(0, 0);
  const allocationCount = findCalls(/^create|^bufferData/).length;
  scene.setMotion(prepareMotion(PUSH_UP_CLIP, { settle: false }));
  scene.renderFrame(1, 30);
  expect(findCalls(/^create|^bufferData/)).toHaveLength(allocationCount);
});

test('clears to exactly the background color', () => {
  const { scene, findCalls } = setUpScene();
  scene.setColors({ ...COLORS, background: '#F2F2F7' });
  scene.renderFrame(0, 0);
  expect(findCalls(/^clearColor/).at(-1).args).toEqual([0xf2 / 255, 0xf2 / 255, 0xf7 / 255, 1]);
});

test.each([
  ['resizes the viewport', [640, 480], [0, 0, 640, 480]],
  ['ignores an empty layout', [0, 0], [0, 0, 500, 400]],
])('setSize %s', (_, size, expectedViewport) => {
  const { scene, findCalls } = setUpScene();
  scene.setSize(500, 400);
  scene.setSize(...size);
  scene.renderFrame(0, 0);
  expect(findCalls(/^viewport/).at(-1).args).toEqual(expectedViewport);
});

test('renderFrame throws when the context is lost', () => {
  const { scene } = setUpScene({ isContextLost: true });
  expect(() => scene.renderFrame(0, 0)).toThrow('context is lost');
});

test('renderFrame throws with the log when a shader fails to link', () => {
  const { scene } = setUpScene({ linkStatus: false });
  expect(() => scene.renderFrame(0, 0)).toThrow('too many uniforms');
});

test.each(['Buffer', 'Program', 'VertexArray'])('dispose deletes every %s', (resource) => {
  const { scene, findCalls } = setUpScene();
  scene.renderFrame(0, 0);
  scene.dispose();
  const createdCount = findCalls(new RegExp(`^create${resource}$`)).length;
  expect(createdCount).toBeGreaterThan(0);
  expect(findCalls(new RegExp(`^delete${resource}$`))).toHaveLength(createdCount);
});
