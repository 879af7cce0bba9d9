import { LEVELS, type ExercisesById } from '../exercise/exercise';
import { listExerciseIds, type ProgramContent } from '../program/program';
import { DEFAULT_GENERATOR_CHOICES, type GeneratorChoices } from './generatorChoices';
import { measurePlayTimeSec } from './programTarget';

/**
 * Returns choices with the play time of `content` and the level of its hardest catalog exercise.
 * `minutes` is neither rounded nor clamped, or the checks would resize a program of unchanged length.
 */
export function deriveChoices(content: ProgramContent, exercisesById: ExercisesById): GeneratorChoices {
  const usedLevels = listExerciseIds(content.circuits).map((id) => exercisesById.get(id)?.traits?.level);
  return {
    ...DEFAULT_GENERATOR_CHOICES,
    level: LEVELS.findLast((level) => usedLevels.includes(level)) ?? DEFAULT_GENERATOR_CHOICES.level,
    minutes: measurePlayTimeSec(content.circuits) / 60,
  };
}
