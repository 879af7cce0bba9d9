import {
  buildCircuit,
  buildClip,
  buildExerciseFields,
  buildItem,
  buildProgram,
  buildTrack,
} from '../../support/builders';
import {
  buildFile,
  buildFileCircuit,
  buildFileItem,
  buildPersonalExercise,
  BUILT_INS,
  importFile,
  importText,
} from './support';

const ITEM_PATH = ['circuits', 0, 'items', 0];

function importItem(overrides, options = {}) {
  return importFile({ items: [buildFileItem(overrides)] }, options);
}

function importEntries(entries, options = {}) {
  const exercises = entries.map((entry, index) => ({ id: `entry-${index}`, ...buildExerciseFields(entry) }));
  return importFile(
    { exercises, items: exercises.map(({ id }) => buildFileItem({ exerciseId: id })) },
    options,
  );
}

function listExerciseIds(result) {
  return result.value.content.circuits[0].items.map((item) => item.exerciseId);
}

describe('structure', () => {
  const plank = buildItem({ exerciseId: 'plank' });
  const content = buildProgram({ circuits: [buildCircuit({ rounds: 2, items: [plank, plank] })] });

  test.each([
    ['absent optional fields', {}],
    ['null optional fields', { exerciseId: null, eachSide: null, stepPerRound: null, note: null }],
    ['unknown keys', { tempo: '3-1-1' }],
    ['integers as strings', { value: '20', restAfterSec: ' 10 ' }],
    ['enum values in another case', { mode: 'TIMED' }],
  ])('accepts %s', (_, overrides) => {
    const result = importFile({ items: [buildFileItem(overrides), buildFileItem()] });
    expect(result.value).toEqual({ content, newExercises: [], renamedExercises: [] });
  });

  test('accepts a program wrapped in a one-element array', () => {
    const file = buildFile({ items: [buildFileItem(), buildFileItem()] });
    expect(importText(`Result: ${JSON.stringify([file])}`).value.content).toEqual(content);
  });

  test('stores item rest 0 for a circuit of one item, as the editor does', () => {
    expect(importItem({ restAfterSec: 10 }).value.content.circuits[0].items[0].restAfterSec).toBe(0);
  });

  test.each([
    ['restAfterSec', undefined, 'missingField'],
    ['value', null, 'missingField'],
    ['mode', undefined, 'missingField'],
    ['exerciseName', ' ', 'missingField'],
    ['restAfterSec', '', 'expectedNumber'],
    ['value', '0x10', 'expectedNumber'],
    ['value', '30 s', 'expectedNumber'],
    ['value', 20.5, 'expectedInteger'],
    ['value', '1.000', 'expectedNumber'],
    ['stepPerRound', 1e300, 'expectedInteger'],
    ['note', 5, 'expectedText'],
    ['eachSide', 'maybe', 'expectedBoolean'],
    ['mode', 'amrap', 'unknownOption'],
  ])('rejects %s = %j as %s', (field, value, code) => {
    expect(importItem({ [field]: value }).error).toMatchObject({ code, field, path: [...ITEM_PATH, field] });
  });

  test.each([
    [{ workouts: [] }, { code: 'notProgram' }],
    [buildFile({ format: 'routine' }), { code: 'notProgram' }],
    [buildFile({ format: 'program-v2' }), { code: 'newerFormat', formatName: 'program-v2' }],
    [buildFile({ format: undefined }), { code: 'missingField', field: 'format' }],
    [buildClip(), { code: 'clipAsProgram' }],
  ])('identifies a document in another format (%#)', (document, expected) => {
    expect(importText(JSON.stringify(document)).error).toEqual(expected);
  });
});

