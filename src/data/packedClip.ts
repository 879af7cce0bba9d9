import type { AnimationClip, Joint, Rotation } from '@/core/pose/clip';

type KeyTuple = [t: number, ...rot: Rotation];

/** A clip whose keys are JSON text. As object literals they take twice the space in Hermes bytecode. */
export interface PackedClip extends Omit<AnimationClip, 'tracks'> {
  tracks: { joint: Joint; keys: string }[];
}

export function packClip(clip: AnimationClip): PackedClip {
  const tracks = clip.tracks.map(({ joint, keys }) => {
    const tuples = keys.map(({ t, rot }): KeyTuple => [t, ...rot]);
    return { joint, keys: JSON.stringify(tuples) };
  });
  return { ...clip, tracks };
}

export function unpackClip(clip: PackedClip): AnimationClip {
  const tracks = clip.tracks.map(({ joint, keys }) => {
    const tuples: KeyTuple[] = JSON.parse(keys);
    return { joint, keys: tuples.map(([t, ...rot]) => ({ t, rot })) };
  });
  return { ...clip, tracks };
}
