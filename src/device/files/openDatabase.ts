import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlDatabase, SqlValue } from '../../services/sqlDatabase';
import { preparePrivateDirectory } from './privateDirectory';

const DATABASE_FILE_NAME = 'desk-posture-habit.db';

function runBatch(
  database: SQLiteDatabase,
  sql: string,
  parameterRows: readonly (readonly SqlValue[])[],
): number {
  const statement = database.prepareSync(sql);
  try {
    return parameterRows.reduce(
      (rowCount, parameters) => rowCount + statement.executeSync([...parameters]).changes,
      0,
    );
  } finally {
    statement.finalizeSync();
  }
}

export function openDatabase(): SqlDatabase {
  const database = openDatabaseSync(DATABASE_FILE_NAME, {}, preparePrivateDirectory().uri);
  return {
    execute: (sql) => database.execSync(sql),
    run: (sql, parameters = []) => database.runSync(sql, [...parameters]).changes,
    runBatch: (sql, parameterRows) => runBatch(database, sql, parameterRows),
    getAll: (sql, parameters = []) => database.getAllSync(sql, [...parameters]),
    runInTransaction: (task) => database.withTransactionSync(task),
    close: () => database.closeSync(),
  };
}
