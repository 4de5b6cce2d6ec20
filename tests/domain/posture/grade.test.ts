import { computeGrade, getLetter } from '../../../src/domain/posture/grade';

const createLandmark = (x, y) => ({ x, y, confidence: 1 });

/** Angles are clockwise from image-up. */
function createLandmarks({ headDeg, trunkDeg }) {
  const offsetLandmark = ({ x, y }, angleDeg, lengthPx) => {
    const angleRad = (angleDeg * Math.PI) / 180;
    return createLandmark(x + Math.sin(angleRad) * lengthPx, y - Math.cos(angleRad) * lengthPx);
  };
  const hip = createLandmark(540, 1200);
  const shoulder = offsetLandmark(hip, trunkDeg, 600);
  return { ear: offsetLandmark(shoulder, headDeg, 200), shoulder, hip };
}

describe('computeGrade', () => {
  it.each([
    ['right', [575, 561, 540]],
    ['left', [505, 519, 540]],
  ])('measures the angles in image pixels for a person facing %s', (_, [earX, shoulderX, hipX]) => {
    const landmarks = {
      ear: createLandmark(earX, 400),
      shoulder: createLandmark(shoulderX, 600),
      hip: createLandmark(hipX, 1200),
    };

    expect(computeGrade(landmarks, 0)).toEqual({
      headAngleDeg: 4,
      trunkAngleDeg: 2,
      score: 88,
      letter: 'B',
    });
  });

  it('rounds the angles before it computes the score', () => {
    const grade = computeGrade(createLandmarks({ headDeg: 3.14, trunkDeg: 2.14 }), 0);

    expect(grade).toEqual({ headAngleDeg: 3.1, trunkAngleDeg: 2.1, score: 90, letter: 'A' });
  });

  it('does not let opposite leans cancel', () => {
    expect(computeGrade(createLandmarks({ headDeg: 5, trunkDeg: -5 }), 0).score).toBe(80);
  });

  it('clamps the score at 0', () => {
    expect(computeGrade(createLandmarks({ headDeg: 45, trunkDeg: 20 }), 0).score).toBe(0);
  });

  it.each([
    { cameraRollDeg: 3, headAngleDeg: 1, trunkAngleDeg: 1 },
    { cameraRollDeg: -3, headAngleDeg: 7, trunkAngleDeg: 5 },
  ])(
    'subtracts a camera roll of $cameraRollDeg° from both signed angles',
    ({ cameraRollDeg, ...expected }) => {
      const landmarks = createLandmarks({ headDeg: 4, trunkDeg: 2 });

      expect(computeGrade(landmarks, cameraRollDeg)).toMatchObject(expected);
    },
  );
});

describe('getLetter', () => {
  it.each([
    [100, 'A'],
    [90, 'A'],
    [89, 'B'],
    [80, 'B'],
    [79, 'C'],
    [70, 'C'],
    [69, 'D'],
    [60, 'D'],
    [59, 'F'],
    [0, 'F'],
  ])('maps %i to %s', (score, letter) => {
    expect(getLetter(score)).toBe(letter);
  });
});
