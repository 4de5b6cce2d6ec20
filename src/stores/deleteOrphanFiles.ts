import type { StoreContext } from './storeContext';

/** Deletes temporary files, and each photo that no check refers to. Throws if a deletion fails. */
export function deleteOrphanFiles({ services, storage }: StoreContext): void {
  const referencedNames = new Set(storage.checks.listPhotoFileNames());
  for (const fileName of services.photos.listFileNames()) {
    if (!referencedNames.has(fileName)) services.photos.delete(fileName);
  }
  services.system.clearCaches();
}
