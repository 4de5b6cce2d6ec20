import type { CapturedPhoto } from '../services/cameraService';
import type { StoreContext } from './storeContext';
import { createTimer } from './timer';

/**
 * Deletes files that no record refers to any more. The record is already gone, so the user has no
 * action to repeat: a failure shows an error, returns false, and is retried automatically.
 */
export interface FileCleaner {
  deletePhoto: (fileName: string) => boolean;
  deleteTemporary: (photo: CapturedPhoto) => boolean;
  /** Deletes every temporary file, and each photo that no check refers to. */
  deleteOrphans: () => boolean;
}

const RETRY_DELAY_MS = 5000;

export function createFileCleaner(context: StoreContext): FileCleaner {
  const { photos, system } = context.services;
  const retryTimer = createTimer(context);
  const pendingRetries: (() => void)[] = [];

  function deleteOrphanFiles(): void {
    const referencedNames = new Set(context.storage.checks.listPhotoFileNames());
    for (const fileName of photos.listFileNames()) {
      if (!referencedNames.has(fileName)) photos.delete(fileName);
    }
    system.clearCaches();
  }

  function retryDeletions(): void {
    for (const deleteFiles of pendingRetries.splice(0)) {
      try {
        deleteFiles();
      } catch (error) {
        // The user has been told, and the next launch tries again.
        system.logError(error);
      }
    }
  }

  function runDeletion(deleteFiles: () => void, retry = deleteFiles): boolean {
    try {
      deleteFiles();
      return true;
    } catch (error) {
      context.toasts.showError("Couldn't remove a photo file yet. We'll try again.", error);
      pendingRetries.push(retry);
      retryTimer.start(retryDeletions, RETRY_DELAY_MS);
      return false;
    }
  }

  return {
    deletePhoto: (fileName) => runDeletion(() => photos.delete(fileName)),
    deleteTemporary: (photo) => runDeletion(() => photos.deleteTemporary(photo)),
    deleteOrphans: () =>
      runDeletion(deleteOrphanFiles, () => {
        // A check may have begun since, and its unsaved files look like orphans.
        if (!context.unsavedWork.isHeld()) deleteOrphanFiles();
      }),
  };
}
