import type { Joint } from './clip';
import { createVector, ZERO_VECTOR, type Vector } from './vector';

export const SIDES = ['l', 'r'] as const;
export type Side = (typeof SIDES)[number];

/** The sign of each side's X coordinate. */
export const SIDE_SIGNS: Record<Side, number> = { l: 1, r: -1 };

export const HAND_LENGTH_CM = 18;
export const TOE_LENGTH_CM = 7;
export const WRIST_OFFSET = createVector(0, -26, 0);
export const BALL_OFFSET = createVector(0, -4.5, 13.5);

interface Bone {
  joint: Joint;
  parent: Joint | null;
  offset: Vector;
  /** Multipliers from a clip's anatomical angles to right-handed rotations. */
  angleSigns: Vector;
}

type PairedContact = 'pelvis' | 'waist' | 'back' | 'shoulder' | 'elbow' | 'wrist' | 'knee' | 'heel' | 'ball';
export type ContactName = 'head' | `${Side}_${PairedContact}`;

/** A part of the body that can rest on the floor. */
interface ContactSphere {
  name: ContactName;
  joint: Joint;
  offset: Vector;
  radius: number;
  /** The share of body mass lumped at this sphere. All shares sum to 1. */
  massShare: number;
}

const TRUNK_SIGNS = createVector(1, 1, -1);

function defineBone(joint: Joint, parent: Joint | null, offset: Vector, angleSigns: Vector): Bone {
  return { joint, parent, offset, angleSigns };
}

function defineSphere(
  name: ContactName,
  joint: Joint,
  offset: Vector,
  radius: number,
  massShare: number,
): ContactSphere {
  return { name, joint, offset, radius, massShare };
}

function defineLimbBones(side: Side): Bone[] {
  const sign = SIDE_SIGNS[side];
  const limbSigns = createVector(-1, sign, sign);
  const kneeSigns = createVector(1, sign, sign);
  return [
    defineBone(`${side}_shoulder`, 'chest', createVector(18 * sign, 21, 0), limbSigns),
    defineBone(`${side}_elbow`, `${side}_shoulder`, createVector(0, -30, 0), limbSigns),
    defineBone(`${side}_hip`, 'hips', createVector(9 * sign, 0, 0), limbSigns),
    defineBone(`${side}_knee`, `${side}_hip`, createVector(0, -43, 0), kneeSigns),
    defineBone(`${side}_ankle`, `${side}_knee`, createVector(0, -43, 0), limbSigns),
  ];
}

function definePairedSpheres(side: Side): ContactSphere[] {
  const sign = SIDE_SIGNS[side];
  return [
    defineSphere(`${side}_pelvis`, 'hips', createVector(6.5 * sign, 1, 0), 10.5, 0.125),
    defineSphere(`${side}_waist`, 'spine', createVector(4 * sign, 8, 0), 9.5, 0.07),
    defineSphere(`${side}_back`, 'chest', createVector(5.5 * sign, 13, 0), 10.5, 0.11),
    defineSphere(`${side}_shoulder`, `${side}_shoulder`, ZERO_VECTOR, 5.5, 0.015),
    defineSphere(`${side}_elbow`, `${side}_elbow`, ZERO_VECTOR, 4, 0.02),
    defineSphere(`${side}_wrist`, `${side}_elbow`, WRIST_OFFSET, 3, 0.015),
    defineSphere(`${side}_knee`, `${side}_knee`, ZERO_VECTOR, 5.5, 0.07),
    defineSphere(`${side}_heel`, `${side}_ankle`, createVector(0, -3.5, -2.5), 3.5, 0.03),
    defineSphere(`${side}_ball`, `${side}_ankle`, BALL_OFFSET, 2.5, 0.005),
  ];
}

/** The humanoid-v1 skeleton of a 175 cm figure. A parent precedes its children. */
export const BONES: readonly Bone[] = [
  defineBone('hips', null, ZERO_VECTOR, TRUNK_SIGNS),
  defineBone('spine', 'hips', createVector(0, 10, 0), TRUNK_SIGNS),
  defineBone('chest', 'spine', createVector(0, 18, 0), TRUNK_SIGNS),
  defineBone('neck', 'chest', createVector(0, 27, 0), TRUNK_SIGNS),
  defineBone('head', 'neck', createVector(0, 9, 0), TRUNK_SIGNS),
  ...SIDES.flatMap(defineLimbBones),
];

export const CONTACT_SPHERES: readonly ContactSphere[] = [
  defineSphere('head', 'head', createVector(0, 7.5, 0.5), 10, 0.08),
  ...SIDES.flatMap(definePairedSpheres),
];
