import { ESLint } from 'eslint';

import eslintConfig from '../../eslint.config';
import { PROJECT_DIRECTORY } from './support/build';

// Jest cannot run ESLint's own dynamic import of the configuration file.
const eslint = new ESLint({
  cwd: PROJECT_DIRECTORY,
  overrideConfigFile: true,
  overrideConfig: eslintConfig,
});

/** Lints `code` in place of an existing file, because the type-aware rules need a known path. */
async function listMessages(code, filePath) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages.map(({ message }) => message);
}

describe.each(['src/domain/calendar.ts', 'src/device/clock.ts'])('ESLint in %s', (filePath) => {
  it.each([
    'fetch(url);',
    'globalThis.fetch(url);',
    'new XMLHttpRequest();',
    'new WebSocket(url);',
    'new EventSource(url);',
    'navigator.sendBeacon(url);',
    'File.downloadFileAsync(url, file);',
    'file.upload(url);',
    "import { fetch } from 'expo/fetch';",
    "import { uploadAsync } from 'expo-file-system/legacy';",
    "import { getExpoPushTokenAsync } from 'expo-notifications';",
  ])('rejects %s', async (code) => {
    expect(await listMessages(code, filePath)).toContainEqual(
      expect.stringContaining('The app makes no network calls.'),
    );
  });

  it('accepts code without a network API', async () => {
    expect(await listMessages('export const slotCount = 10;\n', filePath)).toEqual([]);
  });
});
