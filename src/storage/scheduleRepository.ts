import type { LocalDate, Weekday } from '../domain/calendar';
import type { ScheduleVersion } from '../domain/schedule/schedule';
import type { SqlDatabase } from '../services/sqlDatabase';

export interface ScheduleRepository {
  /** In insertion order, superseded versions included. */
  listVersions: () => ScheduleVersion[];
  addVersion: (version: ScheduleVersion) => void;
  listDaysOff: () => LocalDate[];
  /** Returns how many of `dates` were new. */
  addDaysOff: (dates: readonly LocalDate[]) => number;
  deleteDayOff: (date: LocalDate) => void;
}

interface VersionRow {
  effective_date: string;
  effective_minute: number;
  workdays: string;
  start_minute: number;
  end_minute: number;
  interval_minutes: number;
}

function toVersion(row: VersionRow): ScheduleVersion {
  return {
    effectiveFrom: { date: row.effective_date, minute: row.effective_minute },
    workdays: JSON.parse(row.workdays) as Weekday[],
    startMinute: row.start_minute,
    endMinute: row.end_minute,
    intervalMinutes: row.interval_minutes,
  };
}

export function createScheduleRepository(database: SqlDatabase): ScheduleRepository {
  return {
    listVersions: () =>
      database.getAll<VersionRow>('SELECT * FROM schedule_versions ORDER BY id').map(toVersion),
    addVersion(version) {
      database.run(
        `INSERT INTO schedule_versions
           (effective_date, effective_minute, workdays, start_minute, end_minute, interval_minutes)
         VALUES (?, ?, ?, ?, ?, ?)`,
        [
          version.effectiveFrom.date,
          version.effectiveFrom.minute,
          JSON.stringify(version.workdays),
          version.startMinute,
          version.endMinute,
          version.intervalMinutes,
        ],
      );
    },
    listDaysOff: () =>
      database
        .getAll<{ local_date: string }>('SELECT local_date FROM days_off ORDER BY local_date')
        .map((row) => row.local_date),
    addDaysOff: (dates) =>
      database.runBatch(
        'INSERT INTO days_off (local_date) VALUES (?) ON CONFLICT DO NOTHING',
        dates.map((date) => [date]),
      ),
    deleteDayOff(date) {
      database.run('DELETE FROM days_off WHERE local_date = ?', [date]);
    },
  };
}
