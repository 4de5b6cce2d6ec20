import { Directory, File } from 'expo-file-system';

import type { PhotoStorage } from '../../services/photoStorage';
import { readPixels } from '../camera/readPixels';
import { deleteIfExists } from './deleteIfExists';
import { getPrivateDirectory, preparePrivateDirectory } from './privateDirectory';

function getPhotoDirectory(): Directory {
  return new Directory(getPrivateDirectory(), 'photos');
}

function getPhotoFile(fileName: string): File {
  return new File(getPhotoDirectory(), fileName);
}

export const devicePhotoStorage: PhotoStorage = {
  async save(photo, fileName) {
    preparePrivateDirectory();
    getPhotoDirectory().create({ idempotent: true });
    // A failed attempt can leave a partial file under the same name.
    await new File(photo.uri).copy(getPhotoFile(fileName), { overwrite: true });
  },
  findUri(fileName) {
    const file = getPhotoFile(fileName);
    return file.exists ? file.uri : null;
  },
  listFileNames() {
    const directory = getPhotoDirectory();
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
  delete: (fileName) => deleteIfExists(getPhotoFile(fileName)),
  deleteTemporary: (photo) => deleteIfExists(new File(photo.uri)),
  readPixels,
};
