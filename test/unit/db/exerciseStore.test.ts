import { createPersonalExercise } from '@/core/exercise/exercise';
import { buildAnimationDraft, buildExerciseFields, SPECIAL_CHARACTER_TEXT } from '../../support/builders';
import { dumpTables, findExercise, openTestStores, PLANK, PUSH_UP } from '../../support/stores';
import { buildNamedProgram, savePrograms } from './support';

const EXERCISE_ID = 'personal';
const FIELDS = buildExerciseFields({ cues: [SPECIAL_CHARACTER_TEXT] });

jest.useFakeTimers();

let stores;
beforeEach(async () => {
  stores = await openTestStores();
  await stores.exercises.saveExercise(EXERCISE_ID, FIELDS);
});

describe('a personal exercise', () => {
  test('loads back equal', async () => {
    expect(await findExercise(stores, EXERCISE_ID)).toMatchObject(
      createPersonalExercise(EXERCISE_ID, FIELDS),
    );
  });

  test.each(['Día 💪', 'a "quote" and a \\', 'two\nlines', '{"en":1}', 'null'])(
    'keeps the cue %j as text',
    async (cue) => {
      await stores.exercises.saveExercise(EXERCISE_ID, { ...FIELDS, cues: [cue] });
      expect((await findExercise(stores, EXERCISE_ID)).cues.en).toEqual([cue]);
    },
  );

  test('keeps its animation when edited', async () => {
    await stores.animations.keepAnimation(EXERCISE_ID, buildAnimationDraft());
    const [animation] = await stores.animations.listVersions(EXERCISE_ID);
    await stores.exercises.saveExercise(EXERCISE_ID, { ...FIELDS, defaultValue: 45 });
    expect(await findExercise(stores, EXERCISE_ID)).toMatchObject({
      defaultValue: 45,
      animationId: animation.id,
    });
  });

  test('is deleted with its animations', async () => {
    await stores.animations.keepAnimation(EXERCISE_ID, buildAnimationDraft());
    await stores.exercises.deleteExercise(EXERCISE_ID);
    expect(await findExercise(stores, EXERCISE_ID)).toBeUndefined();
    expect(await stores.animations.listVersions(EXERCISE_ID)).toEqual([]);
  });
});

describe('an exercise in use', () => {
  const buildUsingProgram = (name) => buildNamedProgram(name, [EXERCISE_ID, EXERCISE_ID]);

  test.each([
    ['a saved program', (content) => stores.programs.saveProgram('legs', content)],
    ['a draft', (content) => stores.drafts.saveDraft('legs', content)],
  ])('by %s cannot be deleted', async (_, saveContent) => {
    await saveContent(buildUsingProgram('Legs'));
    await expect(stores.exercises.deleteExercise(EXERCISE_ID)).rejects.toThrow();
    expect(await findExercise(stores, EXERCISE_ID)).toBeDefined();
  });

  test('names each program and draft that uses it once', async () => {
    await savePrograms(stores, [
      buildUsingProgram('Legs'),
      buildUsingProgram('Arms'),
      buildNamedProgram('Core'),
    ]);
    await stores.drafts.saveDraft('Legs', buildUsingProgram('Legs, edited'));
    await stores.drafts.saveDraft('new', buildUsingProgram('Unsaved'));
    expect(await stores.exercises.listReferencingProgramNames(EXERCISE_ID)).toEqual([
      'Arms',
      'Legs',
      'Unsaved',
    ]);
  });
});

test.each([
  ['saving', () => stores.exercises.saveExercise(PLANK.id, FIELDS)],
  ['deleting', () => stores.exercises.deleteExercise(PLANK.id)],
  ['keeping an animation for', () => stores.animations.keepAnimation(PLANK.id, buildAnimationDraft())],
])('%s a built-in exercise changes nothing', async (_, runOperation) => {
  const tablesBefore = await dumpTables(stores.connection);
  await Promise.allSettled([runOperation()]);
  expect(await dumpTables(stores.connection)).toEqual(tablesBefore);
});

describe('recently used exercises', () => {
  test('start with those of the latest program, in its order, without repeats', async () => {
    await savePrograms(stores, [
      buildNamedProgram('Older', [PLANK.id, PUSH_UP.id]),
      buildNamedProgram('Newer', [EXERCISE_ID, PUSH_UP.id]),
    ]);
    expect(await stores.exercises.listRecentExerciseIds()).toEqual([EXERCISE_ID, PUSH_UP.id, PLANK.id]);
  });

  test('come from the last five programs only', async () => {
    const newerPrograms = [...'ABCDE'].map((name) => buildNamedProgram(name));
    await savePrograms(stores, [buildNamedProgram('Oldest', [EXERCISE_ID]), ...newerPrograms]);
    expect(await stores.exercises.listRecentExerciseIds()).toEqual([PLANK.id]);
  });
});
