import { RESTRICTIONS } from '@/core/ai/generatorChoices';
import { findConflict } from '@/core/ai/programTarget';
import { LEVELS } from '@/core/exercise/exercise';
import { BUNDLED_CATALOG } from '@/data/bundledCatalog';

const cases = LEVELS.flatMap((level) => RESTRICTIONS.map((restriction) => [level, restriction]));

describe.each(cases)('the catalog at level %s with %s', (level, restriction) => {
  const target = { minutes: 20, level, restrictions: [restriction] };
  const allowedExercises = BUNDLED_CATALOG.loadExercises().filter(
    (exercise) => findConflict(exercise, target) === null,
  );

  function listByRole(role) {
    return allowedExercises.filter(({ traits }) => traits.role === role);
  }

  it.each([
    [3, 'warmup'],
    [8, 'strength'],
    [3, 'cardio'],
    [3, 'stretch'],
  ])('leaves at least %i %s exercises', (minimumCount, role) => {
    expect(listByRole(role).length).toBeGreaterThanOrEqual(minimumCount);
  });

  it('leaves strength exercises for push, pull, legs and core', () => {
    const muscleGroups = listByRole('strength').map(({ muscleGroup }) => muscleGroup);
    expect(muscleGroups).toEqual(expect.arrayContaining(['push', 'pull', 'legs', 'core']));
  });

  it('leaves a strength exercise of that level', () => {
    expect(listByRole('strength').map(({ traits }) => traits.level)).toContain(level);
  });
});
