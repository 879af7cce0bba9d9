import { buildFileItem, getControl, getField, tapControl } from './support/app';
import { fillFields, getItemRow, launchEditor } from './support/editor';
import { expect, test } from './support/fixtures';
import { buildFileCircuit, buildRepsItems, PLANK_AND_PUSH_UP } from './support/programs';
import { scrollToEnd } from './support/rows';

test.use({ reducedMotion: 'reduce' });

test.describe('in a long program', () => {
  test.beforeEach(({ page }) =>
    launchEditor(page, [PLANK_AND_PUSH_UP, buildFileCircuit(buildRepsItems(Array(30).fill('Squat')))]),
  );

  test('Save opens the collapsed row of the first error and scrolls to it', async ({ page }) => {
    await getItemRow(page, 'Plank').tap();
    await fillFields(page, { Seconds: 601 });
    await getItemRow(page, 'Push-up').tap();
    await fillFields(page, { Reps: 201 });
    await tapControl(page, /^Circuit 1,/);
    await scrollToEnd(page, getControl(page, 'Add circuit'));

    await tapControl(page, 'Save');

    await expect(page.getByText('Time must be 5–600 s')).toBeInViewport({ ratio: 1 });
    await expect(getField(page, 'Seconds')).toBeInViewport({ ratio: 1 });
  });

  test('Save scrolls to a missing name', async ({ page }) => {
    await getField(page, 'Name').clear();
    await scrollToEnd(page, getControl(page, 'Add circuit'));

    await tapControl(page, 'Save');

    await expect(page.getByText('Enter a name')).toBeInViewport({ ratio: 1 });
  });
});

test('a ladder that leaves the limits names the round, until it is corrected', async ({ page }) => {
  const ladderItem = buildFileItem('Squat', 'reps', 10, 0, { stepPerRound: -2 });
  await launchEditor(page, [buildFileCircuit([ladderItem], { rounds: 5 })]);

  await tapControl(page, 'Increase: Rounds');
  await expect(page.getByTestId('editor.error')).toHaveText('Round 6 would be 0 reps. Reps must be 1–200');
  await tapControl(page, 'Decrease: Rounds');

  await expect(page.getByTestId('editor.error')).toBeHidden();
});
