import { LEVELS, type ExercisesById } from '../exercise/exercise';
import { clampToRange } from '../limits';
import type { ProgramContent } from '../program/program';
import { DEFAULT_GENERATOR_CHOICES, MINUTES_RANGE, type GeneratorChoices } from './generatorChoices';
import { measurePlayTimeSec } from './programTarget';

/** Returns valid choices with the play time of `content` and the level of its hardest catalog exercise. */
export function deriveChoices(content: ProgramContent, exercisesById: ExercisesById): GeneratorChoices {
  const items = content.circuits.flatMap((circuit) => circuit.items);
  const usedLevels = new Set(items.map((item) => exercisesById.get(item.exerciseId)?.traits?.level));
  return {
    ...DEFAULT_GENERATOR_CHOICES,
    level: LEVELS.filter((level) => usedLevels.has(level)).at(-1) ?? DEFAULT_GENERATOR_CHOICES.level,
    minutes: clampToRange(Math.round(measurePlayTimeSec(content.circuits) / 60), MINUTES_RANGE),
  };
}
