import { getControl, tapControl } from './support/app';
import {
  addExercises,
  fillFields,
  getItemRow,
  launchEditor,
  launchNewProgramEditor,
  saveProgram,
} from './support/editor';
import { expect, test } from './support/fixtures';
import {
  advanceTime,
  completeStep,
  expectStep,
  expectSummaryCounts,
  openPlayer,
  playWorkout,
  startWorkout,
} from './support/player';
import {
  buildFileCircuit,
  buildRepsItems,
  getPlayTime,
  launchWithProgram,
  PLANK_AND_PUSH_UP,
} from './support/programs';

test.use({ reducedMotion: 'reduce' });

test('three rounds play two round rests, then the summary', async ({ page }) => {
  await launchWithProgram(page, [buildFileCircuit(buildRepsItems(['Squat']), { rounds: 3 })]);

  expect(await playWorkout(page)).toEqual([
    'Squat 10 reps',
    'Rest between rounds 0:30',
    'Squat 10 reps',
    'Rest between rounds 0:30',
    'Squat 10 reps',
  ]);
});

test('two circuits have one rest between them, visible before starting', async ({ page }) => {
  await launchEditor(page, [
    buildFileCircuit(buildRepsItems(['Squat'])),
    buildFileCircuit(buildRepsItems(['Crunch'])),
  ]);

  await fillFields(page, { 'Rest before next circuit': 45 });
  await saveProgram(page);

  await expect(page.getByText('45 s rest before the next circuit')).toBeVisible();
  expect(await playWorkout(page)).toEqual([
    'Squat 10 reps',
    'Rest before next circuit 0:45',
    'Crunch 10 reps',
  ]);
});

test('a one-sided exercise plays left, a switch cue, then the full time on the right', async ({ page }) => {
  await launchNewProgramEditor(page);
  await addExercises(page, ['Side plank']);
  await getItemRow(page, 'Side plank').tap();
  await fillFields(page, { Seconds: 30 });
  await saveProgram(page);

  await startWorkout(page);
  await expect(page.getByText('Left side', { exact: true })).toBeVisible();
  expect(await completeStep(page)).toBe('Side plank 0:30');
  expect(await completeStep(page)).toBe('Switch sides 0:05');

  await expect(page.getByText('Right side', { exact: true })).toBeVisible();
  await expectStep(page, 'Side plank 0:30');
});

test('the editor says that the last rest of a round does not play', async ({ page }) => {
  await launchEditor(page, [PLANK_AND_PUSH_UP]);

  await tapControl(page, 'Push-up, 10 reps · then round rest');

  await expect(page.getByText('Not played: the round rest follows')).toBeVisible();
});

test('the name of a circuit shows in detail and in the player', async ({ page }) => {
  await launchEditor(page, [PLANK_AND_PUSH_UP]);

  await tapControl(page, 'Name circuit');
  await tapControl(page, 'Warm-up', 'radio');
  await saveProgram(page);

  await expect(getControl(page, /^Warm-up/, 'heading')).toBeVisible();
  await startWorkout(page);
  await expect(page.getByTestId('player.position')).toContainText('Circuit 1/1 · Warm-up');
});

test('the Tabata preset on one exercise plays 3:50', async ({ page }) => {
  await launchNewProgramEditor(page);
  await addExercises(page, ['Burpee']);

  await tapControl(page, 'Timing for all');
  await tapControl(page, 'Tabata 20/10', 'radio');
  await expect(getPlayTime(page)).toHaveText('3:50');
  await saveProgram(page);

  await openPlayer(page);
  await tapControl(page, 'Tap to start now');
  await advanceTime(page, 600);
  await expect(page.getByTestId('summary.time')).toHaveText('3:50');
  await expectSummaryCounts(page, { completed: 8, skipped: 0 });
});

test('a ten-round ladder is entered as one circuit of four items', async ({ page }) => {
  const names = ['Burpee', 'Squat', 'Push-up', 'Single-leg tuck-up'];
  await launchNewProgramEditor(page);
  await addExercises(page, names);

  await fillFields(page, { Rounds: 10, 'Rest between rounds': 0 });
  await tapControl(page, 'Timing for all');
  await tapControl(page, 'Ladder', 'switch');
  await fillFields(page, { Reps: 20, 'Rest after each': 0, 'Change per round': 2 });
  await saveProgram(page);

  await expect(getControl(page, 'Burpee, 20, 18 … 2 reps · no rest')).toBeVisible();
  expect(await playWorkout(page)).toEqual(
    [20, 18, 16, 14, 12, 10, 8, 6, 4, 2].flatMap((reps) => names.map((name) => `${name} ${reps} reps`)),
  );
});
