import type { Exercise, Level, Mode } from '../exercise/exercise';
import { clampToRange } from '../limits';
import type { CircuitItem } from '../program/program';
import { DOSING, roundAmount } from './dosing';
import { getPeakValue, setPeakValue } from './scaleCircuit';

interface Swap {
  from: Exercise;
  to: Exercise;
  rounds: number;
  level: Level;
}

function normalizeAmount(value: number, mode: Mode, level: Level): number {
  return clampToRange(roundAmount(value, mode), DOSING[level][mode]);
}

/** Returns `item` with the exercise `to` and, unlike the user's own swap, an amount that suits `to`. */
export function swapItem(item: CircuitItem, { from, to, rounds, level }: Swap): CircuitItem {
  const eachSide = to.traits?.oneSided ?? false;
  // The note describes the old exercise.
  const swapped = { ...item, exerciseId: to.id, eachSide, note: '' };
  const peakValue = getPeakValue(item, rounds);

  // Any exercise can be timed, which keeps the intervals of a circuit even.
  if (item.mode === 'timed') {
    if (!eachSide || item.eachSide) return swapped;
    return setPeakValue(swapped, rounds, Math.min(peakValue, normalizeAmount(peakValue / 2, 'timed', level)));
  }
  if (to.defaultMode === 'timed')
    return { ...swapped, mode: 'timed', value: to.defaultValue, stepPerRound: 0 };

  // Default amounts are comparable efforts: 4 pistol squats correspond to 12 squats.
  const effort = from.defaultMode === 'reps' ? peakValue / from.defaultValue : 1;
  return setPeakValue(swapped, rounds, normalizeAmount(to.defaultValue * effort, 'reps', level));
}
