import { createPersonalExercise } from '@/core/exercise/exercise';
import { createFormValues, toExerciseFields, toFormValues } from '@/core/exercise/exerciseForm';
import { validateExercise } from '@/core/exercise/validateExercise';
import { LANGUAGES } from '@/core/text/language';
import { buildExerciseFields } from '../../support/builders';

function editExercise(originalFields, language, changes) {
  const exercise = createPersonalExercise('personal', buildExerciseFields(originalFields));
  return toExerciseFields({ ...toFormValues(exercise, language), ...changes }, language, exercise);
}

test('a new exercise needs only a name', () => {
  expect(validateExercise(toExerciseFields(createFormValues('Wall sit'), 'en'))).toEqual([]);
});

test('a new name is trimmed and stored in the interface language', () => {
  expect(toExerciseFields(createFormValues(' Silla '), 'es').name).toEqual({ en: '', es: 'Silla' });
});

test.each(LANGUAGES)('saving an unchanged form in %s changes nothing', (language) => {
  expect(editExercise({}, language, {})).toEqual(buildExerciseFields());
});

test('editing one translation keeps the other', () => {
  const fields = editExercise({ name: { en: 'Wall sit', es: 'Silla' } }, 'es', { name: 'Pared' });
  expect(fields.name).toEqual({ en: 'Wall sit', es: 'Pared' });
});

test('editing a name that is shown as a fallback replaces it', () => {
  const fields = editExercise({ name: { en: 'Wall sit', es: '' } }, 'es', { name: 'Wall hold' });
  expect(fields.name).toEqual({ en: 'Wall hold', es: '' });
});

test('300 s does not become 300 reps', () => {
  const fields = editExercise({ defaultMode: 'timed', defaultValue: 300 }, 'en', { defaultMode: 'reps' });
  expect(fields).toMatchObject({ defaultMode: 'reps', defaultValue: 10 });
});

test('each non-blank line is a cue', () => {
  const fields = editExercise({}, 'en', { cuesText: ' Back flat \r\n\n \nBreathe\n' });
  expect(fields.cues).toEqual(['Back flat', 'Breathe']);
});
