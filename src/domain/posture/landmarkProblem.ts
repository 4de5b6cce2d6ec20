import { LANDMARK_NAMES, type Landmarks, needsPlacement } from './landmarks';

export type LandmarkProblem = 'low_confidence' | 'invalid_order' | 'too_small' | 'not_side_on';

const MIN_EAR_TO_HIP_PERCENT = 20;
const MAX_SHOULDER_SEPARATION_RATIO = 0.45;

/**
 * Returns the first reason why `landmarks` cannot be graded.
 * Pass `shoulderSeparationRatio` null when the user chose to place the points.
 */
export function findLandmarkProblem(
  landmarks: Landmarks,
  imageHeightPx: number,
  shoulderSeparationRatio: number | null,
): LandmarkProblem | null {
  const { ear, shoulder, hip } = landmarks;
  if (LANDMARK_NAMES.some((name) => needsPlacement(landmarks[name]))) return 'low_confidence';
  if (ear.y >= shoulder.y || shoulder.y >= hip.y) return 'invalid_order';
  if ((hip.y - ear.y) * 100 < imageHeightPx * MIN_EAR_TO_HIP_PERCENT) return 'too_small';
  return (shoulderSeparationRatio ?? 0) > MAX_SHOULDER_SEPARATION_RATIO ? 'not_side_on' : null;
}
