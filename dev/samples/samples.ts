import type { Landmarks } from '../../src/domain/posture/landmarks';

export type SampleName = 'upright' | 'slouched';

export const SAMPLE_SIZE = { widthPx: 768, heightPx: 1024 };

/** Where the figure's ear, shoulder and hip are drawn in `sample-upright.png`. */
export const UPRIGHT_LANDMARKS: Landmarks = {
  ear: { x: 395, y: 201, confidence: 1 },
  shoulder: { x: 388, y: 297, confidence: 1 },
  hip: { x: 384, y: 518, confidence: 1 },
};

/** The same for `sample-slouched.png`. */
export const SLOUCHED_LANDMARKS: Landmarks = {
  ear: { x: 439, y: 210, confidence: 1 },
  shoulder: { x: 403, y: 297, confidence: 1 },
  hip: { x: 384, y: 518, confidence: 1 },
};

const MIN_UPRIGHT_SCORE = 70;

/** Returns the sample that looks most like a check with `score`. */
export function getSampleName(score: number): SampleName {
  return score >= MIN_UPRIGHT_SCORE ? 'upright' : 'slouched';
}
