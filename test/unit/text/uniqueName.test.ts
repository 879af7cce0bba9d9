import fc from 'fast-check';
import { countCodePoints } from '@/core/text/codePoints';
import { foldText } from '@/core/text/foldText';
import { createUniqueName } from '@/core/text/uniqueName';

function resolveName(name, takenNames) {
  return createUniqueName(name, new Set(takenNames.map(foldText)), 60);
}

test.each([
  ['keeps a free name', 'Core', ['Legs'], 'Core'],
  ['keeps the suffix of a free name', 'Core (5)', ['Core'], 'Core (5)'],
  ['suffixes a taken name', 'Core', ['Core'], 'Core (2)'],
  ['takes the lowest free number', 'Core', ['Core', 'Core (2)', 'Core (4)'], 'Core (3)'],
  ['replaces an existing suffix', 'Core (2)', ['Core (2)'], 'Core (3)'],
  ['replaces a chain of suffixes', 'Core (2) (3)', ['Core (2) (3)'], 'Core (2)'],
  ['does not treat a year as a suffix', 'Summer (2026)', ['Summer (2026)'], 'Summer (2026) (2)'],
  ['compares without case or accents', 'FLEXION', ['Flexión'], 'FLEXION (2)'],
])('%s', (_, name, takenNames, expected) => {
  expect(resolveName(name, takenNames)).toBe(expected);
});

test('truncates the base by whole code points', () => {
  const name = '💪'.repeat(60);
  expect(resolveName(name, [name])).toBe(`${'💪'.repeat(56)} (2)`);
});

test('repeated copies of any name are distinct and within the length limit', () => {
  const nameArbitrary = fc.string({ unit: 'binary', minLength: 1, maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(nameArbitrary, (name) => {
      const names = [name];
      while (names.length < 12) names.push(resolveName(names.at(-1), names));
      expect(new Set(names.map(foldText)).size).toBe(12);
      expect(Math.max(...names.map(countCodePoints))).toBeLessThanOrEqual(60);
    }),
  );
});
