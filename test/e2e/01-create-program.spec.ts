import { getControl, launchApp, tapControl } from './support/app';
import {
  addExercises,
  confirmPicker,
  fillFields,
  getItemRows,
  getPickerRow,
  launchEditor,
  launchNewProgramEditor,
  saveProgram,
  selectMenuAction,
} from './support/editor';
import { expect, test } from './support/fixtures';
import { buildFileCircuit, buildRepsItems, getProgramCards, restartApp } from './support/programs';
import { expectRowNames, readRowNames } from './support/rows';

test.use({ reducedMotion: 'reduce' });

test('a program created offline is listed with its estimate after a restart', async ({ page, context }) => {
  // The test runner serves the app's own files, as a phone reads them from the installed bundle.
  await context.route(
    (url) => url.hostname === 'localhost',
    async (route) => route.fulfill({ response: await route.fetch() }),
  );
  await context.setOffline(true);
  await launchNewProgramEditor(page);
  await addExercises(page, ['Plank', 'Push-up']);
  await fillFields(page, { Rounds: 3 });
  await saveProgram(page);

  await restartApp(page);

  // 3 × (30 + 30 + 10 × 3 + 30) + 2 × 30 = 420 s
  await expect(getProgramCards(page)).toHaveAccessibleName(/^Core A, 1 circuit, 7 min,/);
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);
});

test('a program with no items shows an inline error and is not saved', async ({ page }) => {
  await launchNewProgramEditor(page);

  await tapControl(page, 'Save');

  await expect(page.getByTestId('editor.error')).toHaveText('Add at least one exercise');
  await restartApp(page);
  await expect(page.getByText('No programs yet')).toBeVisible();
});

test('a template fills an empty program, ready to save', async ({ page }) => {
  await launchApp(page);
  await tapControl(page, 'Create program');

  await selectMenuAction(page, 'Start from a template', /Tabata/);
  await saveProgram(page);

  await expect(getControl(page, /Tabata/, 'heading').first()).toBeVisible();
  await expect(page.getByText(/^8 rounds/).first()).toBeVisible();
});

test('the picker adds exercises in the order of choosing', async ({ page }) => {
  await launchNewProgramEditor(page);

  await addExercises(page, ['Squat', 'Burpee', 'Plank']);

  await expectRowNames(getItemRows(page), ['Squat', 'Burpee', 'Plank']);
});

test('an exercise created in the picker joins the selection', async ({ page }) => {
  await launchNewProgramEditor(page);
  await tapControl(page, 'Add exercises');
  await getPickerRow(page, 'Burpee').tap();

  await page.getByLabel('Search exercises').fill('Towel wring');
  await tapControl(page, 'Create exercise');
  await tapControl(getControl(page, 'New exercise', 'dialog'), 'Save');
  await expect(getPickerRow(page, 'Towel wring')).toBeChecked();
  await confirmPicker(page);

  await expectRowNames(getItemRows(page), ['Burpee', 'Towel wring']);
});

test('the picker lists recently used exercises first', async ({ page }) => {
  await launchEditor(page, [buildFileCircuit(buildRepsItems(['V-up']))]);

  await tapControl(page, 'Add exercises');

  await expect(getControl(page, 'Recently used', 'heading')).toBeVisible();
  await expect.poll(async () => (await readRowNames(page.getByRole('checkbox')))[0]).toBe('V-up');
});
