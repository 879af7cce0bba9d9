import type { Level, Mode } from '../exercise/exercise';
import type { Range } from '../limits';

export interface Dosing extends Record<Mode, Range> {
  maxRounds: number;
  itemRestSec: Range;
  roundRestSec: Range;
}

/** The bounds that the prompt states and that the checks keep to when they change a value. */
export const DOSING: Record<Level, Dosing> = {
  beginner: {
    maxRounds: 4,
    timed: { min: 15, max: 40 },
    reps: { min: 5, max: 15 },
    itemRestSec: { min: 15, max: 40 },
    roundRestSec: { min: 45, max: 90 },
  },
  intermediate: {
    maxRounds: 5,
    timed: { min: 20, max: 50 },
    reps: { min: 6, max: 20 },
    itemRestSec: { min: 10, max: 30 },
    roundRestSec: { min: 30, max: 90 },
  },
  advanced: {
    maxRounds: 6,
    timed: { min: 20, max: 60 },
    reps: { min: 4, max: 25 },
    itemRestSec: { min: 10, max: 45 },
    roundRestSec: { min: 30, max: 120 },
  },
};

function roundToMultiple(value: number, multiple: number): number {
  return Math.round(value / multiple) * multiple;
}

/** Rounds to a number that a coach would write: fives, or for reps up to 20 an even or small number. */
export function roundAmount(value: number, mode: Mode): number {
  if (mode === 'timed' || value > 20) return roundToMultiple(value, 5);
  return roundToMultiple(value, value > 6 ? 2 : 1);
}
