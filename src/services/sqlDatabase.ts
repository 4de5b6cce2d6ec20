export type SqlValue = string | number | null;

/** One synchronous SQLite connection. Parameters bind to `?` placeholders in order. */
export interface SqlDatabase {
  /** Runs one or more statements without parameters. */
  execute: (sql: string) => void;
  /** Returns the number of changed rows. */
  run: (sql: string, parameters?: readonly SqlValue[]) => number;
  /** Prepares `sql` once, runs it for each parameter row, and returns the number of changed rows. */
  runBatch: (sql: string, parameterRows: readonly (readonly SqlValue[])[]) => number;
  getAll: <Row>(sql: string, parameters?: readonly SqlValue[]) => Row[];
  /** Commits when `task` returns; rolls back and rethrows when it throws. Must not be nested. */
  runInTransaction: (task: () => void) => void;
  close: () => void;
}
