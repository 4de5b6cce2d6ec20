import {
  createDraft,
  findDraftProblem,
  toPostureCheck,
} from '../../../src/domain/posture/checkDraft';
import {
  applyDetection,
  confirmPoint,
  movePoint,
  requirePlacement,
} from '../../../src/domain/posture/editDraft';

const EXPOSURE = {
  capturedAt: '2027-03-08T18:00:00.000Z',
  localDate: '2027-03-08',
  imageWidthPx: 1080,
  imageHeightPx: 1920,
  cameraRollDeg: 0,
};
const DETECTED = {
  ear: { x: 575, y: 400, confidence: 0.9 },
  shoulder: { x: 561, y: 600, confidence: 0.9 },
  hip: { x: 540, y: 1200, confidence: 0.9 },
  shoulderSeparationRatio: 0.1,
};
const UNCERTAIN_EAR = { ...DETECTED.ear, confidence: 0.29 };

function buildDraft(changes = {}, cameraRollDeg = 0) {
  return applyDetection(createDraft({ ...EXPOSURE, cameraRollDeg }), { ...DETECTED, ...changes });
}

it.each([
  [10, null],
  [10.1, 'tilted'],
  [-10.1, 'tilted'],
])('with a roll of %d° finds the problem %s', (rollDeg, expected) => {
  expect(findDraftProblem(buildDraft({}, rollDeg))).toBe(expected);
});

it('reports the tilt before a point that needs placement', () => {
  expect(findDraftProblem(buildDraft({ ear: UNCERTAIN_EAR }, 11))).toBe('tilted');
});

it('subtracts the roll from the saved angles', () => {
  const check = toPostureCheck(buildDraft({}, 2), 'id', null);

  expect(check).toMatchObject({ headAngleDeg: 2, trunkAngleDeg: 0, cameraRollDeg: 2 });
});

it('keeps the default positions when no point is confident', () => {
  const point = { x: 5, y: 5, confidence: 0.1 };

  expect(buildDraft({ ear: point, shoulder: point, hip: point })).toEqual(createDraft(EXPOSURE));
});

it('ignores the shoulder separation of a torso that was not found', () => {
  const draft = buildDraft({
    hip: { ...DETECTED.hip, confidence: 0.1 },
    shoulderSeparationRatio: 3,
  });

  expect(findDraftProblem(confirmPoint(draft, 'hip'))).toBeNull();
});

it('still reports a front view after its ear is placed', () => {
  const draft = buildDraft({ ear: UNCERTAIN_EAR, shoulderSeparationRatio: 0.6 });

  expect(findDraftProblem(confirmPoint(draft, 'ear'))).toBe('not_side_on');
});

it('does not count a move as placement', () => {
  const draft = movePoint(buildDraft({ ear: UNCERTAIN_EAR }), 'ear', { x: 1, y: 0 });

  expect(findDraftProblem(draft)).toBe('low_confidence');
});

it('keeps a moved point inside the photo', () => {
  expect(movePoint(buildDraft(), 'ear', { x: 9000, y: -9000 }).ear).toMatchObject({
    x: 1080,
    y: 0,
  });
});

it('marks a draft with a moved point as manually adjusted', () => {
  expect(movePoint(buildDraft(), 'hip', { x: 1, y: 0 }).isManuallyAdjusted).toBe(true);
});

it('keeps the zoom target while a point moves', () => {
  const draft = confirmPoint(movePoint(buildDraft(), 'ear', { x: 50, y: 0 }), 'ear');

  expect(draft.zoomTarget?.ear).toEqual(DETECTED.ear);
});

it('has no zoom target until the last point is placed', () => {
  const draft = buildDraft({ ear: UNCERTAIN_EAR });

  expect(draft.zoomTarget).toBeNull();
  expect(confirmPoint(draft, 'ear').zoomTarget).not.toBeNull();
});

it('requires each point to be placed when the side-on test is overridden', () => {
  const { ear, shoulder, hip } = requirePlacement(buildDraft({ shoulderSeparationRatio: 0.6 }));

  expect([ear.confidence, shoulder.confidence, hip.confidence]).toEqual([0, 0, 0]);
});

it('gives no grade for three undetected points that are confirmed without a move', () => {
  const draft = (['ear', 'shoulder', 'hip'] as const).reduce(confirmPoint, createDraft(EXPOSURE));

  expect(findDraftProblem(draft)).toBe('low_confidence');
});
