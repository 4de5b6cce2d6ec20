import { formatCount, formatDate } from '../../domain/formatting';
import { isSameYear } from '../../domain/months';
import { getLetter } from '../../domain/posture/grade';
import { describeScoreChange } from '../../domain/posture/scoreChange';
import type { Trend } from '../../domain/posture/trend';

interface TrendTexts {
  readonly caption: string;
  readonly headline: string;
  /** The labels of the time axis: one for a single check, otherwise one for each end. */
  readonly dateLabels: readonly string[];
  /** What a screen reader says instead of the chart. */
  readonly chartLabel: string;
}

function describeScore(score: number): string {
  return `${score}, grade ${getLetter(score)}`;
}

export function describeTrend(trend: Trend): TrendTexts {
  const { firstDate, lastDate, checkCount, points, firstScore, lastScore } = trend;
  const dateStyle = isSameYear(firstDate, lastDate) ? 'dayMonth' : 'dayMonthYear';
  const [first, last] = [formatDate(firstDate, dateStyle), formatDate(lastDate, dateStyle)];
  if (checkCount === 1) {
    return {
      caption: 'First check',
      headline: 'Your starting point',
      dateLabels: [first],
      chartLabel: `Score chart. One check, on ${first}: ${describeScore(firstScore)}.`,
    };
  }
  const caption = `${formatCount(checkCount, 'check')}${points.length < checkCount ? ', averaged' : ''}`;
  const scores = points.map(({ score }) => score);
  return {
    caption,
    headline: describeScoreChange(firstScore, lastScore),
    dateLabels: [first, last],
    chartLabel: [
      `Score chart. ${caption}, from ${first} to ${last}.`,
      `Starts at ${describeScore(firstScore)}. Ends at ${describeScore(lastScore)}.`,
      `Lowest ${Math.min(...scores)}, highest ${Math.max(...scores)}.`,
    ].join(' '),
  };
}
