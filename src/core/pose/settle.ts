import { getElementAt } from '../collections';
import { clamp } from '../limits';
import { computeCenterOfMass, findLowestSphere, type Body, type Sphere } from './kinematics';
import { convertRotationVector, rotateVector } from './quaternion';
import { inverseLerp, RADIANS_PER_DEGREE, wrapToPeriod } from './scalar';
import {
  addVectors,
  computeDotProduct,
  createVector,
  FORWARD,
  normalizeVector,
  projectOntoFloor,
  scaleVector,
  subtractVectors,
  ZERO_VECTOR,
  type Vector,
} from './vector';

/** The sphere that reaches the floor when the body tips by `angleDeg` about a pivot `spanCm` behind it. */
interface Support {
  sphere: Sphere;
  angleDeg: number;
  spanCm: number;
}

const SMOOTHING_RADIUS_SAMPLES = 2;
const MIN_SPAN_CM = 0.5;

function measureAlong(direction: Vector, start: Vector, end: Vector): number {
  return computeDotProduct(end, direction) - computeDotProduct(start, direction);
}

function findNextSupport(spheres: Sphere[], pivot: Sphere, direction: Vector): Support | undefined {
  let support: Support | undefined;
  for (const sphere of spheres) {
    const spanCm = measureAlong(direction, pivot.center, sphere.center);
    if (spanCm < MIN_SPAN_CM) continue;

    const riseCm = sphere.center.y - pivot.center.y;
    const radiusRatio = clamp((sphere.radius - pivot.radius) / Math.hypot(spanCm, riseCm), -1, 1);
    const angleDeg = (Math.atan2(riseCm, spanCm) - Math.asin(radiusRatio)) / RADIANS_PER_DEGREE;
    if (!support || angleDeg < support.angleDeg) support = { sphere, angleDeg, spanCm };
  }
  return support;
}

/** Tips `body` from its lowest sphere toward its center of mass until a sphere beyond that center touches. */
function computeTilt(body: Body): Vector {
  const { hips, neck } = body.joints;
  const centerOfMass = computeCenterOfMass(body);
  const lowestSphere = findLowestSphere(body);

  const bodyAxis = normalizeVector(projectOntoFloor(subtractVectors(neck.position, hips.position)));
  const direction = scaleVector(
    bodyAxis,
    Math.sign(measureAlong(bodyAxis, lowestSphere.center, centerOfMass)),
  );
  let support = findNextSupport(body.spheres, lowestSphere, direction);
  while (support && measureAlong(direction, centerOfMass, support.sphere.center) < 0) {
    support = findNextSupport(body.spheres, support.sphere, direction);
  }
  if (!support) return ZERO_VECTOR;

  const tilt = scaleVector(createVector(direction.z, 0, -direction.x), support.angleDeg);
  const supportToCenter = subtractVectors(centerOfMass, support.sphere.center);
  const settledHeight = rotateVector(supportToCenter, convertRotationVector(tilt)).y + support.sphere.radius;

  const smallAngleFactor = inverseLerp(25, 15, support.angleDeg);
  const wideSupportFactor = inverseLerp(17, 25, support.spanCm);
  // Standing poses and poses on the back, such as a hollow hold, balance on one support on purpose.
  const lowBodyFactor = inverseLerp(70, 55, settledHeight);
  const notSupineFactor = inverseLerp(0.6, 0.3, rotateVector(FORWARD, hips.rotation).y);
  return scaleVector(tilt, smallAngleFactor * wideSupportFactor * lowBodyFactor * notSupineFactor);
}

/** For each body of a loop, the rotation vector that closes the gap under a nearly planted contact. */
export function computeSettleTilts(bodies: Body[]): Vector[] {
  const tilts = bodies.map(computeTilt);
  return tilts.map((_, index) => {
    let sum = ZERO_VECTOR;
    for (let offset = -SMOOTHING_RADIUS_SAMPLES; offset <= SMOOTHING_RADIUS_SAMPLES; offset++) {
      sum = addVectors(sum, getElementAt(tilts, wrapToPeriod(index + offset, tilts.length)));
    }
    return scaleVector(sum, 1 / (2 * SMOOTHING_RADIUS_SAMPLES + 1));
  });
}
