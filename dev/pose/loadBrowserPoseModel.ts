import type { PoseModel } from '../../src/services/poseModel';
import { loadLiteRtPoseModel } from './loadLiteRtPoseModel';

/** Loads the files that scripts/model/copyPreviewFiles.ts puts in the preview's static directory. */
export function loadBrowserPoseModel(): Promise<PoseModel> {
  return loadLiteRtPoseModel('/generated/litert', '/generated/movenet-thunder.tflite');
}
