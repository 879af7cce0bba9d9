import { validateProgram } from '@/core/program/validateProgram';
import { formatInputError, formatViolation } from '@/i18n/formatError';
import { buildCircuit, buildItem, buildProgram } from '../../support/builders';
import { buildFileCircuit, buildFileItem, importFile, importText } from '../transfer/support';
import { TRANSLATORS } from './support';

const t = TRANSLATORS.en;

function importThirdItemOfSecondCircuit(fields) {
  const items = [buildFileItem(), buildFileItem(), buildFileItem(fields)];
  return importFile({ circuits: [buildFileCircuit(), buildFileCircuit(items)] });
}

test('a ladder error names the round and its value', () => {
  const items = [buildItem({ mode: 'reps', value: 4, stepPerRound: -2 })];
  const [issue] = validateProgram(buildProgram({ circuits: [buildCircuit({ rounds: 3, items })] }));
  expect(formatViolation(t, issue)).toBe('Round 3 would be 0 reps. Reps must be 1–200');
});

test.each([
  ['en', '10,000'],
  ['es', '10.000'],
])('a large limit has the digit grouping of %s', (language, expected) => {
  expect(formatViolation(TRANSLATORS[language], { rule: 'notesLength', max: 10_000 })).toContain(expected);
});

test.each([
  [{ mode: 'reps', value: 201 }, 'Circuit 2, item 3: reps must be 1–200'],
  [{ value: undefined }, 'Circuit 2, item 3: “value” is missing.'],
  [{ mode: 'hold' }, 'Circuit 2, item 3: “mode” must be one of: timed, reps.'],
])('an import error names the position and cause of %j', (fields, expected) => {
  expect(formatInputError(t, importThirdItemOfSecondCircuit(fields).error)).toBe(expected);
});

test('an import error names the position in Spanish', () => {
  const { error } = importThirdItemOfSecondCircuit({ value: 4 });
  expect(formatInputError(TRANSLATORS.es, error)).toMatch(/^Circuito 2, \S+ 3: [a-z].*600/);
});

test('an error without a position is its message alone', () => {
  expect(formatInputError(t, importText('').error)).toBe(t('input.errors.empty'));
});
