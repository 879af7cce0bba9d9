import type { AnimationClip, Joint, Track } from './clip';

const OPPOSITE_JOINTS: Partial<Record<Joint, Joint>> = {
  l_shoulder: 'r_shoulder',
  r_shoulder: 'l_shoulder',
  l_elbow: 'r_elbow',
  r_elbow: 'l_elbow',
  l_hip: 'r_hip',
  r_hip: 'l_hip',
  l_knee: 'r_knee',
  r_knee: 'l_knee',
  l_ankle: 'r_ankle',
  r_ankle: 'l_ankle',
};

/** Avoids the negative zero that `-0` gives. */
function negateAngle(angle: number): number {
  return 0 - angle;
}

function mirrorTrack({ joint, keys }: Track): Track {
  const oppositeJoint = OPPOSITE_JOINTS[joint];
  if (oppositeJoint) return { joint: oppositeJoint, keys };
  return {
    joint,
    keys: keys.map(({ t, rot: [x, y, z] }) => ({ t, rot: [x, negateAngle(y), negateAngle(z)] })),
  };
}

/** The same movement on the other side of the body. */
export function mirrorClip(clip: AnimationClip): AnimationClip {
  return { ...clip, tracks: clip.tracks.map(mirrorTrack) };
}
