import { randomUUID } from 'node:crypto';
import { openStores } from '@/lib/db/openStores';
import { openSqlJsConnection } from '../stand-ins/sqlJsConnection';
import { getBuiltIn } from './catalog';

export const PLANK = getBuiltIn('Plank');
export const PUSH_UP = getBuiltIn('Push-up');

export const FIRST_PAGE = { limit: 100, offset: 0 };

export function buildCatalog(version = 'test', exercises = [PLANK, PUSH_UP]) {
  return { version, loadExercises: () => exercises };
}

/** Opens the app's stores on `connection`, or on a new in-memory SQLite database. */
export async function openTestStores({ connection, catalog = buildCatalog(), language = 'en' } = {}) {
  connection ??= await openSqlJsConnection();
  const services = {
    openSqlConnection: async () => connection,
    createId: randomUUID,
    getDeviceLanguage: () => language,
  };
  return { ...(await openStores(services, catalog)), connection };
}

export function listProgramSummaries({ programs }, filter = {}, page = FIRST_PAGE) {
  return programs.listSummaries({ searchText: '', sortOrder: 'name', ...filter }, page);
}

export async function findExercise({ exercises }, id) {
  return (await exercises.listExercises()).find((exercise) => exercise.id === id);
}

/** Returns the rows of every table, keyed by table name. */
export async function dumpTables(connection) {
  const rowsByTable = {};
  for (const [name] of await connection.execute("select name from sqlite_master where type = 'table'")) {
    rowsByTable[name] = await connection.execute(`select * from "${name}"`);
  }
  return rowsByTable;
}

export async function countRows(connection) {
  const entries = Object.entries(await dumpTables(connection));
  return Object.fromEntries(entries.map(([tableName, rows]) => [tableName, rows.length]));
}
