import { buildFileItem, buildProgramFile, getField, tapControl } from './support/app';
import { expect, test } from './support/fixtures';
import { buildReply, getPreview, launchOutsideChat, pasteResult, savePreview } from './support/generator';
import { buildFileCircuit, getDetailRows, getPlayTime } from './support/programs';
import { expectRowNames } from './support/rows';

// Tall enough for the list to draw every row below the report.
test.use({ reducedMotion: 'reduce', viewport: { width: 390, height: 1200 } });

const BURPEE_EXERCISE_NAMES = ['Burpee', 'Squat', 'Glute bridge', 'Plank'];
const LONG_BURPEE_REPLY = buildProgramFile('Too much', [
  buildFileCircuit(
    BURPEE_EXERCISE_NAMES.map((name) => buildFileItem(name, 'timed', 40, 20)),
    { rounds: 6, restBetweenRoundsSec: 72 },
  ),
]);

async function previewLongBurpeeReply(page) {
  await tapControl(page, 'No jumps', 'checkbox');
  await pasteResult(page, LONG_BURPEE_REPLY);
}

async function readPlayTimeSec(page) {
  const [minutes, seconds] = (await getPlayTime(page).innerText()).split(':').map(Number);
  return minutes * 60 + seconds;
}

test.beforeEach(({ page }) => launchOutsideChat(page));

test('28 minutes with burpees becomes 15 with no jumps, and the changes are listed', async ({ page }) => {
  await previewLongBurpeeReply(page);

  await expectRowNames(getDetailRows(page), ['Step-back burpee', 'Squat', 'Glute bridge', 'Plank']);
  expect(Math.abs((await readPlayTimeSec(page)) - 900)).toBeLessThanOrEqual(90);
  await expect(page.getByTestId('generator.changes')).toContainText('Burpee (has jumps) → Step-back burpee');
  await expect(page.getByTestId('generator.changes')).toContainText('rounds 6 → 3');
});

test('undoing the changes restores the reply and warns about what it misses', async ({ page }) => {
  await previewLongBurpeeReply(page);

  await tapControl(page, 'Undo changes');

  await expect(page.getByTestId('generator.warnings')).toContainText('13:00 more than your target of 15 min');
  await expect(page.getByTestId('generator.warnings')).toContainText('Burpee: has jumps');
  await tapControl(page, 'Apply changes');
  await expect(getPreview(page)).toContainText('Fits your request');
});

test('Save after undoing the changes stores the reply as written', async ({ page }) => {
  await previewLongBurpeeReply(page);
  await tapControl(page, 'Undo changes');

  await savePreview(page);

  await expect(getPlayTime(page)).toHaveText('28:00');
  await expectRowNames(getDetailRows(page), BURPEE_EXERCISE_NAMES);
});

test('a limit that is only in the free text is checked too', async ({ page }) => {
  await getField(page, 'Limitations').fill('sin saltos');

  await pasteResult(page, { ...LONG_BURPEE_REPLY, detected: { restrictions: ['noJumps'] } });

  await expect(page.getByTestId('generator.changes')).toContainText('Burpee (has jumps)');
});

test('one short item for 20 minutes says how far off it is', async ({ page }) => {
  await getField(page, 'Minutes per session').fill('20');

  await pasteResult(
    page,
    buildProgramFile('Tiny', [buildFileCircuit([buildFileItem('Plank', 'timed', 30, 0)])]),
  );

  await expect(page.getByTestId('generator.warnings')).toContainText(
    'It plays for 0:30, which is 19:30 less than your target of 20 min.',
  );
});

test('"Push ups" is the built-in Push-up and not a new exercise', async ({ page }) => {
  await tapControl(page, 'Intermediate', 'radio');

  await pasteResult(page, buildReply('Push', ['Push ups', 'Squat', 'Crunch', 'Plank']));

  await expectRowNames(getDetailRows(page), ['Push-up', 'Squat', 'Crunch', 'Plank']);
  await expect(getPreview(page)).not.toContainText('New exercise');
});

test('hundreds of warnings are collapsed behind "Show all"', async ({ page }) => {
  const unknownNames = Array.from({ length: 300 }, (_, index) => `Move ${index + 1}`);
  const warnings = page.getByTestId('generator.warnings').getByText(/is not in the catalog|It plays for/);

  await pasteResult(page, buildReply('Endless', unknownNames));
  await expect(warnings).toHaveCount(5);

  await tapControl(page, 'Show all 301');
  await expect(warnings).toHaveCount(301);
});

test('a broken limit stays in view above the collapsed warnings', async ({ page }) => {
  const unknownNames = Array.from({ length: 6 }, (_, index) => `Move ${index + 1}`);
  await tapControl(page, 'No jumps', 'checkbox');
  await pasteResult(page, buildReply('Mixed', [...unknownNames, 'Burpee']));

  await tapControl(page, 'Undo changes');

  await expect(page.getByTestId('generator.warnings')).toContainText('Burpee: has jumps');
});
