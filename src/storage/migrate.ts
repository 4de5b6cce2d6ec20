import type { SqlDatabase } from '../services/sqlDatabase';
import { MIGRATIONS } from './migrations';

export class NewerSchemaError extends Error {}

/** Applies each pending migration in its own transaction. */
export function migrateDatabase(database: SqlDatabase): void {
  const [row] = database.getAll<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerSchemaError(
      `Schema version ${storedVersion} is newer than the supported version ${MIGRATIONS.length}`,
    );
  }
  MIGRATIONS.slice(storedVersion).forEach((sql, index) => {
    database.runInTransaction(() => {
      database.execute(sql);
      database.execute(`PRAGMA user_version = ${storedVersion + index + 1}`);
    });
  });
}
