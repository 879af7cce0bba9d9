import * as fc from 'fast-check';
import { projectSilhouette } from '@/core/pose/silhouette';
import { poseArbitrary } from './clipArbitraries';
import { buildPose, HIGH_PLANK, STAR } from './fixtures';

function parsePoints({ d }) {
  return d
    .slice(1)
    .split('L')
    .map((point) => point.split(' ').map(Number));
}

/** The extent of the near-tone paths along axis 0 (x) or 1 (y). */
function measureExtent(pose, axis) {
  const nearPaths = projectSilhouette(pose).filter(({ tone }) => tone === 'near');
  const coordinates = nearPaths.flatMap(parsePoints).map((point) => point[axis]);
  return Math.max(...coordinates) - Math.min(...coordinates);
}

test('every stroke of any pose lies inside the viewBox', () => {
  fc.assert(
    fc.property(poseArbitrary, (pose) => {
      for (const path of projectSilhouette(pose)) {
        const coordinates = parsePoints(path).flat();
        expect(Math.min(...coordinates) - path.strokeWidth / 2).toBeGreaterThan(0);
        expect(Math.max(...coordinates) + path.strokeWidth / 2).toBeLessThan(100);
      }
    }),
  );
});

test('a star is drawn from the front', () => {
  expect(measureExtent(STAR, 0)).toBeGreaterThan(55);
});

test('a plank is drawn from the side', () => {
  expect(measureExtent(HIGH_PLANK, 0)).toBeGreaterThan(2 * measureExtent(HIGH_PLANK, 1));
});

test('a face-down T is drawn from above', () => {
  expect(measureExtent(buildPose({ hips: 90, shoulder: [0, 0, 90] }), 1)).toBeGreaterThan(70);
});

test('the floor and far limbs precede the near parts and the head', () => {
  const tones = projectSilhouette(HIGH_PLANK).map(({ tone }) => tone);
  expect(tones).toEqual(['far', 'far', 'far', 'near', 'near', 'near', 'accent']);
});
