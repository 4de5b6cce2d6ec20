import { isRollGradable } from './cameraRoll';
import { computeGrade } from './grade';
import { findLandmarkProblem, type LandmarkProblem } from './landmarkProblem';
import { LANDMARK_NAMES, type LandmarkName, type Landmarks } from './landmarks';
import type { PostureCheck } from './postureCheck';

/** What is known at the shutter. */
export type Exposure = Pick<
  PostureCheck,
  'capturedAt' | 'localDate' | 'imageWidthPx' | 'imageHeightPx' | 'cameraRollDeg'
>;

/** A check that is not saved yet. Its landmarks are in pixels of the photo. */
export interface CheckDraft extends Exposure, Landmarks {
  /** Null when the model did not measure it, or the user chose to place the points. */
  readonly shoulderSeparationRatio: number | null;
  readonly isManuallyAdjusted: boolean;
  /** The points that neither the model nor the user has positioned. They cannot be confirmed. */
  readonly unpositionedNames: readonly LandmarkName[];
  /** The first landmarks that could be graded. The zoom stays on them while points move. */
  readonly zoomTarget: Landmarks | null;
}

export type DraftProblem = LandmarkProblem | 'tilted';

/** Returns a draft whose points must all be placed. They start on Capture's outline. */
export function createDraft(exposure: Exposure): CheckDraft {
  const x = exposure.imageWidthPx / 2;
  return {
    ...exposure,
    ear: { x, y: exposure.imageHeightPx * 0.2, confidence: 0 },
    shoulder: { x, y: exposure.imageHeightPx * 0.3, confidence: 0 },
    hip: { x, y: exposure.imageHeightPx * 0.5, confidence: 0 },
    shoulderSeparationRatio: null,
    isManuallyAdjusted: false,
    unpositionedNames: LANDMARK_NAMES,
    zoomTarget: null,
  };
}

/** `tilted` comes first, because no placement of the points can resolve it. */
export function findDraftProblem(draft: CheckDraft): DraftProblem | null {
  if (!isRollGradable(draft.cameraRollDeg)) return 'tilted';
  return findLandmarkProblem(draft, draft.imageHeightPx, draft.shoulderSeparationRatio);
}

export function toPostureCheck(
  draft: CheckDraft,
  id: string,
  photoFileName: string | null,
): PostureCheck {
  const { shoulderSeparationRatio, zoomTarget, unpositionedNames, ...storedFields } = draft;
  return { ...storedFields, ...computeGrade(draft, draft.cameraRollDeg), id, photoFileName };
}
