import { getControl, getField, tapControl } from './support/app';
import { expect, test } from './support/fixtures';
import { createExercise, getVisibleText, launchLibrary } from './support/library';
import {
  buildFileCircuit,
  buildRepsItems,
  getDetailRows,
  launchWithProgram,
  PROGRAM_NAME,
} from './support/programs';
import { expectRowNames } from './support/rows';

test.use({ reducedMotion: 'reduce' });

async function launchExerciseInUse(page) {
  await launchWithProgram(page, [buildFileCircuit(buildRepsItems(['Crab walk']))]);
  await getDetailRows(page).tap();
  await expect(getControl(page, 'Animation studio')).toBeVisible();
}

async function expectNoPersonalExercises(page) {
  await tapControl(page, 'Mine', 'radio');
  await expect(getVisibleText(page, 'None of your own yet')).toBeVisible();
}

test('a new exercise shows what was entered, with the "No animation" badge', async ({ page }) => {
  await launchLibrary(page);

  await createExercise(page, {
    Name: 'Crab walk',
    Reps: '14',
    Description: 'Walk face up.',
    Cues: 'Hips high\n\nSmall steps',
  });

  for (const text of ['Crab walk', '14 reps', 'Walk face up.', 'Hips high', 'Small steps', 'No animation']) {
    await expect(getVisibleText(page, text)).toBeVisible();
  }
});

test('the editor shows an error beside each invalid field', async ({ page }) => {
  await launchLibrary(page);
  await tapControl(page, 'New exercise');
  await getField(page, 'Reps').fill('201');
  await getField(page, 'Description').fill('x'.repeat(1001));
  await getField(page, 'Cues').fill('Breathe\n'.repeat(31));

  await tapControl(page, 'Save');

  await expect(page.getByTestId('editor.error')).toContainText([
    'Enter a name',
    'Reps must be 1–200',
    'The description can have up to 1,000 characters',
    'An exercise can have up to 30 cues',
  ]);
});

test('closing the editor asks before it discards typed text', async ({ page }) => {
  await launchLibrary(page);
  await tapControl(page, 'New exercise');
  await getField(page, 'Name').fill('Crab walk');

  await tapControl(page, 'Back');
  await tapControl(page, 'Keep editing');
  await expect(getField(page, 'Name')).toHaveValue('Crab walk');

  await tapControl(page, 'Back');
  await tapControl(page, 'Discard');
  await expectNoPersonalExercises(page);
});

test('an unused exercise is deleted after confirmation', async ({ page }) => {
  await launchLibrary(page);
  await createExercise(page, { Name: 'Crab walk' });

  await tapControl(page, 'Delete');
  await tapControl(page.getByRole('dialog'), 'Delete');

  await expectNoPersonalExercises(page);
});

test('deleting an exercise in use is blocked and names the program', async ({ page }) => {
  await launchExerciseInUse(page);

  await tapControl(page, 'Delete');

  await expect(page.getByRole('dialog')).toContainText('This exercise is in use');
  await expect(page.getByRole('dialog')).toContainText(PROGRAM_NAME);
  await expect(page.getByRole('dialog').getByRole('button')).toHaveText(['OK']);
});

test('a renamed exercise shows its new name in its program', async ({ page }) => {
  await launchExerciseInUse(page);

  await tapControl(page, 'Edit');
  await getField(page, 'Name').fill('Crab reach');
  await tapControl(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await tapControl(page, 'Back');

  await expectRowNames(getDetailRows(page), ['Crab reach']);
});
