import { sql } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';
import type { SqlConnection } from '../services';
import { NewerDatabaseError } from './errors';
import migrations from './migrations/migrations';

export type Orm = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

type Task<T> = (orm: Orm) => PromiseLike<T>;

/** Runs tasks one at a time, because a transaction spans the whole shared connection. */
export interface Database {
  read<T>(task: Task<T>): Promise<T>;
  /** Runs `task` in one transaction. */
  write<T>(task: Task<T>): Promise<T>;
}

async function countAppliedMigrations(orm: Orm): Promise<number> {
  const tables = await orm.values(sql`select 1 from sqlite_master where name = '__drizzle_migrations'`);
  return tables.length === 0 ? 0 : (await orm.values(sql`select 1 from __drizzle_migrations`)).length;
}

async function applyMigrations(orm: Orm): Promise<void> {
  const pendingCount = migrations.journal.entries.length - (await countAppliedMigrations(orm));
  if (pendingCount < 0) throw new NewerDatabaseError();
  // The migrator is typed for the synchronous driver but only uses the dialect and session of `orm`.
  if (pendingCount > 0) await migrate(orm as unknown as ExpoSQLiteDatabase, migrations);
}

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  // Drizzle's own expo-sqlite driver does not roll back asynchronous transactions; its proxy driver does.
  const orm = drizzle(
    async (statement, params, method) => {
      const rows = await connection.execute(statement, params);
      return { rows: (method === 'get' ? rows[0] : rows) as unknown[] };
    },
    // No batch callback. The driver ignores `casing` unless the config is its third argument.
    undefined,
    { casing: 'snake_case' },
  );
  await orm.run(sql`pragma foreign_keys = on`);
  await applyMigrations(orm);

  let lastTask: Promise<unknown> = Promise.resolve();
  function enqueueTask<T>(task: () => PromiseLike<T>): Promise<T> {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  }

  return {
    read: (task) => enqueueTask(() => task(orm)),
    write: (task) => enqueueTask(() => orm.transaction(async (transaction) => task(transaction))),
  };
}
