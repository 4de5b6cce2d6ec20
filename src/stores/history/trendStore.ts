import {
  computeTrend,
  isInTrendRange,
  listTrendRanges,
  type Trend,
  TREND_RANGE_DAYS,
  type TrendRange,
} from '../../domain/posture/trend';
import type { StoreContext } from '../storeContext';
import { createLiveQuery, type LiveQuery } from './liveQuery';

interface TrendData {
  readonly ranges: readonly TrendRange[];
  readonly range: TrendRange;
  /** Null without a check. */
  readonly trend: Trend | null;
}

/** The posture trend. It opens on the shortest range on offer. */
export interface TrendStore extends LiveQuery<TrendData> {
  selectRange: (range: TrendRange) => void;
}

export function createTrendStore(context: StoreContext): TrendStore {
  const { checks } = context.storage;

  function loadTrend(preferredRange?: TrendRange): TrendData {
    const [latest, previous] = checks.listScores(2);
    const earliest = checks.findEarliest();
    if (!latest || !earliest) return { ranges: [], range: 'all', trend: null };
    const latestDate = latest.localDate;
    const ranges = listTrendRanges(earliest.localDate, (previous ?? latest).localDate, latestDate);
    const range = ranges.find((other) => other === preferredRange) ?? ranges[0] ?? 'all';
    // A date has one check at most, so the range's length bounds the row count.
    const candidates = checks.listScores(range === 'all' ? undefined : TREND_RANGE_DAYS[range]);
    const inRange = candidates.filter((check) =>
      isInTrendRange(range, check.localDate, latestDate),
    );
    return { ranges, range, trend: computeTrend(inRange.reverse()) };
  }

  const { state, open, update } = createLiveQuery<TrendData>(context, ['checks'], (previous) =>
    loadTrend(previous?.range),
  );
  return { state, open, selectRange: (range) => update(() => loadTrend(range)) };
}
