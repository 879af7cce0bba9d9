export const JOINTS = [
  'hips',
  'spine',
  'chest',
  'neck',
  'head',
  'l_shoulder',
  'r_shoulder',
  'l_elbow',
  'r_elbow',
  'l_hip',
  'r_hip',
  'l_knee',
  'r_knee',
  'l_ankle',
  'r_ankle',
] as const;
export type Joint = (typeof JOINTS)[number];

/** Euler angles x, y, z in degrees, relative to the parent joint. */
export type Rotation = [number, number, number];

/** A missing joint has zero rotation. */
export type Pose = Partial<Record<Joint, Rotation>>;

export interface Keyframe {
  t: number;
  rot: Rotation;
}

export interface Track {
  joint: Joint;
  keys: Keyframe[];
}

export interface AnimationClip {
  skeleton: 'humanoid-v1';
  fps: number;
  durationSec: number;
  loop: true;
  /** Start and end times, in seconds, of the spans in which the figure is off the floor. */
  airborne?: [number, number][];
  tracks: Track[];
}

export const ANIMATION_ORIGINS = ['builtin', 'ai', 'pasted'] as const;
export type AnimationOrigin = (typeof ANIMATION_ORIGINS)[number];

/** One stored version of an exercise's clip. */
export interface Animation {
  id: string;
  exerciseId: string;
  version: number;
  data: AnimationClip;
  origin: AnimationOrigin;
  feedback: string | null;
  createdAt: string;
}

/** A generated or pasted clip that has not been kept yet. */
export type AnimationDraft = Pick<Animation, 'data' | 'origin' | 'feedback'>;
