import { readModelClip } from '../fixtures/clips/modelClips';
import { buildFileItem, getControl, importProgram, launchApp, tapControl } from './support/app';
import { expect, test } from './support/fixtures';
import { expectFigureToMove, getLibraryRows, openPersonalExercises } from './support/library';
import { buildFileCircuit, copyProgramFile, getDetailRows, getProgramCards } from './support/programs';
import { expectRowNames } from './support/rows';
import { chooseFile, shareProgram } from './support/transfer';

test.use({ reducedMotion: 'reduce' });

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const PROGRAM_FILE = {
  format: 'program-v1',
  program: { name: 'Leg day', notes: 'Land softly.\nDrink water.' },
  circuits: [
    buildFileCircuit(
      [
        buildFileItem('Tuck jump', 'reps', 10, 25, { stepPerRound: -2, note: 'Knees high' }),
        buildFileItem('Side plank', 'timed', 35, 7, { eachSide: true }),
      ],
      { name: 'Power', rounds: 3, restBetweenRoundsSec: 50, restAfterCircuitSec: 90 },
    ),
    buildFileCircuit([buildFileItem('Squat', 'reps', 12, 0)]),
  ],
  exercises: [
    {
      name: { en: 'Tuck jump', es: 'Salto agrupado' },
      muscleGroup: 'legs',
      defaultMode: 'reps',
      defaultValue: 8,
      description: { en: 'Jump and pull both knees up.', es: 'Salta y sube las rodillas.' },
      cues: ['Chest up', 'Land softly'],
      animation: JSON.parse(readModelClip('tuck-jump')),
    },
  ],
};

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await importProgram(page, PROGRAM_FILE);
});

test('a shared program imports back as a second copy, with its exercise suffixed', async ({ page }) => {
  const originalUrl = page.url();
  const { text } = await shareProgram(page);
  await tapControl(page, 'Back');

  await tapControl(page, 'Import');
  await chooseFile(page, text);

  await expect(page.getByTestId('import.report')).toContainText('the new one is “Tuck jump (2)”');
  expect(page.url()).not.toBe(originalUrl);
  await tapControl(page, 'Back');
  await expect(getProgramCards(page)).toHaveCount(2);
  await openPersonalExercises(page);
  await expectRowNames(getLibraryRows(page), ['Tuck jump', 'Tuck jump (2)']);
});

test('on an empty install every field is equal and the personal animation plays', async ({
  page,
  browser,
}) => {
  const sent = await shareProgram(page);
  const recipientPage = await browser.newPage();
  await launchApp(recipientPage);

  await tapControl(recipientPage, 'Import');
  await chooseFile(recipientPage, sent.text);
  await expect(getControl(recipientPage, 'Start')).toBeVisible();

  const received = await shareProgram(recipientPage);
  expect(JSON.parse(received.text)).toMatchObject(PROGRAM_FILE);
  expect(received.text.replace(UUID_PATTERN, 'id')).toBe(sent.text.replace(UUID_PATTERN, 'id'));
  await getDetailRows(recipientPage).filter({ hasText: 'Tuck jump' }).tap();
  await expectFigureToMove(recipientPage.getByTestId('exercise.figure'));
  await recipientPage.close();
});

test('Copy as text gives the same program as the shared file', async ({ page }) => {
  const { fileName, text } = await shareProgram(page);

  expect(fileName).toBe('Leg day.json');
  expect(await copyProgramFile(page)).toEqual(JSON.parse(text));
});
