import type { PostureCheck } from '../../domain/posture/postureCheck';
import type { FileCleaner } from '../fileCleaner';
import type { StoreContext } from '../storeContext';

/** Saved posture checks. Each deletion returns false when the record is unchanged. */
export interface CheckStore {
  /** Returns null when the photo was not kept or its file is missing. */
  findPhotoUri: (check: PostureCheck) => string | null;
  deleteCheck: (check: PostureCheck) => boolean;
  deletePhoto: (check: PostureCheck) => boolean;
}

export function createCheckStore(context: StoreContext, fileCleaner: FileCleaner): CheckStore {
  const { checks } = context.storage;
  const { photos } = context.services;

  /** Commits before it deletes the file, so that a failed write loses no photo. */
  function commitDeletion(
    check: PostureCheck,
    noun: 'Check' | 'Photo',
    write: () => void,
  ): boolean {
    const errorMessage = `Couldn't delete the ${noun.toLowerCase()}. Please try again.`;
    if (!context.commit({ changes: ['checks'], errorMessage, write })) return false;
    if (check.photoFileName === null || fileCleaner.deletePhoto(check.photoFileName)) {
      context.toasts.showSuccess(`${noun} deleted`);
    }
    return true;
  }

  return {
    findPhotoUri: ({ photoFileName }) =>
      photoFileName === null ? null : photos.findUri(photoFileName),
    deleteCheck: (check) => commitDeletion(check, 'Check', () => checks.delete(check.id)),
    deletePhoto: (check) => commitDeletion(check, 'Photo', () => checks.clearPhoto(check.id)),
  };
}
