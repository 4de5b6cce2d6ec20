import type { LocalDate } from '../domain/calendar';
import type { DayTotals } from '../domain/progress/dayStat';
import type { Session } from '../domain/session/session';
import type { SqlDatabase, SqlValue } from '../services/sqlDatabase';

export interface SessionRepository {
  /** Skips each session whose `id` exists, and returns how many were inserted. */
  insertNew: (sessions: readonly Session[]) => number;
  updateProgress: (session: Session) => void;
  delete: (id: string) => void;
  findInProgress: () => Session | null;
  /** Newest first; all of them without `limit`. */
  listFinished: (limit?: number, offset?: number) => Session[];
  listCompletedOn: (date: LocalDate) => Session[];
  listCompletedDates: () => LocalDate[];
  /** Both dates are inclusive. */
  listDayTotals: (firstDate: LocalDate, lastDate: LocalDate) => DayTotals[];
  sumSecondsActive: () => number;
  findEarliestDate: () => LocalDate | null;
}

const SELECT_SESSIONS = `
  SELECT id, local_date AS localDate, start_minute AS startMinute, slot_minute AS slotMinute,
    started_at AS startedAt, ended_at AS endedAt, status, moves_completed AS movesCompleted,
    seconds_active AS secondsActive
  FROM sessions`;

const INSERT_SESSION = `
  INSERT INTO sessions (id, local_date, start_minute, slot_minute, started_at, ended_at, status,
    moves_completed, seconds_active)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
  ON CONFLICT (id) DO NOTHING`;

const NO_LIMIT = -1;

function toInsertParameters(session: Session): SqlValue[] {
  return [
    session.id,
    session.localDate,
    session.startMinute,
    session.slotMinute,
    session.startedAt,
    session.endedAt,
    session.status,
    session.movesCompleted,
    session.secondsActive,
  ];
}

export function createSessionRepository(database: SqlDatabase): SessionRepository {
  return {
    insertNew: (sessions) => database.runBatch(INSERT_SESSION, sessions.map(toInsertParameters)),
    updateProgress({ id, endedAt, status, movesCompleted, secondsActive }) {
      database.run(
        'UPDATE sessions SET ended_at = ?, status = ?, moves_completed = ?, seconds_active = ? WHERE id = ?',
        [endedAt, status, movesCompleted, secondsActive, id],
      );
    },
    delete(id) {
      database.run('DELETE FROM sessions WHERE id = ?', [id]);
    },
    findInProgress: () =>
      database.getAll<Session>(`${SELECT_SESSIONS} WHERE status = 'in_progress'`)[0] ?? null,
    listFinished: (limit = NO_LIMIT, offset = 0) =>
      database.getAll<Session>(
        `${SELECT_SESSIONS} WHERE status != 'in_progress'
         ORDER BY local_date DESC, started_at DESC, rowid DESC LIMIT ? OFFSET ?`,
        [limit, offset],
      ),
    listCompletedOn: (date) =>
      database.getAll<Session>(`${SELECT_SESSIONS} WHERE status = 'completed' AND local_date = ?`, [
        date,
      ]),
    listCompletedDates() {
      // One JSON row crosses the native boundary faster than one row for each of thousands of dates.
      const [row] = database.getAll<{ dates: string }>(
        `SELECT json_group_array(local_date) AS dates
         FROM (SELECT DISTINCT local_date FROM sessions WHERE status = 'completed')`,
      );
      return row ? (JSON.parse(row.dates) as LocalDate[]) : [];
    },
    listDayTotals: (firstDate, lastDate) =>
      database.getAll<DayTotals>(
        `SELECT local_date AS date, sum(status = 'completed') AS completedCount,
           sum(seconds_active) AS secondsActive
         FROM sessions WHERE local_date BETWEEN ? AND ? AND status != 'in_progress'
         GROUP BY local_date`,
        [firstDate, lastDate],
      ),
    sumSecondsActive: () =>
      database.getAll<{ total: number | null }>(
        `SELECT sum(seconds_active) AS total FROM sessions WHERE status != 'in_progress'`,
      )[0]?.total ?? 0,
    findEarliestDate: () =>
      database.getAll<{ date: string | null }>('SELECT min(local_date) AS date FROM sessions')[0]
        ?.date ?? null,
  };
}
