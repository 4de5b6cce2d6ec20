import type { SqlDatabase } from '../services/sqlDatabase';
import { migrateDatabase } from './migrate';
import {
  createPostureCheckRepository,
  type PostureCheckRepository,
} from './postureCheckRepository';
import { createScheduleRepository, type ScheduleRepository } from './scheduleRepository';
import { createSessionRepository, type SessionRepository } from './sessionRepository';
import { createSettingsRepository, type SettingsRepository } from './settingsRepository';

export interface Storage {
  readonly settings: SettingsRepository;
  readonly schedule: ScheduleRepository;
  readonly sessions: SessionRepository;
  readonly checks: PostureCheckRepository;
  runInTransaction: (task: () => void) => void;
  /** Deletes every row of every table. */
  deleteAllRows: () => void;
  /** Rewrites the file without its free pages. Must run outside a transaction. */
  vacuum: () => void;
  close: () => void;
}

const TABLES = ['settings', 'schedule_versions', 'days_off', 'sessions', 'posture_checks'];

/** Migrates `database` and returns its repositories. On failure it closes `database` and throws. */
export function openStorage(database: SqlDatabase): Storage {
  try {
    // Deleted rows would otherwise stay readable in free pages and in a write-ahead log.
    database.execute('PRAGMA secure_delete = ON; PRAGMA journal_mode = DELETE');
    migrateDatabase(database);
  } catch (error) {
    database.close();
    throw error;
  }
  return {
    settings: createSettingsRepository(database),
    schedule: createScheduleRepository(database),
    sessions: createSessionRepository(database),
    checks: createPostureCheckRepository(database),
    runInTransaction: database.runInTransaction,
    deleteAllRows() {
      for (const table of TABLES) database.run(`DELETE FROM ${table}`);
    },
    vacuum: () => database.execute('VACUUM'),
    close: database.close,
  };
}
