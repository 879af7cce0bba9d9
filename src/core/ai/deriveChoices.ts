import { LEVELS, type ExercisesById } from '../exercise/exercise';
import { clampToRange } from '../limits';
import { listExerciseIds, type ProgramContent } from '../program/program';
import { DEFAULT_GENERATOR_CHOICES, MINUTES_RANGE, type GeneratorChoices } from './generatorChoices';
import { measurePlayTimeSec } from './programTarget';

/** Returns valid choices with the play time of `content` and the level of its hardest catalog exercise. */
export function deriveChoices(content: ProgramContent, exercisesById: ExercisesById): GeneratorChoices {
  const usedLevels = listExerciseIds(content.circuits).map((id) => exercisesById.get(id)?.traits?.level);
  return {
    ...DEFAULT_GENERATOR_CHOICES,
    level: LEVELS.findLast((level) => usedLevels.includes(level)) ?? DEFAULT_GENERATOR_CHOICES.level,
    minutes: clampToRange(Math.round(measurePlayTimeSec(content.circuits) / 60), MINUTES_RANGE),
  };
}
