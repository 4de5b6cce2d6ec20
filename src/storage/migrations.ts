/**
 * `MIGRATIONS[n]` upgrades schema version n to n + 1. A released migration never changes.
 * Dates are local `YYYY-MM-DD` text, `*_minute` counts minutes since midnight, `*_at` is an ISO instant.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    are_reminders_enabled INTEGER NOT NULL CHECK (are_reminders_enabled IN (0, 1)),
    is_sound_on INTEGER NOT NULL CHECK (is_sound_on IN (0, 1)),
    uses_seated_moves INTEGER NOT NULL CHECK (uses_seated_moves IN (0, 1)),
    shows_grades_on_card INTEGER NOT NULL CHECK (shows_grades_on_card IN (0, 1)),
    disclaimer_accepted_at TEXT,
    paused_until_date TEXT CHECK (paused_until_date IS date(paused_until_date)),
    paused_until_minute INTEGER CHECK (paused_until_minute BETWEEN 0 AND 1439),
    CHECK ((paused_until_date IS NULL) = (paused_until_minute IS NULL))
  ) STRICT;

  CREATE TABLE schedule_versions (
    id INTEGER PRIMARY KEY,
    effective_date TEXT NOT NULL CHECK (effective_date IS date(effective_date)),
    effective_minute INTEGER NOT NULL CHECK (effective_minute BETWEEN 0 AND 1439),
    workdays TEXT NOT NULL CHECK (json_array_length(workdays) BETWEEN 1 AND 7),
    start_minute INTEGER NOT NULL CHECK (start_minute >= 0),
    end_minute INTEGER NOT NULL CHECK (end_minute <= 1439),
    interval_minutes INTEGER NOT NULL CHECK (interval_minutes > 0),
    CHECK ((end_minute - start_minute) / interval_minutes BETWEEN 1 AND 24)
  ) STRICT;

  CREATE TABLE days_off (
    local_date TEXT PRIMARY KEY CHECK (local_date IS date(local_date))
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    local_date TEXT NOT NULL CHECK (local_date IS date(local_date)),
    start_minute INTEGER NOT NULL CHECK (start_minute BETWEEN 0 AND 1439),
    slot_minute INTEGER CHECK (slot_minute BETWEEN 0 AND 1439),
    started_at TEXT NOT NULL,
    ended_at TEXT,
    status TEXT NOT NULL,
    moves_completed INTEGER NOT NULL CHECK (moves_completed BETWEEN 0 AND 3),
    seconds_active INTEGER NOT NULL CHECK (seconds_active BETWEEN 0 AND 90),
    CHECK ((status = 'in_progress') = (ended_at IS NULL)),
    CHECK (
      status = 'in_progress'
      OR (status = 'completed' AND moves_completed = 3 AND seconds_active = 90)
      OR (status = 'partial' AND moves_completed IN (1, 2))
      OR (status = 'abandoned' AND moves_completed = 0)
    )
  ) STRICT;
  CREATE INDEX sessions_by_start ON sessions (local_date, started_at);
  CREATE INDEX completed_sessions_by_date ON sessions (local_date) WHERE status = 'completed';
  CREATE UNIQUE INDEX one_session_in_progress ON sessions (status) WHERE status = 'in_progress';

  CREATE TABLE posture_checks (
    id TEXT PRIMARY KEY,
    captured_at TEXT NOT NULL,
    local_date TEXT NOT NULL UNIQUE
      CHECK (local_date IS date(local_date) AND strftime('%w', local_date) IN ('1', '5')),
    photo_file_name TEXT UNIQUE,
    image_width_px INTEGER NOT NULL CHECK (image_width_px > 0),
    image_height_px INTEGER NOT NULL CHECK (image_height_px > 0),
    camera_roll_deg REAL NOT NULL,
    landmarks TEXT NOT NULL CHECK (json_valid(landmarks)),
    is_manually_adjusted INTEGER NOT NULL CHECK (is_manually_adjusted IN (0, 1)),
    head_angle_deg REAL NOT NULL CHECK (head_angle_deg >= 0),
    trunk_angle_deg REAL NOT NULL CHECK (trunk_angle_deg >= 0),
    score INTEGER NOT NULL CHECK (score BETWEEN 0 AND 100),
    letter TEXT NOT NULL CHECK (letter IN ('A', 'B', 'C', 'D', 'F'))
  ) STRICT;
  `,
];
