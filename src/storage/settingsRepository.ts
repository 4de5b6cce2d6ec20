import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import type { SqlDatabase } from '../services/sqlDatabase';

export interface SettingsRepository {
  /** Returns the defaults until the first `save`. */
  load: () => Settings;
  save: (settings: Settings) => void;
}

interface SettingsRow {
  are_reminders_enabled: number;
  is_sound_on: number;
  uses_seated_moves: number;
  shows_grades_on_card: number;
  disclaimer_accepted_at: string | null;
  paused_until_date: string | null;
  paused_until_minute: number | null;
}

function toSettings(row: SettingsRow): Settings {
  const { paused_until_date: date, paused_until_minute: minute } = row;
  return {
    areRemindersEnabled: row.are_reminders_enabled === 1,
    isSoundOn: row.is_sound_on === 1,
    usesSeatedMoves: row.uses_seated_moves === 1,
    showsGradesOnCard: row.shows_grades_on_card === 1,
    disclaimerAcceptedAt: row.disclaimer_accepted_at,
    pausedUntil: date !== null && minute !== null ? { date, minute } : null,
  };
}

export function createSettingsRepository(database: SqlDatabase): SettingsRepository {
  return {
    load() {
      const [row] = database.getAll<SettingsRow>('SELECT * FROM settings');
      return row ? toSettings(row) : DEFAULT_SETTINGS;
    },
    save(settings) {
      database.run(
        `REPLACE INTO settings (id, are_reminders_enabled, is_sound_on, uses_seated_moves,
           shows_grades_on_card, disclaimer_accepted_at, paused_until_date, paused_until_minute)
         VALUES (1, ?, ?, ?, ?, ?, ?, ?)`,
        [
          Number(settings.areRemindersEnabled),
          Number(settings.isSoundOn),
          Number(settings.usesSeatedMoves),
          Number(settings.showsGradesOnCard),
          settings.disclaimerAcceptedAt,
          settings.pausedUntil?.date ?? null,
          settings.pausedUntil?.minute ?? null,
        ],
      );
    },
  };
}
