import { getClearance } from '@/core/pose/kinematics';
import { prepareMotion, sampleMotion } from '@/core/pose/motion';

const PAIRED_JOINTS = ['shoulder', 'elbow', 'hip', 'knee', 'ankle'];

/** A number is an x angle, and a limb joint without a side applies to both sides. */
export function buildPose(angles) {
  return Object.fromEntries(
    Object.entries(angles).flatMap(([name, angle]) => {
      const joints = PAIRED_JOINTS.includes(name) ? [`l_${name}`, `r_${name}`] : [name];
      return joints.map((joint) => [joint, Array.isArray(angle) ? angle : [angle, 0, 0]]);
    }),
  );
}

export function buildClip(overrides) {
  return { skeleton: 'humanoid-v1', fps: 30, durationSec: 2, loop: true, tracks: [], ...overrides };
}

/** A 2 s clip that passes through `poses` at even intervals and returns to the first. */
export function buildLoop(...poses) {
  const joints = [...new Set(poses.flatMap(Object.keys))];
  const tracks = joints.map((joint) => ({
    joint,
    keys: [...poses, poses[0]].map((pose, index) => ({
      t: (2 * index) / poses.length,
      rot: pose[joint] ?? [0, 0, 0],
    })),
  }));
  return buildClip({ tracks });
}

export const HIGH_PLANK = buildPose({ hips: 72, shoulder: [75, 0, 5] });
export const SQUAT_BOTTOM = buildPose({ hips: 35, shoulder: 120, hip: 110, knee: 115, ankle: 40 });
export const STAR = buildPose({ shoulder: [0, 0, 130], hip: [0, 0, 20] });
export const SIDE_PLANK = buildPose({ hips: [72, 90, 0], r_shoulder: [0, 0, 73], r_elbow: 90 });

const PUSH_UP_TOP = buildPose({ hips: 73.5, shoulder: [70, -11.5, 22] });
const PUSH_UP_MIDDLE = buildPose({ hips: 75.5, shoulder: [46.5, -1.5, 26.5], elbow: 46 });
const PUSH_UP_BOTTOM = buildPose({ hips: 85, shoulder: [7, 26.5, 28], elbow: 105.5 });
export const PUSH_UP_CLIP = buildLoop(PUSH_UP_TOP, PUSH_UP_MIDDLE, PUSH_UP_BOTTOM, PUSH_UP_MIDDLE);

export function sampleBodies(clip, { settle = false, count = 20 } = {}) {
  const motion = prepareMotion(clip, { settle });
  return Array.from({ length: count }, (_, index) =>
    sampleMotion(motion, (clip.durationSec * index) / count),
  );
}

export function getSphere(body, name) {
  return body.spheres.find((sphere) => sphere.name === name);
}

export function getGap(body, name) {
  return getClearance(getSphere(body, name));
}
