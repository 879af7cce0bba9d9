import { convertEulerAngles, type Quaternion } from '@/core/pose/quaternion';
import { SIDES, type Side } from '@/core/pose/skeleton';
import { createSphereProfile, smoothProfile, type Ring } from './loft';
import type { RigBone } from './rig';

export const TONES = ['body', 'dark', 'accent'] as const;

/** A lofted surface in the local space of `bone`. Parts on the hips bend with the spine and chest. */
export interface MannequinPart {
  bone: RigBone;
  tone: (typeof TONES)[number];
  profile: Ring[];
  rotation?: Quaternion;
}

const PELVIS = smoothProfile(
  [-10, 0, 0, 0],
  [-10, 8, 6, -0.5],
  [-4, 16.6, 11, -0.8],
  [3, 16.6, 10.8, -0.4],
  [9, 14.6, 9.9, 0],
);
const BELT: Ring[] = [
  [7.9, 14.6, 9.8, 0],
  [8.2, 15.2, 10.4, 0],
  [10, 14.7, 10.2, 0],
  [10.3, 13.9, 9.5, 0],
];
const TORSO = smoothProfile(
  [9, 14.4, 9.8, 0],
  [17, 12.8, 9, 0],
  [27, 14, 9.9, 0.3],
  [40, 17.2, 12, 0.9],
  [50, 18, 9.4, 0],
  [54, 9.5, 6.2, -0.6],
  [56.5, 3.8, 3.8, -0.4],
);
const NECK = smoothProfile([-3, 5, 5, 0], [4, 4.1, 4.3, 0], [12, 4.6, 4.8, 0]);
const HEAD = smoothProfile(
  [-4, 0, 0, 3.5],
  [-4, 3.8, 4.6, 3],
  [2.5, 7.6, 9, 1.2],
  [10, 8.9, 10.5, 0.3],
  [16.2, 7, 8.3, 0],
  [18.8, 2.8, 3.3, 0],
  [18.8, 0, 0, 0],
);
const VISOR = smoothProfile(
  [6.2, 6.4, 6.6, 3.4],
  [6.4, 8.1, 8.1, 3.4],
  [9.8, 8.3, 8.3, 3.2],
  [10, 6.4, 6.6, 3.2],
);
const UPPER_ARM = smoothProfile(
  [-28.5, 3.3, 3.4, 0],
  [-23, 3.8, 4.1, 0],
  [-14, 4.6, 5.2, 0.2],
  [-7, 4.9, 5.1, 0],
  [-1, 6.2, 6.3, 0],
  [3.8, 4.8, 5, 0],
  [5.6, 1.9, 2, 0],
  [5.6, 0, 0, 0],
);
const FOREARM = smoothProfile([-25, 2.3, 2.6, 0], [-19, 2.7, 3, 0], [-8, 4.3, 4.5, 0], [-1.5, 3.3, 3.4, 0]);
const HAND = smoothProfile(
  [-18, 0, 0, 0],
  [-18, 1, 2.8, 0],
  [-10, 1.6, 4.7, 0],
  [-4, 2.1, 4.2, 0],
  [-1, 1.9, 2.3, 0],
);
const THUMB = smoothProfile([-11.5, 0, 0, 0], [-11.5, 1.2, 1.2, 0], [-2, 1.7, 2, 0]);
const SHORTS_LEG = smoothProfile(
  [-21, 7.4, 7.9, 0.3],
  [-10, 8.3, 9, 0.2],
  [2, 8.4, 9.2, 0],
  [8, 4.6, 5.4, 0],
  [8, 0, 0, 0],
);
const SHORTS_HEM: Ring[] = [
  [-21.4, 6.4, 6.9, 0.3],
  [-21, 7.4, 7.9, 0.3],
];
const THIGH = smoothProfile(
  [-41, 4.7, 4.8, 0],
  [-35, 5.5, 5.8, 0.2],
  [-25, 6.9, 7.4, 0.3],
  [-18, 7.2, 7.7, 0.3],
);
const SHIN = smoothProfile(
  [-42, 2.8, 2.9, 0],
  [-33, 3.1, 3.3, 0],
  [-14, 5.6, 6.3, -0.9],
  [-2.2, 4.5, 4.6, 0],
);
const FOOT = smoothProfile(
  [-6.2, 0, 0, 3.8],
  [-6.2, 3.2, 3.2, 3.8],
  [0.5, 3.8, 4.1, 3],
  [7, 4.3, 2.9, 4.1],
  [15.5, 4.9, 2.2, 4.7],
  [15.5, 0, 0, 4.7],
);
const TOES = smoothProfile(
  [-2.5, 0, 0, 0],
  [-2.5, 4.5, 2.3, 0.1],
  [3, 4.7, 2, 0.5],
  [7, 3.4, 1.4, 1],
  [7, 0, 0, 1],
);

const Y_TO_FORWARD = convertEulerAngles(90, 0, 0);
const THUMB_SPREAD = convertEulerAngles(-40, 0, 0);

function defineLimbParts(side: Side): MannequinPart[] {
  return [
    { bone: `${side}_shoulder`, tone: 'body', profile: UPPER_ARM },
    { bone: `${side}_elbow`, tone: 'dark', profile: createSphereProfile(3.9) },
    { bone: `${side}_elbow`, tone: 'body', profile: FOREARM },
    { bone: `${side}_hand`, tone: 'dark', profile: createSphereProfile(2.9) },
    { bone: `${side}_hand`, tone: 'accent', profile: HAND },
    { bone: `${side}_hand`, tone: 'accent', profile: THUMB, rotation: THUMB_SPREAD },
    { bone: `${side}_hip`, tone: 'dark', profile: SHORTS_LEG },
    { bone: `${side}_hip`, tone: 'dark', profile: SHORTS_HEM },
    { bone: `${side}_hip`, tone: 'body', profile: THIGH },
    { bone: `${side}_knee`, tone: 'dark', profile: createSphereProfile(5.4) },
    { bone: `${side}_knee`, tone: 'body', profile: SHIN },
    { bone: `${side}_ankle`, tone: 'dark', profile: createSphereProfile(3.4) },
    { bone: `${side}_ankle`, tone: 'accent', profile: FOOT, rotation: Y_TO_FORWARD },
    { bone: `${side}_toes`, tone: 'accent', profile: TOES, rotation: Y_TO_FORWARD },
  ];
}

export const MANNEQUIN_PARTS: MannequinPart[] = [
  { bone: 'hips', tone: 'dark', profile: PELVIS },
  { bone: 'hips', tone: 'accent', profile: BELT },
  { bone: 'hips', tone: 'body', profile: TORSO },
  { bone: 'neck', tone: 'dark', profile: NECK },
  { bone: 'head', tone: 'body', profile: HEAD },
  { bone: 'head', tone: 'accent', profile: VISOR },
  ...SIDES.flatMap(defineLimbParts),
];