describe('limits', () => {
  test('rejects an out-of-range value instead of clamping it', () => {
    expect(importItem({ exerciseName: 'Unknown', mode: 'reps', value: 201 }).error).toEqual({
      code: 'invalid',
      issue: { rule: 'reps', min: 1, max: 200, path: [...ITEM_PATH, 'value'] },
    });
  });

  test('accepts 1,000 items in 100 circuits', () => {
    const circuits = Array(100).fill(buildFileCircuit(Array(10).fill(buildFileItem())));
    expect(importFile({ circuits }).ok).toBe(true);
  });

  test('rejects 100,000 items before parsing any', () => {
    expect(importFile({ items: Array(100_000).fill({}) }).error.issue).toMatchObject({
      rule: 'itemCount',
      max: 1000,
    });
  });

  test('rejects 101 circuits before parsing any', () => {
    expect(importFile({ circuits: Array(101).fill({}) }).error.issue).toMatchObject({
      rule: 'circuitCount',
      max: 100,
    });
  });

  test('rejects 1,001 exercise entries before parsing any', () => {
    expect(importFile({ exercises: Array(1001).fill({}) }).error).toMatchObject({
      code: 'tooManyExercises',
      max: 1000,
    });
  });

  test('rejects 50 MB of text', () => {
    expect(importText(' '.repeat(50 * 1024 * 1024)).error).toEqual({ code: 'tooLarge', maxMegabytes: 10 });
  });

  test('reports an overlong unknown name on its item', () => {
    const { issue } = importItem({ exerciseName: 'x'.repeat(61) }).error;
    expect(issue).toEqual({ rule: 'nameLength', max: 60, path: [...ITEM_PATH, 'exerciseName'] });
  });
});

describe('exercise references', () => {
  test('prefers a built-in id to the name', () => {
    expect(listExerciseIds(importItem({ exerciseId: 'squat', exerciseName: 'Plank' }))).toEqual(['squat']);
  });

  test('falls back to the name for an unknown id', () => {
    expect(listExerciseIds(importItem({ exerciseId: 'absent', exerciseName: 'Push ups' }))).toEqual([
      'push-up',
    ]);
  });

  test('reuses a personal exercise that matches by name', () => {
    const exercises = [...BUILT_INS, buildPersonalExercise('dip', 'Dip')];
    expect(listExerciseIds(importItem({ exerciseName: 'dips' }, { exercises }))).toEqual(['dip']);
  });

  test('creates one exercise for each distinct unknown name', () => {
    const items = ['Jump squat', 'Dip', 'jump-squats'].map((exerciseName) => buildFileItem({ exerciseName }));
    const result = importFile({ items });
    expect(listExerciseIds(result)).toEqual(['new-1', 'new-2', 'new-1']);
    expect(result.value.newExercises.map(({ id }) => id)).toEqual(['new-1', 'new-2']);
  });

  test('stores an unknown name in the current language, with the values of its item', () => {
    const result = importItem({ exerciseName: 'Oruga', mode: 'reps', value: 8 }, { language: 'es' });
    expect(result.value.newExercises).toMatchObject([
      { fields: { name: { en: '', es: 'Oruga' }, defaultMode: 'reps', defaultValue: 8 }, clip: null },
    ]);
  });
});

describe('exercise entries', () => {
  test('gives an entry a new id and keeps its fields and clip', () => {
    expect(importEntries([{ animation: buildClip() }]).value.newExercises).toEqual([
      { id: 'new-1', fields: buildExerciseFields(), clip: buildClip() },
    ]);
  });

  test('drops an unused entry', () => {
    expect(importFile({ exercises: [buildExerciseFields()] }).value.newExercises).toEqual([]);
  });

  test('suffixes a name that clashes with a built-in in the other language', () => {
    const { newExercises, renamedExercises } = importEntries([{ name: { en: 'flexion' } }]).value;
    expect(newExercises[0].fields.name).toEqual({ en: 'flexion (2)', es: '' });
    expect(renamedExercises).toEqual([{ from: 'flexion', to: 'flexion (2)' }]);
  });

  test('gives clashing entries the lowest free suffixes', () => {
    const result = importEntries([{}, {}], { exercises: [buildPersonalExercise('existing', 'Wall sit')] });
    expect(result.value.renamedExercises.map(({ to }) => to)).toEqual(['Wall sit (2)', 'Wall sit (3)']);
  });

  test('rejects two entries with one id', () => {
    expect(importEntries([{ id: 'same' }, { id: 'same' }]).error).toEqual({
      code: 'duplicateExerciseId',
      path: ['exercises', 1, 'id'],
    });
  });

  test('locates an invalid field', () => {
    expect(importEntries([{}, { defaultValue: 4 }]).error.issue).toMatchObject({
      rule: 'timed',
      path: ['exercises', 1, 'defaultValue'],
    });
  });

  test('locates an invalid clip', () => {
    expect(importEntries([{ animation: buildClip({ tracks: [buildTrack('tail')] }) }]).error).toEqual({
      code: 'unknownJoint',
      joint: 'tail',
      path: ['exercises', 0, 'animation', 'tracks', 0, 'joint'],
    });
  });
});
