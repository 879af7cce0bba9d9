import { clamp } from '../limits';
import { transformPoint, type Body, type Transform } from './kinematics';
import { convertEulerAngles, lerpQuaternions, multiplyQuaternions, rotateVector } from './quaternion';
import { inverseLerp, lerp, RADIANS_PER_DEGREE } from './scalar';
import { BALL_OFFSET, SIDE_SIGNS, TOE_LENGTH_CM, WRIST_OFFSET, type Side } from './skeleton';
import {
  addScaledVector,
  createVector,
  FORWARD,
  LEFT,
  lerpVectors,
  normalizeVector,
  projectOntoFloor,
  subtractVectors,
  UP,
  type Vector,
} from './vector';

const STEEP_FOREARM_BLEND_HEIGHT_CM = 30;
const LEVEL_FOREARM_BLEND_HEIGHT_CM = 10;
const PALM_DOWN_HEIGHT_CM = 5;
/** Slightly short of level, so that the fingertips reach the floor from the height of the wrist. */
const PALM_DOWN_PITCH_DEG = -85;
const PLANTED_BALL_HEIGHT_CM = 2.5;

/** The horizontal direction perpendicular to the shoulders or, side-lying, the one that the chest faces. */
function computeHeading({ rotation }: Transform): Vector {
  const left = rotateVector(LEFT, rotation);
  const facing = projectOntoFloor(rotateVector(FORWARD, rotation));
  return normalizeVector(addScaledVector(createVector(-left.z, 0, left.x), facing, left.y * left.y));
}

/** The hand of a grounded body: in line with the forearm, turning palm-down as the wrist nears the floor. */
export function computeHandTransform({ joints }: Body, side: Side): Transform {
  const elbow = joints[`${side}_elbow`];
  const position = transformPoint(WRIST_OFFSET, elbow);
  const forearm = normalizeVector(subtractVectors(position, elbow.position));
  const steepness = Math.max(0, -forearm.y);

  const fingers = lerpVectors(forearm, computeHeading(joints.chest), inverseLerp(0.35, 0.7, steepness));
  const palmDownRotation = multiplyQuaternions(
    convertEulerAngles(0, Math.atan2(fingers.x, fingers.z) / RADIANS_PER_DEGREE, 0),
    convertEulerAngles(PALM_DOWN_PITCH_DEG, -90 * SIDE_SIGNS[side], 0),
  );
  const blendHeight = lerp(LEVEL_FOREARM_BLEND_HEIGHT_CM, STEEP_FOREARM_BLEND_HEIGHT_CM, steepness);
  const palmDownFactor = inverseLerp(blendHeight, PALM_DOWN_HEIGHT_CM, position.y);
  return { position, rotation: lerpQuaternions(elbow.rotation, palmDownRotation, palmDownFactor) };
}

/** The toes of a grounded body: bent up as far as keeps their tips above the floor. */
export function computeToeTransform({ joints }: Body, side: Side): Transform {
  const ankle = joints[`${side}_ankle`];
  const position = transformPoint(BALL_OFFSET, ankle);
  const footPitch = Math.asin(clamp(-rotateVector(FORWARD, ankle.rotation).y, 0, 1));
  const maxToePitch = Math.asin(inverseLerp(0, TOE_LENGTH_CM, position.y - PLANTED_BALL_HEIGHT_CM));
  // A foot that lies on its instep keeps its toes straight.
  const soleDownFactor = inverseLerp(-0.7, -0.4, rotateVector(UP, ankle.rotation).y);
  const bendDeg = (Math.max(0, footPitch - maxToePitch) * soleDownFactor) / RADIANS_PER_DEGREE;
  return { position, rotation: multiplyQuaternions(ankle.rotation, convertEulerAngles(-bendDeg, 0, 0)) };
}
