import { DatabaseInUseError } from '@/lib/db/errors';
import type { SqlConnection } from '@/lib/services';
import { openSqlConnection } from '@/services/sqlConnection';

// Long enough for the previous page to release the lock during a reload.
const LOCK_TIMEOUT_MS = 3_000;

/** Resolves with the function that releases the lock. */
function acquireTabLock(): Promise<() => void> {
  return new Promise((resolve, reject) => {
    const holdLock = () => new Promise<void>((releaseLock) => resolve(releaseLock));
    navigator.locks
      .request('roundwork-database', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, holdLock)
      .catch(() => reject(new DatabaseInUseError()));
  });
}

/** A browser lets one tab open the database file. A Web Lock tells that case from a corrupt file. */
export async function openExclusiveSqlConnection(): Promise<SqlConnection> {
  const releaseLock = await acquireTabLock();
  try {
    const connection = await openSqlConnection();
    return { ...connection, close: () => connection.close().finally(releaseLock) };
  } catch (error) {
    releaseLock();
    throw error;
  }
}
