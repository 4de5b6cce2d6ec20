import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { AppServices } from '../services/appServices';
import { CameraPreview } from './camera/CameraPreview';
import { deviceCameraService } from './camera/cameraService';
import { deviceClock } from './clock';
import { createFeedbackService } from './feedbackService';
import { openDatabase } from './files/openDatabase';
import { devicePhotoStorage } from './files/photoStorage';
import { deviceSharingService } from './files/sharingService';
import { loadPoseModel } from './loadPoseModel';
import { createNotificationService } from './notifications/notificationService';
import { createSystemService } from './system/systemService';

/** Touches no file, so a storage failure surfaces from `openDatabase`, where `App` can show it. */
export function createDeviceServices(): AppServices {
  return {
    clock: deviceClock,
    openDatabase,
    notifications: createNotificationService(),
    camera: deviceCameraService,
    photos: devicePhotoStorage,
    loadPoseModel,
    sharing: deviceSharingService,
    feedback: createFeedbackService(),
    system: createSystemService(),
    CameraPreview,
    SafeAreaProvider,
  };
}
