import { proxy } from 'valtio/vanilla';

import type { SharingService } from '../../src/services/sharingService';
import type { FaultInjector } from './faultInjector';

export interface SharedFile {
  readonly fileName: string;
  readonly mimeType: 'image/png' | 'application/json';
  /** The JSON text, or the URI of the PNG. */
  readonly content: string;
}

export interface FakeSharing extends SharingService {
  /** What the share sheet was opened with, oldest first. */
  readonly sharedFiles: SharedFile[];
  /** Sets the text of the file that the user picks next; null cancels the picker. */
  setPickedText: (text: string | null) => void;
}

export interface SharingHost {
  /** Renders `view` and returns the URI of the PNG. */
  captureView: (...parameters: Parameters<SharingService['shareViewAsPng']>) => Promise<string>;
  /** Used when `setPickedText` has not chosen a file. */
  pickFile: SharingService['pickFile'];
}

export function createFakeSharing(faults: FaultInjector, host: SharingHost): FakeSharing {
  const sharedFiles = proxy<SharedFile[]>([]);
  const pickedTexts: (string | null)[] = [];

  return {
    sharedFiles,
    setPickedText: (text) => void pickedTexts.push(text),
    async shareViewAsPng(view, options) {
      faults.checkWrite(`write ${options.fileName}`);
      const content = await host.captureView(view, options);
      sharedFiles.push({ fileName: options.fileName, mimeType: 'image/png', content });
    },
    async shareJsonFile(fileName, content) {
      await Promise.resolve();
      faults.checkWrite(`write ${fileName}`);
      sharedFiles.push({ fileName, mimeType: 'application/json', content });
    },
    pickFile() {
      const text = pickedTexts.shift();
      if (text === undefined) return host.pickFile();
      if (text === null) return Promise.resolve(null);
      // Like the phone's decoder, this keeps a byte order mark.
      const sizeBytes = new TextEncoder().encode(text).length;
      return Promise.resolve({ sizeBytes, readText: () => Promise.resolve(text) });
    },
  };
}
