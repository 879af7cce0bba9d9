import { readModelClip } from '../fixtures/clips/modelClips';
import { buildFileItem, buildProgramFile, getControl, launchApp, tapControl } from './support/app';
import { writeClipboard } from './support/clipboard';
import { expect, test } from './support/fixtures';
import { getVisibleText, openPersonalExercises } from './support/library';
import {
  buildFileCircuit,
  buildRepsItems,
  copyProgramFile,
  getProgramCards,
  PLANK_AND_PUSH_UP,
  restartApp,
} from './support/programs';
import { chooseFile } from './support/transfer';

test.use({ reducedMotion: 'reduce' });

const PROGRAM_FILE = buildProgramFile('Mañana', [PLANK_AND_PUSH_UP]);
const PROGRAM_TEXT = JSON.stringify(PROGRAM_FILE, null, 2);

function buildProgramText(...circuitItems) {
  return JSON.stringify(
    buildProgramFile(
      'Imported',
      circuitItems.map((items) => buildFileCircuit(items)),
    ),
  );
}

function getError(page) {
  return page.getByTestId('import.error');
}

async function submitText(page, text) {
  await page.getByTestId('import.text').fill(text);
  await page.getByTestId('import.submit').tap();
}

async function pasteText(page, text) {
  await writeClipboard(page, text);
  await tapControl(page, 'Paste from clipboard');
}

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await tapControl(page, 'Import');
});

test('a file saved again with a byte-order mark and CRLF gives the same program', async ({ page }) => {
  await chooseFile(page, `\ufeff${PROGRAM_TEXT.replaceAll('\n', '\r\n')}`);

  expect(await copyProgramFile(page)).toMatchObject(PROGRAM_FILE);
});

test('clipboard text with prose and a code fence gives the same program', async ({ page }) => {
  await pasteText(
    page,
    `[10:32] Ana: try this {if you dare}\n\`\`\`json\n${PROGRAM_TEXT}\n\`\`\`\nTell me how it goes!`,
  );

  expect(await copyProgramFile(page)).toMatchObject(PROGRAM_FILE);
});

test('typed text with curly quotes and trailing commas gives the same program', async ({ page }) => {
  await submitText(page, PROGRAM_TEXT.replace(/"([^"]*)"/g, '“$1”').replace(/(\d)\n/g, '$1,\n'));

  expect(await copyProgramFile(page)).toMatchObject(PROGRAM_FILE);
});

test('each kind of unreadable text gets its own message and stays in the field', async ({ page }) => {
  const cases = [
    ['', 'the text is empty'],
    ['See you at six', 'No program or animation was found'],
    [PROGRAM_TEXT.slice(0, 200), 'The text is cut off'],
    ['{"workouts": []}', 'This is not a Roundwork program'],
    [PROGRAM_TEXT.replace('program-v1', 'program-v2'), 'newer format (program-v2)'],
    [readModelClip('swimmer'), 'This is an animation, not a program'],
  ] as const;

  for (const [text, message] of cases) {
    await submitText(page, text);
    await expect(getError(page)).toContainText(message);
    await expect(page.getByTestId('import.text')).toHaveValue(text);
  }
});

test('a value out of range is located, and nothing is written', async ({ page }) => {
  const invalidItems = [...buildRepsItems(['Squat', 'Lunge']), buildFileItem('Crunch', 'reps', 201, 0)];

  await submitText(page, buildProgramText(buildRepsItems(['Crab walk']), invalidItems));

  await expect(getError(page)).toContainText('Circuit 2, item 3: reps must be 1–200');
  await restartApp(page);
  await expect(getVisibleText(page, 'No programs yet')).toBeVisible();
  await openPersonalExercises(page);
  await expect(getVisibleText(page, 'None of your own yet')).toBeVisible();
});

test('a file that is not UTF-8 is refused', async ({ page }) => {
  await chooseFile(page, Buffer.from(PROGRAM_TEXT, 'latin1'));

  await expect(getError(page)).toContainText('not UTF-8 text');
});

test('a file over 10 MB is refused with the limit named', async ({ page }) => {
  await chooseFile(page, Buffer.alloc(10 * 1024 * 1024 + 1, ' '));

  await expect(getError(page)).toContainText('The limit is 10 MB');
});

test('nesting 100,000 deep is refused with the limit named', async ({ page }) => {
  await pasteText(page, `{"format":"program-v1","circuits":${'['.repeat(100_000)}${']'.repeat(100_000)}}`);

  await expect(getError(page)).toContainText('more than 32 levels deep');
});

test('100,000 items are refused with the limit named', async ({ page }) => {
  await chooseFile(page, buildProgramText(buildRepsItems(Array(100_000).fill('Squat'))));

  await expect(getError(page)).toContainText('up to 1,000 exercises');
});

test('hundreds of added exercises are collapsed behind "Show all"', async ({ page }) => {
  const names = Array.from({ length: 300 }, (_, index) => `Move ${index + 1}`);
  const reportLines = page.getByTestId('import.report').getByText('was added to your exercises');

  await pasteText(page, buildProgramText(buildRepsItems(names)));
  await expect(reportLines).toHaveCount(5);

  await tapControl(page, 'Show all 300');
  await expect(reportLines).toHaveCount(300);
});

test('the import report is gone when the program is opened again', async ({ page }) => {
  await submitText(page, PROGRAM_TEXT);
  await expect(page.getByTestId('import.report')).toBeVisible();

  await tapControl(page, 'Back');
  await getProgramCards(page).tap();

  await expect(getControl(page, 'Edit')).toBeVisible();
  await expect(page.getByTestId('import.report')).toBeHidden();
});

test('leaving with text in the field asks first', async ({ page }) => {
  await page.getByTestId('import.text').fill(PROGRAM_TEXT);

  await tapControl(page, 'Back');
  await tapControl(page, 'Keep editing');

  await expect(page.getByTestId('import.text')).toHaveValue(PROGRAM_TEXT);
});
