import { LANDMARK_LABELS } from '../../components/posture/landmarkLabels';
import type { CheckDraft } from '../../domain/posture/checkDraft';
import type { LandmarkName } from '../../domain/posture/landmarks';

/** Returns "Ear point, 51.4% across, 19.6% down", for a screen reader. */
export function describePoint(draft: CheckDraft, name: LandmarkName): string {
  const acrossPercent = ((100 * draft[name].x) / draft.imageWidthPx).toFixed(1);
  const downPercent = ((100 * draft[name].y) / draft.imageHeightPx).toFixed(1);
  return `${LANDMARK_LABELS[name]} point, ${acrossPercent}% across, ${downPercent}% down`;
}
