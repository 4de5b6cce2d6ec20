import type { CapturedPhoto } from '../../src/services/cameraService';
import type { PhotoStorage } from '../../src/services/photoStorage';
import type { FaultInjector } from './faultInjector';

/** A "file" is the URI of a source image, so an `Image` can display it. */
export interface FakePhotoStorage extends PhotoStorage {
  /** File name to source URI. */
  readonly files: Map<string, string>;
  readonly temporaryUris: Set<string>;
  /** Returns a new temporary file with the content of `source`. */
  createTemporary: (source: CapturedPhoto) => CapturedPhoto;
  clearTemporary: () => void;
}

const getSourceUri = (photo: CapturedPhoto): string => photo.uri.replace(/#temporary-\d+$/, '');

/** `readPixels` receives the photo with its source URI. */
export function createFakePhotoStorage(
  faults: FaultInjector,
  readPixels: PhotoStorage['readPixels'],
): FakePhotoStorage {
  const files = new Map<string, string>();
  const temporaryUris = new Set<string>();
  let temporaryCount = 0;

  function deleteTemporaryUri(uri: string): void {
    faults.checkWrite('delete temporary photo');
    temporaryUris.delete(uri);
  }

  return {
    files,
    temporaryUris,
    createTemporary(source) {
      const uri = `${source.uri}#temporary-${++temporaryCount}`;
      temporaryUris.add(uri);
      return { ...source, uri };
    },
    clearTemporary: () => [...temporaryUris].forEach(deleteTemporaryUri),
    async save(photo, fileName) {
      await Promise.resolve();
      faults.checkWrite(`save photo ${fileName}`);
      if (!temporaryUris.has(photo.uri)) throw new Error('The temporary photo does not exist');
      files.set(fileName, getSourceUri(photo));
    },
    findUri: (fileName) => files.get(fileName) ?? null,
    listFileNames: () => [...files.keys()],
    delete(fileName) {
      faults.checkWrite(`delete photo ${fileName}`);
      files.delete(fileName);
    },
    deleteTemporary: (photo) => deleteTemporaryUri(photo.uri),
    readPixels: (photo, maxSidePx) => readPixels({ ...photo, uri: getSourceUri(photo) }, maxSidePx),
  };
}
