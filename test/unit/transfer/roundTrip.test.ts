import fc from 'fast-check';
import { indexById } from '@/core/collections';
import { createPersonalExercise, MUSCLE_GROUPS } from '@/core/exercise/exercise';
import { validateExercise } from '@/core/exercise/validateExercise';
import { validateProgram } from '@/core/program/validateProgram';
import { exportProgram } from '@/core/transfer/exportProgram';
import { input } from '@/i18n/en/input';
import { createProgramArbitrary } from '../../support/arbitraries';
import {
  buildCircuit,
  buildClip,
  buildExerciseFields,
  buildItem,
  buildProgram,
  SPECIAL_CHARACTER_TEXT,
} from '../../support/builders';
import { BUILT_INS, importText } from './support';

function createExerciseArbitrary(id) {
  const text = fc.string({ unit: 'grapheme' });
  return fc.record({
    id: fc.constant(id),
    fields: fc.record({
      name: fc.record({ en: fc.string().map((prefix) => (prefix + id).trim()), es: fc.constantFrom('', id) }),
      muscleGroup: fc.constantFrom(...MUSCLE_GROUPS),
      defaultMode: fc.constantFrom('timed', 'reps'),
      defaultValue: fc.integer({ min: 5, max: 200 }),
      description: fc.record({ en: text, es: text }),
      cues: fc.array(text),
    }),
    clip: fc.constantFrom(null, buildClip(), buildClip({ airborne: [[0.5, 1]] })),
  });
}

const programArbitrary = fc.record({
  content: createProgramArbitrary(['plank', 'squat', 'first', 'second']),
  newExercises: fc.tuple(createExerciseArbitrary('first'), createExerciseArbitrary('second')),
});

function exportText({ content, newExercises }) {
  const exercises = newExercises.map(({ id, fields }) => createPersonalExercise(id, fields));
  const clips = new Map(newExercises.filter(({ clip }) => clip).map(({ id, clip }) => [id, clip]));
  return exportProgram(content, indexById([...BUILT_INS, ...exercises]), clips, 'es').value;
}

/** Replaces each personal exercise id with the exercise's data, so that programs compare without ids. */
function inlineExercises({ content, newExercises }) {
  const dataById = new Map(newExercises.map(({ id, ...data }) => [id, data]));
  const inlineItem = ({ exerciseId, ...item }) => ({
    ...item,
    exercise: dataById.get(exerciseId) ?? exerciseId,
  });
  return {
    ...content,
    circuits: content.circuits.map((circuit) => ({ ...circuit, items: circuit.items.map(inlineItem) })),
  };
}

function expectValidProgram({ content, newExercises }) {
  const knownIds = [...BUILT_INS, ...newExercises].map(({ id }) => id);
  const usedIds = content.circuits.flatMap(({ items }) => items.map((item) => item.exerciseId));
  expect(validateProgram(content)).toEqual([]);
  expect(newExercises.flatMap(({ fields }) => validateExercise(fields))).toEqual([]);
  expect(knownIds).toEqual(expect.arrayContaining(usedIds));
}

function expectDisplayableError(error) {
  if (error.code === 'invalid') {
    expect(error.issue).toMatchObject({ rule: expect.any(String), path: expect.any(Array) });
    return;
  }
  const placeholders = [...input.errors[error.code].matchAll(/{{(\w+)}}/g)].map(([, name]) => name);
  expect(Object.keys(error)).toEqual(expect.arrayContaining(placeholders));
}

test('any valid program is equal after export and import, except for ids', () => {
  fc.assert(
    fc.property(programArbitrary, (program) => {
      expect(inlineExercises(importText(exportText(program)).value)).toEqual(inlineExercises(program));
    }),
  );
});

test('any export reads the same inside a chat message', () => {
  fc.assert(
    fc.property(programArbitrary.map(exportText), (text) => {
      expect(importText("Here's {my} plan:\r\n```json\r\n" + text + '```\r\nEnjoy!')).toEqual(
        importText(text),
      );
    }),
  );
});

test('any damaged export imports as a valid program or is rejected with a cause', () => {
  const editArbitrary = fc.record({
    offset: fc.noBias(fc.nat()),
    deleteCount: fc.oneof(fc.nat(2), fc.nat(200)),
    insertion: fc.oneof(fc.constantFrom('', '0', '-', 'null', '...', '“', ...'{}[]",:\\'), fc.string()),
  });
  fc.assert(
    fc.property(
      programArbitrary.map(exportText),
      fc.array(editArbitrary, { minLength: 20 }),
      (text, edits) => {
        for (const { offset, deleteCount, insertion } of edits) {
          const index = offset % text.length;
          const result = importText(text.slice(0, index) + insertion + text.slice(index + deleteCount));
          if (result.ok) expectValidProgram(result.value);
          else expectDisplayableError(result.error);
        }
      },
    ),
  );
});

test('special characters survive a round trip in every text field', () => {
  const text = SPECIAL_CHARACTER_TEXT;
  const circuit = buildCircuit({
    name: text,
    items: [buildItem({ exerciseId: 'first', restAfterSec: 0, note: text })],
  });
  const fields = buildExerciseFields({
    name: { en: text, es: text },
    description: { en: text, es: text },
    cues: [text],
  });
  const program = {
    content: buildProgram({ name: text, notes: text, circuits: [circuit] }),
    newExercises: [{ id: 'first', fields, clip: null }],
  };
  expect(inlineExercises(importText(exportText(program)).value)).toEqual(inlineExercises(program));
});
