import { getControl, tapControl } from './support/app';
import { fillFields, launchEditor, saveProgram } from './support/editor';
import { expect, test } from './support/fixtures';
import { getDetailRows, getPlayTime, launchWithProgram, PLANK_AND_PUSH_UP } from './support/programs';
import { expectRowLabels } from './support/rows';

test.use({ reducedMotion: 'reduce' });

test('detail shows the notes, times, circuits and muscle shares', async ({ page }) => {
  await launchEditor(page, [PLANK_AND_PUSH_UP]);
  await tapControl(page, 'Add notes');
  await fillFields(page, { Notes: 'Twice a week' });

  await saveProgram(page);

  await expect(getPlayTime(page)).toHaveText('2:30');
  await expectRowLabels(getDetailRows(page), ['Plank, 20 s · rest 10 s', 'Push-up, 10 reps']);
  for (const text of ['Twice a week', '3 min', '30 s rest between rounds', '60%', '40%']) {
    await expect(page.getByText(text).filter({ visible: true })).toBeVisible();
  }
});

test('a row opens its exercise', async ({ page }) => {
  await launchWithProgram(page, [PLANK_AND_PUSH_UP]);

  await tapControl(page, /^Push-up,/);

  await expect(getControl(page, '3D figure showing Push-up', 'img')).toBeVisible();
});
