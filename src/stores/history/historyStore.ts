import type { PostureCheck } from '../../domain/posture/postureCheck';
import type { ClockStore } from '../clockStore';
import type { CheckStore } from '../posture/checkStore';
import type { ProgressStore } from '../progressStore';
import type { StoreContext } from '../storeContext';
import { type CalendarStore, createCalendarStore } from './calendarStore';
import { createPagedList, type PagedList } from './pagedList';
import { createSessionListStore, type SessionListStore } from './sessionListStore';
import { createTrendStore, type TrendStore } from './trendStore';

export interface ListedCheck extends PostureCheck {
  readonly photoUri: string | null;
}

/** The data of the History screen. Nothing is read until a part is opened. */
export interface HistoryStore {
  readonly sessions: SessionListStore;
  readonly calendar: CalendarStore;
  /** Newest first. */
  readonly checks: PagedList<ListedCheck>;
  readonly trend: TrendStore;
  /** Opens every part, until the returned function is called. */
  open: () => () => void;
}

export function createHistoryStore(
  context: StoreContext,
  clock: ClockStore,
  progress: ProgressStore,
  { findPhotoUri }: CheckStore,
): HistoryStore {
  const parts = {
    sessions: createSessionListStore(context, progress),
    calendar: createCalendarStore(context, clock, progress),
    checks: createPagedList(context, 'checks', (limit, offset) =>
      context.storage.checks
        .list(limit, offset)
        .map((check) => ({ ...check, photoUri: findPhotoUri(check) })),
    ),
    trend: createTrendStore(context),
  };

  return {
    ...parts,
    open() {
      const cleanups = Object.values(parts).map((part) => part.open());
      return () => cleanups.forEach((close) => close());
    },
  };
}
