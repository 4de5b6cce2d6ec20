import type { LocalDate, LocalDateTime } from '../calendar';
import type { Settings } from '../settings';
import { isPausedAt } from './pause';

/** Whether a reminder could be shown now, or else the first reason why not. */
export type ReminderStatus = 'active' | 'off' | 'not_permitted' | 'day_off' | 'paused';

export interface ReminderStatusInput {
  readonly settings: Settings;
  readonly daysOff: ReadonlySet<LocalDate>;
  readonly isPermitted: boolean;
  readonly now: LocalDateTime;
}

export function getReminderStatus(input: ReminderStatusInput): ReminderStatus {
  const { settings, daysOff, isPermitted, now } = input;
  if (!settings.areRemindersEnabled) return 'off';
  if (!isPermitted) return 'not_permitted';
  if (daysOff.has(now.date)) return 'day_off';
  return isPausedAt(now, settings.pausedUntil) ? 'paused' : 'active';
}
