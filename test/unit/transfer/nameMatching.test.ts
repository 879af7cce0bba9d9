import { createNameMatcher, toMatchKey } from '@/core/exercise/nameMatching';
import { buildPersonalExercise, BUILT_INS } from './support';

describe('toMatchKey', () => {
  test.each([
    ['Push-up', 'Push ups'],
    ['Push-up', 'pushups'],
    ['Push-up', ' PUSH\u2011UP\u00a0'],
    ['Flexión', 'Flexiones'],
    ['Crunch', 'Crunches'],
    ['Lunge', 'Lunges'],
    ['Burpee', 'Burpees'],
    ['Pike press', 'Pike presses'],
    ['Reverse fly', 'Reverse flies'],
    ['Reverse fly', 'Reverse flyes'],
    ['Airplane', 'Airplanes'],
    ['Calf raise', 'Calf raises'],
    ['Side plank', 'sideplanks'],
    ["Child's pose", 'Childs pose'],
    ['Sentadilla con salto', 'Sentadillas con saltos'],
    ['Elevación de talón', 'Elevaciones de talones'],
    ['Zancada lateral', 'Zancadas laterales'],
    ['Escalador', 'Escaladores'],
    ['Toque de pie', 'Toques de pies'],
  ])('treats %j and %j as the same name', (first, second) => {
    expect(toMatchKey(first)).toBe(toMatchKey(second));
  });

  test.each([
    ['Squat', 'Jump squat'],
    ['Plancha', 'Planche'],
    ['Plank', 'Plank (2)'],
    ['Plank', 'Plnak'],
    ['深蹲', '俯卧撑'],
    ['Планка', 'Выпад'],
    ['🔥', '💪'],
  ])('keeps %j and %j distinct', (first, second) => {
    expect(toMatchKey(first)).not.toBe(toMatchKey(second));
  });
});

describe('createNameMatcher', () => {
  test.each(['Push ups', 'Flexiones', 'press ups'])('finds the built-in for %j', (name) => {
    expect(createNameMatcher(BUILT_INS)(name)).toBe('push-up');
  });

  test("prefers the file's exercise to a built-in", () => {
    const matchName = createNameMatcher(BUILT_INS, [buildPersonalExercise('in-file', 'Planks')]);
    expect(matchName('Plank')).toBe('in-file');
  });

  test('prefers a built-in alias to a personal name', () => {
    const matchName = createNameMatcher([buildPersonalExercise('personal', 'Press-up'), ...BUILT_INS]);
    expect(matchName('Press-up')).toBe('push-up');
  });

  test('prefers the same spelling within a tier', () => {
    const exercises = [buildPersonalExercise('dip', 'Dip'), buildPersonalExercise('dips', 'Dips')];
    expect(createNameMatcher(exercises)('Dips')).toBe('dips');
  });

  test('does not match an empty translation', () => {
    expect(createNameMatcher([buildPersonalExercise('dip', 'Dip', '')])('-')).toBeUndefined();
  });
});
