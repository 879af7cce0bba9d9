/** An inclusive numeric range. */
export interface Range {
  min: number;
  max: number;
}

/** Text lengths count code points. */
export const LIMITS = {
  programNameLength: { min: 1, max: 60 },
  programNotesLength: { min: 0, max: 10_000 },
  circuitCount: { min: 1, max: 100 },
  itemCount: { min: 1, max: 1_000 },
  circuitNameLength: { min: 0, max: 60 },
  itemNoteLength: { min: 0, max: 200 },
  rounds: { min: 1, max: 20 },
  restSec: { min: 0, max: 600 },
  timed: { min: 5, max: 600 },
  reps: { min: 1, max: 200 },
  exerciseNameLength: { min: 1, max: 60 },
  descriptionLength: { min: 0, max: 1_000 },
  cueCount: { min: 0, max: 30 },
  cueLength: { min: 0, max: 500 },
  aiTextLength: { min: 0, max: 4_000 },
} as const satisfies Record<string, Range>;

export function isInRange(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function clampToRange(value: number, { min, max }: Range): number {
  return clamp(value, min, max);
}
