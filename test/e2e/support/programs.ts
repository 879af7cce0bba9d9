import { expect } from '@playwright/test';
import { buildFileItem, buildProgramFile, getControl, importProgram, launchApp, tapControl } from './app';
import { waitForPendingQueries } from './pendingQueries';

export const PROGRAM_NAME = 'Core A';

export function buildFileCircuit(items, optionalFields = {}) {
  return { rounds: 1, restBetweenRoundsSec: 30, items, ...optionalFields };
}

/** Builds one item of 10 reps and 10 s of rest for each name. */
export function buildRepsItems(exerciseNames) {
  return exerciseNames.map((exerciseName) => buildFileItem(exerciseName, 'reps', 10, 10));
}

export const PLANK_AND_PUSH_UP = buildFileCircuit(
  [buildFileItem('Plank', 'timed', 20, 10), buildFileItem('Push-up', 'reps', 10, 10)],
  { rounds: 2 },
);

/** Opens a fresh install and imports a program of `circuits`. Ends on its detail screen. */
export async function launchWithProgram(page, circuits) {
  await launchApp(page);
  await importProgram(page, buildProgramFile(PROGRAM_NAME, circuits));
}

/** Reloads the app on Programs, without the unmount that leaving a screen would cause. */
export async function restartApp(page) {
  await waitForPendingQueries(page);
  await page.goto('/');
  await expect(getControl(page, 'Create program')).toBeVisible();
}

export function getProgramCards(page) {
  return page.getByTestId('programs.card').filter({ visible: true });
}

export function getDetailRows(page) {
  return page.getByTestId('program.item').filter({ visible: true });
}

export function getPlayTime(page) {
  return page.getByTestId('timeline.play_time').filter({ visible: true });
}

/** From the detail screen, returns the program's export. */
export async function copyProgramFile(page) {
  await tapControl(page, /^Options for /);
  await tapControl(page, 'Copy as text');
  await tapControl(page, 'OK');
  return JSON.parse(await page.evaluate(() => navigator.clipboard.readText()));
}
