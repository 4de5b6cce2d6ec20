import { Directory, File, Paths } from 'expo-file-system';

import { deleteIfExists } from './deleteIfExists';

const TRANSFER_DIRECTORY_NAME = 'Transfer';

/**
 * The cache directories that can hold user data; expo-camera and expo-image-manipulator name the
 * first two. The rest of the cache must stay: expo-asset unpacks the model and the fonts there and
 * remembers their paths until the app restarts.
 */
const USER_DATA_DIRECTORY_NAMES = ['Camera', 'ImageManipulator', TRANSFER_DIRECTORY_NAME];

/** Returns a path for a shared or picked file, in a directory that `clearCaches` deletes. */
export function prepareTransferFile(fileName: string): File {
  const directory = new Directory(Paths.cache, TRANSFER_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  deleteIfExists(file);
  return file;
}

export function clearCaches(): void {
  for (const name of USER_DATA_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
}
