import { toMatchKey } from '@/core/exercise/nameMatching';
import { BUNDLED_CATALOG } from '@/data/bundledCatalog';

const entries = BUNDLED_CATALOG.loadExercises().map(({ name, aliases }) => ({
  englishName: name.en,
  matchKeys: [name.en, name.es, ...aliases.en, ...aliases.es].map((text) => toMatchKey(text)),
}));

function listNamesByKey(matchKey) {
  return entries
    .filter(({ matchKeys }) => matchKeys.includes(matchKey))
    .map(({ englishName }) => englishName);
}

describe('catalog names and aliases', () => {
  it('never match two exercises', () => {
    const allKeys = entries.flatMap(({ matchKeys }) => matchKeys);
    expect(allKeys.filter((matchKey) => listNamesByKey(matchKey).length > 1)).toEqual([]);
  });

  it.each([
    ['Press ups', 'Push-up'],
    ['Flexiones', 'Push-up'],
    ['lagartija', 'Push-up'],
    ['Desplantes', 'Lunge'],
    ['Squat jumps', 'Jump squat'],
    ['Standing pike', 'Forward fold'],
    ['Full squat hold', 'Deep squat hold'],
    ['Underarm shoulder stretch', 'Seated shoulder stretch'],
    ['Butterfly', 'Butterfly stretch'],
  ])('match "%s" to %s', (text, expectedName) => {
    expect(listNamesByKey(toMatchKey(text))).toEqual([expectedName]);
  });

  it.each(['Wall sit', 'Step-up', 'Triceps dip', 'Walking lunge'])('do not match "%s"', (text) => {
    expect(listNamesByKey(toMatchKey(text))).toEqual([]);
  });
});
