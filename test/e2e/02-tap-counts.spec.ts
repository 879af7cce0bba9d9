import { launchApp, tapControl } from './support/app';
import { confirmPicker, saveProgram, tapAndType, typeOverSelection } from './support/editor';
import { expect, test } from './support/fixtures';
import { copyProgramFile, PROGRAM_NAME } from './support/programs';

const EXERCISE_COUNT = 6;

test.use({ reducedMotion: 'reduce' });

function readTouchCount(page) {
  return page.evaluate(() => window.touchCount);
}

async function expectSavedCircuit(page, circuitFields, itemFields) {
  const { circuits } = await copyProgramFile(page);
  expect(circuits).toMatchObject([{ ...circuitFields, items: Array(EXERCISE_COUNT).fill(itemFields) }]);
}

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await page.evaluate(() => {
    window.touchCount = 0;
    window.addEventListener('touchstart', () => window.touchCount++, { capture: true });
  });

  await tapControl(page, 'Create program');
  await typeOverSelection(page, 'Name', PROGRAM_NAME);
  await tapControl(page, 'Add exercises');
  for (let index = 0; index < EXERCISE_COUNT; index++) await page.getByRole('checkbox').nth(index).tap();
  await confirmPicker(page);
});

test('six exercises at their defaults take at most 10 taps', async ({ page }) => {
  await saveProgram(page);

  expect(await readTouchCount(page)).toBeLessThanOrEqual(10);
  await expectSavedCircuit(page, {}, { restAfterSec: 30 });
});

test('3 rounds of 40/20 with 60 s between rounds take at most 12 taps', async ({ page }) => {
  await tapControl(page, 'Timing for all');
  await tapControl(page, '40/20', 'radio');
  await saveProgram(page);

  expect(await readTouchCount(page)).toBeLessThanOrEqual(12);
  await expectSavedCircuit(
    page,
    { rounds: 3, restBetweenRoundsSec: 60 },
    { mode: 'timed', value: 40, restAfterSec: 20 },
  );
});

for (const { mode, modeLabel, amountLabel } of [
  { mode: 'timed', modeLabel: 'Timed', amountLabel: 'Seconds' },
  { mode: 'reps', modeLabel: 'Reps', amountLabel: 'Reps' },
]) {
  test(`a uniform timing in ${mode} mode that no preset has takes at most 15 taps`, async ({ page }) => {
    await tapAndType(page, 'Rounds', '4');
    await tapAndType(page, 'Rest between rounds', '75');
    await tapControl(page, 'Timing for all');
    await tapControl(page, modeLabel, 'radio');
    await typeOverSelection(page, amountLabel, '35');
    await tapAndType(page, 'Rest after each', '25');
    await saveProgram(page);

    expect(await readTouchCount(page)).toBeLessThanOrEqual(15);
    await expectSavedCircuit(
      page,
      { rounds: 4, restBetweenRoundsSec: 75 },
      { mode, value: 35, restAfterSec: 25 },
    );
  });
}
