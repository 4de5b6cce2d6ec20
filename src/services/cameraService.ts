import type { PermissionService } from './permission';
import type { Unsubscribe } from './unsubscribe';

export type CameraFacing = 'front' | 'back';

/** A temporary JPEG file: upright, unmirrored, without EXIF, at most `MAX_PHOTO_SIDE_PX` long. */
export interface CapturedPhoto {
  readonly uri: string;
  readonly widthPx: number;
  readonly heightPx: number;
}

export interface CameraShutter {
  /** Rejects when the camera fails or times out. */
  takePhoto: () => Promise<CapturedPhoto>;
}

/** The preview fills its parent, which must have a 3:4 aspect ratio. */
export interface CameraPreviewProps {
  readonly facing: CameraFacing;
  /** Called when a photo can be taken, and again after `facing` changes. */
  readonly onReady: (shutter: CameraShutter) => void;
  readonly onError: (error: Error) => void;
}

export interface CameraService extends PermissionService {
  /**
   * Reports the direction of true vertical, in degrees clockwise from image-up, in a photo from the
   * `facing` camera. Without an accelerometer `listener` is never called.
   */
  subscribeToRoll: (facing: CameraFacing, listener: (rollDeg: number) => void) => Unsubscribe;
}
