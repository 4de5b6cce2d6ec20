import type { ComponentType, PropsWithChildren } from 'react';

import type { CameraPreviewProps, CameraService } from './cameraService';
import type { Clock } from './clock';
import type { FeedbackService } from './feedbackService';
import type { NotificationService } from './notificationService';
import type { PhotoStorage } from './photoStorage';
import type { PoseModel } from './poseModel';
import type { SharingService } from './sharingService';
import type { SqlDatabase } from './sqlDatabase';
import type { SystemService } from './systemService';

/** The services that stores use. They render nothing, so stores also run in plain Node. */
export interface StoreServices {
  readonly clock: Clock;
  /** Throws when the file cannot be opened. Never deletes or replaces an existing file. */
  readonly openDatabase: () => SqlDatabase;
  readonly notifications: NotificationService;
  readonly camera: CameraService;
  readonly photos: PhotoStorage;
  readonly loadPoseModel: () => Promise<PoseModel>;
  readonly sharing: SharingService;
  readonly feedback: FeedbackService;
  readonly system: SystemService;
}

export interface AppServices extends StoreServices {
  readonly CameraPreview: ComponentType<CameraPreviewProps>;
  readonly SafeAreaProvider: ComponentType<PropsWithChildren>;
}
