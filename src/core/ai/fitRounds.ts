import type { Circuit } from '../program/program';
import type { Dosing } from './dosing';
import { isWithinTolerance, measurePlayTimeSec } from './programTarget';
import { canAddRound } from './scaleCircuit';

export interface FitContext {
  targetSec: number;
  dosing: Dosing;
  mainIndexes: ReadonlySet<number>;
}

/**
 * Adds or removes one round at a time, round-robin so that the circuits keep their balance.
 * Only main circuits gain rounds. If one round steps over the tolerance, returns a candidate on each side of it.
 */
export function listRoundCandidates(original: Circuit[], context: FitContext): Circuit[][] {
  const { targetSec, dosing, mainIndexes } = context;
  const shortest = original.map((circuit) => ({ ...circuit, rounds: 1 }));
  if (measurePlayTimeSec(shortest) >= targetSec) return [shortest];

  const circuits = [...original];
  let playTimeSec = measurePlayTimeSec(circuits);
  const direction = Math.sign(targetSec - playTimeSec);
  let overshoots: Circuit[][];
  let hasChanged: boolean;
  do {
    overshoots = [];
    hasChanged = false;
    for (const [index, circuit] of circuits.entries()) {
      const canChange =
        direction < 0 ? circuit.rounds > 1 : mainIndexes.has(index) && canAddRound(circuit, dosing);
      if (!canChange) continue;
      const changed = { ...circuit, rounds: circuit.rounds + direction };
      const candidate = circuits.map((other, otherIndex) => (otherIndex === index ? changed : other));
      const candidateSec = playTimeSec + measurePlayTimeSec([changed]) - measurePlayTimeSec([circuit]);
      if (isWithinTolerance(candidateSec, targetSec)) return [candidate];
      if (Math.sign(targetSec - candidateSec) === direction) {
        circuits[index] = changed;
        playTimeSec = candidateSec;
        hasChanged = true;
      } else {
        overshoots.push(candidate);
      }
    }
  } while (hasChanged);
  return [circuits, ...overshoots];
}
