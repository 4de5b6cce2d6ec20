import { getExportFileName, serializeHistory } from '../../domain/export/exportFile';
import { listEffectiveVersions } from '../../domain/schedule/scheduleHistory';
import type { StoreContext } from '../storeContext';

/** Opens the share sheet with the export file. It never rejects: a failure shows an error toast. */
export async function exportHistory({ services, storage, toasts }: StoreContext): Promise<void> {
  const { clock, sharing } = services;
  try {
    const history = {
      scheduleVersions: listEffectiveVersions(storage.schedule.listVersions()),
      daysOff: storage.schedule.listDaysOff(),
      sessions: storage.sessions.listFinished().reverse(),
      checks: storage.checks.list().reverse(),
    };
    await sharing.shareJsonFile(
      getExportFileName(clock.getLocalNow().date),
      serializeHistory(history, new Date(clock.getEpochMs())),
    );
  } catch (error) {
    toasts.showError("Couldn't export your history. Please try again.", error);
  }
}
