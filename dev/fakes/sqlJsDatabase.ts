import type { Database, Statement } from 'sql.js';

import type { SqlDatabase, SqlValue } from '../../src/services/sqlDatabase';
import type { FaultInjector } from './faultInjector';

/** Adapts real SQLite, compiled to WebAssembly, to `SqlDatabase`. */
export function adaptSqlJsDatabase(
  database: Database,
  faults: FaultInjector,
): Omit<SqlDatabase, 'close'> {
  function runWithStatement<Result>(sql: string, task: (statement: Statement) => Result): Result {
    const statement = database.prepare(sql);
    try {
      return task(statement);
    } finally {
      statement.free();
    }
  }

  function runBatch(sql: string, parameterRows: readonly (readonly SqlValue[])[]): number {
    return runWithStatement(sql, (statement) => {
      let changedRowCount = 0;
      for (const parameters of parameterRows) {
        faults.checkWrite(sql);
        statement.run([...parameters]);
        changedRowCount += database.getRowsModified();
      }
      return changedRowCount;
    });
  }

  return {
    execute(sql) {
      faults.checkWrite(sql);
      database.exec(sql);
    },
    run: (sql, parameters = []) => runBatch(sql, [parameters]),
    runBatch,
    getAll: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      runWithStatement(sql, (statement) => {
        const rows: Row[] = [];
        statement.bind([...parameters]);
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      }),
    runInTransaction(task) {
      database.exec('BEGIN');
      try {
        task();
        faults.checkWrite('COMMIT');
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
