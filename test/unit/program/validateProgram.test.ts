import fc from 'fast-check';
import { validateProgram, validateProgramName, validateRest } from '@/core/program/validateProgram';
import { createProgramArbitrary } from '../../support/arbitraries';
import { buildCircuit, buildItem, buildProgram } from '../../support/builders';

const validateFields = (fields) => validateProgram(buildProgram(fields));
const validateCircuit = (fields) => validateFields({ circuits: [buildCircuit(fields)] });
const validateItem = (fields, rounds = 1) => validateCircuit({ rounds, items: [buildItem(fields)] });

describe.each([
  ['rounds', 'rounds', 1, 20, (rounds) => validateCircuit({ rounds })],
  ['round rest', 'rest', 0, 600, (restBetweenRoundsSec) => validateCircuit({ restBetweenRoundsSec })],
  ['circuit rest', 'rest', 0, 600, (restAfterCircuitSec) => validateCircuit({ restAfterCircuitSec })],
  ['item rest', 'rest', 0, 600, (restAfterSec) => validateItem({ restAfterSec })],
  ['default rest', 'rest', 0, 600, validateRest],
  ['seconds', 'timed', 5, 600, (value) => validateItem({ mode: 'timed', value })],
  ['reps', 'reps', 1, 200, (value) => validateItem({ mode: 'reps', value })],
])('%s', (_, rule, min, max, validateValue) => {
  test.each([min, max])('accepts %d', (value) => {
    expect(validateValue(value)).toEqual([]);
  });

  test.each([min - 1, min + 0.5, max + 1])('rejects %d and names the limits', (value) => {
    expect(validateValue(value)).toMatchObject([{ rule, min, max }]);
  });
});

describe.each([
  ['program name', 'nameLength', 60, (name) => validateFields({ name })],
  ['new name of a renamed program', 'nameLength', 60, validateProgramName],
  ['program notes', 'notesLength', 10_000, (notes) => validateFields({ notes })],
  ['circuit name', 'nameLength', 60, (name) => validateCircuit({ name })],
  ['item note', 'noteLength', 200, (note) => validateItem({ note })],
])('%s', (_, rule, max, validateText) => {
  test(`accepts ${max} code points of two UTF-16 units each`, () => {
    expect(validateText('💪'.repeat(max))).toEqual([]);
  });

  test(`rejects ${max + 1} code points`, () => {
    expect(validateText('a'.repeat(max + 1))).toMatchObject([{ rule, max }]);
  });
});

describe('required parts', () => {
  test.each(['', ' \t\n'])('rejects the blank name %j', (name) => {
    expect(validateFields({ name })).toEqual([{ rule: 'nameRequired', path: ['name'] }]);
  });

  test('rejects a program without circuits', () => {
    expect(validateFields({ circuits: [] })).toEqual([{ rule: 'circuitRequired', path: ['circuits'] }]);
  });

  test('rejects a circuit without items', () => {
    const circuits = [buildCircuit(), buildCircuit({ items: [] })];
    expect(validateFields({ circuits })).toEqual([{ rule: 'itemRequired', path: ['circuits', 1, 'items'] }]);
  });
});

describe('size limits', () => {
  const buildCircuits = (circuitCount, itemCount) =>
    Array(circuitCount).fill(buildCircuit({ items: Array(itemCount).fill(buildItem()) }));

  test('accepts 1,000 items in 100 circuits', () => {
    expect(validateFields({ circuits: buildCircuits(100, 10) })).toEqual([]);
  });

  test('rejects 101 circuits', () => {
    expect(validateFields({ circuits: buildCircuits(101, 1) })).toMatchObject([{ rule: 'circuitCount' }]);
  });

  test('rejects 1,001 items spread over several circuits', () => {
    expect(validateFields({ circuits: buildCircuits(11, 91) })).toMatchObject([{ rule: 'itemCount' }]);
  });
});

describe('ladders', () => {
  test('accepts a ladder whose last round is at the limit', () => {
    expect(validateItem({ mode: 'reps', value: 10, stepPerRound: -1 }, 10)).toEqual([]);
  });

  test('names only the first round below the limit', () => {
    expect(validateItem({ mode: 'reps', value: 6, stepPerRound: -2 }, 10)).toMatchObject([
      { rule: 'repsLadder', round: 4, value: 0, path: ['circuits', 0, 'items', 0, 'stepPerRound'] },
    ]);
  });

  test('names the first round above the limit', () => {
    expect(validateItem({ value: 500, stepPerRound: 60 }, 3)).toMatchObject([
      { rule: 'timedLadder', round: 3, value: 620 },
    ]);
  });

  test('does not expand a round count of one billion', () => {
    expect(validateItem({ stepPerRound: 1 }, 1e9)).toMatchObject([{ rule: 'rounds' }]);
  });
});

test('reports every invalid field with its path', () => {
  const items = [buildItem(), buildItem({ value: 0, restAfterSec: 601 })];
  const issues = validateFields({ name: '', circuits: [buildCircuit(), buildCircuit({ rounds: 0, items })] });
  expect(issues.map(({ path }) => path.join('.')).sort()).toEqual([
    'circuits.1.items.1.restAfterSec',
    'circuits.1.items.1.value',
    'circuits.1.rounds',
    'name',
  ]);
});

test('accepts any program within the limits', () => {
  fc.assert(
    fc.property(createProgramArbitrary(), (program) => {
      expect(validateProgram(program)).toEqual([]);
    }),
  );
});
