import type { RgbaImage } from '../domain/posture/image';
import type { CapturedPhoto } from './cameraService';

/** The private photo directory, and the temporary files that the camera produces. */
export interface PhotoStorage {
  /** Copies `photo` into the private directory. The temporary file remains. */
  save: (photo: CapturedPhoto, fileName: string) => Promise<void>;
  /** Returns null when the file does not exist. */
  findUri: (fileName: string) => string | null;
  listFileNames: () => string[];
  /** Does nothing when the file does not exist. */
  delete: (fileName: string) => void;
  /** Does nothing when the file does not exist. */
  deleteTemporary: (photo: CapturedPhoto) => void;
  /** Decodes `photo`, scaled down so that its longer side is at most `maxSidePx`. */
  readPixels: (photo: CapturedPhoto, maxSidePx: number) => Promise<RgbaImage>;
}
