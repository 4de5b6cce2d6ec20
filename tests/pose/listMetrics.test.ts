import { listMetrics } from '../../scripts/photos/listMetrics';

const SIDE = {
  view: 'side',
  isRepeatabilitySample: true,
  isGraded: true,
  variantScores: [79, 80, 81],
};
const FRONT = { view: 'front', isGraded: false };
const NONE = { view: 'none', isGraded: false };

const listMissedTargets = (measurements) =>
  listMetrics(measurements)
    .filter(({ target }) => target?.isMet === false)
    .map(({ name }) => name);

it('meets every target with stable side views and no other view graded', () => {
  expect(listMissedTargets([SIDE, FRONT, NONE])).toEqual([]);
});

it.each([
  ['Score standard deviation, repeatability samples', { ...SIDE, variantScores: [77, 80, 83] }],
  ['Side views graded', { ...SIDE, isGraded: false }],
  ['Front views graded', { ...FRONT, isGraded: true }],
  ['Photos without a person graded', { ...NONE, isGraded: true }],
])('reports a miss of "%s"', (name, measurement) => {
  expect(listMissedTargets([SIDE, FRONT, NONE, measurement])).toEqual([name]);
});

it('misses a target that no photo measures', () => {
  expect(listMissedTargets([SIDE, NONE])).toEqual(['Front views graded']);
});
