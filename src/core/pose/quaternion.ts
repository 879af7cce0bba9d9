import { RADIANS_PER_DEGREE } from './scalar';
import { computeLength, normalizeVector, scaleVector, type Vector } from './vector';

export interface Quaternion {
  readonly x: number;
  readonly y: number;
  readonly z: number;
  readonly w: number;
}

const HALF_ANGLE_FACTOR = RADIANS_PER_DEGREE / 2;

/** Converts Euler angles in XZY order, which has no gimbal lock face down, face up or side-lying. */
export function convertEulerAngles(xDeg: number, yDeg: number, zDeg: number): Quaternion {
  const sinX = Math.sin(xDeg * HALF_ANGLE_FACTOR);
  const cosX = Math.cos(xDeg * HALF_ANGLE_FACTOR);
  const sinY = Math.sin(yDeg * HALF_ANGLE_FACTOR);
  const cosY = Math.cos(yDeg * HALF_ANGLE_FACTOR);
  const sinZ = Math.sin(zDeg * HALF_ANGLE_FACTOR);
  const cosZ = Math.cos(zDeg * HALF_ANGLE_FACTOR);
  return {
    x: sinX * cosY * cosZ - cosX * sinY * sinZ,
    y: cosX * sinY * cosZ - sinX * cosY * sinZ,
    z: cosX * cosY * sinZ + sinX * sinY * cosZ,
    w: cosX * cosY * cosZ + sinX * sinY * sinZ,
  };
}

/** Converts a rotation about the direction of `rotationVector` by its length in degrees. */
export function convertRotationVector(rotationVector: Vector): Quaternion {
  const halfAngle = computeLength(rotationVector) * HALF_ANGLE_FACTOR;
  const { x, y, z } = scaleVector(normalizeVector(rotationVector), Math.sin(halfAngle));
  return { x, y, z, w: Math.cos(halfAngle) };
}

export function multiplyQuaternions(a: Quaternion, b: Quaternion): Quaternion {
  return {
    x: a.w * b.x + a.x * b.w + a.y * b.z - a.z * b.y,
    y: a.w * b.y + a.y * b.w + a.z * b.x - a.x * b.z,
    z: a.w * b.z + a.z * b.w + a.x * b.y - a.y * b.x,
    w: a.w * b.w - a.x * b.x - a.y * b.y - a.z * b.z,
  };
}

export function rotateVector(vector: Vector, { x, y, z, w }: Quaternion): Vector {
  const crossX = 2 * (y * vector.z - z * vector.y);
  const crossY = 2 * (z * vector.x - x * vector.z);
  const crossZ = 2 * (x * vector.y - y * vector.x);
  return {
    x: vector.x + w * crossX + y * crossZ - z * crossY,
    y: vector.y + w * crossY + z * crossX - x * crossZ,
    z: vector.z + w * crossZ + x * crossY - y * crossX,
  };
}

/** Normalized linear interpolation along the shorter arc. */
export function lerpQuaternions(start: Quaternion, end: Quaternion, fraction: number): Quaternion {
  const dotProduct = start.x * end.x + start.y * end.y + start.z * end.z + start.w * end.w;
  const startWeight = 1 - fraction;
  const endWeight = dotProduct < 0 ? -fraction : fraction;
  const x = start.x * startWeight + end.x * endWeight;
  const y = start.y * startWeight + end.y * endWeight;
  const z = start.z * startWeight + end.z * endWeight;
  const w = start.w * startWeight + end.w * endWeight;
  const length = Math.hypot(x, y, z, w);
  return { x: x / length, y: y / length, z: z / length, w: w / length };
}
