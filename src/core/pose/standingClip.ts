import type { AnimationClip, Joint, Rotation, Track } from './clip';
import { SIDES } from './skeleton';

const BREATH_DURATION_SEC = 4;

function createBreathingTrack(joint: Joint, exhaled: Rotation, inhaled: Rotation = exhaled): Track {
  return {
    joint,
    keys: [
      { t: 0, rot: exhaled },
      { t: BREATH_DURATION_SEC / 2, rot: inhaled },
      { t: BREATH_DURATION_SEC, rot: exhaled },
    ],
  };
}

/** Relaxed standing, for an exercise that has no animation. */
export const STANDING_CLIP: AnimationClip = {
  skeleton: 'humanoid-v1',
  fps: 30,
  durationSec: BREATH_DURATION_SEC,
  loop: true,
  tracks: [
    createBreathingTrack('chest', [1, 0, 0], [-1.5, 0, 0]),
    ...SIDES.flatMap((side) => [
      createBreathingTrack(`${side}_shoulder`, [-2, 0, 10], [-4, 0, 12]),
      createBreathingTrack(`${side}_elbow`, [12, 0, 0], [14, 0, 0]),
      createBreathingTrack(`${side}_hip`, [0, 8, 4]),
      createBreathingTrack(`${side}_ankle`, [0, 0, -4]),
    ]),
  ],
};
