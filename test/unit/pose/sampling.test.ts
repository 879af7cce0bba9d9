import * as fc from 'fast-check';
import { createPoseSampler } from '@/core/pose/sampling';
import { clipArbitrary } from './clipArbitraries';
import { buildClip } from './fixtures';

function createAngleSampler(...timesAndAngles) {
  const keys = timesAndAngles.map(([t, angle]) => ({ t, rot: [angle, 0, 0] }));
  const samplePose = createPoseSampler(buildClip({ durationSec: 4, tracks: [{ joint: 'spine', keys }] }));
  return (timeSec) => samplePose(timeSec).spine[0];
}

test('passes through each key', () => {
  const sampleAngle = createAngleSampler([0, 10], [1, 50], [3, -20], [4, 10]);
  expect([0, 1, 3, 4].map(sampleAngle)).toEqual([10, 50, -20, 10]);
});

test('uses the harmonic mean of the neighboring slopes at a key', () => {
  const sampleAngle = createAngleSampler([0, 0], [1, 10], [2, 40], [4, 0]);
  expect((sampleAngle(1.0001) - sampleAngle(0.9999)) / 0.0002).toBeCloseTo(15, 1);
});

test('keeps its speed across the loop seam', () => {
  const sampleAngle = createAngleSampler([0, 0], [1, 30], [3, -30], [4, 0]);
  expect((sampleAngle(0.0001) - sampleAngle(-0.0001)) / 0.0002).toBeCloseTo(30, 1);
});

test('does not take the shorter arc between keys over 180° apart', () => {
  expect(createAngleSampler([0, -40], [2, 170], [4, -40])(1)).toBeCloseTo(65);
});

test('holds a single key for the whole loop', () => {
  expect([0, 1.5, 3.9].map(createAngleSampler([1.5, 25]))).toEqual([25, 25, 25]);
});

test('interpolates across the seam when no key is at either end', () => {
  expect(createAngleSampler([1, 0], [3, 80])(0)).toBeCloseTo(40);
});

test('reaches a last key that differs from the first, then returns without a jump', () => {
  const sampleAngle = createAngleSampler([0, 0], [4, 90]);
  expect(sampleAngle(2)).toBe(90);
  expect(sampleAngle(3.999)).toBeCloseTo(0);
});

test('never leaves the range of its keys', () => {
  fc.assert(
    fc.property(clipArbitrary, fc.double({ min: -5, max: 5, noNaN: true }), (clip, timeSec) => {
      const pose = createPoseSampler(clip)(timeSec);
      for (const { joint, keys } of clip.tracks) {
        const angles = keys.map(({ rot }) => rot[0]);
        expect(pose[joint][0]).toBeGreaterThan(Math.min(...angles) - 1e-6);
        expect(pose[joint][0]).toBeLessThan(Math.max(...angles) + 1e-6);
      }
    }),
  );
});
