import { type CheckDraft, toPostureCheck } from '../../domain/posture/checkDraft';
import type { CapturedPhoto } from '../../services/cameraService';
import type { FileCleaner } from '../fileCleaner';
import type { StoreContext } from '../storeContext';

interface CheckToSave {
  readonly draft: CheckDraft;
  readonly photo: CapturedPhoto;
  readonly keepsPhoto: boolean;
}

const SAVE_ERROR = "Couldn't save your check. Please try again.";

/**
 * Writes the new file, commits, then deletes the replaced and the temporary file. When it resolves
 * to false, the stored check and its photo are unchanged and `photo` is still there for a retry.
 */
export async function saveCheck(
  context: StoreContext,
  fileCleaner: FileCleaner,
  { draft, photo, keepsPhoto }: CheckToSave,
): Promise<boolean> {
  const { photos, system } = context.services;
  const { checks } = context.storage;
  const id = system.createId();
  const fileName = keepsPhoto ? `${id}.jpg` : null;
  let replacedFileName: string | null = null;

  const deletePhoto = (name: string | null): boolean =>
    name === null || fileCleaner.deletePhoto(name);

  async function writePhoto(): Promise<boolean> {
    try {
      if (fileName !== null) await photos.save(photo, fileName);
      return true;
    } catch (error) {
      context.toasts.showError(SAVE_ERROR, error);
      return false;
    }
  }

  function writeRecord(): void {
    const replacedCheck = checks.findByDate(draft.localDate);
    if (replacedCheck) checks.delete(replacedCheck.id);
    replacedFileName = replacedCheck?.photoFileName ?? null;
    checks.insertNew([toPostureCheck(draft, id, fileName)]);
  }

  const isSaved =
    (await writePhoto()) &&
    context.commit({ changes: ['checks'], errorMessage: SAVE_ERROR, write: writeRecord });
  if (!isSaved) {
    // A failed copy can also leave a partial file.
    deletePhoto(fileName);
    return false;
  }

  const isReplacedDeleted = deletePhoto(replacedFileName);
  const isTemporaryDeleted = fileCleaner.deleteTemporary(photo);
  // A success toast would replace the error toast of a failed deletion.
  if (isReplacedDeleted && isTemporaryDeleted) context.toasts.showSuccess('Posture check saved');
  return true;
}
