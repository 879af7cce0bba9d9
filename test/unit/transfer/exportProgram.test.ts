import fc from 'fast-check';
import { indexById } from '@/core/collections';
import { JOINTS } from '@/core/pose/clip';
import { createFileName, exportProgram } from '@/core/transfer/exportProgram';
import {
  buildCircuit,
  buildClip,
  buildExerciseFields,
  buildItem,
  buildProgram,
  buildTrack,
  SPECIAL_CHARACTER_TEXT,
} from '../../support/builders';
import { buildPersonalExercise, BUILT_INS } from './support';

function buildProgramUsing(exerciseIds) {
  return buildProgram({
    circuits: [buildCircuit({ items: exerciseIds.map((exerciseId) => buildItem({ exerciseId })) })],
  });
}

describe('exportProgram', () => {
  test('writes the id and the localized name of a built-in', () => {
    const text = exportProgram(buildProgramUsing(['plank']), indexById(BUILT_INS), new Map(), 'es').value;
    expect(JSON.parse(text)).toEqual({
      format: 'program-v1',
      program: { name: 'Core A', notes: '' },
      circuits: [
        {
          rounds: 1,
          restBetweenRoundsSec: 30,
          items: [
            { exerciseId: 'plank', exerciseName: 'Plancha', mode: 'timed', value: 20, restAfterSec: 10 },
          ],
        },
      ],
      exercises: [],
    });
  });

  test('includes only the personal exercises in use, once each', () => {
    const exercises = [buildPersonalExercise('used', 'Wall sit'), buildPersonalExercise('unused', 'Dip')];
    const clips = new Map([['used', buildClip()]]);
    const text = exportProgram(buildProgramUsing(['used', 'used']), indexById(exercises), clips, 'en').value;
    expect(JSON.parse(text).exercises).toEqual([
      { id: 'used', source: 'user', ...buildExerciseFields(), animation: buildClip() },
    ]);
  });

  test('rejects an export that would be too large to import', () => {
    const times = Array.from({ length: 1201 }, (_, index) => index / 120);
    const clip = buildClip({ durationSec: 10, tracks: JOINTS.map((joint) => buildTrack(joint, times)) });
    const ids = Array.from({ length: 20 }, (_, index) => `exercise-${index}`);
    const exercisesById = indexById(ids.map((id) => buildPersonalExercise(id, id)));
    const result = exportProgram(
      buildProgramUsing(ids),
      exercisesById,
      new Map(ids.map((id) => [id, clip])),
      'en',
    );
    expect(result.error).toEqual({ code: 'exportTooLarge', maxMegabytes: 10 });
  });
});

describe('createFileName', () => {
  test.each([
    ['Core A', 'Core A.json'],
    ['Día de piernas 💪', 'Día de piernas 💪.json'],
    ['../a/b', 'a b.json'],
    ['a\\b:c\n\u202ed', 'a b c d.json'],
    ['...', 'roundwork.json'],
    [SPECIAL_CHARACTER_TEXT, "Mom's b day b x $& 100 _.json"],
  ])('converts %j to %j', (programName, expected) => {
    expect(createFileName(programName)).toBe(expected);
  });

  test('stays within 255 bytes when decomposed', () => {
    expect(Buffer.byteLength(createFileName('한'.repeat(60)).normalize('NFD'))).toBeLessThanOrEqual(255);
  });

  test('returns a visible .json file without a directory for any name', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary-ascii', maxLength: 60 }), (programName) => {
        expect(createFileName(programName)).toMatch(/^[^./\\][^/\\]*\.json$/);
      }),
    );
  });
});
