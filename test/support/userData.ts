import { DEFAULT_GENERATOR_CHOICES } from '@/core/ai/generatorChoices';
import {
  buildAnimationDraft,
  buildCircuit,
  buildClip,
  buildExerciseFields,
  buildItem,
  buildProgram,
  buildSessionLog,
  SPECIAL_CHARACTER_TEXT,
} from './builders';
import { FIRST_PAGE, listProgramSummaries, PLANK, PUSH_UP } from './stores';

export const SAVED_PROGRAM_ID = 'saved-program';
export const USED_EXERCISE_ID = 'used-exercise';
export const UNUSED_EXERCISE_ID = 'unused-exercise';

const SAVED_PROGRAM = buildProgram({
  name: SPECIAL_CHARACTER_TEXT,
  notes: 'Lunes y miércoles 💪\nAfter work',
  circuits: [
    buildCircuit({
      name: 'Warm-up',
      restAfterCircuitSec: 90,
      items: [buildItem({ exerciseId: USED_EXERCISE_ID, eachSide: true, note: 'One leg' })],
    }),
    buildCircuit({
      rounds: 5,
      items: [
        buildItem({ exerciseId: PUSH_UP.id, mode: 'reps', value: 10, stepPerRound: -2 }),
        buildItem({ exerciseId: PLANK.id }),
      ],
    }),
  ],
});

/** Builds a program that brings one new personal exercise, as an import or an AI reply does. */
export function buildNewProgram(origin, name, clip = null) {
  const exerciseId = `${name} exercise`;
  return {
    origin,
    content: buildProgram({ name, circuits: [buildCircuit({ items: [buildItem({ exerciseId })] })] }),
    newExercises: [
      { id: exerciseId, fields: buildExerciseFields({ name: { en: exerciseId, es: '' } }), clip },
    ],
  };
}

async function writeExercises({ exercises, animations }) {
  await exercises.saveExercise(UNUSED_EXERCISE_ID, buildExerciseFields({ name: { en: '', es: 'Ángel' } }));
  await animations.keepAnimation(UNUSED_EXERCISE_ID, buildAnimationDraft({ origin: 'pasted' }));

  await exercises.saveExercise(USED_EXERCISE_ID, buildExerciseFields());
  for (const durationSec of [1, 2, 3, 4, 5, 6]) {
    const draft = buildAnimationDraft({ data: buildClip({ durationSec }), feedback: 'Slower' });
    await animations.keepAnimation(USED_EXERCISE_ID, draft);
  }
  await animations.restoreVersion((await animations.listVersions(USED_EXERCISE_ID))[1]);
}

async function writePrograms({ programs, drafts, sessionLogs }) {
  await programs.saveProgram(SAVED_PROGRAM_ID, SAVED_PROGRAM);
  await programs.createProgram(buildNewProgram('ai', 'Generated'));
  await programs.createProgram(buildNewProgram('imported', 'Shared', buildClip({ airborne: [[0.5, 1]] })));

  await drafts.saveDraft(SAVED_PROGRAM_ID, { ...SAVED_PROGRAM, notes: 'Not saved yet' });
  await drafts.saveDraft('new-program', buildProgram({ name: '', circuits: [buildCircuit({ items: [] })] }));

  await sessionLogs.saveLog(buildSessionLog({ programId: SAVED_PROGRAM_ID }));
  await sessionLogs.saveLog(
    buildSessionLog({
      id: 'log-2',
      programId: 'deleted-program',
      startedAt: '2027-01-04T08:05:00.000Z',
      status: 'abandoned',
    }),
  );
}

/** Stores every kind of user data, with every optional field set at least once. */
export async function writeUserData(stores) {
  await writeExercises(stores);
  await writePrograms(stores);
  await stores.settings.updateSettings({
    language: 'es',
    soundOn: false,
    defaultRestSec: 45,
    disclaimerSeen: true,
    aiProvider: 'google',
    aiModels: { google: 'custom-model' },
    generatorChoices: { ...DEFAULT_GENERATOR_CHOICES, goal: 'Stronger legs', restrictions: ['noJumps'] },
  });
}

/** Reads all user data through the stores, in an order that does not depend on the schema. */
export async function readUserData(stores) {
  const sortBy = (rows, key) => rows.sort((first, second) => first[key].localeCompare(second[key], 'en'));
  const summaries = await listProgramSummaries(stores);
  const library = sortBy(await stores.exercises.listExercises(), 'id');
  const exercises = library.filter(({ source }) => source === 'user');
  return {
    settings: await stores.settings.getSettings(),
    summaries,
    programs: await Promise.all(summaries.map(({ id }) => stores.programs.findProgram(id))),
    drafts: sortBy(await stores.drafts.listDrafts(), 'programId'),
    exercises,
    animations: await Promise.all(exercises.map(({ id }) => stores.animations.listVersions(id))),
    history: await stores.sessionLogs.listHistory(FIRST_PAGE),
  };
}
