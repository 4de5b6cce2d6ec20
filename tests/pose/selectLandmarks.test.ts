import { selectLandmarks } from '../../src/pose/selectLandmarks';

/** A vertical side of the body whose torso is 200 px long. */
const createSide = (x, confidence) => ({
  ear: { x, y: 100, confidence },
  shoulder: { x, y: 200, confidence },
  hip: { x, y: 400, confidence },
});

it('selects the side with the higher summed confidence', () => {
  const left = { ...createSide(100, 0.5), ear: { x: 100, y: 100, confidence: 0.9 } };

  expect(selectLandmarks({ left, right: createSide(140, 0.7) }).ear.x).toBe(140);
});

it('selects the left side when both are equally confident', () => {
  expect(selectLandmarks({ left: createSide(100, 0.7), right: createSide(140, 0.7) }).ear.x).toBe(
    100,
  );
});

it('moves the shoulder 0.3 of the way to the far shoulder', () => {
  const { shoulder } = selectLandmarks({ left: createSide(100, 0.9), right: createSide(140, 0.4) });

  expect(shoulder).toEqual({ x: 112, y: 200, confidence: 0.9 });
});

it('moves the hip 0.15 of the way to the far hip', () => {
  const { hip } = selectLandmarks({ left: createSide(100, 0.4), right: createSide(140, 0.9) });

  expect(hip).toEqual({ x: 134, y: 400, confidence: 0.9 });
});

it('divides the shoulder separation by the torso length', () => {
  const landmarks = selectLandmarks({ left: createSide(100, 0.9), right: createSide(140, 0.4) });

  expect(landmarks.shoulderSeparationRatio).toBe(0.2);
});
