import type { Sphere } from './kinematics';
import { HAND_LENGTH_CM, TOE_LENGTH_CM, type ContactName } from './skeleton';
import { computeBoundingBox, computeHorizontalDistance, projectOntoFloor, type Vector } from './vector';

/** A horizontal circle around the vertical axis through `Bounds.floorCenter`. */
interface BoundingCircle {
  height: number;
  radius: number;
}

export interface Bounds {
  floorCenter: Vector;
  floorRadius: number;
  /** The extent of the sphere centers along each axis. */
  size: Vector;
  /** A solid of revolution that contains every pose, and so is valid from every side. */
  circles: BoundingCircle[];
}

const CIRCLE_SPACING_CM = 4;
const MIN_FLOOR_RADIUS_CM = 66;
const FLOOR_MARGIN_CM = 5;
/** The floor disc extends under every part of the body that is lower than this. */
const FLOOR_COVERAGE_HEIGHT_CM = 30;

/** How far the mannequin extends from a sphere's center, where that is more than the sphere's radius. */
const REACH_CM: Partial<Record<ContactName, number>> = {
  l_wrist: HAND_LENGTH_CM,
  r_wrist: HAND_LENGTH_CM,
  l_ball: TOE_LENGTH_CM,
  r_ball: TOE_LENGTH_CM,
};

/** `spheres` holds the grounded spheres of all poses of a clip. */
export function computeBounds(spheres: Sphere[]): Bounds {
  const box = computeBoundingBox(spheres.map(({ center }) => center));
  const radiusByHeight = new Map<number, number>();

  function includeCircle(exactHeight: number, radius: number): void {
    const height = Math.round(Math.max(0, exactHeight) / CIRCLE_SPACING_CM) * CIRCLE_SPACING_CM;
    if (radius > (radiusByHeight.get(height) ?? 0)) radiusByHeight.set(height, radius);
  }

  for (const { name, center, radius } of spheres) {
    const reach = REACH_CM[name] ?? radius;
    const outerRadius = computeHorizontalDistance(center, box.center) + reach;
    includeCircle(center.y - reach, outerRadius);
    includeCircle(center.y + reach, outerRadius);
  }

  const circles = Array.from(radiusByHeight, ([height, radius]) => ({ height, radius }));
  const coveredRadii = circles
    .filter(({ height }) => height < FLOOR_COVERAGE_HEIGHT_CM)
    .map(({ radius }) => radius + FLOOR_MARGIN_CM);
  return {
    floorCenter: projectOntoFloor(box.center),
    floorRadius: Math.max(MIN_FLOOR_RADIUS_CM, ...coveredRadii),
    size: box.size,
    circles,
  };
}
