import { generateSQLiteDrizzleJson, generateSQLiteMigration } from 'drizzle-kit/api';
import * as schema from '@/lib/db/schema';
import drizzleConfig from '../../../drizzle.config';
import { openSqlJsConnection } from '../../stand-ins/sqlJsConnection';
import { openTestStores } from '../../support/stores';

const APP_TABLES = "(select name from sqlite_master where type = 'table' and name != '__drizzle_migrations')";

/** Sorted by name, because ALTER TABLE appends a column wherever the schema declares it. */
async function describeStructure({ execute }) {
  return {
    columns: await execute(`
      select tables.name, columns.name, type, "notnull", dflt_value, pk
      from ${APP_TABLES} tables, pragma_table_info(tables.name) columns order by 1, 2`),
    foreignKeys: await execute(`
      select tables.name, "from", "table", "to", on_update, on_delete
      from ${APP_TABLES} tables, pragma_foreign_key_list(tables.name) order by 1, 2`),
    indexes: await execute(`
      select indexes.name, seqno, columns.name, "unique"
      from ${APP_TABLES} tables, pragma_index_list(tables.name) indexes, pragma_index_info(indexes.name) columns
      order by 1, 2`),
  };
}

async function createDatabaseFromSchema() {
  const statements = await generateSQLiteMigration(
    await generateSQLiteDrizzleJson({}),
    await generateSQLiteDrizzleJson(schema, undefined, drizzleConfig.casing),
  );
  const connection = await openSqlJsConnection();
  for (const statement of statements) await connection.execute(statement);
  return connection;
}

test('the committed migrations build the columns, foreign keys and indexes of the schema', async () => {
  const { connection } = await openTestStores();
  expect(await describeStructure(connection)).toEqual(
    await describeStructure(await createDatabaseFromSchema()),
  );
});
