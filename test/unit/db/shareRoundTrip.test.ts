import fc from 'fast-check';
import { indexById } from '@/core/collections';
import { listExerciseIds } from '@/core/program/program';
import { LANGUAGES } from '@/core/text/language';
import { exportProgram } from '@/core/transfer/exportProgram';
import { createProgramArbitrary } from '../../support/arbitraries';
import { dumpTables, openTestStores, PLANK } from '../../support/stores';
import {
  SAVED_PROGRAM_ID,
  UNUSED_EXERCISE_ID,
  USED_EXERCISE_ID,
  writeUserData,
} from '../../support/userData';
import { importText } from '../transfer/support';

let sourceStores;
beforeEach(async () => {
  sourceStores = await openTestStores();
  await writeUserData(sourceStores);
});

async function loadProgram({ programs, exercises, animations }, id) {
  const program = await programs.findProgram(id);
  const exercisesById = indexById(await exercises.listExercises());
  const clips = await animations.getCurrentClipsByExerciseId(listExerciseIds(program.circuits));
  return { program, exercisesById, clips };
}

/** Loads a program with its exercises and clips inlined, and without ids, origin or times. */
async function loadComparableProgram(stores, programId) {
  const { program, exercisesById, clips } = await loadProgram(stores, programId);
  function inlineExercise({ exerciseId, ...item }) {
    const { id, animationId, createdAt, updatedAt, ...exercise } = exercisesById.get(exerciseId);
    return { ...item, exercise, clip: clips.get(exerciseId) };
  }
  const circuits = program.circuits.map((circuit) => ({
    ...circuit,
    items: circuit.items.map(inlineExercise),
  }));
  return { name: program.name, notes: program.notes, circuits };
}

/** Exports the saved program and imports it into `targetStores`. Resolves with the new id. */
async function transferProgram(targetStores, exportLanguage = 'en') {
  const { program, exercisesById, clips } = await loadProgram(sourceStores, SAVED_PROGRAM_ID);
  const text = exportProgram(program, exercisesById, clips, exportLanguage).value;
  const { content, newExercises } = importText(text, {
    exercises: await targetStores.exercises.listExercises(),
  }).value;
  return targetStores.programs.createProgram({ origin: 'imported', content, newExercises });
}

test('any program imported into an empty database is equal, except for ids, origin and times', async () => {
  const programArbitrary = createProgramArbitrary([PLANK.id, USED_EXERCISE_ID, UNUSED_EXERCISE_ID]);
  await fc.assert(
    fc.asyncProperty(programArbitrary, fc.constantFrom(...LANGUAGES), async (content, language) => {
      await sourceStores.programs.saveProgram(SAVED_PROGRAM_ID, content);
      const targetStores = await openTestStores();
      const imported = await loadComparableProgram(
        targetStores,
        await transferProgram(targetStores, language),
      );
      expect(imported).toEqual(await loadComparableProgram(sourceStores, SAVED_PROGRAM_ID));
    }),
    { numRuns: 30 },
  );
});

describe('importing a program into the database that it came from', () => {
  test('suffixes the names of the program and of its personal exercise', async () => {
    const original = await loadComparableProgram(sourceStores, SAVED_PROGRAM_ID);
    const copy = await loadComparableProgram(sourceStores, await transferProgram(sourceStores));
    expect(copy.name).toBe(`${original.name} (2)`);
    expect(copy.circuits[0].items[0].exercise.name.en).toBe('Wall sit (2)');
  });

  test('changes no existing row', async () => {
    const tablesBefore = await dumpTables(sourceStores.connection);
    await transferProgram(sourceStores);
    const tablesAfter = await dumpTables(sourceStores.connection);
    for (const [tableName, rows] of Object.entries(tablesBefore)) {
      expect(tablesAfter[tableName]).toEqual(expect.arrayContaining(rows));
    }
  });
});
