import { computeCenterOfMass, findLowestSphere, getClearance, type Body } from './kinematics';
import { inverseLerp, lerp } from './scalar';

const GRAVITY_CM_PER_SEC_SQUARED = 981;

/** An airborne span, with the height of the center of mass at takeoff and at landing. */
export interface Jump {
  startSec: number;
  endSec: number;
  startHeight: number;
  endHeight: number;
}

/** The height of the center of mass when the lowest sphere of `body` rests on the floor. */
export function computeCenterOfMassHeight(body: Body): number {
  return computeCenterOfMass(body).y - getClearance(findLowestSphere(body));
}

export function findJump(jumps: Jump[], timeSec: number): Jump | undefined {
  return jumps.find(({ startSec, endSec }) => startSec < timeSec && timeSec < endSec);
}

/** How far to raise `body` so that it rests on the floor or, during a jump, follows a ballistic arc. */
export function computeLift(body: Body, jumps: Jump[], timeSec: number): number {
  const groundedLift = -getClearance(findLowestSphere(body));
  const jump = findJump(jumps, timeSec);
  if (!jump) return groundedLift;

  const { startSec, endSec, startHeight, endHeight } = jump;
  const baseHeight = lerp(startHeight, endHeight, inverseLerp(startSec, endSec, timeSec));
  const arcHeight = (GRAVITY_CM_PER_SEC_SQUARED / 2) * (timeSec - startSec) * (endSec - timeSec);
  return Math.max(groundedLift, baseHeight + arcHeight - computeCenterOfMass(body).y);
}
