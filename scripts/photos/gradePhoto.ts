import { loadNodePoseModel } from '../../dev/pose/loadNodePoseModel';
import { readNodePixels } from '../../dev/pose/readNodePixels';
import { computeGrade } from '../../src/domain/posture/grade';
import {
  findLandmarkProblem,
  type LandmarkProblem,
} from '../../src/domain/posture/landmarkProblem';
import { DETECTION_SIDE_PX, detectLandmarks } from '../../src/pose/detectLandmarks';

export interface PhotoResult {
  readonly status: 'graded' | LandmarkProblem;
  readonly headAngleDeg: number;
  readonly trunkAngleDeg: number;
  readonly score: number;
}

/**
 * Runs the app's pipeline on a file path or encoded bytes, assuming a level camera.
 * The numbers describe the detected points whatever the status; the app shows only `graded` ones.
 */
export async function gradePhoto(input: string | Uint8Array): Promise<PhotoResult> {
  const image = await readNodePixels(input, DETECTION_SIDE_PX);
  const model = await loadNodePoseModel();
  const landmarks = await detectLandmarks(model.run, image);
  const problem = findLandmarkProblem(landmarks, image.heightPx, landmarks.shoulderSeparationRatio);
  const { headAngleDeg, trunkAngleDeg, score } = computeGrade(landmarks, 0);
  return { status: problem ?? 'graded', headAngleDeg, trunkAngleDeg, score };
}
