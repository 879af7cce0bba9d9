import { indexById } from '@/core/collections';
import { LEVELS, MUSCLE_GROUPS } from '@/core/exercise/exercise';
import { listRelatives } from '@/core/exercise/relatives';
import { LANGUAGES } from '@/core/text/language';
import { BUNDLED_CATALOG } from '@/data/bundledCatalog';

const MAX_NAME_LENGTH = 28;

const exercises = BUNDLED_CATALOG.loadExercises();
const exercisesById = indexById(exercises);

function listNamesWhere(predicate) {
  return exercises.filter(predicate).map(({ name }) => name.en);
}

function getLevelIndex(exerciseId) {
  return LEVELS.indexOf(exercisesById.get(exerciseId).traits.level);
}

describe('catalog size', () => {
  it('has at least 60 exercises', () => {
    expect(exercises.length).toBeGreaterThanOrEqual(60);
  });

  it.each(MUSCLE_GROUPS)('has at least five strength or cardio exercises for %s', (expectedGroup) => {
    const names = listNamesWhere(
      ({ muscleGroup, traits }) =>
        muscleGroup === expectedGroup && ['strength', 'cardio'].includes(traits.role),
    );
    expect(names.length).toBeGreaterThanOrEqual(5);
  });

  it('has at least eight cardio exercises', () => {
    expect(listNamesWhere(({ traits }) => traits.role === 'cardio').length).toBeGreaterThanOrEqual(8);
  });

  it('has at least ten warm-ups and stretches', () => {
    const names = listNamesWhere(({ traits }) => ['warmup', 'stretch'].includes(traits.role));
    expect(names.length).toBeGreaterThanOrEqual(10);
  });

  it('uses each exercise id and animation id once', () => {
    const ids = exercises.flatMap(({ id, animationId }) => [id, animationId]);
    expect(new Set(ids).size).toBe(ids.length);
  });
});

describe.each(LANGUAGES)('catalog texts in %s', (language) => {
  it.each(['name', 'aliases', 'description', 'cues'])('fill %s', (field) => {
    expect(listNamesWhere((exercise) => exercise[field][language].length === 0)).toEqual([]);
  });

  it('have names that are short enough for a list row', () => {
    expect(listNamesWhere(({ name }) => name[language].length > MAX_NAME_LENGTH)).toEqual([]);
  });
});

describe('catalog relatives', () => {
  it('exist', () => {
    const names = listNamesWhere(({ traits }) =>
      [...traits.easierIds, ...traits.harderIds].some((id) => !exercisesById.has(id)),
    );
    expect(names).toEqual([]);
  });

  it.each([
    ['easierIds', 'harderIds'],
    ['harderIds', 'easierIds'],
  ])('in %s link back through %s', (direction, inverseDirection) => {
    const names = listNamesWhere(({ id, traits }) =>
      traits[direction].some(
        (relativeId) => !exercisesById.get(relativeId).traits[inverseDirection].includes(id),
      ),
    );
    expect(names).toEqual([]);
  });

  it('never have a higher level when they are easier', () => {
    const names = listNamesWhere(({ id, traits }) =>
      traits.easierIds.some((easierId) => getLevelIndex(easierId) > getLevelIndex(id)),
    );
    expect(names).toEqual([]);
  });

  it('form no cycle', () => {
    const names = listNamesWhere((exercise) =>
      [exercise, ...listRelatives(exercise, 'easierIds', exercisesById)].some(({ traits }) =>
        traits.easierIds.includes(exercise.id),
      ),
    );
    expect(names).toEqual([]);
  });

  it('include an easier exercise without jumps for each jump', () => {
    const names = listNamesWhere(
      ({ traits }) => traits.jumps && traits.easierIds.every((id) => exercisesById.get(id).traits.jumps),
    );
    expect(names).toEqual([]);
  });

  it.each(['Knee push-up', 'Squat', 'Reverse lunge', 'Glute bridge', 'Knee plank', 'Crunch'])(
    'lead from %s through every level',
    (englishName) => {
      const first = exercises.find(({ name }) => name.en === englishName);
      const progression = [first, ...listRelatives(first, 'harderIds', exercisesById)];
      expect(new Set(progression.map(({ traits }) => traits.level))).toEqual(new Set(LEVELS));
    },
  );
});
