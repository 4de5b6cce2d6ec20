import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { clearCaches } from '../../../src/device/files/caches';
import { deviceSharingService as sharing } from '../../../src/device/files/sharingService';
import { createFile, resetFileSystem } from '../../support/device/fileSystem';
import { setPlatform } from '../../support/device/setPlatform';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW = {};
const CARD = { fileName: 'week.png', widthPx: 1080, heightPx: 1350 };

beforeEach(() => {
  resetFileSystem();
  captureRef.mockResolvedValue(btoa('PNG bytes'));
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
});

function getSharedFile() {
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  const file = new File(uri);
  return { name: file.name, text: file.textSync(), mimeType };
}

/** Makes the picker return a new file, and returns that file's URI. */
function mockPickedFile(text) {
  const file = createFile(Paths.document, 'Inbox/history.json', text);
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: file, canceled: false });
  return file.uri;
}

it.each([
  ['ios', 360, 450],
  ['android', 1080, 1350],
])('captures 1080×1350 px on a 3× %s screen as %i×%i', async (platform, width, height) => {
  setPlatform(platform);

  await sharing.shareViewAsPng(VIEW, CARD);

  expect(captureRef).toHaveBeenLastCalledWith(
    { current: VIEW },
    { format: 'png', result: 'base64', width, height },
  );
});

it('shares the captured PNG under the given name', async () => {
  await sharing.shareViewAsPng(VIEW, CARD);

  expect(getSharedFile()).toEqual({ name: 'week.png', text: 'PNG bytes', mimeType: 'image/png' });
});

it('shares the latest JSON when a name is reused', async () => {
  await sharing.shareJsonFile('history.json', '[1, 2, 3]');
  await sharing.shareJsonFile('history.json', '[]');

  expect(getSharedFile()).toEqual({
    name: 'history.json',
    text: '[]',
    mimeType: 'application/json',
  });
});

it('writes a shared file where clearCaches deletes it', async () => {
  await sharing.shareJsonFile('history.json', '[]');

  clearCaches();

  expect(Paths.cache.list()).toEqual([]);
});

it('returns null when the picker is cancelled', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: null, canceled: true });

  expect(await sharing.pickFile()).toBeNull();
});

it.each(['ios', 'android'])(
  'returns the size and text of a file picked on %s',
  async (platform) => {
    setPlatform(platform);
    mockPickedFile('{"a":1}');

    const { sizeBytes, readText } = await sharing.pickFile();

    expect([sizeBytes, await readText()]).toEqual([7, '{"a":1}']);
  },
);

it("leaves no trace of iOS's copy of a picked file after clearCaches", async () => {
  const uri = mockPickedFile('{}');

  await sharing.pickFile();
  clearCaches();

  expect([new File(uri).exists, Paths.cache.list()]).toEqual([false, []]);
});

it("never removes the user's own document on Android", async () => {
  setPlatform('android');
  const uri = mockPickedFile('{}');

  await sharing.pickFile();
  clearCaches();

  expect(new File(uri).exists).toBe(true);
});
