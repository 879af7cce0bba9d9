import { createPersonalExercise } from '@/core/exercise/exercise';
import { swapItemExercise } from '@/core/program/swapExercise';
import { buildExerciseFields, buildItem } from '../../support/builders';
import { getBuiltIn } from '../../support/catalog';

const EXERCISES = {
  'one-sided': getBuiltIn('Side plank'),
  'two-sided': getBuiltIn('Plank'),
  personal: createPersonalExercise('personal', buildExerciseFields()),
};

test('keeps the timing and note of the item', () => {
  const item = buildItem({ value: 45, restAfterSec: 7, stepPerRound: 5, note: 'Slowly' });
  const squat = getBuiltIn('Squat');
  expect(swapItemExercise(item, getBuiltIn('Plank'), squat)).toEqual({ ...item, exerciseId: squat.id });
});

test.each([
  ['two-sided', 'one-sided', false, true],
  ['one-sided', 'two-sided', true, false],
  ['one-sided', 'one-sided', false, false],
  ['two-sided', 'two-sided', true, true],
  ['one-sided', 'personal', true, true],
  ['personal', 'one-sided', false, true],
])('from a %s to a %s exercise, eachSide %s becomes %s', (from, to, eachSide, expected) => {
  expect(swapItemExercise(buildItem({ eachSide }), EXERCISES[from], EXERCISES[to]).eachSide).toBe(expected);
});
