import { expect } from '@playwright/test';

/** A string `name` must match the whole label. */
export function getControl(scope, name, role = 'button') {
  return scope.getByRole(role, { name, exact: true });
}

export async function tapControl(scope, name, role = 'button') {
  await getControl(scope, name, role).tap();
}

export function getField(scope, name) {
  return getControl(scope, name, 'textbox');
}

/** Opens a fresh install and accepts the disclaimer. */
export async function launchApp(page) {
  await page.goto('/');
  await page.getByRole('dialog').getByRole('button').tap();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export function buildFileItem(exerciseName, mode, value, restAfterSec, optionalFields = {}) {
  return { exerciseName, mode, value, restAfterSec, ...optionalFields };
}

export function buildProgramFile(name, circuits, exercises = []) {
  return { format: 'program-v1', program: { name, notes: '' }, circuits, exercises };
}

/** From Programs, imports a program-v1 object. Ends on its detail screen. */
export async function importProgram(page, programFile) {
  await tapControl(page, 'Import');
  await page.getByTestId('import.text').fill(JSON.stringify(programFile));
  await page.getByTestId('import.submit').tap();
  await expect(getControl(page, 'Start')).toBeVisible();
}

/** Presses the browser's Back button. `page.goBack` would wait for a navigation that the app may cancel. */
export async function pressSystemBack(page) {
  const session = await page.context().newCDPSession(page);
  const { currentIndex, entries } = await session.send('Page.getNavigationHistory');
  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  await session.detach();
}
