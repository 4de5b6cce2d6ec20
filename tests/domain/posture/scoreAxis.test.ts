import fc from 'fast-check';

import { computeScoreAxis } from '../../../src/domain/posture/scoreAxis';

it.each([
  [[63, 88], 50, 100],
  [[80, 80], 50, 100],
  [[25, 41], 20, 70],
  [[50], 40, 90],
  [[0], 0, 50],
  [[100], 50, 100],
  [[0, 100], 0, 100],
])('fits scores %j on an axis from %i to %i', (scores, minScore, maxScore) => {
  expect(computeScoreAxis(scores)).toMatchObject({ minScore, maxScore });
});

it('shows all five bands for typical scores', () => {
  expect(
    computeScoreAxis([63, 88])
      .bands.map(({ letter }) => letter)
      .join(''),
  ).toBe('ABCDF');
});

it('cuts the bands to the axis', () => {
  expect(computeScoreAxis([25, 41]).bands).toEqual([
    { letter: 'D', minScore: 60, maxScore: 70 },
    { letter: 'F', minScore: 20, maxScore: 60 },
  ]);
});

it('has a grid line every 10 points between its ends', () => {
  expect(computeScoreAxis([25, 41]).gridScores).toEqual([60, 50, 40, 30]);
});

it('has a band for every score', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 0, max: 100 }), { minLength: 1 }), (scores) => {
      const { bands } = computeScoreAxis(scores);
      return scores.every((score) =>
        bands.some((band) => band.minScore <= score && score <= band.maxScore),
      );
    }),
    { seed: 1 },
  );
});
