import { getElementAt } from '../collections';
import type { Pose } from './clip';
import { computeHandTransform } from './extremities';
import { computeBody, findLowestSphere, getClearance, transformPoint, type Body } from './kinematics';
import { rotateVector } from './quaternion';
import { selectView } from './silhouetteView';
import { SIDE_SIGNS, SIDES, type Side } from './skeleton';
import { createVector, lerpVectors, ZERO_VECTOR, type Vector } from './vector';

/** A thick polyline in view space. */
export interface Stroke {
  points: Vector[];
  widthCm: number;
  tone: 'near' | 'far' | 'accent';
}

const HEAD_WIDTH_CM = 25;
const TRUNK_WIDTH_CM = 20;
const ARM_WIDTH_CM = 11.5;
const LEG_WIDTH_CM = 14.5;
/** A limb takes the far tone when it starts this much deeper than the opposite limb. */
const FAR_LIMB_DEPTH_CM = 10;

function groundPose(pose: Pose): Body {
  const lift = -getClearance(findLowestSphere(computeBody(pose)));
  return computeBody(pose, ZERO_VECTOR, createVector(0, lift, 0));
}

function traceArm(body: Body, side: Side): Vector[] {
  const hand = computeHandTransform(body, side);
  const shoulder = body.joints[`${side}_shoulder`].position;
  const collarbone = transformPoint(createVector(7 * SIDE_SIGNS[side], 20, 0), body.joints.chest);
  return [
    collarbone,
    lerpVectors(shoulder, body.joints.chest.position, 0.08),
    body.joints[`${side}_elbow`].position,
    hand.position,
    transformPoint(createVector(0, -9, 0), hand),
  ];
}

function traceLeg({ joints }: Body, side: Side): Vector[] {
  const ankle = joints[`${side}_ankle`];
  return [
    lerpVectors(joints[`${side}_hip`].position, joints.hips.position, 0.15),
    joints[`${side}_knee`].position,
    ankle.position,
    transformPoint(createVector(0, -0.5, 11), ankle),
  ];
}

/** A closed outline that is narrow enough for its stroke to fill it. */
function traceTrunk({ joints }: Body): Vector[] {
  const traceEdge = (sign: number) => [
    transformPoint(createVector(4 * sign, 2, 0), joints.hips),
    transformPoint(createVector(2.5 * sign, 2, 0), joints.spine),
    transformPoint(createVector(2.5 * sign, 0, 0), joints.chest),
    transformPoint(createVector(4 * sign, 16, 0), joints.chest),
  ];
  const outline = [...traceEdge(SIDE_SIGNS.l), ...traceEdge(SIDE_SIGNS.r).reverse()];
  return [...outline, getElementAt(outline, 0)];
}

/** The body parts of `pose`, seen from its best view and ordered from back to front. */
export function buildStrokes(pose: Pose): { strokes: Stroke[]; showsFloor: boolean } {
  const body = groundPose(pose);
  const { rotation, showsFloor } = selectView(body);

  function projectStroke(points: Vector[], widthCm: number, tone: Stroke['tone']): Stroke {
    // Strokes are thicker than the limbs they stand for, so planted points rise to stay above the floor.
    const raisedPoints = points.map(({ x, y, z }) => createVector(x, Math.max(y, widthCm / 2), z));
    return { points: raisedPoints.map((point) => rotateVector(point, rotation)), widthCm, tone };
  }

  function projectLimbPair(traceLimb: typeof traceArm, widthCm: number): Stroke[] {
    const limbs = SIDES.map((side) => traceLimb(body, side));
    const getDepth = (limb: Vector[]) => -rotateVector(getElementAt(limb, 0), rotation).z;
    const farDepth = Math.min(...limbs.map(getDepth)) + FAR_LIMB_DEPTH_CM;
    return limbs.map((limb) => projectStroke(limb, widthCm, getDepth(limb) > farDepth ? 'far' : 'near'));
  }

  // The head is a very short line: renderers differ on whether a zero-length line has caps.
  const headCenter = transformPoint(createVector(0, 7.5, 0.5), body.joints.head);
  const headLine = [headCenter, createVector(headCenter.x - 0.4, headCenter.y, headCenter.z + 0.4)];
  const limbs = [...projectLimbPair(traceLeg, LEG_WIDTH_CM), ...projectLimbPair(traceArm, ARM_WIDTH_CM)];
  const strokes = [
    ...limbs.filter(({ tone }) => tone === 'far'),
    projectStroke(traceTrunk(body), TRUNK_WIDTH_CM, 'near'),
    ...limbs.filter(({ tone }) => tone === 'near'),
    projectStroke(headLine, HEAD_WIDTH_CM, 'accent'),
  ];
  return { strokes, showsFloor };
}
