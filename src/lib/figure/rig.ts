import { JOINTS } from '@/core/pose/clip';
import { computeHandTransform, computeToeTransform } from '@/core/pose/extremities';
import type { Body, Transform } from '@/core/pose/kinematics';

/** The bones that move the mannequin: a clip's joints, and the hands and toes derived from them. */
export const RIG_BONES = [...JOINTS, 'l_hand', 'r_hand', 'l_toes', 'r_toes'] as const;
export type RigBone = (typeof RIG_BONES)[number];
export type Rig = Record<RigBone, Transform>;

export function computeRig(body: Body): Rig {
  return {
    ...body.joints,
    l_hand: computeHandTransform(body, 'l'),
    r_hand: computeHandTransform(body, 'r'),
    l_toes: computeToeTransform(body, 'l'),
    r_toes: computeToeTransform(body, 'r'),
  };
}
