import { Mutex } from 'async-mutex';

import type { DetectedLandmarks, Landmark } from '../../domain/posture/landmarks';
import { DETECTION_SIDE_PX, detectLandmarks } from '../../pose/detectLandmarks';
import type { StoreServices } from '../../services/appServices';
import type { CapturedPhoto } from '../../services/cameraService';
import type { PoseModel } from '../../services/poseModel';

/** Owns the model. After a failure to load or run, the next call loads it again. */
export interface PoseDetector {
  preloadModel: () => void;
  /**
   * Resolves to the landmarks in pixels of `photo`, or to null on failure. Detections run one at a
   * time, and one that `isObsolete` when its turn comes is skipped.
   */
  detect: (photo: CapturedPhoto, isObsolete: () => boolean) => Promise<DetectedLandmarks | null>;
}

export function createPoseDetector({ loadPoseModel, photos, system }: StoreServices): PoseDetector {
  const mutex = new Mutex();
  let modelPromise: Promise<PoseModel> | null = null;

  const loadModel = (): Promise<PoseModel> => (modelPromise ??= loadPoseModel());

  function handleFailure(error: unknown): null {
    modelPromise = null;
    system.logError(error);
    return null;
  }

  async function detectInPhoto(photo: CapturedPhoto): Promise<DetectedLandmarks> {
    const [model, image] = await Promise.all([
      loadModel(),
      photos.readPixels(photo, DETECTION_SIDE_PX),
    ]);
    const detected = await detectLandmarks(model.run, image);
    const toPhotoPixels = ({ x, y, confidence }: Landmark): Landmark => ({
      x: (x / image.widthPx) * photo.widthPx,
      y: (y / image.heightPx) * photo.heightPx,
      confidence,
    });
    return {
      ...detected,
      ear: toPhotoPixels(detected.ear),
      shoulder: toPhotoPixels(detected.shoulder),
      hip: toPhotoPixels(detected.hip),
    };
  }

  return {
    preloadModel: () => void loadModel().catch(handleFailure),
    detect: (photo, isObsolete) =>
      mutex.runExclusive(() => (isObsolete() ? null : detectInPhoto(photo).catch(handleFailure))),
  };
}
