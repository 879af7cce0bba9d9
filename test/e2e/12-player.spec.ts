import { buildFileItem, getControl, pressSystemBack, tapControl } from './support/app';
import { expect, test } from './support/fixtures';
import {
  advanceTime,
  completeStep,
  expectStep,
  expectSummaryCounts,
  playWorkout,
  startWorkout,
  tapAfterDelay,
} from './support/player';
import { buildFileCircuit, buildRepsItems, launchWithProgram, PLANK_AND_PUSH_UP } from './support/programs';

test.use({ reducedMotion: 'reduce' });

test('two rounds play each item and rest in order, with the round rest between them', async ({ page }) => {
  await launchWithProgram(page, [PLANK_AND_PUSH_UP]);

  expect(await playWorkout(page)).toEqual([
    'Plank 0:20',
    'Rest 0:10',
    'Push-up 10 reps',
    'Rest between rounds 0:30',
    'Plank 0:20',
    'Rest 0:10',
    'Push-up 10 reps',
  ]);
  await expectSummaryCounts(page, { completed: 4, skipped: 0 });
});

test('130 s in the background lead to item 3 of a 40/20 circuit, with 30 s left', async ({ page }) => {
  const names = ['Plank', 'Squat', 'Crunch', 'Burpee', 'Push-up', 'Sit-up'];
  await launchWithProgram(page, [
    buildFileCircuit(names.map((name) => buildFileItem(name, 'timed', 40, 20))),
  ]);
  await startWorkout(page);

  await advanceTime(page, 130);

  await expectStep(page, 'Crunch 0:30');
});

test.describe('in a timed step', () => {
  test.beforeEach(async ({ page }) => {
    await launchWithProgram(page, [{ ...PLANK_AND_PUSH_UP, rounds: 1 }]);
    await startWorkout(page);
    await advanceTime(page, 8);
    await expectStep(page, 'Plank 0:12');
  });

  test('a timer paused at 12 s for 10 s continues from 12 s', async ({ page }) => {
    await tapControl(page, 'Pause');
    await advanceTime(page, 10);
    await tapControl(page, 'Resume');

    await expectStep(page, 'Plank 0:12');
    await advanceTime(page, 1);
    await expectStep(page, 'Plank 0:11');
  });

  test('system Back asks, and Cancel keeps the position', async ({ page }) => {
    const dialog = getControl(page, 'Exit workout?', 'dialog');

    await pressSystemBack(page);
    await expect(dialog).toBeVisible();
    await advanceTime(page, 60);
    await tapControl(dialog, 'Cancel');

    await advanceTime(page, 1);
    await expectStep(page, 'Plank 0:11');
  });

  test('Skip passes over the following rest and counts as skipped', async ({ page }) => {
    await tapControl(page, 'Skip');

    await expectStep(page, 'Push-up 10 reps');
    await completeStep(page);
    await expectSummaryCounts(page, { completed: 1, skipped: 1 });
  });

  test('Back restarts the previous exercise and clears its skip', async ({ page }) => {
    await tapControl(page, 'Skip');

    await tapControl(page, 'Back');

    await expectStep(page, 'Plank 0:20');
    await advanceTime(page, 30);
    await tapControl(page, 'Done');
    await expectSummaryCounts(page, { completed: 2, skipped: 0 });
  });
});

test.describe('in a rest', () => {
  test.beforeEach(async ({ page }) => {
    await launchWithProgram(page, [{ ...PLANK_AND_PUSH_UP, rounds: 1 }]);
    await startWorkout(page);
    await completeStep(page);
  });

  test('+15 s extends the rest', async ({ page }) => {
    await tapControl(page, '+15 s');

    await expectStep(page, 'Rest 0:25');
  });

  test('Skip rest starts the next exercise and counts nothing', async ({ page }) => {
    await tapControl(page, 'Skip rest');
    await tapAfterDelay(page, 'Done');

    await expectSummaryCounts(page, { completed: 2, skipped: 0 });
  });
});

for (const controlName of ['Done', 'Skip']) {
  test(`a double tap on ${controlName} advances once`, async ({ page }) => {
    const items = ['Squat', 'Crunch', 'Burpee'].map((name) => buildFileItem(name, 'reps', 10, 0));
    await launchWithProgram(page, [buildFileCircuit(items)]);
    await startWorkout(page);

    await tapControl(page, controlName);
    await advanceTime(page, 0.2);
    await tapControl(page, controlName);

    await expectStep(page, 'Crunch 10 reps');
  });
}

test('a double tap on Done does not extend the rest that follows', async ({ page }) => {
  await launchWithProgram(page, [buildFileCircuit(buildRepsItems(['Squat', 'Crunch']))]);
  await startWorkout(page);

  await tapControl(page, 'Done');
  await advanceTime(page, 0.2);
  await tapControl(page, '+15 s');

  await expectStep(page, 'Rest 0:10');
});

test('a double tap on the last Skip does not close the summary', async ({ page }) => {
  await launchWithProgram(page, [buildFileCircuit(buildRepsItems(['Squat']))]);
  await startWorkout(page);

  await tapControl(page, 'Skip');

  await expect(getControl(page, 'Finish')).toBeDisabled();
});
