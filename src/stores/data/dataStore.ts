import { proxy } from 'valtio/vanilla';

import type { FileCleaner } from '../fileCleaner';
import type { ReminderStore } from '../reminders/reminderStore';
import type { StoreContext } from '../storeContext';
import { deleteAllData } from './deleteAllData';
import { exportHistory } from './exportHistory';
import { importHistory, type ImportResult } from './importHistory';

type DataTask = 'export' | 'import' | 'deletion';

interface DataState {
  runningTask: DataTask | null;
  importResult: ImportResult | null;
  /** Kept here so that the sheet, which has its own toast host, closes before the success toast. */
  isConfirmingDeletion: boolean;
}

/** The asynchronous actions never reject, and do nothing while one of them runs. */
export interface DataStore {
  readonly state: Readonly<DataState>;
  exportHistory: () => Promise<void>;
  /** Opens the file picker. Sets `importResult`, unless the user cancels or the write fails. */
  importHistory: () => Promise<void>;
  dismissImportResult: () => void;
  requestDeletion: () => void;
  cancelDeletion: () => void;
  /** Forgets an open confirmation or result, so that it does not reappear with the screen. */
  closeSheets: () => void;
  /** Resolves with true when everything is deleted. */
  deleteAllData: () => Promise<boolean>;
}

export function createDataStore(
  context: StoreContext,
  fileCleaner: FileCleaner,
  reminders: ReminderStore,
): DataStore {
  const state = proxy<DataState>({
    runningTask: null,
    importResult: null,
    isConfirmingDeletion: false,
  });

  async function runTask<Result>(
    name: DataTask,
    task: () => Promise<Result>,
  ): Promise<Result | null> {
    if (state.runningTask !== null) return null;
    state.runningTask = name;
    try {
      // Ends this turn of the event loop, so that the busy state is drawn before the work blocks it.
      await new Promise((resolve) => setTimeout(resolve));
      return await task();
    } finally {
      state.runningTask = null;
    }
  }

  function closeSheets(): void {
    state.importResult = null;
    state.isConfirmingDeletion = false;
  }

  context.unsavedWork.holdWhile(() => state.runningTask !== null);

  return {
    state,
    closeSheets,
    async exportHistory() {
      await runTask('export', () => exportHistory(context));
    },
    async importHistory() {
      await runTask('import', async () => (state.importResult = await importHistory(context)));
    },
    dismissImportResult: () => void (state.importResult = null),
    requestDeletion() {
      if (state.runningTask === null) state.isConfirmingDeletion = true;
    },
    cancelDeletion() {
      if (state.runningTask === null) state.isConfirmingDeletion = false;
    },
    async deleteAllData() {
      const isDeleted = await runTask('deletion', () =>
        deleteAllData(context, fileCleaner, reminders),
      );
      if (!isDeleted) return false;
      closeSheets();
      context.toasts.showSuccess('All data deleted');
      return true;
    },
  };
}
