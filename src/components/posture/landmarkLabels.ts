import type { LandmarkName } from '../../domain/posture/landmarks';

export const LANDMARK_LABELS: Record<LandmarkName, string> = {
  ear: 'Ear',
  shoulder: 'Shoulder',
  hip: 'Hip',
};
