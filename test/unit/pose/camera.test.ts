import * as fc from 'fast-check';
import { PerspectiveCamera, Vector3 } from 'three';
import { computeCameraPosition, computeFraming, VERTICAL_FIELD_OF_VIEW_DEG } from '@/core/pose/camera';
import { mirrorClip } from '@/core/pose/mirror';
import { prepareMotion } from '@/core/pose/motion';
import { buildLoop, PUSH_UP_CLIP, sampleBodies, SIDE_PLANK, STAR } from './fixtures';

test.each([
  ['a push-up', PUSH_UP_CLIP],
  ['a star jump', { ...buildLoop({}, STAR), airborne: [[0.7, 1.3]] }],
])('%s stays in view at any yaw and aspect ratio', (_, clip) => {
  const { bounds } = prepareMotion(clip, { settle: false });
  const spheres = sampleBodies(clip).flatMap((body) => body.spheres);
  fc.assert(
    fc.property(fc.nat(359), fc.double({ min: 0.3, max: 3, noNaN: true }), (yawDeg, aspectRatio) => {
      const framing = computeFraming(bounds, aspectRatio);
      const camera = new PerspectiveCamera(VERTICAL_FIELD_OF_VIEW_DEG, aspectRatio);
      camera.position.copy(computeCameraPosition(framing, yawDeg));
      camera.lookAt(new Vector3().copy(framing.target));
      camera.updateMatrixWorld();
      const points = spheres.map(({ center }) => new Vector3().copy(center).project(camera));
      expect(points.filter(({ x, y }) => Math.abs(x) > 0.95 || Math.abs(y) > 0.95)).toEqual([]);
    }),
  );
});

test.each([
  ['a push-up', 65, PUSH_UP_CLIP],
  ['a sideways movement', 25, buildLoop({}, STAR)],
  ['a side plank that faces right', -65, mirrorClip(buildLoop(SIDE_PLANK))],
])('%s starts at a yaw of %d°', (_, expectedYawDeg, clip) => {
  expect(prepareMotion(clip, { settle: false }).startYawDeg).toBe(expectedYawDeg);
});
