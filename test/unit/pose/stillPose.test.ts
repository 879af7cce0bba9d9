import { selectStillPose } from '@/core/pose/stillPose';
import { buildClip, buildLoop, SQUAT_BOTTOM, STAR } from './fixtures';

test('selects the bottom of a squat by default', () => {
  expect(selectStillPose(buildLoop({}, SQUAT_BOTTOM))).toEqual(SQUAT_BOTTOM);
});

test('selects the pose at a given time', () => {
  expect(selectStillPose(buildLoop(STAR, SQUAT_BOTTOM), 0)).toEqual(STAR);
});

test('rounds angles and omits joints that round to zero', () => {
  const clip = buildLoop({ spine: [10.6, -0.2, 0], neck: [0.3, -0.4, 0] });
  expect(selectStillPose(clip)).toEqual({ spine: [11, 0, 0] });
});

test('gives an empty pose for a clip without tracks', () => {
  expect(selectStillPose(buildClip())).toEqual({});
});
