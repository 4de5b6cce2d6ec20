import { describeChangeSince, getPostureTip } from '../../../src/domain/posture/gradeText';

it.each([
  ['2027-03-08', 75, 'About the same as Monday'],
  ['2027-03-08', 74, 'Up 6 points since Monday'],
  ['2027-03-05', 90, 'Down 10 points since Fri 5 Mar'],
])('compares 80 on Friday 12 March with %s at %d as "%s"', (localDate, score, expected) => {
  const current = { localDate: '2027-03-12', score: 80 };

  expect(describeChangeSince({ localDate, score }, current)).toBe(expected);
});

it('calls the first check a starting point', () => {
  expect(describeChangeSince(null, { localDate: '2027-03-12', score: 40 })).toBe(
    'Your starting point',
  );
});

it.each([
  [4, 2, /^Focus on your head angle/],
  [2, 4, /^Focus on your trunk angle/],
])(
  'names the costlier of a %d° head angle and a %d° trunk angle',
  (headAngleDeg, trunkAngleDeg, expected) => {
    expect(getPostureTip({ headAngleDeg, trunkAngleDeg, score: 88, letter: 'B' })).toMatch(
      expected,
    );
  },
);

it('names no angle for a score of 100', () => {
  expect(getPostureTip({ headAngleDeg: 0, trunkAngleDeg: 0, score: 100, letter: 'A' })).not.toMatch(
    /angle/,
  );
});
