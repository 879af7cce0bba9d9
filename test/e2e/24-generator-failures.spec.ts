import { API_KEY } from '../fixtures/ai/providerErrors';
import { getControl, tapControl } from './support/app';
import { buildReply, generateProgram, getKeyField, getPreview, launchGenerator } from './support/generator';
import { getVisibleText } from './support/library';
import { expect, test } from './support/provider';

test.use({ reducedMotion: 'reduce' });

const MESSAGES_BY_ERROR_CODE = {
  badKey: 'did not accept your key. Check it in Settings.',
  noCredit: 'out of credit. Add some there',
  rateLimit: 'Too many requests for now. Wait a minute',
  unknownModel: 'doesn’t know that model. Correct it in Settings',
  providerDown: 'down or overloaded. Try again in a few minutes.',
  region: 'isn’t available in your region. Choose another in Settings.',
};

function getError(page) {
  return page.getByTestId('generator.error');
}

test.beforeEach(({ page }) => launchGenerator(page));

test('each provider error says what to do, with no retry and without the key', async ({ page, provider }) => {
  for (const [errorCode, message] of Object.entries(MESSAGES_BY_ERROR_CODE)) {
    await tapControl(page, 'Generate');
    await provider.sendError(errorCode);

    await expect(getError(page)).toContainText(message);
    await expect(getError(page)).not.toContainText(API_KEY);
  }
  expect(provider.requests).toHaveLength(Object.keys(MESSAGES_BY_ERROR_CODE).length);
});

test('a refusal asks the user to reword the request', async ({ page, provider }) => {
  await tapControl(page, 'Generate');
  await provider.sendReply('I cannot help with that.', 'refused');

  await expect(getError(page)).toContainText('declined this request. Reword it');
});

test('a lost connection asks the user to check the internet', async ({ page, provider }) => {
  await tapControl(page, 'Generate');
  await (await provider.takeRequest()).dropConnection();

  await expect(getError(page)).toContainText('The connection was lost. Check your internet');
});

test('a cut-off reply is retried as "Attempt 2 of 3", and the model is told why', async ({
  page,
  provider,
}) => {
  await tapControl(page, 'Generate');
  await provider.sendReply('{"format":', 'truncated');

  await expect(page.getByRole('status')).toHaveText('Attempt 2 of 3');
  const retry = await provider.sendReply(buildReply());
  expect(retry.body.input).toContain('it was cut off');
  await expect(getPreview(page)).toBeVisible();
});

test('three invalid replies end in "Could not read the result" and save nothing', async ({
  page,
  provider,
}) => {
  const invalidReply = buildReply();
  invalidReply.circuits[0].rounds = 21;

  await tapControl(page, 'Generate');
  for (const status of ['Generating…', 'Attempt 2 of 3', 'Attempt 3 of 3']) {
    await expect(page.getByRole('status')).toHaveText(status);
    await provider.sendReply(invalidReply);
  }

  await expect(getError(page)).toContainText('Could not read the result');
  await expect(getError(page)).toContainText('Circuit 1: rounds must be 1–20');
  await tapControl(page, 'Back');
  await expect(getVisibleText(page, 'No programs yet')).toBeVisible();
});

test('three attempts of 60 s end in a message that names the timeout', async ({ page, provider }) => {
  await page.clock.install();

  await tapControl(page, 'Generate');
  for (let attempt = 1; attempt <= 3; attempt++) {
    await provider.takeRequest();
    await page.clock.fastForward(60_000);
  }

  await expect(getError(page)).toContainText('did not answer within 60 s');
});

test('Cancel during a retry aborts it, and the next request starts at its first attempt', async ({
  page,
  provider,
}) => {
  await tapControl(page, 'Generate');
  await provider.sendReply('Not JSON');
  const retry = await provider.takeRequest();

  await tapControl(page, 'Cancel');

  await expect.poll(retry.isAborted).toBe(true);
  await expect(getError(page)).toBeHidden();
  await tapControl(page, 'Generate');
  await expect(page.getByRole('status')).toHaveText('Generating…');
});

test('leaving the generator aborts its request', async ({ page, provider }) => {
  await tapControl(page, 'Generate');
  const request = await provider.takeRequest();

  await tapControl(page, 'Back');

  await expect.poll(request.isAborted).toBe(true);
});

test('a failed request keeps the last preview', async ({ page, provider }) => {
  await generateProgram(page, provider, buildReply('First result'));

  await tapControl(page, 'Regenerate');
  await provider.sendError('rateLimit');

  await expect(getError(page)).toBeVisible();
  await expect(getPreview(page)).toContainText('First result');
  await expect(getControl(page, 'Save')).toBeEnabled();
});

test('a refused key can be corrected from its error without losing the preview', async ({
  page,
  provider,
}) => {
  await generateProgram(page, provider, buildReply('First result'));
  await tapControl(page, 'Regenerate');
  await provider.sendError('badKey');

  await tapControl(page, 'Open Settings');
  await getKeyField(page).fill('corrected-key');
  await tapControl(page, 'Done');

  await expect(getPreview(page)).toContainText('First result');
  await expect(getError(page)).toBeHidden();
  await tapControl(page, 'Regenerate');
  expect((await provider.takeRequest()).headers.authorization).toBe('Bearer corrected-key');
});
