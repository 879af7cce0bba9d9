import { getElementAt } from '../collections';
import type { Circuit } from '../program/program';
import type { Dosing } from './dosing';
import { measurePlayTimeSec } from './programTarget';
import { addRound, removeRound } from './scaleCircuit';

export interface FitContext {
  targetSec: number;
  dosing: Dosing;
  mainIndexes: ReadonlySet<number>;
}

/** Tighter than the tolerance, so that an hour does not end at 66 minutes when 61 is one round away. */
const PREFERRED_DEVIATION = 0.05;

export function reduceToOneRound(circuits: Circuit[]): Circuit[] {
  return circuits.map((circuit) => ({ ...circuit, rounds: 1 }));
}

/**
 * Adds or removes one round at a time, round-robin so that the circuits keep their balance.
 * If no round count is near the target, returns the candidates on both sides of it.
 */
export function listRoundCandidates(original: Circuit[], context: FitContext): Circuit[][] {
  const { targetSec, dosing, mainIndexes } = context;
  const shortest = reduceToOneRound(original);
  if (measurePlayTimeSec(shortest) >= targetSec) return [shortest];

  let circuits = original;
  let playTimeSec = measurePlayTimeSec(circuits);
  const isTooShort = playTimeSec < targetSec;
  // Earlier circuits hold the priority work, so they gain rounds first and lose them last.
  const indexes = isTooShort ? [...mainIndexes] : [...circuits.keys()].reverse();
  let overshoots: Circuit[][];
  let circuitsBeforePass: Circuit[];
  do {
    overshoots = [];
    circuitsBeforePass = circuits;
    for (const index of indexes) {
      const circuit = getElementAt(circuits, index);
      const changed = isTooShort ? addRound(circuit, dosing) : removeRound(circuit);
      if (!changed) continue;
      const candidate = circuits.map((other, otherIndex) => (otherIndex === index ? changed : other));
      const candidateSec = playTimeSec + measurePlayTimeSec([changed]) - measurePlayTimeSec([circuit]);
      if (Math.abs(candidateSec - targetSec) <= targetSec * PREFERRED_DEVIATION) return [candidate];
      if (isTooShort ? candidateSec > targetSec : candidateSec < targetSec) {
        overshoots.push(candidate);
      } else {
        circuits = candidate;
        playTimeSec = candidateSec;
      }
    }
  } while (circuits !== circuitsBeforePass);
  return [circuits, ...overshoots];
}
