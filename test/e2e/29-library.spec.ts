import { getControl, getField, tapControl } from './support/app';
import { expect, test } from './support/fixtures';
import {
  createExercise,
  getLibraryRows,
  getVisibleText,
  launchLibrary,
  searchExercises,
} from './support/library';
import { expectRowNames, readRowNames } from './support/rows';

test.use({ reducedMotion: 'reduce' });

test.beforeEach(({ page }) => launchLibrary(page));

test('search matches both languages and aliases, ignoring case and accents', async ({ page }) => {
  const expectedNamesBySearchText = {
    'DEAD BUG': 'Dead bug',
    'press-up': 'Push-up',
    'circulos de brazos': 'Arm circle',
    lagartijas: 'Push-up',
    'childs pose': "Child's pose",
  };

  for (const [searchText, expectedName] of Object.entries(expectedNamesBySearchText)) {
    await searchExercises(page, searchText);
    await expect.poll(async () => (await readRowNames(getLibraryRows(page)))[0]).toBe(expectedName);
  }
});

test('the muscle filter narrows a search', async ({ page }) => {
  await searchExercises(page, 'raise');

  await tapControl(page, 'Legs', 'radio');
  await expectRowNames(getLibraryRows(page).filter({ hasText: 'raise' }), ['Calf raise']);
  await expect(getLibraryRows(page).filter({ hasNotText: 'Legs' })).toHaveCount(0);
});

test('All, Built-in and Mine separate the catalog from personal exercises', async ({ page }) => {
  await createExercise(page, { Name: 'Dead bug hold' });
  await tapControl(page, 'Back');
  await searchExercises(page, 'dead bug');
  await expectRowNames(getLibraryRows(page), ['Dead bug', 'Dead bug hold']);

  await tapControl(page, 'Built-in', 'radio');
  await expectRowNames(getLibraryRows(page), ['Dead bug']);

  await tapControl(page, 'Mine', 'radio');
  await expectRowNames(getLibraryRows(page), ['Dead bug hold']);
});

test('a search with no match offers to create an exercise of that name', async ({ page }) => {
  await searchExercises(page, 'Dragon flag');
  await expect(getVisibleText(page, 'No matches')).toBeVisible();

  await tapControl(page, 'Create exercise');

  await expect(getField(page, 'Name')).toHaveValue('Dragon flag');
});

test('the add button does not cover the empty state', async ({ page }) => {
  await tapControl(page, 'Mine', 'radio');

  await expect(getControl(page, 'Create exercise')).toBeVisible();
  await expect(getControl(page, 'New exercise')).toBeHidden();
});

test('a built-in exercise has no Edit, Delete or studio', async ({ page }) => {
  await getLibraryRows(page).first().tap();

  await expect(page.getByTestId('exercise.figure')).toBeVisible();
  await expect(getControl(page, /^(Edit|Delete|Animation studio)$/)).toHaveCount(0);
});
