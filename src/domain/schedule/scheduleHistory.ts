import { getWeekday, type LocalDate, toMinuteNumber } from '../calendar';
import { listSlotMinutes, type ScheduleVersion } from './schedule';

/** Everything that decides which slots were, and will be, scheduled. */
export interface ScheduleHistory {
  /** Strictly ascending by `effectiveFrom`; see `listEffectiveVersions`. */
  readonly versions: readonly ScheduleVersion[];
  readonly daysOff: ReadonlySet<LocalDate>;
}

/**
 * Drops each version that a later-inserted one supersedes entirely, which happens after two changes
 * in one minute or after the clock moves back. The last inserted version is always the last result.
 */
export function listEffectiveVersions(
  versionsInInsertionOrder: readonly ScheduleVersion[],
): ScheduleVersion[] {
  const newestFirst: ScheduleVersion[] = [];
  let nextStart = Infinity;
  for (const version of [...versionsInInsertionOrder].reverse()) {
    const start = toMinuteNumber(version.effectiveFrom);
    if (start < nextStart) {
      newestFirst.push(version);
      nextStart = start;
    }
  }
  return newestFirst.reverse();
}

/** Returns the slots of `date` under the version in effect at each one, ignoring days off. */
export function listWorkSlots(versions: readonly ScheduleVersion[], date: LocalDate): number[] {
  const weekday = getWeekday(date);
  return versions.flatMap((version, index) => {
    const from = version.effectiveFrom;
    const until = versions[index + 1]?.effectiveFrom;
    if (from.date > date || (until && until.date < date)) return [];
    if (!version.workdays.includes(weekday)) return [];
    const afterMinute = from.date === date ? from.minute : -Infinity;
    const lastMinute = until?.date === date ? until.minute : Infinity;
    return listSlotMinutes(version).filter((slot) => slot > afterMinute && slot <= lastMinute);
  });
}

export function listScheduledSlots(history: ScheduleHistory, date: LocalDate): number[] {
  return history.daysOff.has(date) ? [] : listWorkSlots(history.versions, date);
}
