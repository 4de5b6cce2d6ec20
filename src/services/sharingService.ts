import type { View } from 'react-native';

export interface ViewImageOptions {
  readonly fileName: string;
  readonly widthPx: number;
  readonly heightPx: number;
}

export interface PickedFile {
  readonly sizeBytes: number;
  /** Decodes the file as UTF-8. */
  readText: () => Promise<string>;
}

/** The system share sheet and file picker. The share sheet does not report cancellation. */
export interface SharingService {
  /** `view` needs `collapsable={false}` and an opaque background. Calls must not overlap. */
  shareViewAsPng: (view: View, options: ViewImageOptions) => Promise<void>;
  shareJsonFile: (fileName: string, json: string) => Promise<void>;
  /** Returns null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}
