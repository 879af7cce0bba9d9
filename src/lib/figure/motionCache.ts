import type { Animation, AnimationClip } from '@/core/pose/clip';
import { mirrorClip } from '@/core/pose/mirror';
import { prepareMotion, type Motion } from '@/core/pose/motion';

export type PlayableAnimation = Pick<Animation, 'data' | 'origin'>;

const motionsByClip = new WeakMap<AnimationClip, Motion>();
const mirroredMotionsByClip = new WeakMap<AnimationClip, Motion>();

/** Grounds a clip once. Only clips that are not built in need the settle step. */
export function getMotion({ data: clip, origin }: PlayableAnimation, isMirrored: boolean): Motion {
  const cache = isMirrored ? mirroredMotionsByClip : motionsByClip;
  const motion =
    cache.get(clip) ?? prepareMotion(isMirrored ? mirrorClip(clip) : clip, { settle: origin !== 'builtin' });
  cache.set(clip, motion);
  return motion;
}
