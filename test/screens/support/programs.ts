import { executeSql } from '../../stand-ins/native/expoSqlite';
import { advanceTime, fillField, launchApp, tapControl } from './app';

export const READY_MS = 5_000;
export const PLANK_MS = 10_000;
const REST_MS = 5_000;

export const PLANK = { exerciseName: 'Plank', mode: 'timed', value: 10, restAfterSec: 5 };
const PUSH_UP = { exerciseName: 'Push-up', mode: 'reps', value: 8, restAfterSec: 5 };

/** Launches the app and imports one round of `items`. Ends on the program's detail screen. */
export async function launchWithProgram({ name = 'Core A', items = [PLANK, PUSH_UP] } = {}) {
  const circuits = [{ rounds: 1, restBetweenRoundsSec: 30, items }];
  await launchApp();
  await tapControl('Import');
  await fillField(
    'Program text',
    JSON.stringify({ format: 'program-v1', program: { name, notes: '' }, circuits }),
  );
  await tapControl('Import');
}

/** Ends in the get-ready count. */
export async function startWorkout(program) {
  await launchWithProgram(program);
  await tapControl('Start');
}

/** Plays the default program from the get-ready count to the summary. */
export async function finishWorkout() {
  await advanceTime(READY_MS + PLANK_MS + REST_MS);
  await tapControl('Done');
}

/** Launches the app and fills the editor with a new program, without saving it. */
export async function launchWithDraft(exerciseNames = ['Plank']) {
  await launchApp();
  await tapControl('Create program');
  await fillField('Name', 'Core A');
  await fillField('Rounds', '1');
  await tapControl('Add exercises');
  for (const exerciseName of exerciseNames) {
    await fillField('Search exercises', exerciseName);
    await tapControl(new RegExp(`^${exerciseName},`), 'checkbox');
  }
  await tapControl(/^Add \d+ exercise/);
}

export async function countRows(tableName) {
  const [[rowCount]] = await executeSql(`select count(*) from ${tableName}`);
  return rowCount;
}

export async function listSessionLogs() {
  const rows = await executeSql('select status, completed_count, skipped_count from session_logs');
  return rows.map(([status, completedCount, skippedCount]) => ({ status, completedCount, skippedCount }));
}
