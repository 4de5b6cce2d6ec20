import fc from 'fast-check';

import {
  areLandmarksVisible,
  fitTorso,
  fitWholePhoto,
  toFramePoint,
} from '../../../src/domain/posture/viewport';

const FRAME = { width: 350, height: 300 };
const PORTRAIT = { imageWidthPx: 1200, imageHeightPx: 1600 };
const LANDSCAPE = { imageWidthPx: 1600, imageHeightPx: 1200 };

const createLandmarks = (...points: number[][]) => {
  const [ear, shoulder, hip] = points.map(([x, y]) => ({ x, y, confidence: 1 }));
  return { ear, shoulder, hip };
};

it.each([
  ['portrait', PORTRAIT, { x: 62.5, y: 0 }],
  ['landscape', LANDSCAPE, { x: 0, y: 18.75 }],
])('centers a whole %s photo in the frame', (_name, image, expectedCorner) => {
  expect(toFramePoint({ x: 0, y: 0 }, fitWholePhoto(image, FRAME))).toEqual(expectedCorner);
});

it('zooms until ear to hip fills 60% of the frame height', () => {
  const landmarks = createLandmarks([600, 400], [600, 550], [600, 900]);

  expect(fitTorso(landmarks, PORTRAIT, FRAME).scale * 500).toBeCloseTo(180);
});

it('leaves no gap beside a person at the edge of the photo', () => {
  const landmarks = createLandmarks([20, 400], [20, 550], [20, 900]);

  expect(fitTorso(landmarks, PORTRAIT, FRAME).left).toBe(0);
});

it('shows each landmark after a zoom, wherever it is', () => {
  const coordinate = fc.integer({ min: 1, max: 1199 });
  const point = fc.tuple(coordinate, coordinate);
  const property = fc.property(
    fc.constantFrom(PORTRAIT, LANDSCAPE),
    point,
    point,
    point,
    (image, ...points) => {
      const landmarks = createLandmarks(...points);
      expect(areLandmarksVisible(landmarks, fitTorso(landmarks, image, FRAME))).toBe(true);
    },
  );

  fc.assert(property, { seed: 1 });
});
