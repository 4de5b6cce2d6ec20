import type { LocalDate, LocalDateTime } from '../../domain/calendar';
import type { PortableHistory } from '../../domain/export/exportFile';
import { type ImportProblem, MAX_IMPORT_MEGABYTES } from '../../domain/export/importProblem';
import { mergeSchedules } from '../../domain/export/mergeSchedules';
import { type ParsedExport, parseExport } from '../../domain/export/parseExport';
import type { Session } from '../../domain/session/session';
import type { Storage } from '../../storage/openStorage';
import type { StoreContext } from '../storeContext';

export interface RecordCounts {
  readonly addedCount: number;
  /** The records that this phone already had. */
  readonly existingCount: number;
}

interface ImportCounts {
  readonly sessions: RecordCounts;
  readonly checks: RecordCounts;
  readonly daysOff: RecordCounts;
  /** The checks that were left out because their date has a different check. */
  readonly skippedCheckCount: number;
  readonly hasAddedSchedules: boolean;
}

export type ImportResult = { readonly counts: ImportCounts } | { readonly problem: ImportProblem };

const BYTES_IN_MEGABYTE = 1_000_000;

async function readPickedFile({ services }: StoreContext): Promise<ParsedExport | null> {
  try {
    const file = await services.sharing.pickFile();
    if (file === null) return null;
    if (file.sizeBytes > MAX_IMPORT_MEGABYTES * BYTES_IN_MEGABYTE) {
      return { problem: { cause: 'too_large' } };
    }
    return parseExport(await file.readText());
  } catch (error) {
    services.system.logError(error);
    return { problem: { cause: 'unreadable' } };
  }
}

function findLastDate(sessions: readonly Session[]): LocalDate | null {
  return sessions.reduce<LocalDate | null>(
    (last, { localDate }) => (last === null || localDate > last ? localDate : last),
    null,
  );
}

function countRecords(records: readonly unknown[], addedCount: number): RecordCounts {
  return { addedCount, existingCount: records.length - addedCount };
}

function mergeHistory(
  storage: Storage,
  history: PortableHistory,
  now: LocalDateTime,
): ImportCounts {
  const { schedule, sessions, checks } = storage;
  const versions = mergeSchedules(
    { versions: schedule.listVersions(), lastSessionDate: findLastDate(sessions.listFinished(1)) },
    { versions: history.scheduleVersions, lastSessionDate: findLastDate(history.sessions) },
    now,
  );
  for (const version of versions) schedule.addVersion(version);

  const storedCheckIds = new Set(checks.list().map(({ id }) => id));
  const newChecks = history.checks.filter(({ id }) => !storedCheckIds.has(id));
  const addedCheckCount = checks.insertNew(newChecks);
  return {
    sessions: countRecords(history.sessions, sessions.insertNew(history.sessions)),
    checks: {
      addedCount: addedCheckCount,
      existingCount: history.checks.length - newChecks.length,
    },
    daysOff: countRecords(history.daysOff, schedule.addDaysOff(history.daysOff)),
    skippedCheckCount: newChecks.length - addedCheckCount,
    hasAddedSchedules: versions.length > 0,
  };
}

/** Returns null when the user cancels the picker, and after the error toast of a failed write. */
export async function importHistory(context: StoreContext): Promise<ImportResult | null> {
  const parsed = await readPickedFile(context);
  if (parsed === null || 'problem' in parsed) return parsed;
  let result: ImportResult | null = null;
  const isSaved = context.commit({
    changes: ['schedule', 'sessions', 'checks'],
    errorMessage: "Couldn't import your history. Nothing changed, so please try again.",
    write() {
      const now = context.services.clock.getLocalNow();
      result = { counts: mergeHistory(context.storage, parsed.history, now) };
    },
  });
  return isSaved ? result : null;
}
