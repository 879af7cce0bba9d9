import { getElementAt } from '../collections';
import type { AnimationClip, Keyframe, Pose, Rotation } from './clip';
import { wrapToPeriod } from './scalar';

type Axis = 0 | 1 | 2;

/** The part of a track from one key to the next. The last segment wraps around to the first key. */
interface Segment {
  startSec: number;
  durationSec: number;
  start: Rotation;
  end: Rotation;
}

interface CubicSegment extends Segment {
  startSlope: Rotation;
  endSlope: Rotation;
}

export type PoseSampler = (timeSec: number) => Pose;

const MIN_SEGMENT_SEC = 1e-6;

function mapAxes(getAngle: (axis: Axis) => number): Rotation {
  return [getAngle(0), getAngle(1), getAngle(2)];
}

/**
 * Keys at 0 and at `durationSec` are the same instant of the loop. If they are equal the last is dropped.
 * Otherwise it moves earlier, so that the joint has time to return to the first.
 */
function resolveLoopSeam(keys: Keyframe[], durationSec: number): Keyframe[] {
  const first = getElementAt(keys, 0);
  const last = getElementAt(keys, keys.length - 1);
  if (last.t - first.t < durationSec) return keys;

  const leadingKeys = keys.slice(0, -1);
  if (last.rot.every((angle, axis) => angle === first.rot[axis])) return leadingKeys;

  const previous = getElementAt(keys, keys.length - 2);
  return [...leadingKeys, { t: (previous.t + last.t) / 2, rot: last.rot }];
}

/** The harmonic mean of the two secant slopes, or 0 at a turning point, so the curve never overshoots. */
function computeKeySlope(before: Segment, after: Segment): Rotation {
  return mapAxes((axis) => {
    const slopeBefore = (before.end[axis] - before.start[axis]) / before.durationSec;
    const slopeAfter = (after.end[axis] - after.start[axis]) / after.durationSec;
    const product = slopeBefore * slopeAfter;
    return product > 0 ? (2 * product) / (slopeBefore + slopeAfter) : 0;
  });
}

function buildCurve(keys: Keyframe[], durationSec: number): CubicSegment[] {
  const segments = keys.map((key, index): Segment => {
    const nextKey = getElementAt(keys, (index + 1) % keys.length);
    const endSec = index === keys.length - 1 ? nextKey.t + durationSec : nextKey.t;
    return {
      startSec: key.t,
      durationSec: Math.max(endSec - key.t, MIN_SEGMENT_SEC),
      start: key.rot,
      end: nextKey.rot,
    };
  });
  return segments.map((segment, index) => ({
    ...segment,
    startSlope: computeKeySlope(getElementAt(segments, wrapToPeriod(index - 1, keys.length)), segment),
    endSlope: computeKeySlope(segment, getElementAt(segments, (index + 1) % keys.length)),
  }));
}

/** Binary search for the last segment that starts at or before `timeSec`. */
function findSegment(curve: CubicSegment[], timeSec: number): CubicSegment {
  let low = 0;
  let high = curve.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (getElementAt(curve, middle).startSec <= timeSec) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return getElementAt(curve, low);
}

/** Cubic Hermite interpolation. */
function evaluateSegment(segment: CubicSegment, timeSec: number): Rotation {
  const { startSec, durationSec, start, end, startSlope, endSlope } = segment;
  const fraction = (timeSec - startSec) / durationSec;
  const remainder = 1 - fraction;
  const changeWeight = fraction * fraction * (3 - 2 * fraction);
  const slopeWeight = durationSec * fraction * remainder;
  return mapAxes(
    (axis) =>
      start[axis] +
      changeWeight * (end[axis] - start[axis]) +
      slopeWeight * (remainder * startSlope[axis] - fraction * endSlope[axis]),
  );
}

/**
 * Interpolates each Euler angle with a looping monotone cubic. Quaternion interpolation would take the
 * shorter arc, which sends an arm swing from -40° to 170° behind the back.
 */
export function createPoseSampler({ tracks, durationSec }: AnimationClip): PoseSampler {
  const curves = tracks
    .filter(({ keys }) => keys.length > 0)
    .map(({ joint, keys }) => ({
      joint,
      firstKeySec: getElementAt(keys, 0).t,
      curve: buildCurve(resolveLoopSeam(keys, durationSec), durationSec),
    }));

  return (timeSec) => {
    const loopTimeSec = wrapToPeriod(timeSec, durationSec);
    const pose: Pose = {};
    for (const { joint, firstKeySec, curve } of curves) {
      const curveTimeSec = loopTimeSec < firstKeySec ? loopTimeSec + durationSec : loopTimeSec;
      pose[joint] = evaluateSegment(findSegment(curve, curveTimeSec), curveTimeSec);
    }
    return pose;
  };
}
