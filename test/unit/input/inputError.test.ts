import { describeInputError } from '@/core/input/inputError';
import { input as en } from '@/i18n/en/input';
import { input as es } from '@/i18n/es/input';

describe('describeInputError', () => {
  test('names the path and limits of a violated rule', () => {
    const issue = { rule: 'reps', min: 1, max: 200, path: ['circuits', 1, 'items', 2, 'value'] };
    expect(describeInputError({ code: 'invalid', issue })).toBe(
      'circuits[1].items[2].value: a validation rule is violated (rule: reps; min: 1; max: 200)',
    );
  });

  test('lists the valid joints for an unknown joint', () => {
    expect(describeInputError({ code: 'unknownJoint', joint: 'l_wrist' })).toMatch(
      /hips, spine.*joint: l_wrist/,
    );
  });

  test('omits the location of an error without a path', () => {
    expect(describeInputError({ code: 'empty' })).toBe('the text is empty');
  });
});

test('each message has the same placeholders in both languages', () => {
  const listPlaceholders = ({ errors }) =>
    Object.entries(errors).map(([code, message]) => [code, message.match(/{{\w+}}/g)]);
  expect(listPlaceholders(es)).toEqual(listPlaceholders(en));
});
