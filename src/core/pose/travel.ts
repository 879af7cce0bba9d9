import { getElementAt } from '../collections';
import { computeCenterOfMass, getClearance, type Body } from './kinematics';
import { rotateVector } from './quaternion';
import { wrapToPeriod } from './scalar';
import type { ContactName } from './skeleton';
import {
  addScaledVector,
  FORWARD,
  projectOntoFloor,
  scaleVector,
  subtractVectors,
  ZERO_VECTOR,
  type Vector,
} from './vector';

/** A body with its hips at the origin, and the height that grounds it. */
export interface BodySample {
  body: Body;
  lift: number;
  isAirborne: boolean;
}

const CONTACT_CLEARANCE_CM = 2;
const NEAR_FLOOR_CLEARANCE_CM = 3;
const DWELL_WINDOW_SEC = 1;
const DWELL_EXPONENT = 8;
/** Face down, the arms anchor the figure while the feet step or jump. */
const FACE_DOWN_ARM_BONUS = 50;
const ARM_CONTACTS: ContactName[] = ['l_wrist', 'r_wrist', 'l_elbow', 'r_elbow'];

/** For each sample, the share of the surrounding window that the sphere spends near the floor. */
function computeDwellShares(samples: BodySample[], sphereIndex: number, windowRadius: number): number[] {
  const nearFloorFlags = samples.map(({ body, lift }) =>
    getClearance(getElementAt(body.spheres, sphereIndex)) + lift < NEAR_FLOOR_CLEARANCE_CM ? 1 : 0,
  );
  if (!nearFloorFlags.includes(1)) return nearFloorFlags;

  const getFlag = (index: number) => getElementAt(nearFloorFlags, wrapToPeriod(index, samples.length));
  let nearFloorCount = 0;
  for (let index = -windowRadius; index <= windowRadius; index++) {
    nearFloorCount += getFlag(index);
  }
  return samples.map((_, index) => {
    const share = nearFloorCount / (2 * windowRadius + 1);
    nearFloorCount += getFlag(index + windowRadius + 1) - getFlag(index - windowRadius);
    return share;
  });
}

/** The weighted mean displacement of the spheres that touch the floor in both samples. */
function computeContactDisplacement(
  current: BodySample,
  next: BodySample,
  getDwellShare: (sphereIndex: number) => number,
): Vector {
  const faceDownFactor = Math.max(0, -rotateVector(FORWARD, current.body.joints.chest.rotation).y);
  let weightedSum = ZERO_VECTOR;
  let totalWeight = 0;
  current.body.spheres.forEach((sphere, sphereIndex) => {
    const nextSphere = getElementAt(next.body.spheres, sphereIndex);
    const clearance = Math.max(getClearance(sphere) + current.lift, getClearance(nextSphere) + next.lift);
    if (clearance >= CONTACT_CLEARANCE_CM) return;

    const closeness = 1 - clearance / CONTACT_CLEARANCE_CM;
    const armFactor = ARM_CONTACTS.includes(sphere.name) ? 1 + FACE_DOWN_ARM_BONUS * faceDownFactor : 1;
    const weight = closeness * armFactor * getDwellShare(sphereIndex) ** DWELL_EXPONENT;
    weightedSum = addScaledVector(weightedSum, subtractVectors(nextSphere.center, sphere.center), weight);
    totalWeight += weight;
  });
  return totalWeight > 0 ? scaleVector(weightedSum, 1 / totalWeight) : ZERO_VECTOR;
}

/**
 * The horizontal position of the hips at each sample that keeps planted contacts still, or the center of
 * mass while airborne. Net travel is spread over the loop, so that the loop closes.
 */
export function computeTravel(samples: BodySample[], intervalSec: number): Vector[] {
  const windowRadius = Math.min(Math.round(DWELL_WINDOW_SEC / 2 / intervalSec), samples.length);
  const dwellSharesBySphere = getElementAt(samples, 0).body.spheres.map((_, sphereIndex) =>
    computeDwellShares(samples, sphereIndex, windowRadius),
  );

  const positions: Vector[] = [];
  let netTravel = ZERO_VECTOR;
  samples.forEach((current, index) => {
    const next = getElementAt(samples, (index + 1) % samples.length);
    const getDwellShare = (sphereIndex: number) =>
      getElementAt(getElementAt(dwellSharesBySphere, sphereIndex), index);
    const displacement =
      current.isAirborne || next.isAirborne
        ? subtractVectors(computeCenterOfMass(next.body), computeCenterOfMass(current.body))
        : computeContactDisplacement(current, next, getDwellShare);
    positions.push(netTravel);
    netTravel = subtractVectors(netTravel, projectOntoFloor(displacement));
  });
  return positions.map((position, index) => addScaledVector(position, netTravel, -index / samples.length));
}
