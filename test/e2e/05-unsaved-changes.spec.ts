import { getControl, getField, pressSystemBack, tapControl } from './support/app';
import {
  addExercises,
  dragRow,
  fillFields,
  getItemRows,
  launchEditor,
  launchNewProgramEditor,
  saveProgram,
} from './support/editor';
import { expect, test } from './support/fixtures';
import { getDetailRows, getProgramCards, PLANK_AND_PUSH_UP, restartApp } from './support/programs';
import { expectRowNames } from './support/rows';

const LEAVE_ACTIONS = {
  'the header': (page) => tapControl(page, 'Back'),
  'system Back': pressSystemBack,
};

test.use({ reducedMotion: 'reduce' });

function getDiscardDialog(page) {
  return getControl(page, 'Discard changes?', 'dialog');
}

for (const [controlName, leaveEditor] of Object.entries(LEAVE_ACTIONS)) {
  test.describe(`leaving by ${controlName}`, () => {
    test.beforeEach(({ page }) => launchEditor(page, [PLANK_AND_PUSH_UP]));

    test('does not ask when nothing changed', async ({ page }) => {
      await leaveEditor(page);

      await expect(getControl(page, 'Start')).toBeVisible();
    });

    test('asks after only a reorder, until the change is discarded', async ({ page }) => {
      await dragRow(page, 'Plank', 'below', 'Push-up');

      await leaveEditor(page);
      await tapControl(getDiscardDialog(page), 'Keep editing');
      await expectRowNames(getItemRows(page), ['Push-up', 'Plank']);
      await leaveEditor(page);
      await tapControl(getDiscardDialog(page), 'Discard');

      await expectRowNames(getDetailRows(page), ['Plank', 'Push-up']);
      await tapControl(page, 'Back');
      await expect(getProgramCards(page)).toBeVisible();
      await expect(getControl(page, /^Resume draft/)).toBeHidden();
    });
  });
}

test('an unsaved new program is resumed after a restart', async ({ page }) => {
  await launchNewProgramEditor(page);
  await addExercises(page, ['Squat', 'Plank']);
  await expectRowNames(getItemRows(page), ['Squat', 'Plank']);

  await restartApp(page);
  await tapControl(page, 'Resume draft, Core A');
  await saveProgram(page);

  await expectRowNames(getDetailRows(page), ['Squat', 'Plank']);
  await tapControl(page, 'Back');
  await expectRowNames(getProgramCards(page), ['Core A']);
  await expect(getControl(page, /^Resume draft/)).toBeHidden();
});

test('a draft leaves the saved program unchanged', async ({ page }) => {
  await launchEditor(page, [PLANK_AND_PUSH_UP]);
  await fillFields(page, { Name: 'Core B' });
  await addExercises(page, ['Squat']);

  await restartApp(page);

  await expect(getControl(page, 'Resume draft, Core B')).toBeVisible();
  await expectRowNames(getProgramCards(page), ['Core A']);
});

test('system Back in the picker returns to the editor', async ({ page }) => {
  await launchNewProgramEditor(page);
  await tapControl(page, 'Add exercises');
  await expect(getControl(page, 'Add exercises', 'dialog')).toBeVisible();

  await pressSystemBack(page);

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getField(page, 'Name')).toHaveValue('Core A');
});
