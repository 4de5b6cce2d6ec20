import type { Landmarks } from '../../src/domain/posture/landmarks';

export const SAMPLE_SIZE = { widthPx: 768, heightPx: 1024 };

/** Where the figure's ear, shoulder and hip are drawn in `sample-upright.png`. */
export const UPRIGHT_LANDMARKS: Landmarks = {
  ear: { x: 395, y: 201, confidence: 1 },
  shoulder: { x: 388, y: 297, confidence: 1 },
  hip: { x: 384, y: 518, confidence: 1 },
};
