import { indexById } from '../collections';
import type { Exercise } from '../exercise/exercise';
import type { ProgramContent } from '../program/program';
import { checkExercises } from './checkExercises';
import { fitPlayTime } from './fitPlayTime';
import type { ProgramChange } from './programChange';
import type { ProgramTarget } from './programTarget';
import { listTimingChanges } from './timingChanges';

/** Adapts valid `content` to `target`. Swaps come first because they change the play time. */
export function checkProgram(
  content: ProgramContent,
  target: ProgramTarget,
  exercises: readonly Exercise[],
): { checked: ProgramContent; changes: ProgramChange[] } {
  const catalog = indexById(exercises.filter((exercise) => exercise.traits !== null));
  const swapped = checkExercises(content.circuits, target, catalog);
  const circuits = fitPlayTime(swapped.circuits, target, catalog);
  return {
    checked: { ...content, circuits },
    changes: [...swapped.changes, ...listTimingChanges(swapped.circuits, circuits)],
  };
}
