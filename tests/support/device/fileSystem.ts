// jest-expo backs expo-file-system with an in-memory file system that lasts for a whole test file.
import { File, Paths } from 'expo-file-system';

export function resetFileSystem() {
  for (const directory of [Paths.document, Paths.cache]) {
    directory.list().forEach((entry) => entry.delete());
  }
}

export function createFile(directory, relativePath, text = 'contents') {
  const file = new File(directory, relativePath);
  file.create({ intermediates: true });
  file.write(text);
  return file;
}
