import type { Exercise, Level } from '../exercise/exercise';
import { clampToRange } from '../limits';
import type { CircuitItem } from '../program/program';
import { DOSING, roundAmount } from './dosing';

/** Returns `item` with the exercise `to` in place of `from`, and an amount that suits `to` at `level`. */
export function swapItem(item: CircuitItem, from: Exercise, to: Exercise, level: Level): CircuitItem {
  const eachSide = to.traits?.oneSided ?? false;
  // The note describes the old exercise.
  const swapped = { ...item, exerciseId: to.id, eachSide, note: '' };
  // Any exercise can be timed, which keeps a circuit's rhythm, but a hold has no reps.
  const mode = item.mode === 'timed' ? 'timed' : to.defaultMode;
  if (mode === item.mode && item.stepPerRound !== 0) return swapped;

  const normalizeAmount = (value: number) => clampToRange(roundAmount(value, mode), DOSING[level][mode]);
  if (item.mode === 'timed') {
    const isSplitBetweenSides = eachSide && !item.eachSide;
    return isSplitBetweenSides
      ? { ...swapped, value: Math.min(item.value, normalizeAmount(item.value / 2)) }
      : swapped;
  }
  // Defaults are comparable efforts: 4 pistol squats correspond to 12 squats.
  const effort = from.defaultMode === 'reps' && item.stepPerRound === 0 ? item.value / from.defaultValue : 1;
  return { ...swapped, mode, value: normalizeAmount(to.defaultValue * effort), stepPerRound: 0 };
}
