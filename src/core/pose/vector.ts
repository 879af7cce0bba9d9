/** In centimeters. Y is up, the figure faces +Z and its left is +X. */
export interface Vector {
  readonly x: number;
  readonly y: number;
  readonly z: number;
}

export const ZERO_VECTOR: Vector = { x: 0, y: 0, z: 0 };
export const LEFT: Vector = { x: 1, y: 0, z: 0 };
export const UP: Vector = { x: 0, y: 1, z: 0 };
export const FORWARD: Vector = { x: 0, y: 0, z: 1 };

export function createVector(x: number, y: number, z: number): Vector {
  return { x, y, z };
}

export function addVectors(a: Vector, b: Vector): Vector {
  return { x: a.x + b.x, y: a.y + b.y, z: a.z + b.z };
}

export function subtractVectors(a: Vector, b: Vector): Vector {
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
}

export function scaleVector(vector: Vector, factor: number): Vector {
  return { x: vector.x * factor, y: vector.y * factor, z: vector.z * factor };
}

/** Returns `a + b * factor`. */
export function addScaledVector(a: Vector, b: Vector, factor: number): Vector {
  return { x: a.x + b.x * factor, y: a.y + b.y * factor, z: a.z + b.z * factor };
}

export function lerpVectors(start: Vector, end: Vector, fraction: number): Vector {
  return addScaledVector(start, subtractVectors(end, start), fraction);
}

export function computeDotProduct(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function computeLength(vector: Vector): number {
  return Math.sqrt(computeDotProduct(vector, vector));
}

/** Returns the unit vector, or the zero vector if `vector` has no direction. */
export function normalizeVector(vector: Vector): Vector {
  const length = computeLength(vector);
  return length < 1e-9 ? ZERO_VECTOR : scaleVector(vector, 1 / length);
}

export function projectOntoFloor(vector: Vector): Vector {
  return { x: vector.x, y: 0, z: vector.z };
}

export function computeHorizontalDistance(a: Vector, b: Vector): number {
  return Math.hypot(a.x - b.x, a.z - b.z);
}

/** The axis-aligned box around `points`, which must not be empty. */
export function computeBoundingBox(points: readonly Vector[]): { center: Vector; size: Vector } {
  const min = { x: Infinity, y: Infinity, z: Infinity };
  const max = { x: -Infinity, y: -Infinity, z: -Infinity };
  for (const { x, y, z } of points) {
    if (x < min.x) min.x = x;
    if (y < min.y) min.y = y;
    if (z < min.z) min.z = z;
    if (x > max.x) max.x = x;
    if (y > max.y) max.y = y;
    if (z > max.z) max.z = z;
  }
  return { center: lerpVectors(min, max, 0.5), size: subtractVectors(max, min) };
}
