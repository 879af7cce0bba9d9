import { sumBy } from '../collections';
import { getExercise, type ExercisesById, type MuscleGroup } from '../exercise/exercise';
import { getItemWorkSec } from './duration';
import type { Circuit } from './program';

interface MuscleShare {
  muscleGroup: MuscleGroup;
  percent: number;
}

/** Returns each muscle group's share of the working time, largest first. The percentages total 100. */
export function listMuscleShares(circuits: readonly Circuit[], exercisesById: ExercisesById): MuscleShare[] {
  const workSecByGroup = new Map<MuscleGroup, number>();
  for (const { items, rounds } of circuits) {
    for (const item of items) {
      const { muscleGroup } = getExercise(exercisesById, item.exerciseId);
      workSecByGroup.set(muscleGroup, (workSecByGroup.get(muscleGroup) ?? 0) + getItemWorkSec(item, rounds));
    }
  }

  const totalSec = sumBy([...workSecByGroup.values()], (workSec) => workSec);
  const exactShares = [...workSecByGroup].map(([muscleGroup, workSec]) => ({
    muscleGroup,
    percent: (100 * workSec) / totalSec,
  }));

  // Largest remainder method.
  const roundUpCount = 100 - sumBy(exactShares, (share) => Math.floor(share.percent));
  return exactShares
    .sort((first, second) => (second.percent % 1) - (first.percent % 1))
    .map((share, index) => ({
      ...share,
      percent: Math.floor(share.percent) + (index < roundUpCount ? 1 : 0),
    }))
    .sort((first, second) => second.percent - first.percent);
}
