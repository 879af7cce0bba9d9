import { sql, type Column, type SQL } from 'drizzle-orm';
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

/**
 * Aggregates the rows of a query into one JSON value, which loads faster than thousands of separate rows.
 * It supports text, number and JSON columns.
 */
export function aggregateRows<Row>(columns: Record<keyof Row, Column>): SQL<Row[]> {
  const keyValuePairs = Object.entries<Column>(columns).map(([key, column]) =>
    column.dataType === 'json' ? sql`${key}, json(${column})` : sql`${key}, ${column}`,
  );
  return sql`json_group_array(json_object(${sql.join(keyValuePairs, sql`, `)}))`.mapWith(JSON.parse);
}
