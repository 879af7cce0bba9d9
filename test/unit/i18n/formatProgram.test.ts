import {
  formatCircuitName,
  formatEstimate,
  formatItemAmount,
  formatItemRest,
  joinCaption,
} from '@/i18n/formatProgram';
import { buildItem } from '../../support/builders';
import { TRANSLATORS } from './support';

const t = TRANSLATORS.en;

test.each([
  [29, '<1 min'],
  [30, '1 min'],
  [149, '2 min'],
  [170, '3 min'],
])('an estimate of %d s reads %s', (estimatedSec, expected) => {
  expect(formatEstimate(t, estimatedSec)).toBe(expected);
});

test.each([
  ['20 s', {}, 3],
  ['1 rep', { mode: 'reps', value: 1 }, 3],
  ['20 s each side', { eachSide: true }, 3],
  ['20, 25, 30, 35 s', { stepPerRound: 5 }, 4],
  ['20, 18 … 2 reps', { mode: 'reps', stepPerRound: -2 }, 10],
  ['20 reps', { mode: 'reps', stepPerRound: -2 }, 1],
  ['20 reps', { mode: 'reps', stepPerRound: -2 }, 0],
])('an amount reads "%s" for %j over %d rounds', (expected, fields, rounds) => {
  expect(formatItemAmount(t, buildItem(fields), rounds)).toBe(expected);
});

test.each([
  [0, 'no rest'],
  [20, 'rest 20 s'],
])('an item rest of %d s reads "%s"', (restSec, expected) => {
  expect(formatItemRest(t, restSec)).toBe(expected);
});

test.each([
  ['Warm-up', 'es', 'Warm-up'],
  ['', 'en', 'Circuit 2'],
  [' ', 'es', 'Circuito 2'],
])('the second circuit, named %j, reads in %s as "%s"', (name, language, expected) => {
  expect(formatCircuitName(TRANSLATORS[language], name, 1)).toBe(expected);
});

test('a caption omits its absent parts', () => {
  expect(joinCaption('20 s', false, null, 'no rest')).toBe('20 s · no rest');
});
