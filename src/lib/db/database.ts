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

async function applyMigrations(orm: Orm): Promise<void> {
  // The migrator is typed for the synchronous driver but only uses the dialect and session of `orm`.
  await migrate(orm as unknown as ExpoSQLiteDatabase, migrations);
  const appliedMigrations = await orm.values(sql`select created_at from __drizzle_migrations`);
  if (appliedMigrations.length > migrations.journal.entries.length) throw new NewerDatabaseError();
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
