import type { Database } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { SqlDatabase } from '../../src/services/sqlDatabase';
import type { Unsubscribe } from '../../src/services/unsubscribe';
import type { FaultInjector } from './faultInjector';
import { createListeners } from './listeners';
import { adaptSqlJsDatabase } from './sqlJsDatabase';

/** An in-memory SQLite file that outlives its connections. */
export interface DatabaseFile {
  open: () => SqlDatabase;
  /** Every page of the file, free pages included. */
  readBytes: () => Uint8Array;
  /** Replaces the file. No connection may be open. */
  writeBytes: (bytes: Uint8Array) => void;
  subscribeToCommits: (listener: () => void) => Unsubscribe;
}

export async function createDatabaseFile(faults: FaultInjector): Promise<DatabaseFile> {
  const sqlJs = await initSqlJs();
  const commitListeners = createListeners();
  let database: Database = new sqlJs.Database();

  return {
    open() {
      const adapter = adaptSqlJsDatabase(database, faults);
      return {
        ...adapter,
        runInTransaction(task) {
          adapter.runInTransaction(task);
          commitListeners.emit();
        },
        // sql.js deletes its file on close, so the connection stays open for the next launch.
        close: () => undefined,
      };
    },
    readBytes: () => database.export(),
    writeBytes(bytes) {
      database.close();
      database = new sqlJs.Database(bytes.slice());
    },
    subscribeToCommits: commitListeners.subscribe,
  };
}
