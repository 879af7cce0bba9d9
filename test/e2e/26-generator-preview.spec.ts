import { getField, tapControl } from './support/app';
import { buildReply, generateProgram, getPreview, launchGenerator, savePreview } from './support/generator';
import { getLibraryRows, getVisibleText, openPersonalExercises, searchExercises } from './support/library';
import { getDetailRows, getProgramCards, restartApp } from './support/programs';
import { expect, parsePromptRequest, test } from './support/provider';
import { expectRowLabels, expectRowNames } from './support/rows';

test.use({ reducedMotion: 'reduce' });

const REPLY_WITH_NEW_EXERCISES = buildReply('Animal flow', ['Bear crawl', 'Crab walk', 'Squat', 'Plank']);

async function swapExercise(page, fromName, toName) {
  await tapControl(page, `Swap ${fromName}`);
  await searchExercises(page, toName);
  await getLibraryRows(page).getByText(toName, { exact: true }).tap();
}

test.beforeEach(({ page }) => launchGenerator(page));

test('Refine sends the shown program with the sentence and previews the answer', async ({
  page,
  provider,
}) => {
  await generateProgram(page, provider, buildReply('First result'));

  await tapControl(page, 'Refine');
  await tapControl(page, 'More core');
  await tapControl(page, 'Shorter rests');
  await tapControl(page, 'Refine');
  const request = await provider.sendReply(buildReply('Refined result'));

  expect(parsePromptRequest(request.body.input)).toMatchObject({
    change: 'More core, shorter rests',
    currentProgram: { program: { name: 'First result' } },
  });
  await expect(getPreview(page)).toContainText('Refined result');
});

test('a failed Refine keeps the sentence, also after a look at the preview', async ({ page, provider }) => {
  await generateProgram(page, provider, buildReply('First result'));
  await tapControl(page, 'Refine');
  await getField(page, 'What should change?').fill('No planks');

  await tapControl(page, 'Refine');
  await provider.sendError('providerDown');
  await expect(page.getByTestId('generator.error')).toBeVisible();
  await tapControl(page, 'Back');
  await expect(getPreview(page)).toContainText('First result');
  await tapControl(page, 'Refine');

  await expect(getField(page, 'What should change?')).toHaveValue('No planks');
});

test('an earlier result can be chosen and saved after Regenerate', async ({ page, provider }) => {
  await generateProgram(page, provider, buildReply('First result'));
  await tapControl(page, 'Regenerate');
  await provider.sendReply(buildReply('Second result'));
  await expect(page.getByText('Result 2 of 2')).toBeVisible();

  await tapControl(page, 'Previous result');
  await savePreview(page);

  await tapControl(page, 'Back');
  await expect(getProgramCards(page)).toHaveText([/First result/]);
});

test('a swapped exercise is saved in place of the original', async ({ page, provider }) => {
  await generateProgram(page, provider);

  await swapExercise(page, 'Squat', 'Dead bug');
  await savePreview(page);

  await expectRowNames(getDetailRows(page), ['Dead bug', 'Knee push-up', 'Glute bridge', 'Plank']);
});

test('a discarded preview leaves no program and no new exercise', async ({ page, provider }) => {
  await generateProgram(page, provider, REPLY_WITH_NEW_EXERCISES);
  await expectRowNames(getDetailRows(page).filter({ hasText: 'New exercise' }), ['Bear crawl', 'Crab walk']);

  await tapControl(page, 'Back');
  await tapControl(page.getByRole('dialog'), 'Discard');
  await restartApp(page);

  await expect(getVisibleText(page, 'No programs yet')).toBeVisible();
  await openPersonalExercises(page);
  await expect(getVisibleText(page, 'None of your own yet')).toBeVisible();
});

test('Save writes only the new exercises that the program still uses', async ({ page, provider }) => {
  await generateProgram(page, provider, REPLY_WITH_NEW_EXERCISES);
  await swapExercise(page, 'Bear crawl', 'Dead bug');

  await savePreview(page);

  await tapControl(page, 'Back');
  await openPersonalExercises(page);
  await expectRowLabels(getLibraryRows(page), ['Crab walk, Full body · Personal, No animation']);
});
