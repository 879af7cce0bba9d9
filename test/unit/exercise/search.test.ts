import { buildSearchIndex, searchExercises } from '@/core/exercise/search';
import { LANGUAGES } from '@/core/text/language';
import { SPECIAL_CHARACTER_TEXT } from '../../support/builders';
import { BUILT_IN_EXERCISES, getBuiltIn } from '../../support/catalog';
import { buildPersonalExercise } from '../transfer/support';

const NO_FILTER = { searchText: '', source: 'all', muscleGroup: 'all' };

const catalogIndex = buildSearchIndex(
  [...BUILT_IN_EXERCISES, buildPersonalExercise('special', SPECIAL_CHARACTER_TEXT)],
  'en',
);
const smallLibrary = [
  ...['Squat', 'Push-up', 'Jump squat', 'Plank'].map(getBuiltIn),
  buildPersonalExercise('personal', '', 'Ángel'),
];
const smallIndex = buildSearchIndex(smallLibrary, 'en');

function searchNames(index, filter) {
  return searchExercises(index, { ...NO_FILTER, ...filter }).map(({ name }) => name.en || name.es);
}

describe('matching', () => {
  test.each([
    ['PLANK', 'Plank'],
    ['push up', 'Push-up'],
    ['pushups', 'Push-up'],
    ['push ups', 'Push-up'],
    ['press-up', 'Push-up'],
    ['flexion', 'Push-up'],
    ['flexiones', 'Push-up'],
    ['crunches', 'Crunch'],
    ['reverse flies', 'Reverse fly'],
    ['planchas laterales', 'Side plank'],
    ['plank side', 'Side plank'],
    ['child’s pose', "Child's pose"],
    ['childs pose', "Child's pose"],
    ['climb', 'Mountain climber'],
  ])('%j finds %s', (searchText, expectedName) => {
    expect(searchNames(catalogIndex, { searchText })).toContain(expectedName);
  });

  test('requires every word to match', () => {
    expect(searchNames(smallIndex, { searchText: 'jump plank' })).toEqual([]);
  });

  test.each(['%', '_', '$&', '{{x}}', SPECIAL_CHARACTER_TEXT])('matches %j literally', (searchText) => {
    expect(searchNames(catalogIndex, { searchText })).toEqual([SPECIAL_CHARACTER_TEXT]);
  });

  test.each(LANGUAGES)('finds each built-in at every keystroke of its %s name', (language) => {
    const missedPrefixes = BUILT_IN_EXERCISES.flatMap(({ name }) =>
      Array.from(name[language], (_, index) => name[language].slice(0, index + 1)).filter(
        (searchText) => !searchNames(catalogIndex, { searchText }).includes(name.en),
      ),
    );
    expect(missedPrefixes).toEqual([]);
  });
});

describe('order', () => {
  test.each([
    ['en', ['Ángel', 'Jump squat', 'Plank', 'Push-up', 'Squat']],
    ['es', ['Ángel', 'Push-up', 'Plank', 'Squat', 'Jump squat']],
  ])('sorts by the name shown in %s, ignoring accents', (language, expected) => {
    expect(searchNames(buildSearchIndex(smallLibrary, language), {})).toEqual(expected);
  });

  test.each(['press-up', 'lagartijas'])('lists the exercise with the alias %j first', (searchText) => {
    expect(searchNames(catalogIndex, { searchText })[0]).toBe('Push-up');
  });

  test('lists names that start with the search text first', () => {
    expect(searchNames(smallIndex, { searchText: 'squats' })).toEqual(['Squat', 'Jump squat']);
  });
});

test.each([
  [{ source: 'user' }, ['Ángel']],
  [{ muscleGroup: 'push' }, ['Push-up']],
  [{ source: 'builtin', muscleGroup: 'legs' }, ['Jump squat', 'Squat']],
  [{ muscleGroup: 'core', searchText: 'squat' }, []],
])('filters by %j', (filter, expected) => {
  expect(searchNames(smallIndex, filter)).toEqual(expected);
});
