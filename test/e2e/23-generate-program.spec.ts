import { AI_PROVIDERS } from '@/core/ai/aiClient';
import { PROVIDER_DETAILS } from '@/core/ai/providers';
import { MODEL_REPLIES } from '../fixtures/ai/modelReplies';
import { API_KEY } from '../fixtures/ai/providerErrors';
import { getControl, getField, tapControl } from './support/app';
import {
  generateProgram,
  getPreview,
  launchGenerator,
  launchWithKey,
  openGenerator,
  savePreview,
} from './support/generator';
import { createExercise } from './support/library';
import { getProgramCards, restartApp } from './support/programs';
import { expect, parsePromptRequest, test } from './support/provider';

test.use({ reducedMotion: 'reduce' });

const FIRST_WORKOUT_REPLY = MODEL_REPLIES.find(({ name }) => name === 'first-workout')?.reply;

for (const providerName of AI_PROVIDERS) {
  const { label } = PROVIDER_DETAILS[providerName];

  test(`a program from ${label} is previewed, opens in the editor and passes validation`, async ({
    page,
    provider,
  }) => {
    await launchGenerator(page, label);
    await getField(page, 'Goal').fill('15 min, beginner, no jumps');

    await tapControl(page, 'Generate');
    const request = await provider.sendReply(FIRST_WORKOUT_REPLY);
    await expect(getPreview(page)).toContainText('15 min · Beginner · No jumps');
    await savePreview(page);
    await tapControl(page, 'Back');

    await expect(getProgramCards(page)).toContainText(['Low-impact full body']);
    expect(request.provider).toBe(providerName);
    expect(JSON.stringify(request.body)).toContain('15 min, beginner, no jumps');
    expect(JSON.stringify(request.headers)).toContain(API_KEY);
    expect(JSON.stringify([request.url, request.body])).not.toContain(API_KEY);
  });
}

test('the form starts at beginner and 15 minutes', async ({ page }) => {
  await launchGenerator(page);

  await expect(getControl(page, 'Beginner', 'radio')).toBeChecked();
  await expect(getField(page, 'Minutes per session')).toHaveValue('15');
});

test('the last choices are remembered after a restart', async ({ page, provider }) => {
  await launchGenerator(page);
  await tapControl(page, 'Advanced', 'radio');
  await getField(page, 'Minutes per session').fill('40');
  await tapControl(page, 'Core', 'checkbox');
  await tapControl(page, 'Easy on knees', 'checkbox');
  await getField(page, 'Limitations').fill('Stiff neck');
  await generateProgram(page, provider);
  await savePreview(page);

  await restartApp(page);
  await openGenerator(page);
  const request = await generateProgram(page, provider);

  expect(parsePromptRequest(request.body.input)).toMatchObject({
    level: 'advanced',
    minutes: 40,
    focusAreas: ['core'],
    restrictions: ['easyOnKnees'],
    limitations: 'Stiff neck',
  });
});

test('a typed goal is still there after leaving the form without generating', async ({ page }) => {
  await launchGenerator(page);
  await getField(page, 'Goal').fill('First push-up');

  await tapControl(page, 'Back');
  await openGenerator(page);

  await expect(getField(page, 'Goal')).toHaveValue('First push-up');
});

test('minutes out of range show an error and make no request', async ({ page, provider }) => {
  await launchGenerator(page);
  await getField(page, 'Minutes per session').fill('200');

  await tapControl(page, 'Generate');

  await expect(page.getByText('Minutes must be 5–90')).toBeVisible();
  expect(provider.requests).toEqual([]);
});

test('personal exercises are sent only when that is turned on', async ({ page, provider }) => {
  await launchWithKey(page);
  await tapControl(page, 'Library', 'tab');
  await createExercise(page, { Name: 'Crab walk' });
  await tapControl(page, 'Back');
  await openGenerator(page);

  const defaultRequest = await generateProgram(page, provider);
  await tapControl(page, 'Edit request');
  await tapControl(page, 'Include my exercises', 'switch');
  const optedInRequest = await generateProgram(page, provider);

  expect(JSON.stringify(defaultRequest.body)).not.toContain('Crab walk');
  expect(JSON.stringify(optedInRequest.body)).toContain('Crab walk');
});
