import migrations from '@/lib/db/migrations/migrations';
import { openSqlJsConnection } from '../../stand-ins/sqlJsConnection';
import { buildAnimationDraft, buildClip } from '../../support/builders';
import { getBuiltIn } from '../../support/catalog';
import { buildCatalog, countRows, dumpTables, openTestStores, PLANK } from '../../support/stores';
import {
  buildNewProgram,
  SAVED_PROGRAM_ID,
  UNUSED_EXERCISE_ID,
  USED_EXERCISE_ID,
  writeUserData,
} from '../../support/userData';
import { buildNamedProgram } from './support';

const INJECTED_ERROR = new Error('injected I/O error');

let populatedFile;
beforeAll(async () => {
  const stores = await openTestStores();
  await writeUserData(stores);
  populatedFile = stores.connection.exportFile();
});

afterEach(() => jest.restoreAllMocks());

async function openPopulatedStores() {
  return openTestStores({ connection: await openSqlJsConnection(populatedFile) });
}

async function openConnectionOnly(fileBytes) {
  return { connection: await openSqlJsConnection(fileBytes) };
}

/** Makes the statement at `failingIndex`, counted from now, reject without being executed. */
function injectFailure(connection, failingIndex) {
  const { execute } = connection;
  let statementIndex = 0;
  connection.execute = (...args) =>
    statementIndex++ === failingIndex ? Promise.reject(INJECTED_ERROR) : execute(...args);
}

/**
 * Runs `runOperation` once for each of its statements, on a new subject and with that statement failing.
 * Expects each run to reject and a retry to succeed. Returns the tables after each failure.
 */
async function failEachStatement(openSubject, runOperation) {
  const reference = await openSubject();
  const executeSpy = jest.spyOn(reference.connection, 'execute');
  await runOperation(reference);
  const statementCount = executeSpy.mock.calls.length;
  expect(statementCount).toBeGreaterThan(0);

  const dumps = [];
  for (let failingIndex = 0; failingIndex < statementCount; failingIndex++) {
    const subject = await openSubject();
    injectFailure(subject.connection, failingIndex);
    await expect(runOperation(subject)).rejects.toThrow();
    dumps.push(await dumpTables(subject.connection));

    await runOperation(subject);
    expect(await countRows(subject.connection)).toEqual(await countRows(reference.connection));
  }
  return dumps;
}

async function expectRollbackAtEachStatement(openSubject, runOperation) {
  const tablesBefore = await dumpTables((await openSubject()).connection);
  for (const tables of await failEachStatement(openSubject, runOperation))
    expect(tables).toEqual(tablesBefore);
}

describe('a failure at any statement leaves all the old data and allows a retry', () => {
  test.each([
    ['save', ({ programs }) => programs.saveProgram(SAVED_PROGRAM_ID, buildNamedProgram('Edited'))],
    ['import', ({ programs }) => programs.createProgram(buildNewProgram('imported', 'New', buildClip()))],
    ['duplicate', ({ programs }) => programs.duplicateProgram(SAVED_PROGRAM_ID)],
    ['rename', ({ programs }) => programs.renameProgram(SAVED_PROGRAM_ID, 'Renamed')],
    ['a sixth Keep', ({ animations }) => animations.keepAnimation(USED_EXERCISE_ID, buildAnimationDraft())],
    ['program deletion', ({ programs }) => programs.deleteProgram(SAVED_PROGRAM_ID)],
    ['exercise deletion', ({ exercises }) => exercises.deleteExercise(UNUSED_EXERCISE_ID)],
  ])('in %s', async (_, runOperation) => {
    await expectRollbackAtEachStatement(openPopulatedStores, runOperation);
  });

  test('in a catalog update', async () => {
    const catalog = buildCatalog('next', [{ ...PLANK, defaultValue: 77 }, getBuiltIn('Squat')]);
    await expectRollbackAtEachStatement(openPopulatedStores, ({ connection }) =>
      openTestStores({ connection, catalog }),
    );
  });
});

test('a failure at any statement of a later migration leaves all the old data or all the new', async () => {
  const { entries } = migrations.journal;
  const entry = { idx: entries.length, when: entries.at(-1).when + 1 };
  const statements = ['alter table programs add color text', "update programs set notes = ''"];
  jest.replaceProperty(migrations.journal, 'entries', [...entries, entry]);
  jest.replaceProperty(migrations, 'migrations', {
    ...migrations.migrations,
    [`m${String(entry.idx).padStart(4, '0')}`]: statements.join('--> statement-breakpoint'),
  });

  const oldTables = await dumpTables(await openSqlJsConnection(populatedFile));
  const newTables = await dumpTables((await openPopulatedStores()).connection);
  expect(newTables).not.toEqual(oldTables);
  for (const tables of await failEachStatement(() => openConnectionOnly(populatedFile), openTestStores)) {
    expect([oldTables, newTables]).toContainEqual(tables);
  }
});

test('a failure at any statement of the first launch leaves no tables, or all of them with no rows', async () => {
  const omitJournal = ({ __drizzle_migrations, ...tables }) => tables;
  const tableNames = Object.keys(omitJournal(await dumpTables((await openTestStores()).connection)));
  const emptyTables = Object.fromEntries(tableNames.map((name) => [name, []]));
  for (const tables of await failEachStatement(openConnectionOnly, openTestStores)) {
    expect([{}, emptyTables]).toContainEqual(omitJournal(tables));
  }
});

test('a save that runs out of space changes nothing, and succeeds once there is space', async () => {
  const { programs, connection } = await openPopulatedStores();
  const content = buildNamedProgram('Long', Array(1000).fill(PLANK.id));
  const tablesBefore = await dumpTables(connection);
  // SQLite raises this limit to the current page count.
  await connection.execute('pragma max_page_count = 1');
  await expect(programs.saveProgram(SAVED_PROGRAM_ID, content)).rejects.toThrow();
  expect(await dumpTables(connection)).toEqual(tablesBefore);

  await connection.execute('pragma max_page_count = 10000');
  await programs.saveProgram(SAVED_PROGRAM_ID, content);
  expect(await programs.findProgram(SAVED_PROGRAM_ID)).toMatchObject(content);
});
