import { type LocalDate, toDayNumber } from '../calendar';
import { computeMean } from '../math';
import type { DatedScore } from './postureCheck';

export type TrendRange = 'month' | 'year' | 'all';

/** Each range ends at the latest check, so a long break never empties the chart. */
export const TREND_RANGE_DAYS: Record<TrendRange, number> = { month: 31, year: 365, all: Infinity };

export interface TrendPoint {
  /** From 0 at the first point to 1 at the last, in proportion to time. A single point is at 0.5. */
  readonly position: number;
  readonly score: number;
}

export interface Trend {
  readonly firstDate: LocalDate;
  readonly lastDate: LocalDate;
  readonly checkCount: number;
  /** Oldest first. With fewer points than checks, each is the mean of consecutive checks. */
  readonly points: readonly TrendPoint[];
  readonly firstScore: number;
  readonly lastScore: number;
}

/** More points than this would overlap on a small phone. */
const MAX_POINT_COUNT = 20;

export function isInTrendRange(range: TrendRange, date: LocalDate, latestDate: LocalDate): boolean {
  return toDayNumber(latestDate) - toDayNumber(date) <= TREND_RANGE_DAYS[range];
}

/** Returns, shortest first, `all` and each range that has two checks or more but not all of them. */
export function listTrendRanges(
  earliestDate: LocalDate,
  previousDate: LocalDate,
  latestDate: LocalDate,
): TrendRange[] {
  const limitedRanges = (['month', 'year'] as const).filter(
    (range) =>
      isInTrendRange(range, previousDate, latestDate) &&
      !isInTrendRange(range, earliestDate, latestDate),
  );
  return [...limitedRanges, 'all'];
}

/** Splits `values` into at most `MAX_POINT_COUNT` consecutive groups and returns their means. */
function listGroupMeans(values: readonly number[]): number[] {
  const groupCount = Math.min(values.length, MAX_POINT_COUNT);
  const getStartIndex = (group: number): number => Math.floor((group * values.length) / groupCount);
  return Array.from({ length: groupCount }, (_, group) =>
    computeMean(values.slice(getStartIndex(group), getStartIndex(group + 1))),
  );
}

/** `checks` is oldest first. Returns null when it is empty. */
export function computeTrend(checks: readonly DatedScore[]): Trend | null {
  const [first, last] = [checks[0], checks.at(-1)];
  if (!first || !last) return null;
  const days = listGroupMeans(checks.map(({ localDate }) => toDayNumber(localDate)));
  const scores = listGroupMeans(checks.map(({ score }) => score)).map(Math.round);
  const firstDay = Math.min(...days);
  const daySpan = Math.max(...days) - firstDay;
  return {
    firstDate: first.localDate,
    lastDate: last.localDate,
    checkCount: checks.length,
    points: days.map((day, index) => ({
      position: daySpan === 0 ? 0.5 : (day - firstDay) / daySpan,
      score: scores[index] ?? 0,
    })),
    firstScore: scores[0] ?? 0,
    lastScore: scores.at(-1) ?? 0,
  };
}
