import { Euler, MathUtils, Quaternion } from 'three';
import { sumBy } from '@/core/collections';
import { computeBody } from '@/core/pose/kinematics';
import { convertEulerAngles } from '@/core/pose/quaternion';
import { CONTACT_SPHERES } from '@/core/pose/skeleton';
import { buildPose, getGap, getSphere } from './fixtures';

test("converts Euler angles as three's XZY order does", () => {
  const angles = [35, -70, 120];
  const expected = new Quaternion().setFromEuler(new Euler(...angles.map(MathUtils.degToRad), 'XZY'));
  expect(new Quaternion().copy(convertEulerAngles(...angles)).angleTo(expected)).toBeCloseTo(0, 5);
});

test.each(['l_heel', 'r_ball'])('at rest, %s is 93 cm below the hips', (name) => {
  expect(getGap(computeBody({}), name)).toBe(-93);
});

test('mass shares sum to 1', () => {
  expect(sumBy(CONTACT_SPHERES, ({ massShare }) => massShare)).toBeCloseTo(1);
});

test.each([
  [{ hips: 90 }, 'head', 'z', 71.5],
  [{ hips: [0, 0, 90] }, 'head', 'x', 71.5],
  [{ shoulder: 90 }, 'r_wrist', 'z', 56],
  [{ shoulder: [0, 0, 90] }, 'l_wrist', 'x', 74],
  [{ shoulder: [0, 0, 90] }, 'r_wrist', 'x', -74],
  [{ elbow: 90 }, 'l_wrist', 'z', 26],
  [{ hip: 90 }, 'l_knee', 'z', 43],
  [{ knee: 90 }, 'l_heel', 'z', -46.5],
])('%j puts %s at %s = %d', (angles, name, axis, expected) => {
  expect(getSphere(computeBody(buildPose(angles)), name).center[axis]).toBeCloseTo(expected);
});
