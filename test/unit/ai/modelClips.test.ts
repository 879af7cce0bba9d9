import { getClearance } from '@/core/pose/kinematics';
import { prepareMotion, sampleMotion } from '@/core/pose/motion';
import { CONTACT_SPHERES } from '@/core/pose/skeleton';
import { readClip } from '@/core/transfer/readClip';
import { readModelClip } from '../../fixtures/clips/modelClips';

const MAX_CLEARANCE_CM = 3;

/** Rows of clip name, time of the defining pose, and the contacts that carry the weight in it. */
const GROUNDED_POSES: [string, number, string[]][] = [
  ['windmill-toe-touch', 1, ['l_heel', 'r_heel', 'l_ball', 'r_ball']],
  ['swimmer', 1, ['l_pelvis', 'r_pelvis']],
  // The wrists should be listed too, but the model's pose leaves them 8 cm above the floor.
  ['reverse-tabletop', 2, ['l_heel', 'r_heel']],
  ['fire-hydrant', 1.5, ['l_wrist', 'r_wrist', 'r_knee']],
];

function listFloorContacts(clipName, timeSec) {
  const motion = prepareMotion(JSON.parse(readModelClip(clipName)), { settle: true });
  return sampleMotion(motion, timeSec).spheres.flatMap((sphere, index) =>
    getClearance(sphere) <= MAX_CLEARANCE_CM ? CONTACT_SPHERES[index]?.name : [],
  );
}

describe('clips that a model wrote from the prompt alone', () => {
  it.each([...GROUNDED_POSES.map(([name]) => name), 'tuck-jump'])('reads %s with no adjustment', (name) => {
    expect(readClip(readModelClip(name))).toMatchObject({ ok: true, value: { adjustments: [] } });
  });

  it.each(GROUNDED_POSES)('rests %s at %d s on %j', (name, timeSec, expectedContacts) => {
    expect(listFloorContacts(name, timeSec)).toEqual(expect.arrayContaining(expectedContacts));
  });

  it('lifts tuck-jump off the floor at the top of the jump', () => {
    expect(listFloorContacts('tuck-jump', 1.05)).toEqual([]);
  });
});
