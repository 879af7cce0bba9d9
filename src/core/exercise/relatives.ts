import { LEVELS, type Exercise, type ExercisesById } from './exercise';

/** Returns the transitive easier or harder relatives of `exercise`, nearest first. */
export function listRelatives(
  exercise: Exercise,
  direction: 'easierIds' | 'harderIds',
  exercisesById: ExercisesById,
): Exercise[] {
  // Breadth-first search: a Set iterator also visits the elements added during iteration.
  const visited = new Set([exercise]);
  for (const current of visited) {
    for (const relativeId of current.traits?.[direction] ?? []) {
      const relative = exercisesById.get(relativeId);
      if (relative) visited.add(relative);
    }
  }
  return [...visited].slice(1);
}

function getLevelIndex(exercise: Exercise): number {
  return LEVELS.indexOf(exercise.traits?.level ?? 'intermediate');
}

/** Returns the other exercises with the muscle group and role of `exercise`, nearest level first. */
export function listSimilarExercises(exercise: Exercise, exercisesById: ExercisesById): Exercise[] {
  const role = exercise.traits?.role ?? 'strength';
  const getLevelDistance = (other: Exercise) => Math.abs(getLevelIndex(other) - getLevelIndex(exercise));
  return [...exercisesById.values()]
    .filter((other) => other.id !== exercise.id && other.muscleGroup === exercise.muscleGroup)
    .filter((other) => other.traits?.role === role)
    .sort((first, second) => getLevelDistance(first) - getLevelDistance(second));
}
