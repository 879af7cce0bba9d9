import { indexById } from '@/core/collections';
import { listRelatives, listSimilarExercises } from '@/core/exercise/relatives';

function buildExercise(id, traits, muscleGroup = 'push') {
  return { id, muscleGroup, traits: { role: 'strength', easierIds: [], harderIds: [], ...traits } };
}

const exercisesById = indexById([
  buildExercise('knee', { level: 'beginner', harderIds: ['standard'] }),
  buildExercise('diamond', { level: 'advanced', easierIds: ['standard', 'knee'] }),
  buildExercise('standard', { level: 'intermediate', easierIds: ['knee'], harderIds: ['diamond'] }),
  buildExercise('stretch', { level: 'beginner', role: 'stretch' }),
  buildExercise('squat', { level: 'beginner' }, 'legs'),
  { id: 'personal', muscleGroup: 'legs', traits: null },
]);

const listIds = (exercises) => exercises.map(({ id }) => id);

test.each([
  ['follows a progression, nearest first', 'knee', 'harderIds', ['standard', 'diamond']],
  ['lists a relative with two paths once', 'diamond', 'easierIds', ['standard', 'knee']],
  ['finds no relatives of a personal exercise', 'personal', 'easierIds', []],
])('%s', (_, id, direction, expected) => {
  expect(listIds(listRelatives(exercisesById.get(id), direction, exercisesById))).toEqual(expected);
});

test.each([
  ['share the muscle group and role, nearest level first', 'knee', ['standard', 'diamond']],
  ['of a personal exercise are the strength exercises of its group', 'personal', ['squat']],
])('similar exercises %s', (_, id, expected) => {
  expect(listIds(listSimilarExercises(exercisesById.get(id), exercisesById))).toEqual(expected);
});
