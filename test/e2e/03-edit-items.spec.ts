import { buildFileItem, getControl, getField, tapControl } from './support/app';
import {
  addExercises,
  fillFields,
  getItemRow,
  getItemRows,
  launchEditor,
  launchNewProgramEditor,
  saveProgram,
  selectMenuAction,
  tapAndType,
} from './support/editor';
import { expect, test } from './support/fixtures';
import { playWorkout } from './support/player';
import { buildFileCircuit, buildRepsItems, copyProgramFile, PLANK_AND_PUSH_UP } from './support/programs';
import { expectRowLabels, expectRowNames } from './support/rows';

test.use({ reducedMotion: 'reduce' });

test('a cleared number field stays empty, and typing 4 gives 4', async ({ page }) => {
  await launchNewProgramEditor(page);
  const roundsField = getField(page, 'Rounds');

  await roundsField.clear();
  await expect(roundsField).toHaveValue('');
  await page.keyboard.type('4');
  await roundsField.blur();

  await expect(roundsField).toHaveValue('4');
});

test('7 s of work and 3 s of rest are saved and played exactly', async ({ page }) => {
  await launchEditor(page, [{ ...PLANK_AND_PUSH_UP, rounds: 1 }]);

  await getItemRow(page, 'Plank').tap();
  await fillFields(page, { Seconds: 7, 'Rest after': 3 });
  await saveProgram(page);

  expect(await playWorkout(page)).toEqual(['Plank 0:07', 'Rest 0:03', 'Push-up 10 reps']);
});

test('a timed item added after a 40/20 one starts at 40/20', async ({ page }) => {
  await launchEditor(page, [
    buildFileCircuit([...buildRepsItems(['Squat']), buildFileItem('Plank', 'timed', 40, 20)]),
  ]);

  await addExercises(page, ['High knees']);
  await getItemRow(page, 'High knees').tap();

  await expect(getField(page, 'Seconds')).toHaveValue('40');
  await expect(getField(page, 'Rest after')).toHaveValue('20');
});

test('each mode remembers its own value', async ({ page }) => {
  await launchEditor(page, [buildFileCircuit([buildFileItem('Plank', 'timed', 300, 0)])]);
  await getItemRow(page, 'Plank').tap();

  await tapControl(page, 'Reps', 'radio');
  await expect(getField(page, 'Reps')).toHaveValue('10');
  await tapControl(page, 'Timed', 'radio');

  await expect(getField(page, 'Seconds')).toHaveValue('300');
});

test('editing a duplicated circuit leaves the original unchanged', async ({ page }) => {
  await launchEditor(page, [PLANK_AND_PUSH_UP]);
  await selectMenuAction(page, 'Options for Circuit 1', 'Duplicate');
  await tapControl(page, /^Circuit 1,/);

  await getItemRow(page, 'Plank').tap();
  await fillFields(page, { Seconds: 45, Rounds: 5 });
  await saveProgram(page);

  const [original, copy] = (await copyProgramFile(page)).circuits;
  expect(original).toMatchObject(PLANK_AND_PUSH_UP);
  expect(copy).toMatchObject({ rounds: 5, items: [{ value: 45 }, { value: 10 }] });
});

test('an exercise added twice is edited and deleted independently', async ({ page }) => {
  await launchNewProgramEditor(page);
  await addExercises(page, ['Burpee']);
  await addExercises(page, ['Burpee']);

  await tapControl(page, 'Burpee, 8 reps · rest 30 s');
  await tapControl(page, 'Increase: Reps');
  await expectRowLabels(getItemRows(page), [
    expect.stringContaining('9 reps'),
    expect.stringContaining('8 reps'),
  ]);
  await tapControl(page, 'Delete');

  await expectRowLabels(getItemRows(page), [expect.stringContaining('Burpee, 8 reps')]);
});

test('swapping for an easier exercise keeps the timing', async ({ page }) => {
  await launchEditor(page, [
    buildFileCircuit([buildFileItem('Push-up', 'timed', 35, 15), ...buildRepsItems(['Squat'])]),
  ]);
  await getItemRow(page, 'Push-up').tap();

  await tapControl(page, 'Swap');
  await expect(getControl(page, 'Easier', 'heading')).toBeInViewport();
  await tapControl(page, /^Knee push-up,/);

  await expect(getItemRow(page, 'Knee push-up')).toHaveAccessibleName('Knee push-up, 35 s · rest 15 s');
});

test('Undo reverts each edit in turn, and Redo applies them again', async ({ page }) => {
  await launchEditor(page, [PLANK_AND_PUSH_UP]);
  await getItemRow(page, 'Plank').tap();
  await tapAndType(page, 'Seconds', '120');
  await tapControl(page, 'Delete');

  await tapControl(page, 'Undo');
  await expect(getItemRow(page, 'Plank')).toHaveAccessibleName(/^Plank, 120 s/);
  await tapControl(page, 'Undo');
  await expect(getItemRow(page, 'Plank')).toHaveAccessibleName(/^Plank, 20 s/);
  await expect(getControl(page, 'Undo')).toBeDisabled();

  await tapControl(page, 'Redo');
  await tapControl(page, 'Redo');
  await expectRowNames(getItemRows(page), ['Push-up']);
});

test('on a small screen the last field and Save stay above the keyboard', async ({ page }) => {
  const keyboardHeight = 260;
  await page.setViewportSize({ width: 320, height: 568 });
  await launchEditor(page, [PLANK_AND_PUSH_UP]);
  const lastField = getField(page, 'Rest between rounds');

  await lastField.tap();
  // Chromium shows no keyboard. On a phone it shrinks the screen's content in the same way.
  await page.setViewportSize({ width: 320, height: 568 - keyboardHeight });

  await expect(getControl(page, 'Save')).toBeInViewport({ ratio: 1 });
  await expect(lastField).toBeInViewport({ ratio: 1 });
});

test('a duplicated item appears directly below the original', async ({ page }) => {
  await launchEditor(page, [PLANK_AND_PUSH_UP]);
  await getItemRow(page, 'Push-up').tap();

  await tapControl(page, 'Duplicate');

  await expectRowNames(getItemRows(page), ['Plank', 'Push-up', 'Push-up']);
  await expect(getControl(page, 'Push-up, 10 reps · then round rest')).toBeInViewport({ ratio: 1 });
});

test('an added circuit scrolls into view', async ({ page }) => {
  await launchEditor(page, [PLANK_AND_PUSH_UP]);

  await tapControl(page, 'Add circuit');

  await expect(getControl(page, /^Circuit 2,/)).toBeInViewport({ ratio: 1 });
});
