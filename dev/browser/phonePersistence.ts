import { get, set } from 'idb-keyval';

import type { PermissionStatus } from '../../src/services/permission';
import type { FakePhone } from '../fakes/fakePhone';

interface StoredPhone {
  readonly databaseBytes: Uint8Array;
  readonly photoFiles: Map<string, string>;
  readonly notificationPermission: PermissionStatus;
}

const STORAGE_KEY = 'phone';

export async function restorePhone(phone: FakePhone): Promise<void> {
  const stored = await get<StoredPhone>(STORAGE_KEY);
  if (!stored) return;
  phone.databaseFile.writeBytes(stored.databaseBytes);
  stored.photoFiles.forEach((uri, fileName) => phone.photos.files.set(fileName, uri));
  phone.notifications.setPermission(stored.notificationPermission);
}

/** Saves the phone to IndexedDB now and after each commit. */
export function persistPhone(phone: FakePhone): void {
  async function savePhone(): Promise<void> {
    const notificationPermission = await phone.notifications.getPermission();
    const databaseBytes = phone.databaseFile.readBytes();
    const photoFiles = phone.photos.files;
    await set(STORAGE_KEY, {
      databaseBytes,
      photoFiles,
      notificationPermission,
    } satisfies StoredPhone);
  }
  phone.databaseFile.subscribeToCommits(() => void savePhone());
  void savePhone();
}
