import { expect } from '@playwright/test';
import { API_KEY } from '../../fixtures/ai/providerErrors';
import { buildFileItem, buildProgramFile, getField, launchApp, tapControl } from './app';
import { readClipboard, writeClipboard } from './clipboard';
import { buildFileCircuit } from './programs';

export const REPLY_EXERCISE_NAMES = ['Squat', 'Knee push-up', 'Glute bridge', 'Plank'];

/** With four exercises it plays for 15:00, which is the form's initial length. */
export function buildReply(programName = 'Steady start', exerciseNames = REPLY_EXERCISE_NAMES) {
  const items = exerciseNames.map((exerciseName) => buildFileItem(exerciseName, 'timed', 30, 20));
  return buildProgramFile(programName, [buildFileCircuit(items, { rounds: 4, restBetweenRoundsSec: 60 })]);
}

export function getKeyField(page) {
  return page.getByLabel('API key').filter({ visible: true });
}

export async function enterKey(page, providerLabel = 'OpenAI', apiKey = API_KEY) {
  await tapControl(page, providerLabel, 'radio');
  await page.getByPlaceholder(`Your ${providerLabel} key`).filter({ visible: true }).fill(apiKey);
  await expect(page.getByRole('button', { name: 'Remove key' })).toBeVisible();
}

/** Opens a fresh install and stores a key. Ends on Settings. */
export async function launchWithKey(page, providerLabel?) {
  await launchApp(page);
  await tapControl(page, 'Settings', 'tab');
  await enterKey(page, providerLabel);
}

export async function openGenerator(page) {
  await tapControl(page, 'Programs', 'tab');
  await tapControl(page, 'Generate with AI');
  await expect(getField(page, 'Goal')).toBeVisible();
}

export async function launchGenerator(page, providerLabel?) {
  await launchWithKey(page, providerLabel);
  await openGenerator(page);
}

/** Opens the generator with no key, on the outside-chat route. */
export async function launchOutsideChat(page) {
  await launchApp(page);
  await tapControl(page, 'Generate with AI');
  await tapControl(page, 'Use another AI chat');
  await expect(getField(page, 'Goal')).toBeVisible();
}

export async function copyPrompt(page) {
  await tapControl(page, 'Copy prompt');
  await expect(page.getByText('Prompt copied')).toBeVisible();
  return readClipboard(page);
}

/** `result` is text, or an object to paste as JSON. */
export async function pasteResult(page, result) {
  await writeClipboard(page, typeof result === 'string' ? result : JSON.stringify(result));
  await tapControl(page, 'Paste result');
}

export function getPreview(page) {
  return page.getByTestId('generator.preview');
}

/** From the form, gets `reply` to the preview and returns the request that it answered. */
export async function generateProgram(page, provider, reply = buildReply()) {
  await tapControl(page, 'Generate');
  const request = await provider.sendReply(reply);
  await expect(getPreview(page)).toBeVisible();
  return request;
}

/** Saves the preview, then saves in the editor. Ends on the detail screen. */
export async function savePreview(page) {
  await tapControl(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Edit program' })).toBeVisible();
  await tapControl(page, 'Save');
  await expect(page.getByRole('button', { name: 'Start', exact: true })).toBeVisible();
}
