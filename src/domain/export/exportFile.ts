import type { LocalDate } from '../calendar';
import type { PostureCheck } from '../posture/postureCheck';
import type { ScheduleVersion } from '../schedule/schedule';
import type { Session } from '../session/session';

export const EXPORT_FORMAT = 'desk-posture-habit';
export const EXPORT_VERSION = 1;

/** The records that move between phones. Each list is oldest first. */
export interface PortableHistory {
  readonly scheduleVersions: readonly ScheduleVersion[];
  readonly daysOff: readonly LocalDate[];
  readonly sessions: readonly Session[];
  readonly checks: readonly PostureCheck[];
}

export function getExportFileName(date: LocalDate): string {
  return `${EXPORT_FORMAT}-${date}.json`;
}

export function serializeHistory(history: PortableHistory, exportedAt: Date): string {
  return JSON.stringify({
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt,
    ...history,
    // JSON omits an undefined value.
    checks: history.checks.map((check) => ({ ...check, photoFileName: undefined })),
  });
}
