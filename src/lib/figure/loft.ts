import { getElementAt } from '@/core/collections';
import { lerp } from '@/core/pose/scalar';
import { createVector, normalizeVector, type Vector } from '@/core/pose/vector';

/** An elliptical cross-section, in centimeters. A profile lists its rings by increasing y. */
export type Ring = [y: number, radiusX: number, radiusZ: number, centerZ: number];

interface Surface {
  vertices: { position: Vector; normal: Vector }[];
  indices: number[];
}

const SPHERE_RING_COUNT = 9;

function lerpRings(start: Ring, end: Ring, fraction: number): Ring {
  return [
    lerp(start[0], end[0], fraction),
    lerp(start[1], end[1], fraction),
    lerp(start[2], end[2], fraction),
    lerp(start[3], end[3], fraction),
  ];
}

function cutCorners(profile: Ring[]): Ring[] {
  return profile.flatMap((ring, index) => {
    const previous = profile[index - 1];
    const next = profile[index + 1];
    return previous && next ? [lerpRings(ring, previous, 0.25), lerpRings(ring, next, 0.25)] : [ring];
  });
}

/** Rounds a control polygon with two passes of Chaikin's algorithm. The end rings stay in place. */
export function smoothProfile(...controlRings: Ring[]): Ring[] {
  return cutCorners(cutCorners(controlRings));
}

export function createSphereProfile(radius: number): Ring[] {
  return Array.from({ length: SPHERE_RING_COUNT }, (_, index) => {
    const angle = (Math.PI * index) / (SPHERE_RING_COUNT - 1);
    return [-radius * Math.cos(angle), radius * Math.sin(angle), radius * Math.sin(angle), 0];
  });
}

/** The smooth-shaded surface through the rings of `profile`, with `segmentCount` vertices on each. */
export function loftProfile(profile: Ring[], segmentCount: number): Surface {
  const surface: Surface = { vertices: [], indices: [] };
  profile.forEach(([y, radiusX, radiusZ, centerZ], ringIndex) => {
    const below = getElementAt(profile, Math.max(ringIndex - 1, 0));
    const above = getElementAt(profile, Math.min(ringIndex + 1, profile.length - 1));
    // A ring that closes the surface has no radii of its own to give its normal a direction.
    const meanRadiusX = (below[1] + above[1]) / 2;
    const meanRadiusZ = (below[2] + above[2]) / 2;

    for (let segment = 0; segment < segmentCount; segment++) {
      const sin = Math.sin((2 * Math.PI * segment) / segmentCount);
      const cos = Math.cos((2 * Math.PI * segment) / segmentCount);
      const outwardX = meanRadiusZ * sin;
      const outwardZ = meanRadiusX * cos;
      const tangentX = (above[1] - below[1]) * sin;
      const tangentY = above[0] - below[0];
      const tangentZ = (above[2] - below[2]) * cos + above[3] - below[3];
      const normalY = -(outwardX * tangentX + outwardZ * tangentZ);
      surface.vertices.push({
        position: createVector(radiusX * sin, y, centerZ + radiusZ * cos),
        normal: normalizeVector(createVector(outwardX * tangentY, normalY, outwardZ * tangentY)),
      });

      if (ringIndex === 0) continue;
      const current = ringIndex * segmentCount + segment;
      const next = ringIndex * segmentCount + ((segment + 1) % segmentCount);
      surface.indices.push(current - segmentCount, next - segmentCount, next);
      surface.indices.push(current - segmentCount, next, current);
    }
  });
  return surface;
}
