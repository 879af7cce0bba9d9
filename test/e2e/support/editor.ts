import { expect } from '@playwright/test';
import { getControl, getField, launchApp, tapControl } from './app';
import { launchWithProgram, PROGRAM_NAME } from './programs';
import { getCenter, startTouch } from './touch';

// From the center of a collapsed row into its top or bottom half.
const DROP_OFFSETS = { above: -15, below: 15 };

export async function launchNewProgramEditor(page) {
  await launchApp(page);
  await tapControl(page, 'Create program');
  await getField(page, 'Name').fill(PROGRAM_NAME);
}

export async function launchEditor(page, circuits) {
  await launchWithProgram(page, circuits);
  await tapControl(page, 'Edit');
  await expect(getItemRows(page).first()).toBeVisible();
}

export function getItemRows(page) {
  return page.getByTestId('editor.item').locator('[aria-expanded]');
}

export function getItemRow(page, exerciseName) {
  return getControl(page.getByTestId('editor.item'), new RegExp(`^${exerciseName},`));
}

export function getPickerRow(page, exerciseName) {
  return getControl(page, new RegExp(`^${exerciseName},`), 'checkbox');
}

export async function confirmPicker(page) {
  await tapControl(page, /^Add \d+ exercises?$/);
}

export async function addExercises(page, exerciseNames) {
  await tapControl(page, 'Add exercises');
  for (const exerciseName of exerciseNames) {
    await page.getByLabel('Search exercises').fill(exerciseName);
    await getPickerRow(page, exerciseName).tap();
  }
  await confirmPicker(page);
}

/** `valuesByLabel` maps the label of each visible field to its new value. */
export async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(page, label).fill(String(value));
  }
}

/** Types without focusing by script, so that the touch that a phone needs is counted. */
export async function tapAndType(page, label, text) {
  await getField(page, label).tap();
  await typeOverSelection(page, label, text);
}

/** Waits for the select-on-focus, which a browser applies in a later task and would select typed text. */
export async function typeOverSelection(page, label, text) {
  const field = getField(page, label);
  await expect(field).toBeFocused();
  await expect
    .poll(() => field.evaluate((input) => input.selectionEnd - input.selectionStart === input.value.length))
    .toBe(true);
  await page.keyboard.type(text);
}

export async function selectMenuAction(page, menuButtonName, actionName) {
  await tapControl(page, menuButtonName);
  await tapControl(page.getByRole('dialog'), actionName);
}

export async function saveProgram(page) {
  await tapControl(page, 'Save');
  await expect(getControl(page, 'Start')).toBeVisible();
}

export function getDragHandle(page, name) {
  return getControl(page, `Move ${name}`);
}

/** `side` is "above" or "below" the item or circuit header called `targetName`. */
async function getDropPosition(page, side, targetName) {
  const { x, y } = await getCenter(getDragHandle(page, targetName));
  return { x, y: y + DROP_OFFSETS[side] };
}

export async function dragRow(page, name, side, targetName) {
  const touch = await startTouch(getDragHandle(page, name));
  await touch.moveTo(await getDropPosition(page, side, targetName));
  await touch.release();
}

/** Holds the row at the list's "top" or "bottom" `edge` until auto-scroll reveals `lastElement`, and drops it. */
export async function dragRowToEdge(page, name, edge, lastElement) {
  const list = await page.getByTestId('editor.list').boundingBox();
  const touch = await startTouch(getDragHandle(page, name));
  await touch.moveTo({ y: edge === 'top' ? list.y : list.y + list.height });
  await expect(lastElement).toBeInViewport({ ratio: 1 });
  await touch.release();
}
