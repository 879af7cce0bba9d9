import { readFileSync } from 'node:fs';
import { createPersonalExercise } from '@/core/exercise/exercise';
import { MAX_IMPORT_BYTES } from '@/core/input/inputLimits';
import { readProgram } from '@/core/transfer/readProgram';
import { buildExerciseFields } from '../../support/builders';

export const PROGRAM_TEXT = readFileSync(require.resolve('../../fixtures/programs/coreA.json'), 'utf8');

export function buildPersonalExercise(id, en, es = '') {
  return createPersonalExercise(id, buildExerciseFields({ name: { en, es } }));
}

function buildBuiltIn(id, en, es, aliases = []) {
  return { ...buildPersonalExercise(id, en, es), source: 'builtin', aliases: { en: aliases, es: [] } };
}

export const BUILT_INS = [
  buildBuiltIn('plank', 'Plank', 'Plancha'),
  buildBuiltIn('push-up', 'Push-up', 'Flexión', ['Press-up']),
  buildBuiltIn('squat', 'Squat', 'Sentadilla'),
];

export function buildFileItem(overrides = {}) {
  return { exerciseName: 'Plank', mode: 'timed', value: 20, restAfterSec: 10, ...overrides };
}

export function buildFileCircuit(items = [buildFileItem()]) {
  return { rounds: 2, restBetweenRoundsSec: 30, items };
}

export function buildFile({ items, ...overrides } = {}) {
  return {
    format: 'program-v1',
    program: { name: 'Core A' },
    circuits: [buildFileCircuit(items)],
    ...overrides,
  };
}

export function importText(text, options = {}) {
  let idCount = 0;
  const createId = () => `new-${++idCount}`;
  return readProgram(text, {
    exercises: BUILT_INS,
    language: 'en',
    createId,
    maxBytes: MAX_IMPORT_BYTES,
    ...options,
  });
}

export function importFile(overrides, options = {}) {
  return importText(JSON.stringify(buildFile(overrides)), options);
}
