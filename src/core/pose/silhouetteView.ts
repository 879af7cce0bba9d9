import { sumBy } from '../collections';
import type { Joint } from './clip';
import type { Body } from './kinematics';
import { convertEulerAngles, rotateVector, type Quaternion } from './quaternion';
import { SIDES, WRIST_OFFSET } from './skeleton';
import { subtractVectors, type Vector } from './vector';

interface View {
  /** From body space to view space, where x is right, y is up and z is toward the viewer. */
  rotation: Quaternion;
  /** Multiplies the view's score, so that a less familiar view wins only by a clear margin. */
  weight: number;
  showsFloor: boolean;
}

function defineView(yawDeg: number, elevationDeg: number, weight: number): View {
  return { rotation: convertEulerAngles(elevationDeg, -yawDeg, 0), weight, showsFloor: elevationDeg === 0 };
}

// Short of 90°, so that the far limbs show behind the near ones.
const SIDE_VIEW = defineView(74, 0, 1);
const FRONT_VIEW = defineView(0, 0, 1.01);
const OVERHEAD_VIEW = defineView(90, 90, 0.92);

function getLongBones({ joints }: Body): Vector[] {
  const getBone = (start: Joint, end: Joint) => subtractVectors(joints[end].position, joints[start].position);
  return [
    getBone('hips', 'head'),
    ...SIDES.flatMap((side) => [
      getBone(`${side}_shoulder`, `${side}_elbow`),
      rotateVector(WRIST_OFFSET, joints[`${side}_elbow`].rotation),
      getBone(`${side}_hip`, `${side}_knee`),
      getBone(`${side}_knee`, `${side}_ankle`),
    ]),
  ];
}

/** The view that foreshortens the trunk and limbs of `body` least. */
export function selectView(body: Body): View {
  const bones = getLongBones(body);
  const candidates = [SIDE_VIEW, FRONT_VIEW, OVERHEAD_VIEW].map((view) => {
    const projectedLength = sumBy(bones, (bone) => {
      const { x, y } = rotateVector(bone, view.rotation);
      return Math.hypot(x, y);
    });
    return { view, score: projectedLength * view.weight };
  });
  return candidates.reduce((best, candidate) => (candidate.score > best.score ? candidate : best)).view;
}
