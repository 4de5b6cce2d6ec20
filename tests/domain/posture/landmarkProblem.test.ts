import { findLandmarkProblem } from '../../../src/domain/posture/landmarkProblem';

/** The defaults are a valid side view in an image that is 1920 px high. */
function findProblem({
  earY = 400,
  shoulderY = 600,
  hipY = 1200,
  confidences = {},
  separationRatio = 0.1,
}) {
  const createLandmark = (name, y) => ({ x: 540, y, confidence: confidences[name] ?? 0.9 });
  const landmarks = {
    ear: createLandmark('ear', earY),
    shoulder: createLandmark('shoulder', shoulderY),
    hip: createLandmark('hip', hipY),
  };
  return findLandmarkProblem(landmarks, 1920, separationRatio);
}

it('accepts a confidence of 0.3', () => {
  expect(findProblem({ confidences: { ear: 0.3, shoulder: 0.3, hip: 0.3 } })).toBeNull();
});

it.each(['ear', 'shoulder', 'hip'])('rejects a confidence of 0.29 for the %s', (name) => {
  expect(findProblem({ confidences: { [name]: 0.29 } })).toBe('low_confidence');
});

it.each([600, 601])('rejects an ear at y = %i, not above the shoulder at 600', (earY) => {
  expect(findProblem({ earY, shoulderY: 600 })).toBe('invalid_order');
});

it.each([1200, 1201])('rejects a shoulder at y = %i, not above the hip at 1200', (shoulderY) => {
  expect(findProblem({ shoulderY, hipY: 1200 })).toBe('invalid_order');
});

it('accepts an ear-to-hip distance of 384 px in 1920', () => {
  expect(findProblem({ earY: 400, hipY: 784 })).toBeNull();
});

it('rejects an ear-to-hip distance of 383 px in 1920', () => {
  expect(findProblem({ earY: 400, hipY: 783 })).toBe('too_small');
});

it('accepts a shoulder separation ratio of 0.45', () => {
  expect(findProblem({ separationRatio: 0.45 })).toBeNull();
});

it('rejects a shoulder separation ratio above 0.45', () => {
  expect(findProblem({ separationRatio: 0.451 })).toBe('not_side_on');
});

it('skips the side-on rule for manual placement', () => {
  expect(findProblem({ separationRatio: null })).toBeNull();
});

it.each([
  ['low_confidence', { confidences: { hip: 0.1 }, earY: 700, hipY: 750, separationRatio: 0.9 }],
  ['invalid_order', { earY: 700, hipY: 750, separationRatio: 0.9 }],
  ['too_small', { hipY: 750, separationRatio: 0.9 }],
])('reports %s before every later problem', (expected, input) => {
  expect(findProblem(input)).toBe(expected);
});
