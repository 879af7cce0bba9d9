import type { Bounds } from './bounds';
import type { Body } from './kinematics';
import { convertEulerAngles, rotateVector } from './quaternion';
import { RADIANS_PER_DEGREE } from './scalar';
import { addScaledVector, createVector, FORWARD, type Vector } from './vector';

export const VERTICAL_FIELD_OF_VIEW_DEG = 28;

const ELEVATION_DEG = 14;
const ELEVATION = ELEVATION_DEG * RADIANS_PER_DEGREE;
const SIDE_VIEW_YAW_DEG = 65;
const FRONT_VIEW_YAW_DEG = 25;
const FRONT_VIEW_MIN_WIDTH_TO_DEPTH = 1.4;
const VIEWPORT_FILL = 0.95;
const POINTS_PER_HALF_CIRCLE = 16;

export interface Framing {
  target: Vector;
  distance: number;
}

/** Starts from the front for a sideways movement, and never behind a side-lying figure. */
export function selectStartYaw({ size }: Bounds, firstBody: Body): number {
  const yawDeg = size.x > size.z * FRONT_VIEW_MIN_WIDTH_TO_DEPTH ? FRONT_VIEW_YAW_DEG : SIDE_VIEW_YAW_DEG;
  const isFacingRight = rotateVector(FORWARD, firstBody.joints.hips.rotation).x < -0.7;
  return isFacingRight ? -yawDeg : yawDeg;
}

/** The nearest camera that shows every pose and the floor disc at any yaw. `aspectRatio` is width / height. */
export function computeFraming({ floorCenter, floorRadius, circles }: Bounds, aspectRatio: number): Framing {
  const top = Math.max(...circles.map(({ height }) => height));
  const apparentFloorEdgeHeight = -floorRadius * Math.tan(ELEVATION);
  const target = createVector(floorCenter.x, (top + apparentFloorEdgeHeight) / 2, floorCenter.z);

  const verticalSlope = Math.tan((VERTICAL_FIELD_OF_VIEW_DEG / 2) * RADIANS_PER_DEGREE) * VIEWPORT_FILL;
  const horizontalSlope = verticalSlope * aspectRatio;
  const viewRotation = convertEulerAngles(ELEVATION_DEG, 0, 0);
  let distance = 0;
  for (const { height, radius } of [...circles, { height: 0, radius: floorRadius }]) {
    for (let index = 0; index <= POINTS_PER_HALF_CIRCLE; index++) {
      const angle = (Math.PI * index) / POINTS_PER_HALF_CIRCLE;
      const point = createVector(radius * Math.sin(angle), height - target.y, radius * Math.cos(angle));
      const { x, y, z } = rotateVector(point, viewRotation);
      distance = Math.max(distance, z + x / horizontalSlope, z + Math.abs(y) / verticalSlope);
    }
  }
  return { target, distance };
}

/** `yawDeg` is 0 in front of the figure and 90 at its left. */
export function computeCameraPosition({ target, distance }: Framing, yawDeg: number): Vector {
  const frontDirection = createVector(0, Math.sin(ELEVATION), Math.cos(ELEVATION));
  return addScaledVector(target, rotateVector(frontDirection, convertEulerAngles(0, yawDeg, 0)), distance);
}
