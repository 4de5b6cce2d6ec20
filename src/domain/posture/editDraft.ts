import { clamp } from '../math';
import { type CheckDraft, findDraftProblem } from './checkDraft';
import {
  type DetectedLandmarks,
  LANDMARK_NAMES,
  type LandmarkName,
  needsPlacement,
  type Point,
} from './landmarks';

function updateZoomTarget(draft: CheckDraft): CheckDraft {
  if (draft.zoomTarget !== null || findDraftProblem(draft) !== null) return draft;
  const { ear, shoulder, hip } = draft;
  return { ...draft, zoomTarget: { ear, shoulder, hip } };
}

/** Ignores a detection without one confident point, because its positions are arbitrary. */
export function applyDetection(draft: CheckDraft, detected: DetectedLandmarks): CheckDraft {
  if (LANDMARK_NAMES.every((name) => needsPlacement(detected[name]))) return draft;
  const isTorsoFound = !needsPlacement(detected.shoulder) && !needsPlacement(detected.hip);
  const shoulderSeparationRatio = isTorsoFound ? detected.shoulderSeparationRatio : null;
  return updateZoomTarget({
    ...draft,
    ...detected,
    shoulderSeparationRatio,
    unpositionedNames: [],
  });
}

/** Keeps the point inside the photo. A point that needs placement still needs `confirmPoint`. */
export function movePoint(draft: CheckDraft, name: LandmarkName, offsetPx: Point): CheckDraft {
  const point = draft[name];
  return {
    ...draft,
    isManuallyAdjusted: true,
    unpositionedNames: draft.unpositionedNames.filter((other) => other !== name),
    [name]: {
      x: clamp(point.x + offsetPx.x, 0, draft.imageWidthPx),
      y: clamp(point.y + offsetPx.y, 0, draft.imageHeightPx),
      confidence: needsPlacement(point) ? point.confidence : 1,
    },
  };
}

/** Ignores a point at its default position: the defaults line up, so they would score 100. */
export function confirmPoint(draft: CheckDraft, name: LandmarkName): CheckDraft {
  if (draft.unpositionedNames.includes(name)) return draft;
  return updateZoomTarget({
    ...draft,
    isManuallyAdjusted: true,
    [name]: { ...draft[name], confidence: 1 },
  });
}

/** Overrides the side-on test. Each point keeps its position and must be confirmed. */
export function requirePlacement(draft: CheckDraft): CheckDraft {
  return {
    ...draft,
    ear: { ...draft.ear, confidence: 0 },
    shoulder: { ...draft.shoulder, confidence: 0 },
    hip: { ...draft.hip, confidence: 0 },
    shoulderSeparationRatio: null,
    zoomTarget: null,
  };
}
