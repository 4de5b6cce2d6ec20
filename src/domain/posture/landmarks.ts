/** Pixels of the upright image, from its top left corner. */
export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Landmark extends Point {
  /** The model's confidence from 0 to 1; 1 for a point that the user placed. */
  readonly confidence: number;
}

export const LANDMARK_NAMES = ['ear', 'shoulder', 'hip'] as const;

export type LandmarkName = (typeof LANDMARK_NAMES)[number];

export type Landmarks = Readonly<Record<LandmarkName, Landmark>>;

export interface DetectedLandmarks extends Landmarks {
  /** The horizontal distance between the shoulders, divided by the torso length. */
  readonly shoulderSeparationRatio: number;
}

const MIN_CONFIDENCE = 0.3;

export function needsPlacement({ confidence }: Landmark): boolean {
  return confidence < MIN_CONFIDENCE;
}
