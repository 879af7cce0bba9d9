import * as fc from 'fast-check';
import { computeHandTransform, computeToeTransform } from '@/core/pose/extremities';
import { computeCenterOfMass, findLowestSphere, getClearance, transformPoint } from '@/core/pose/kinematics';
import { prepareMotion, sampleMotion } from '@/core/pose/motion';
import { STANDING_CLIP } from '@/core/pose/standingClip';
import { computeHorizontalDistance, createVector } from '@/core/pose/vector';
import { clipArbitrary } from './clipArbitraries';
import {
  buildClip,
  buildLoop,
  buildPose,
  getGap,
  getSphere,
  HIGH_PLANK,
  PUSH_UP_CLIP,
  sampleBodies,
  SQUAT_BOTTOM,
} from './fixtures';

function measureSlide(bodies, name) {
  const centers = bodies.map((body) => getSphere(body, name).center);
  return Math.max(...centers.map((center) => computeHorizontalDistance(center, centers[0])));
}

function collectNumbers(value) {
  if (typeof value === 'number') return [value];
  return typeof value === 'object' ? Object.values(value).flatMap(collectNumbers) : [];
}

describe('grounding', () => {
  test.each([
    ['a push-up', 'l_wrist', PUSH_UP_CLIP],
    ['a push-up', 'r_ball', PUSH_UP_CLIP],
    ['a squat', 'l_heel', buildLoop({}, SQUAT_BOTTOM)],
    ['the standing clip', 'r_heel', STANDING_CLIP],
  ])('%s keeps %s planted', (_, name, clip) => {
    const bodies = sampleBodies(clip);
    expect(Math.max(...bodies.map((body) => getGap(body, name)))).toBeLessThan(1.5);
    expect(measureSlide(bodies, name)).toBeLessThan(2);
  });

  test('a clip that walks forward returns to its start', () => {
    const leftStride = buildPose({ l_hip: 20, r_hip: -20 });
    const rightStride = buildPose({ l_hip: -20, r_hip: 20 });
    const clip = buildLoop(leftStride, buildPose({ r_knee: 80 }), rightStride, buildPose({ l_knee: 80 }));
    const motion = prepareMotion(clip, { settle: false });
    const [start, end] = [0, 1.98].map((timeSec) => sampleMotion(motion, timeSec).joints.hips.position);
    expect(computeHorizontalDistance(start, end)).toBeLessThan(2);
  });

  test('any clip gives finite numbers and stays above the floor', () => {
    const time = fc.double({ min: -5, max: 5, noNaN: true });
    fc.assert(
      fc.property(clipArbitrary, fc.boolean(), time, (clip, settle, timeSec) => {
        const motion = prepareMotion(clip, { settle });
        const body = sampleMotion(motion, timeSec);
        const outputs = [motion, body, computeHandTransform(body, 'l'), computeToeTransform(body, 'r')];
        expect(collectNumbers(outputs).filter((value) => !Number.isFinite(value))).toEqual([]);
        expect(getClearance(findLowestSphere(body))).toBeGreaterThan(-1e-6);
      }),
    );
  });

  test('a track of 1,201 keys is grounded', () => {
    const keys = Array.from({ length: 1201 }, (_, index) => ({ t: index / 60, rot: [index % 40, 0, 0] }));
    const clip = buildClip({ durationSec: 20, tracks: [{ joint: 'hips', keys }] });
    for (const body of sampleBodies(clip, { count: 7 })) {
      expect(getClearance(findLowestSphere(body))).toBeCloseTo(0);
    }
  });
});

describe('airborne spans', () => {
  test('a 0.4 s jump peaks at the height that gravity gives', () => {
    const motion = prepareMotion(buildClip({ airborne: [[1, 1.4]] }), { settle: false });
    expect(getGap(sampleMotion(motion, 1.2), 'l_heel')).toBeCloseTo(19.62);
  });

  test('the center of mass holds still horizontally', () => {
    const clip = { ...buildLoop({}, buildPose({ hip: 90 }), {}, {}, {}), airborne: [[0, 0.8]] };
    const motion = prepareMotion(clip, { settle: false });
    const [takeoff, apex] = [0, 0.4].map((timeSec) => computeCenterOfMass(sampleMotion(motion, timeSec)));
    expect(computeHorizontalDistance(takeoff, apex)).toBeCloseTo(0);
  });
});

describe('settling', () => {
  test.each([
    [62, 'l_wrist'],
    [82, 'l_ball'],
  ])('a plank with the hips at %d° lowers %s to the floor', (hipsAngle, name) => {
    const clip = buildLoop({ ...HIGH_PLANK, hips: [hipsAngle, 0, 0] });
    expect(getGap(sampleBodies(clip)[0], name)).toBeGreaterThan(15);
    expect(getGap(sampleBodies(clip, { settle: true })[0], name)).toBeLessThan(0.1);
  });

  test.each([
    ['a standing lean', buildPose({ hips: 10 })],
    ['a hollow hold', buildPose({ hips: -85, spine: 10, hip: 15 })],
    ['a plank over 25° from the floor', { ...HIGH_PLANK, hips: [100, 0, 0] }],
  ])('%s is left unchanged', (_, pose) => {
    const [settled] = sampleBodies(buildLoop(pose), { settle: true });
    const [unsettled] = sampleBodies(buildLoop(pose));
    expect(getGap(settled, 'head')).toBeCloseTo(getGap(unsettled, 'head'));
  });
});

describe('hands and toes', () => {
  const [plank] = sampleBodies(buildLoop(HIGH_PLANK));
  const [standing] = sampleBodies(buildClip());

  test.each(['l', 'r'])('a planted %s hand lies on the floor and points forward', (side) => {
    const hand = computeHandTransform(plank, side);
    const fingertip = transformPoint(createVector(0, -18, 0), hand);
    expect(fingertip.y).toBeGreaterThan(0);
    expect(fingertip.z - hand.position.z).toBeGreaterThan(17.5);
  });

  test('a raised hand stays in line with the forearm', () => {
    expect(computeHandTransform(standing, 'l').rotation.w).toBeCloseTo(1);
  });

  test('planted toes bend to stay above the floor', () => {
    expect(transformPoint(createVector(0, 0, 7), computeToeTransform(plank, 'l')).y).toBeCloseTo(2.5);
  });
});
