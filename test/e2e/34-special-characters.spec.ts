import { readModelClip } from '../fixtures/clips/modelClips';
import { SPECIAL_CHARACTER_TEXT } from '../support/builders';
import {
  buildFileItem,
  buildProgramFile,
  getControl,
  getField,
  importProgram,
  launchApp,
  tapControl,
} from './support/app';
import { expect, test } from './support/fixtures';
import { copyPrompt, launchOutsideChat, pasteResult } from './support/generator';
import {
  createExercise,
  getLibraryRows,
  getVisibleText,
  launchLibrary,
  searchExercises,
} from './support/library';
import { buildFileCircuit, copyProgramFile, getProgramCards, PLANK_AND_PUSH_UP } from './support/programs';
import { parsePromptRequest } from './support/provider';
import { expectRowNames } from './support/rows';
import { shareProgram } from './support/transfer';

test.use({ reducedMotion: 'reduce' });

const TEXT = `${SPECIAL_CHARACTER_TEXT} $t(common.ok) 💪`;
const PROGRAM_NAME = `P ${TEXT}`;
const EXERCISE_NAME = `E ${TEXT}`;
const CIRCUIT_NAME = `C ${TEXT}`;
const NOTES = `Notes ${TEXT}`;
const ITEM_NOTE = `Item ${TEXT}`;

const PROGRAM_FILE = {
  format: 'program-v1',
  program: { name: PROGRAM_NAME, notes: NOTES },
  circuits: [
    buildFileCircuit([buildFileItem(EXERCISE_NAME, 'reps', 10, 0, { note: ITEM_NOTE })], {
      name: CIRCUIT_NAME,
    }),
  ],
};

async function expectTexts(page, texts) {
  for (const text of texts) await expect(getVisibleText(page, text)).toBeVisible();
}

test.describe('in a saved program', () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page);
    await importProgram(page, PROGRAM_FILE);
  });

  test('text is unchanged in the detail, export, editor, list and dialogs', async ({ page }) => {
    await expectTexts(page, [PROGRAM_NAME, NOTES, CIRCUIT_NAME, EXERCISE_NAME, ITEM_NOTE]);
    await expect(page.getByTestId('import.report')).toContainText(EXERCISE_NAME);
    expect(await copyProgramFile(page)).toMatchObject(PROGRAM_FILE);

    await tapControl(page, 'Adjust with AI');
    await expect(page.getByText(`“${PROGRAM_NAME}” is sent`)).toBeVisible();
    await tapControl(page, 'Back');

    await tapControl(page, 'Edit');
    await expect(getField(page, 'Name')).toHaveValue(PROGRAM_NAME);
    await expectTexts(page, [CIRCUIT_NAME, EXERCISE_NAME]);

    await page.goto('/');
    await expect(getProgramCards(page)).toContainText(PROGRAM_NAME);
    await tapControl(page, `Options for ${PROGRAM_NAME}`);
    await tapControl(page, 'Delete');
    await expectTexts(page, [`Delete “${PROGRAM_NAME}”?`]);
  });

  test('text is unchanged in the player, summary and history', async ({ page }) => {
    await tapControl(page, 'Start');
    await expect(getControl(page, 'Done')).toBeVisible();
    await expectTexts(page, [EXERCISE_NAME, ITEM_NOTE]);

    await tapControl(page, 'Done');
    await expect(getControl(page, 'Finish')).toBeVisible();
    await expectTexts(page, [PROGRAM_NAME]);

    await tapControl(page, 'Finish');
    await tapControl(page, 'Back');
    await tapControl(page, 'History');
    await expect(page.getByTestId('history.row')).toContainText(PROGRAM_NAME);
  });
});

test('text is unchanged in the generator’s prompt, preview and warnings', async ({ page }) => {
  await launchOutsideChat(page);
  await getField(page, 'Goal').fill(`"${TEXT}"\n\\`);
  expect(parsePromptRequest(await copyPrompt(page)).goal).toBe(`"${TEXT}"\n\\`);

  await pasteResult(page, PROGRAM_FILE);

  await expectTexts(page, [PROGRAM_NAME, NOTES, CIRCUIT_NAME, EXERCISE_NAME, ITEM_NOTE]);
  await expect(page.getByTestId('generator.warnings')).toContainText(
    `${EXERCISE_NAME} is not in the catalog`,
  );
});

test('text is unchanged in the exercise detail, studio and search', async ({ page }) => {
  await launchLibrary(page);
  await createExercise(page, { Name: EXERCISE_NAME, Description: NOTES, Cues: TEXT });
  await expectTexts(page, [EXERCISE_NAME, NOTES, TEXT]);

  await tapControl(page, 'Animation studio');
  await pasteResult(page, readModelClip('swimmer'));
  await getField(page, 'Feedback').fill(TEXT);
  expect(parsePromptRequest(await copyPrompt(page))).toMatchObject({
    name: EXERCISE_NAME,
    description: NOTES,
    cues: [TEXT],
    feedback: TEXT,
  });
  await pasteResult(page, readModelClip('swimmer'));
  await expect(page.getByTestId('studio.version')).toContainText(TEXT);

  await page.goto('/library');
  await searchExercises(page, '100%_');
  await expectRowNames(getLibraryRows(page), [EXERCISE_NAME]);
});

test('a program named like a path is shared under a safe file name', async ({ page }) => {
  await launchApp(page);
  await importProgram(page, buildProgramFile('../a/b', [PLANK_AND_PUSH_UP]));

  expect((await shareProgram(page)).fileName).toBe('a b.json');
});
