import { getControl, getField, launchApp, tapControl } from './support/app';
import { enterKey, getKeyField, launchWithKey } from './support/generator';
import { expect, test } from './support/provider';

test.use({ reducedMotion: 'reduce' });

test('the key is masked and the privacy note names the provider', async ({ page }) => {
  await launchWithKey(page, 'Google');

  await expect(getKeyField(page)).toHaveAttribute('type', 'password');
  await expect(page.getByText('goes straight to Google')).toBeVisible();
});

test('Test key confirms that the key works with the typed model', async ({ page, provider }) => {
  await launchWithKey(page);
  await getField(page, 'Model').pressSequentially('custom-model');

  await tapControl(page, 'Test key');
  const request = await provider.sendReply({ ok: true });

  expect(request.body.model).toBe('custom-model');
  await expect(page.getByRole('status')).toHaveText('The key works with custom-model.');
});

test('Test key reports a refused key until the key is edited', async ({ page, provider }) => {
  await launchWithKey(page);

  await tapControl(page, 'Test key');
  await provider.sendError('badKey');
  await expect(page.getByRole('alert')).toContainText('did not accept your key');

  await getKeyField(page).fill('another-key');
  await expect(page.getByRole('alert')).toBeHidden();
});

test('Remove key deletes the stored key', async ({ page }) => {
  await launchWithKey(page);

  await tapControl(page, 'Remove key');
  await expect(getControl(page, 'Test key')).toBeHidden();

  await page.reload();
  await expect(getKeyField(page)).toHaveValue('');
});

test('each provider keeps its own key and model across a restart', async ({ page, provider }) => {
  await launchApp(page);
  await tapControl(page, 'Settings', 'tab');
  for (const label of ['OpenAI', 'Anthropic']) {
    await enterKey(page, label, `${label}-key`);
    await getField(page, 'Model').fill(`${label}-model`);
  }
  await tapControl(page, 'Google', 'radio');
  await expect(getKeyField(page)).toHaveValue('');

  await page.reload();

  for (const label of ['OpenAI', 'Anthropic']) {
    await tapControl(page, label, 'radio');
    await expect(getField(page, 'Model')).toHaveValue(`${label}-model`);
    await tapControl(page, 'Test key');
    expect(await provider.sendReply({ ok: true })).toMatchObject({
      provider: label.toLowerCase(),
      headers: { authorization: `Bearer ${label}-key` },
      body: { model: `${label}-model` },
    });
  }
});
