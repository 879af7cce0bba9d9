import { foldText } from '@/core/text/foldText';

test.each([
  ['case', 'PLANK', 'plank'],
  ['composed accents', 'Flexi\u00f3n', 'flexion'],
  ['decomposed accents', 'Flexio\u0301n', 'flexion'],
  ['whitespace', ' side\u00a0\t plank\n', 'side plank'],
  ['the curly apostrophes that iOS types', '‘Mom’s’', "'mom's'"],
  ['the curly quotes that iOS types', '“Easy” day', '"easy" day'],
])('normalizes %s', (_, text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test('keeps symbols and other scripts', () => {
  expect(foldText('100%_ <b> 腹筋 💪')).toBe('100%_ <b> 腹筋 💪');
});
