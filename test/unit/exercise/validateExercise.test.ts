import { validateExercise } from '@/core/exercise/validateExercise';
import { buildExerciseFields } from '../../support/builders';

test.each([
  ['a name in Spanish only', { name: { en: '', es: 'Silla' } }],
  ['a name of 60 code points', { name: { en: '💪'.repeat(60), es: '' } }],
  ['a description of 1,000 code points', { description: { en: '💪'.repeat(1000), es: '' } }],
  ['30 cues of 500 code points', { cues: Array(30).fill('💪'.repeat(500)) }],
  ['600 s', { defaultMode: 'timed', defaultValue: 600 }],
  ['1 rep', { defaultMode: 'reps', defaultValue: 1 }],
])('accepts %s', (_, fields) => {
  expect(validateExercise(buildExerciseFields(fields))).toEqual([]);
});

test.each([
  ['nameRequired', ['name'], { name: { en: ' ', es: '' } }],
  ['nameLength', ['name', 'es'], { name: { en: 'Wall sit', es: 'a'.repeat(61) } }],
  ['descriptionLength', ['description', 'en'], { description: { en: 'a'.repeat(1001), es: '' } }],
  ['cueCount', ['cues'], { cues: Array(31).fill('Breathe') }],
  ['cueLength', ['cues', 1], { cues: ['Breathe', 'a'.repeat(501)] }],
  ['timed', ['defaultValue'], { defaultMode: 'timed', defaultValue: 4 }],
  ['reps', ['defaultValue'], { defaultMode: 'reps', defaultValue: 201 }],
])('reports %s at %j', (rule, path, fields) => {
  expect(validateExercise(buildExerciseFields(fields))).toMatchObject([{ rule, path }]);
});
