import type { Session } from '../../domain/session/session';
import type { ProgressStore } from '../progressStore';
import type { StoreContext } from '../storeContext';
import { createPagedList, type PagedList } from './pagedList';

export interface ListedSession extends Session {
  /** The completed sessions of `localDate`, including those on other pages. */
  readonly dayCompletedCount: number;
}

/** Finished sessions, newest first. */
export interface SessionListStore extends PagedList<ListedSession> {
  /** Returns what today's streak would be after `session` is deleted. */
  loadStreakAfterDeletion: (session: Session) => number;
  /** Returns false when the record is unchanged. */
  deleteSession: (session: Session) => boolean;
}

export function createSessionListStore(
  context: StoreContext,
  progress: ProgressStore,
): SessionListStore {
  const { sessions } = context.storage;

  function loadRows(limit: number, offset: number): ListedSession[] {
    const rows = sessions.listFinished(limit, offset);
    const [newest, oldest] = [rows[0], rows.at(-1)];
    if (!newest || !oldest) return [];
    const totals = sessions.listDayTotals(oldest.localDate, newest.localDate);
    const countsByDate = new Map(totals.map((day) => [day.date, day.completedCount]));
    return rows.map((row) => ({ ...row, dayCompletedCount: countsByDate.get(row.localDate) ?? 0 }));
  }

  return {
    ...createPagedList(context, 'sessions', loadRows),
    loadStreakAfterDeletion({ id, localDate }) {
      const hasOtherCompleted = sessions
        .listCompletedOn(localDate)
        .some((other) => other.id !== id);
      return hasOtherCompleted
        ? progress.state.streaks.current
        : progress.loadStreakWithout(localDate);
    },
    deleteSession({ id }) {
      const isDeleted = context.commit({
        changes: ['sessions'],
        errorMessage: "Couldn't delete the reset. Please try again.",
        write: () => sessions.delete(id),
      });
      if (isDeleted) context.toasts.showSuccess('Reset deleted');
      return isDeleted;
    },
  };
}
