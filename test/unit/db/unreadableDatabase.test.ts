import { NewerDatabaseError } from '@/lib/db/errors';
import { openSqlJsConnection } from '../../stand-ins/sqlJsConnection';
import { buildCatalog, openTestStores } from '../../support/stores';
import { writeUserData } from '../../support/userData';

const HEADER_SIZE = 100;
const PAGE_SIZE = 4096;

async function exportWithNewerMigration(connection) {
  await connection.execute(
    "insert into __drizzle_migrations (hash, created_at) select '', max(created_at) + 1 from __drizzle_migrations",
  );
  return connection.exportFile();
}

async function exportWithDamagedTable(connection) {
  const [[pageNumber]] = await connection.execute(
    "select rootpage from sqlite_master where name = 'animations'",
  );
  return connection.exportFile().fill(0xff, (pageNumber - 1) * PAGE_SIZE, pageNumber * PAGE_SIZE);
}

/** Opens the file that `exportFile` derives from a populated database, with a catalog update pending. */
async function openExportedFile(exportFile) {
  const stores = await openTestStores();
  await writeUserData(stores);
  const originalBytes = await exportFile(stores.connection);

  // sql.js cannot export a corrupt file, but it writes to a Buffer in place. The first test checks that.
  const fileBuffer = Buffer.from(originalBytes);
  const connection = { ...(await openSqlJsConnection(fileBuffer)), close: jest.fn() };
  const [{ reason }] = await Promise.allSettled([
    openTestStores({ connection, catalog: buildCatalog('next') }),
  ]);
  return { error: reason, connection, isFileUnchanged: fileBuffer.equals(originalBytes) };
}

test('an intact database opens and is written to', async () => {
  const result = await openExportedFile((connection) => connection.exportFile());
  expect(result).toMatchObject({ error: undefined, isFileUnchanged: false });
});

describe.each([
  ['a newer migration', exportWithNewerMigration, true],
  ['a damaged header', (connection) => connection.exportFile().fill(0xff, 0, HEADER_SIZE), false],
  ['a damaged schema', (connection) => connection.exportFile().fill(0xff, HEADER_SIZE, PAGE_SIZE), false],
  ['a damaged table', exportWithDamagedTable, false],
  ['a missing last page', (connection) => connection.exportFile().slice(0, -PAGE_SIZE), false],
])('a database with %s', (_, exportFile, isNewer) => {
  let result;
  beforeAll(async () => {
    result = await openExportedFile(exportFile);
  });

  test(`is rejected as ${isNewer ? 'newer' : 'unreadable'}`, () => {
    expect(result.error).toBeDefined();
    expect(result.error instanceof NewerDatabaseError).toBe(isNewer);
  });

  test('is left byte-identical', () => {
    expect(result.isFileUnchanged).toBe(true);
  });

  test('is closed, so that a retry can open it', () => {
    expect(result.connection.close).toHaveBeenCalledTimes(1);
  });
});
