import { getControl, getField, tapControl } from './support/app';
import { expect, test } from './support/fixtures';
import {
  buildReply,
  copyPrompt,
  getPreview,
  launchOutsideChat,
  pasteResult,
  REPLY_EXERCISE_NAMES,
  savePreview,
} from './support/generator';
import { getDetailRows } from './support/programs';
import { parsePromptRequest } from './support/provider';
import { expectRowNames } from './support/rows';

test.use({ reducedMotion: 'reduce' });

test.beforeEach(({ page }) => launchOutsideChat(page));

test('Copy prompt and Paste result make a program with no key and no network', async ({ page, context }) => {
  await context.setOffline(true);
  await getField(page, 'Goal').fill('First push-up');

  const prompt = await copyPrompt(page);
  await pasteResult(page, `Here you go!\n\`\`\`json\n${JSON.stringify(buildReply())}\n\`\`\`\nEnjoy.`);
  await savePreview(page);

  expect(parsePromptRequest(prompt).goal).toBe('First push-up');
  await expectRowNames(getDetailRows(page), REPLY_EXERCISE_NAMES);
});

test('pasting the prompt itself says to send it to the chat first', async ({ page }) => {
  await copyPrompt(page);

  await tapControl(page, 'Paste result');

  await expect(page.getByTestId('generator.error')).toContainText('That is the prompt itself');
});

test('with an empty clipboard, the result can be put in the text field', async ({ page }) => {
  await pasteResult(page, '');
  await expect(page.getByTestId('generator.error')).toContainText('The clipboard is empty');

  await getField(page, 'Result text').fill(JSON.stringify(buildReply('Typed result')));
  await tapControl(page, 'Use this text');

  await expect(getPreview(page)).toContainText('Typed result');
});

test('Refine works through the outside chat', async ({ page }) => {
  await pasteResult(page, buildReply('First result'));
  await tapControl(page, 'Refine');
  await tapControl(page, 'More core');

  const prompt = await copyPrompt(page);
  await pasteResult(page, buildReply('Refined result'));

  expect(parsePromptRequest(prompt).change).toBe('More core');
  await expect(getPreview(page)).toContainText('Refined result');
});

test('Regenerate returns to Copy prompt without asking for a key', async ({ page }) => {
  await pasteResult(page, buildReply());

  await tapControl(page, 'Regenerate');

  await expect(getControl(page, 'Copy prompt')).toBeVisible();
});
