import { DEFAULT_GENERATOR_CHOICES, validateGeneratorChoices } from '@/core/ai/generatorChoices';

function validateWith(overrides) {
  return validateGeneratorChoices({ ...DEFAULT_GENERATOR_CHOICES, ...overrides });
}

describe('validateGeneratorChoices', () => {
  it('accepts the defaults, whose goal is empty', () => {
    expect(validateWith({})).toEqual([]);
  });

  it.each([5, 90])('accepts %d minutes', (minutes) => {
    expect(validateWith({ minutes })).toEqual([]);
  });

  it.each([4, 91, 7.5])('rejects %d minutes', (minutes) => {
    expect(validateWith({ minutes })).toEqual([{ rule: 'minutes', min: 5, max: 90, path: ['minutes'] }]);
  });

  it.each(['goal', 'limitations'])('limits the length of %s', (field) => {
    expect(validateWith({ [field]: 'a'.repeat(4001) })).toEqual([
      { rule: 'textLength', max: 4000, path: [field] },
    ]);
  });
});
