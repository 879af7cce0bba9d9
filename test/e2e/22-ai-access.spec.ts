import { getControl, getField, launchApp, tapControl } from './support/app';
import { enterKey, launchGenerator, launchOutsideChat } from './support/generator';
import { getVisibleText } from './support/library';
import { expect, test } from './support/provider';

test.use({ reducedMotion: 'reduce' });

test('with no key, Generate with AI offers Settings and makes no request', async ({ page, provider }) => {
  await launchApp(page);

  await tapControl(page, 'Generate with AI');
  await expect(page.getByRole('dialog')).toContainText('Add an AI key');
  await tapControl(page, 'Open Settings');

  await expect(getControl(page, 'OpenAI', 'radio')).toBeVisible();
  expect(provider.requests).toEqual([]);
});

test('Generate is disabled with "Needs internet" until the connection returns', async ({ page, context }) => {
  await launchGenerator(page);

  await context.setOffline(true);
  await expect(getControl(page, 'Generate')).toBeDisabled();
  await expect(getVisibleText(page, 'Needs internet')).toBeVisible();

  await context.setOffline(false);
  await expect(getControl(page, 'Generate')).toBeEnabled();
});

test('a missing key outranks being offline', async ({ page, context }) => {
  await launchOutsideChat(page);
  await tapControl(page, 'Use my own key');
  await context.setOffline(true);

  await tapControl(page, 'Generate');

  await expect(page.getByRole('dialog')).toContainText('Add an AI key');
  await expect(getVisibleText(page, 'Needs internet')).toBeHidden();
});

test('a filled form survives the trip to Settings', async ({ page }) => {
  await launchOutsideChat(page);
  await getField(page, 'Goal').fill('First push-up');
  await tapControl(page, 'No jumps', 'checkbox');
  await tapControl(page, 'Use my own key');

  await tapControl(page, 'Generate');
  await tapControl(page, 'Open Settings');
  await enterKey(page, 'Anthropic');
  await tapControl(page, 'Done');

  await expect(getVisibleText(page, /^Uses Anthropic/)).toBeVisible();
  await expect(getField(page, 'Goal')).toHaveValue('First push-up');
  await expect(getControl(page, 'No jumps', 'checkbox')).toBeChecked();
});
