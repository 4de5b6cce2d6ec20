import { addLocalDays, type LocalDate, type LocalDateTime, toMinuteNumber } from '../calendar';
import { isSameSchedule, type ScheduleVersion } from '../schedule/schedule';
import { listEffectiveVersions } from '../schedule/scheduleHistory';

/** One phone's part in a merge. */
export interface ScheduleSource {
  /** In insertion order. */
  readonly versions: readonly ScheduleVersion[];
  readonly lastSessionDate: LocalDate | null;
}

function compareStarts(first: ScheduleVersion, second: ScheduleVersion): number {
  return toMinuteNumber(first.effectiveFrom) - toMinuteNumber(second.effectiveFrom);
}

function listMissingVersions(
  versions: readonly ScheduleVersion[],
  knownVersions: readonly ScheduleVersion[],
): ScheduleVersion[] {
  return versions.filter(
    (version) =>
      !knownVersions.some(
        (known) => isSameSchedule(known, version) && compareStarts(known, version) === 0,
      ),
  );
}

/** Returns the part of the effective `versions` that applies after `date`; all of it for null. */
function listVersionsAfter(
  versions: readonly ScheduleVersion[],
  date: LocalDate | null,
): readonly ScheduleVersion[] {
  if (date === null) return versions;
  const effectiveFrom = { date: addLocalDays(date, 1), minute: 0 };
  return listEffectiveVersions(
    versions.map((version) =>
      version.effectiveFrom.date <= date ? { ...version, effectiveFrom } : version,
    ),
  );
}

/**
 * Returns the versions to append to the local ones; none if every imported version is stored.
 * A version supersedes all earlier-inserted ones from its `effectiveFrom` on, so these are layers:
 *
 * 1. Both phones' versions in time order: while both were in use, the latest change applies.
 * 2. The versions of the phone that was used last, from the day after the other's last session.
 *    Otherwise a schedule on an idle phone would end a streak that was kept on the active one.
 * 3. The current local schedule from `now`, so that the reminders do not change.
 */
export function mergeSchedules(
  local: ScheduleSource,
  imported: ScheduleSource,
  now: LocalDateTime,
): ScheduleVersion[] {
  if (listMissingVersions(imported.versions, local.versions).length === 0) return [];
  const localVersions = listEffectiveVersions(local.versions);
  const importedVersions = [...imported.versions].sort(compareStarts);
  // The sort is stable, so the local version wins when both start in the same minute.
  const union = [...listMissingVersions(importedVersions, localVersions), ...localVersions];
  const wasImportedUsedLast = (imported.lastSessionDate ?? '') > (local.lastSessionDate ?? '');
  const activeVersions = wasImportedUsedLast
    ? listVersionsAfter(importedVersions, local.lastSessionDate)
    : listVersionsAfter(localVersions, imported.lastSessionDate);
  const current = localVersions.slice(-1).map((version) => ({ ...version, effectiveFrom: now }));
  return [...union.sort(compareStarts), ...activeVersions, ...current];
}
