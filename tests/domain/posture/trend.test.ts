import { listDates } from '../../../src/domain/calendar';
import { computeTrend, listTrendRanges } from '../../../src/domain/posture/trend';

function buildDailyScores(scores: number[]) {
  return listDates('2027-03-01', scores.length).map((localDate, index) => ({
    localDate,
    score: scores[index],
  }));
}

describe('computeTrend', () => {
  it('returns null without a check', () => {
    expect(computeTrend([])).toBeNull();
  });

  it('centers a single check', () => {
    expect(computeTrend(buildDailyScores([64]))?.points).toEqual([{ position: 0.5, score: 64 }]);
  });

  it('spaces points in proportion to time', () => {
    const trend = computeTrend([
      { localDate: '2027-03-01', score: 60 },
      { localDate: '2027-03-08', score: 70 },
      { localDate: '2027-03-29', score: 80 },
    ]);

    expect(trend?.points.map(({ position }) => position)).toEqual([0, 0.25, 1]);
  });

  it('plots 20 checks unchanged', () => {
    const scores = Array.from({ length: 20 }, (_, index) => 60 + index);

    expect(computeTrend(buildDailyScores(scores))?.points.map(({ score }) => score)).toEqual(
      scores,
    );
  });

  it.each([21, 104, 1040])('plots %i checks as 20 points', (checkCount) => {
    expect(computeTrend(buildDailyScores(Array(checkCount).fill(70)))?.points).toHaveLength(20);
  });

  it('compares the means of the first and the last group of checks', () => {
    const scores = [50, 60, ...Array(36).fill(70), 80, 90];

    expect(computeTrend(buildDailyScores(scores))).toMatchObject({ firstScore: 55, lastScore: 85 });
  });
});

describe('listTrendRanges', () => {
  it('offers only all checks when they fit in a month', () => {
    expect(listTrendRanges('2027-03-01', '2027-03-26', '2027-03-29')).toEqual(['all']);
  });

  it('adds the month when a check is older than that', () => {
    expect(listTrendRanges('2027-02-01', '2027-03-26', '2027-03-29')).toEqual(['month', 'all']);
  });

  it('adds the year when a check is older than that', () => {
    expect(listTrendRanges('2026-02-02', '2027-03-26', '2027-03-29')).toEqual([
      'month',
      'year',
      'all',
    ]);
  });

  it('omits a range that holds a single check', () => {
    expect(listTrendRanges('2026-02-02', '2027-01-04', '2027-03-29')).toEqual(['year', 'all']);
  });
});
