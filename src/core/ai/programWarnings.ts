import type { ExercisesById } from '../exercise/exercise';
import { listExerciseIds, type ProgramContent } from '../program/program';
import {
  findConflict,
  isWithinTolerance,
  measurePlayTimeSec,
  type Conflict,
  type ProgramTarget,
} from './programTarget';

export type ProgramWarning =
  /** `differenceSec` is positive if the program is longer than requested. */
  | { kind: 'playTime'; playTimeSec: number; differenceSec: number }
  | { kind: 'conflict'; exerciseId: string; reason: Conflict }
  /** A new or personal exercise has no traits to check. */
  | { kind: 'unchecked'; exerciseId: string };

/** Lists where `content` misses `target`, then what cannot be checked, with one warning an exercise. */
export function listWarnings(
  content: ProgramContent,
  target: ProgramTarget,
  exercisesById: ExercisesById,
): ProgramWarning[] {
  const warnings: ProgramWarning[] = [];
  const uncheckedWarnings: ProgramWarning[] = [];
  const targetSec = target.minutes * 60;
  const playTimeSec = measurePlayTimeSec(content.circuits);
  if (!isWithinTolerance(playTimeSec, targetSec)) {
    warnings.push({ kind: 'playTime', playTimeSec, differenceSec: playTimeSec - targetSec });
  }

  for (const exerciseId of listExerciseIds(content.circuits)) {
    const exercise = exercisesById.get(exerciseId);
    if (!exercise?.traits) {
      uncheckedWarnings.push({ kind: 'unchecked', exerciseId });
      continue;
    }
    const reason = findConflict(exercise, target);
    if (reason) warnings.push({ kind: 'conflict', exerciseId, reason });
  }
  return [...warnings, ...uncheckedWarnings];
}
