import type { Joint, Pose, Rotation } from './clip';
import {
  convertEulerAngles,
  convertRotationVector,
  multiplyQuaternions,
  rotateVector,
  type Quaternion,
} from './quaternion';
import { BONES, CONTACT_SPHERES, type ContactName } from './skeleton';
import { addScaledVector, addVectors, ZERO_VECTOR, type Vector } from './vector';

export interface Transform {
  position: Vector;
  rotation: Quaternion;
}

export interface Sphere {
  name: ContactName;
  center: Vector;
  radius: number;
  massShare: number;
}

/** A posed skeleton. `spheres` has the same order in every body. */
export interface Body {
  joints: Record<Joint, Transform>;
  spheres: Sphere[];
}

export const ZERO_ROTATION: Rotation = [0, 0, 0];

export function transformPoint(point: Vector, { position, rotation }: Transform): Vector {
  return addVectors(position, rotateVector(point, rotation));
}

/** Forward kinematics. `tilt` is a rotation vector that turns the whole body about `hipsPosition`. */
export function computeBody(pose: Pose, tilt = ZERO_VECTOR, hipsPosition = ZERO_VECTOR): Body {
  const root: Transform = { position: hipsPosition, rotation: convertRotationVector(tilt) };
  const joints = {} as Record<Joint, Transform>;
  for (const { joint, parent, offset, angleSigns } of BONES) {
    const parentTransform = parent ? joints[parent] : root;
    const angles = pose[joint] ?? ZERO_ROTATION;
    const localRotation = convertEulerAngles(
      angles[0] * angleSigns.x,
      angles[1] * angleSigns.y,
      angles[2] * angleSigns.z,
    );
    joints[joint] = {
      position: transformPoint(offset, parentTransform),
      rotation: multiplyQuaternions(parentTransform.rotation, localRotation),
    };
  }
  const spheres = CONTACT_SPHERES.map(({ name, joint, offset, radius, massShare }) => ({
    name,
    center: transformPoint(offset, joints[joint]),
    radius,
    massShare,
  }));
  return { joints, spheres };
}

/** The height of the sphere's lowest point. */
export function getClearance(sphere: Sphere): number {
  return sphere.center.y - sphere.radius;
}

export function findLowestSphere({ spheres }: Body): Sphere {
  return spheres.reduce((lowest, sphere) => (getClearance(sphere) < getClearance(lowest) ? sphere : lowest));
}

export function computeCenterOfMass({ spheres }: Body): Vector {
  return spheres.reduce((sum, { center, massShare }) => addScaledVector(sum, center, massShare), ZERO_VECTOR);
}
