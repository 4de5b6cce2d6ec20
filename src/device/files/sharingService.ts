import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { SharingService } from '../../services/sharingService';
import { prepareTransferFile } from './caches';

/**
 * A shared file stays in the cache until `clearCaches`, because the receiving app can still be
 * reading it when `shareAsync` resolves.
 */
export const deviceSharingService: SharingService = {
  async shareViewAsPng(view, { fileName, widthPx, heightPx }) {
    // view-shot takes the size in points on iOS and in pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    // Its own file would have a random name, in a directory that `clearCaches` cannot reach.
    const base64 = await captureRef(
      { current: view },
      {
        format: 'png',
        result: 'base64',
        width: widthPx / pixelsPerUnit,
        height: heightPx / pixelsPerUnit,
      },
    );
    const file = prepareTransferFile(fileName);
    file.write(base64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png' });
  },

  async shareJsonFile(fileName, json) {
    const file = prepareTransferFile(fileName);
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json' });
  },

  async pickFile() {
    // Mail and messaging apps often save JSON under another MIME type, which a filter would hide.
    const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    if (file === null) return null;
    // iOS returns a copy in a temporary directory; Android returns the user's own document.
    if (Platform.OS === 'ios') await file.move(prepareTransferFile('picked-file'));
    return { sizeBytes: file.size, readText: () => file.text() };
  },
};
