import { getElementAt } from '../collections';
import { clamp } from '../limits';
import { computeBounds, type Bounds } from './bounds';
import { selectStartYaw } from './camera';
import type { AnimationClip } from './clip';
import { computeCenterOfMassHeight, computeLift, findJump, type Jump } from './height';
import { computeBody, type Body, type Sphere } from './kinematics';
import { createPoseSampler, type PoseSampler } from './sampling';
import { wrapToPeriod } from './scalar';
import { computeSettleTilts } from './settle';
import { computeTravel, type BodySample } from './travel';
import { addVectors, createVector, lerpVectors, ZERO_VECTOR, type Vector } from './vector';

const SAMPLES_PER_SEC = 60;
const MAX_SAMPLE_COUNT = 1200;
const BOUNDS_SAMPLE_STRIDE = 3;

/** A clip prepared for playback. `tilts` and `travel` are evenly spaced over one loop. */
export interface Motion {
  durationSec: number;
  samplePose: PoseSampler;
  tilts: Vector[];
  travel: Vector[];
  jumps: Jump[];
  bounds: Bounds;
  startYawDeg: number;
}

function interpolateLoop(values: Vector[], loopFraction: number): Vector {
  const position = wrapToPeriod(loopFraction * values.length, values.length);
  const index = Math.floor(position);
  const nextIndex = (index + 1) % values.length;
  return lerpVectors(getElementAt(values, index), getElementAt(values, nextIndex), position - index);
}

function collectGroundedSpheres(samples: BodySample[], travel: Vector[]): Sphere[] {
  return samples.flatMap(({ body, lift }, index) => {
    if (index % BOUNDS_SAMPLE_STRIDE !== 0) return [];
    const { x, z } = getElementAt(travel, index);
    const hipsPosition = createVector(x, lift, z);
    return body.spheres.map((sphere) => ({ ...sphere, center: addVectors(sphere.center, hipsPosition) }));
  });
}

/**
 * Derives the root motion that a rotation-only clip lacks. It samples the whole loop, so cache the result.
 * `settle` tips the figure onto contacts that nearly touch the floor; it is for AI and pasted clips.
 */
export function prepareMotion(clip: AnimationClip, { settle }: { settle: boolean }): Motion {
  const { durationSec, airborne = [] } = clip;
  const samplePose = createPoseSampler(clip);
  const sampleCount = clamp(Math.round(durationSec * SAMPLES_PER_SEC), 1, MAX_SAMPLE_COUNT);
  const intervalSec = durationSec / sampleCount;
  const poses = Array.from({ length: sampleCount }, (_, index) => samplePose(index * intervalSec));
  const tilts = settle
    ? computeSettleTilts(poses.map((pose) => computeBody(pose)))
    : poses.map(() => ZERO_VECTOR);

  function measureHeight(timeSec: number): number {
    const tilt = interpolateLoop(tilts, timeSec / durationSec);
    return computeCenterOfMassHeight(computeBody(samplePose(timeSec), tilt));
  }
  const jumps = airborne.map(([startSec, endSec]) => ({
    startSec,
    endSec,
    startHeight: measureHeight(startSec),
    endHeight: measureHeight(endSec),
  }));

  const samples = poses.map((pose, index): BodySample => {
    const timeSec = index * intervalSec;
    const body = computeBody(pose, getElementAt(tilts, index));
    return {
      body,
      lift: computeLift(body, jumps, timeSec),
      isAirborne: findJump(jumps, timeSec) !== undefined,
    };
  });
  const travel = computeTravel(samples, intervalSec);
  const bounds = computeBounds(collectGroundedSpheres(samples, travel));
  const startYawDeg = selectStartYaw(bounds, getElementAt(samples, 0).body);
  return { durationSec, samplePose, tilts, travel, jumps, bounds, startYawDeg };
}

/** The grounded body at `timeSec`, which wraps around the loop. The floor is the plane y = 0. */
export function sampleMotion(motion: Motion, timeSec: number): Body {
  const loopTimeSec = wrapToPeriod(timeSec, motion.durationSec);
  const loopFraction = loopTimeSec / motion.durationSec;
  const pose = motion.samplePose(loopTimeSec);
  const tilt = interpolateLoop(motion.tilts, loopFraction);
  const { x, z } = interpolateLoop(motion.travel, loopFraction);
  const lift = computeLift(computeBody(pose, tilt), motion.jumps, loopTimeSec);
  return computeBody(pose, tilt, createVector(x, lift, z));
}
