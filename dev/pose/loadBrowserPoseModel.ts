import type { PoseModel } from '../../src/services/poseModel';
import { loadLiteRtPoseModel } from './loadLiteRtPoseModel';

let modelPromise: Promise<PoseModel> | undefined;

/** Loads, once, the files that scripts/model/copyPreviewFiles.ts gives the preview. */
export function loadBrowserPoseModel(): Promise<PoseModel> {
  modelPromise ??= loadLiteRtPoseModel('/generated/litert', '/generated/movenet-thunder.tflite');
  return modelPromise;
}
