import { getControl, tapControl } from './support/app';
import { selectMenuAction } from './support/editor';
import { expect, test } from './support/fixtures';
import { advanceTime, completeStep, expectStep, playWorkout, startWorkout } from './support/player';
import { launchWithProgram, PLANK_AND_PUSH_UP, restartApp } from './support/programs';

test.use({ reducedMotion: 'reduce' });

test.beforeEach(({ page }) => launchWithProgram(page, [PLANK_AND_PUSH_UP]));

test('closing the app mid-workout leaves an abandoned log with true counts', async ({ page }) => {
  await startWorkout(page);
  await advanceTime(page, 30);
  await expectStep(page, 'Push-up 10 reps');
  await tapControl(page, 'Skip');
  await expectStep(page, 'Plank 0:20');

  await page.clock.resume();
  await restartApp(page);
  await tapControl(page, 'History');

  await expect(page.getByTestId('history.row')).toContainText('Abandoned · 0:35 · 1 completed · 1 skipped');
});

test('Exit lists the workout as abandoned under the recent workouts', async ({ page }) => {
  await startWorkout(page);
  await completeStep(page);

  await selectMenuAction(page, 'Exit', 'Exit');
  await page.clock.resume();

  await expect(page.getByText('Abandoned · 0:25 · 1 completed')).toBeVisible();
});

test('a finished workout stays in History after its program is deleted', async ({ page }) => {
  await playWorkout(page);
  await tapControl(page, 'Finish');

  await selectMenuAction(page, 'Options for Core A', 'Delete');
  await tapControl(getControl(page, 'Delete “Core A”?', 'dialog'), 'Delete');
  await tapControl(page, 'History');

  await expect(page.getByTestId('history.row')).toContainText(/Deleted program.*Finished.*4 completed/);
});
