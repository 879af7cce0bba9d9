import { buildFileItem, buildProgramFile, getField, importProgram, tapControl } from './support/app';
import {
  buildReply,
  getPreview,
  launchWithKey,
  REPLY_EXERCISE_NAMES,
  savePreview,
} from './support/generator';
import {
  buildFileCircuit,
  getDetailRows,
  getPlayTime,
  getProgramCards,
  restartApp,
} from './support/programs';
import { expect, parsePromptRequest, test } from './support/provider';
import { expectRowNames } from './support/rows';

test.use({ reducedMotion: 'reduce' });

const UNUSUAL_LENGTHS = [
  { playTime: '3:50', rounds: 8, workSec: 20, restBetweenRoundsSec: 10 },
  { playTime: '2:00:00', rounds: 11, workSec: 600, restBetweenRoundsSec: 60 },
];

async function typeAdjustment(page, programFile, instruction) {
  await launchWithKey(page);
  await tapControl(page, 'Programs', 'tab');
  await importProgram(page, programFile);
  await tapControl(page, 'Adjust with AI');
  await getField(page, 'What should change?').fill(instruction);
}

async function requestAdjustment(page, programFile, instruction) {
  await typeAdjustment(page, programFile, instruction);
  await tapControl(page, 'Adjust');
}

test('an adjusted program is saved as a new one and the original is unchanged', async ({
  page,
  provider,
}) => {
  await requestAdjustment(page, buildReply('Original'), 'More core');

  const request = await provider.sendReply(buildReply('Adjusted', ['Squat', 'Crunch', 'Dead bug', 'Plank']));
  await savePreview(page);

  expect(parsePromptRequest(request.body.input).currentProgram.program.name).toBe('Original');
  await expectRowNames(getDetailRows(page), ['Squat', 'Crunch', 'Dead bug', 'Plank']);
  await restartApp(page);
  await expect(getProgramCards(page)).toHaveCount(2);
  await getProgramCards(page).filter({ hasText: 'Original' }).tap();
  await expectRowNames(getDetailRows(page), REPLY_EXERCISE_NAMES);
});

test('an empty instruction shows an error and makes no request', async ({ page, provider }) => {
  await requestAdjustment(page, buildReply('Original'), ' ');

  await expect(page.getByText('Say what should change')).toBeVisible();
  expect(provider.requests).toEqual([]);
});

for (const { playTime, workSec, ...circuitFields } of UNUSUAL_LENGTHS) {
  test(`a program of ${playTime} keeps its length when only an exercise changes`, async ({
    page,
    provider,
  }) => {
    const buildIntervals = (exerciseName) =>
      buildProgramFile('Intervals', [
        buildFileCircuit([buildFileItem(exerciseName, 'timed', workSec, 0)], circuitFields),
      ]);
    await requestAdjustment(page, buildIntervals('Squat'), 'March instead');

    await provider.sendReply(buildIntervals('March in place'));

    await expect(getPreview(page)).toContainText('Fits your request');
    await expect(getPlayTime(page)).toHaveText(playTime);
    await expect(page.getByTestId('generator.changes')).toBeHidden();
  });
}

test('leaving with an unsent instruction asks first', async ({ page }) => {
  await typeAdjustment(page, buildReply('Original'), 'More core');

  await tapControl(page, 'Back');
  await tapControl(page, 'Keep editing');

  await expect(getField(page, 'What should change?')).toHaveValue('More core');
});
