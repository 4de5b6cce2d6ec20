import { Paths } from 'expo-file-system';

import { clearCaches } from '../../../src/device/files/caches';
import { createFile, resetFileSystem } from '../../support/device/fileSystem';

beforeEach(resetFileSystem);

it.each(['Camera/a.jpg', 'ImageManipulator/a.jpg', 'Transfer/card.png'])('deletes %s', (path) => {
  const file = createFile(Paths.cache, path);

  clearCaches();

  expect(file.exists).toBe(false);
});

it('keeps the unpacked model, whose path expo-asset remembers', () => {
  const file = createFile(Paths.cache, 'ExponentAsset-0a1b.tflite');

  clearCaches();

  expect(file.exists).toBe(true);
});
