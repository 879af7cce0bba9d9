import { sumBy } from '../collections';
import { JOINTS, type AnimationClip, type Pose, type Rotation } from './clip';
import { ZERO_ROTATION } from './kinematics';
import { createPoseSampler } from './sampling';

const CANDIDATE_COUNT = 24;

function computePoseDistance(a: Pose, b: Pose): number {
  return sumBy(JOINTS, (joint) => {
    const anglesA = a[joint] ?? ZERO_ROTATION;
    const anglesB = b[joint] ?? ZERO_ROTATION;
    return Math.hypot(anglesA[0] - anglesB[0], anglesA[1] - anglesB[1], anglesA[2] - anglesB[2]);
  });
}

/** The time, in seconds, of the pose that differs most both from the first pose and from plain standing. */
export function findPeakTime(clip: AnimationClip): number {
  const samplePose = createPoseSampler(clip);
  const startPose = samplePose(0);
  let peak = { timeSec: 0, score: 0 };
  for (let index = 1; index < CANDIDATE_COUNT; index++) {
    const timeSec = (clip.durationSec * index) / CANDIDATE_COUNT;
    const pose = samplePose(timeSec);
    const score = computePoseDistance(pose, startPose) * computePoseDistance(pose, {});
    if (score > peak.score) peak = { timeSec, score };
  }
  return peak.timeSec;
}

/** Rounds to a whole degree, and never to negative zero. */
function roundAngle(angle: number): number {
  return Math.round(angle) + 0;
}

function compactPose(pose: Pose): Pose {
  const compacted: Pose = {};
  for (const joint of JOINTS) {
    const [x, y, z] = pose[joint] ?? ZERO_ROTATION;
    const rounded: Rotation = [roundAngle(x), roundAngle(y), roundAngle(z)];
    if (rounded.some((angle) => angle !== 0)) compacted[joint] = rounded;
  }
  return compacted;
}

/** The pose at `timeSec`, or by default the peak of the movement, in whole degrees and without zero joints. */
export function selectStillPose(clip: AnimationClip, timeSec = findPeakTime(clip)): Pose {
  const samplePose = createPoseSampler(clip);
  return compactPose(samplePose(timeSec));
}
