import type { Landmarks, Point } from './landmarks';

export type Letter = 'A' | 'B' | 'C' | 'D' | 'F';

export interface Grade {
  readonly headAngleDeg: number;
  readonly trunkAngleDeg: number;
  readonly score: number;
  readonly letter: Letter;
}

export const MAX_SCORE = 100;

/** Descending by `minScore`. */
export const LETTER_BANDS: readonly { letter: Letter; minScore: number }[] = [
  { letter: 'A', minScore: 90 },
  { letter: 'B', minScore: 80 },
  { letter: 'C', minScore: 70 },
  { letter: 'D', minScore: 60 },
  { letter: 'F', minScore: 0 },
];

const POINTS_PER_DEGREE = 2;

export function getLetter(score: number): Letter {
  return LETTER_BANDS.find(({ minScore }) => score >= minScore)?.letter ?? 'F';
}

/** Returns the absolute angle of lower→upper from true vertical, to one decimal place. */
function computeAngleDeg(lower: Point, upper: Point, cameraRollDeg: number): number {
  const clockwiseDeg = (Math.atan2(upper.x - lower.x, lower.y - upper.y) * 180) / Math.PI;
  return Math.round(Math.abs(clockwiseDeg - cameraRollDeg) * 10) / 10;
}

/** `cameraRollDeg` is the direction of true vertical, clockwise from image-up. */
export function computeGrade({ ear, shoulder, hip }: Landmarks, cameraRollDeg: number): Grade {
  const headAngleDeg = computeAngleDeg(shoulder, ear, cameraRollDeg);
  const trunkAngleDeg = computeAngleDeg(hip, shoulder, cameraRollDeg);
  const penalty = POINTS_PER_DEGREE * (headAngleDeg + trunkAngleDeg);
  const score = Math.max(0, Math.round(MAX_SCORE - penalty));
  return { headAngleDeg, trunkAngleDeg, score, letter: getLetter(score) };
}
