import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { splitIntoChunks } from '@/core/collections';
import type { Orm } from './database';

// Keeps the widest table below SQLite's limit of 32,766 parameters per statement.
export const INSERT_BATCH_SIZE = 500;

export interface Page {
  limit: number;
  offset: number;
}

export function createTimestamp(): string {
  return new Date().toISOString();
}

export async function insertRows<Table extends SQLiteTable>(
  orm: Orm,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  for (const batch of splitIntoChunks(rows, INSERT_BATCH_SIZE)) {
    await orm.insert(table).values(batch);
  }
}
