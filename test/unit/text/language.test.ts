import { getLocalized } from '@/core/text/language';

test('returns the requested language when it is filled in', () => {
  expect(getLocalized({ en: 'Plank', es: 'Plancha' }, 'es')).toBe('Plancha');
});

test.each([
  ['es', { en: 'Plank', es: '' }, 'Plank'],
  ['en', { en: '', es: 'Plancha' }, 'Plancha'],
  ['en', { en: [], es: ['Respira'] }, ['Respira']],
])('falls back from an empty %s in %j', (language, translations, expected) => {
  expect(getLocalized(translations, language)).toEqual(expected);
});
