import { openSqlJsConnection } from '../sqlJsConnection';

let connection;
let failingStatementPattern = null;

/** Replaces the database file with `fileBytes`, or with an empty one. */
export async function resetDatabase(fileBytes) {
  connection = await openSqlJsConnection(fileBytes);
  failingStatementPattern = null;
}

export const executeSql = (sql, params) => connection.execute(sql, params);

export const readDatabaseFile = () => Buffer.from(connection.exportFile());

/** Makes the app's statements that match `pattern` fail. Null ends the failures. */
export function setFailingStatements(pattern) {
  failingStatementPattern = pattern;
}

function createStatement(sql) {
  return {
    async executeForRawResultAsync(params) {
      if (failingStatementPattern?.test(sql)) throw new Error('database or disk is full');
      const rows = await executeSql(sql, params);
      return { getAllAsync: async () => rows };
    },
    async finalizeAsync() {},
  };
}

export async function openDatabaseAsync() {
  let isClosed = false;
  return {
    async prepareAsync(sql) {
      if (isClosed) throw new Error('Access to closed resource');
      return createStatement(sql);
    },
    async closeAsync() {
      isClosed = true;
    },
  };
}
