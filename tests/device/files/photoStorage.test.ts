import { File, Paths } from 'expo-file-system';

import { devicePhotoStorage as photos } from '../../../src/device/files/photoStorage';
import { createFile, resetFileSystem } from '../../support/device/fileSystem';
import { setPlatform } from '../../support/device/setPlatform';

jest.mock('react-native-nitro-image', () => ({}));

let photo;

beforeEach(() => {
  setPlatform('android');
  resetFileSystem();
  photo = { uri: createFile(Paths.cache, 'ImageManipulator/capture.jpg', 'pixels').uri };
});

it('saves a photo inside the private directory', async () => {
  await photos.save(photo, 'monday.jpg');

  expect(photos.findUri('monday.jpg')).toBe(`${Paths.document.uri}private/photos/monday.jpg`);
});

it('keeps the temporary file for a retry', async () => {
  await photos.save(photo, 'monday.jpg');

  expect(new File(photo.uri).exists).toBe(true);
});

it('replaces the partial file of a failed attempt', async () => {
  createFile(Paths.document, 'private/photos/monday.jpg', 'pix');

  await photos.save(photo, 'monday.jpg');

  expect(new File(photos.findUri('monday.jpg')).textSync()).toBe('pixels');
});

it('lists no photos before the first one is saved', () => {
  expect(photos.listFileNames()).toEqual([]);
});

it('lists photos without the database', async () => {
  createFile(Paths.document, 'private/desk-posture-habit.db');

  await photos.save(photo, 'monday.jpg');

  expect(photos.listFileNames()).toEqual(['monday.jpg']);
});

it('finds no URI for a deleted photo', async () => {
  await photos.save(photo, 'monday.jpg');

  photos.delete('monday.jpg');

  expect(photos.findUri('monday.jpg')).toBeNull();
});

it('ignores the deletion of a missing photo', () => {
  expect(() => photos.delete('monday.jpg')).not.toThrow();
});

it('deletes the temporary file', () => {
  photos.deleteTemporary(photo);

  expect(new File(photo.uri).exists).toBe(false);
});
