import type { ExercisesById } from '../exercise/exercise';
import type { Circuit } from '../program/program';
import { DOSING } from './dosing';
import { listRoundCandidates, reduceToOneRound, type FitContext } from './fitRounds';
import { findMainCircuitIndexes } from './mainCircuits';
import { isWithinTolerance, measurePlayTimeSec, type ProgramTarget } from './programTarget';
import { scaleAmounts, scaleRests } from './scaleCircuit';

const SHRINK_FACTORS = [0.95, 0.9, 0.85, 0.8, 0.75, 0.7, 0.65, 0.6];
const GROWTH_FACTORS = [1.05, 1.1, 1.15, 1.2, 1.25, 1.3, 1.4, 1.5];

/** If one round of each circuit fills less of the target than this, the program is too sparse to extend. */
const MIN_SINGLE_ROUND_SHARE = 0.1;

interface Candidate {
  circuits: Circuit[];
  playTimeSec: number;
}

/** In order of use. The last stage shortens the warm-up and cool-down. */
const STAGES = [
  { scaleCircuit: scaleAmounts, appliesToMain: true, growthFactors: GROWTH_FACTORS },
  { scaleCircuit: scaleRests, appliesToMain: true, growthFactors: GROWTH_FACTORS },
  { scaleCircuit: scaleAmounts, appliesToMain: false, growthFactors: [] },
];

function createCandidate(circuits: Circuit[]): Candidate {
  return { circuits, playTimeSec: measurePlayTimeSec(circuits) };
}

function getDistanceSec({ playTimeSec }: Candidate, targetSec: number): number {
  return Math.abs(playTimeSec - targetSec);
}

/** On a tie, returns the earliest of the non-empty `candidates`. */
function findNearest(candidates: Candidate[], targetSec: number): Candidate {
  return candidates.reduce((nearest, other) =>
    getDistanceSec(other, targetSec) < getDistanceSec(nearest, targetSec) ? other : nearest,
  );
}

function scaleToTarget(start: Candidate, { targetSec, dosing, mainIndexes }: FitContext): Candidate {
  let best = start;
  for (const { scaleCircuit, appliesToMain, growthFactors } of STAGES) {
    const { circuits, playTimeSec } = best;
    if (isWithinTolerance(playTimeSec, targetSec)) break;
    const factors = playTimeSec > targetSec ? SHRINK_FACTORS : growthFactors;
    const scaled = factors.map((factor) =>
      circuits.map((circuit, index) =>
        mainIndexes.has(index) === appliesToMain ? scaleCircuit(circuit, factor, dosing) : circuit,
      ),
    );
    best = findNearest([best, ...scaled.map(createCandidate)], targetSec);
  }
  return best;
}

/** Brings the play time within tolerance of `target`, or as near as its level allows. Keeps every item. */
export function fitPlayTime(circuits: Circuit[], target: ProgramTarget, catalog: ExercisesById): Circuit[] {
  const targetSec = target.minutes * 60;
  const originalSec = measurePlayTimeSec(circuits);
  if (isWithinTolerance(originalSec, targetSec)) return circuits;
  const isSparse = measurePlayTimeSec(reduceToOneRound(circuits)) < targetSec * MIN_SINGLE_ROUND_SHARE;
  if (isSparse && originalSec < targetSec) return circuits;

  const context = {
    targetSec,
    dosing: DOSING[target.level],
    mainIndexes: findMainCircuitIndexes(circuits, catalog),
  };
  // The nearest round count comes first because it needs the least scaling.
  const results = listRoundCandidates(circuits, context)
    .map(createCandidate)
    .sort((first, second) => getDistanceSec(first, targetSec) - getDistanceSec(second, targetSec))
    .map((candidate) => scaleToTarget(candidate, context));
  const best =
    results.find(({ playTimeSec }) => isWithinTolerance(playTimeSec, targetSec)) ??
    findNearest(results, targetSec);
  return best.circuits;
}
