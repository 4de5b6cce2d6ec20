import { millisecondsInSecond } from 'date-fns/constants';

import { finalizeCheckpoint, type Session } from '../../domain/session/session';
import type { SessionProgress } from '../../domain/session/sessionProgress';
import { getCurrentInstant } from '../getCurrentInstant';
import type { StoreContext } from '../storeContext';

/** Writes a session's record: at its start, at each checkpoint, and at its end. */
export interface SessionRecorder {
  /** Finalizes a record that a kill left in progress. */
  recoverInterrupted: () => void;
  /** Returns null when the write fails. */
  recordStart: (slotMinute: number | null) => Session | null;
  recordCheckpoint: (session: Session) => void;
  recordEnd: (session: Session) => boolean;
}

export function applyProgress(session: Session, progress: SessionProgress): Session {
  return {
    ...session,
    movesCompleted: progress.movesCompleted,
    secondsActive: Math.floor(progress.activeMs / millisecondsInSecond),
  };
}

export function createSessionRecorder(context: StoreContext): SessionRecorder {
  const { commit } = context;
  const { clock, system } = context.services;
  const { sessions } = context.storage;

  function recordEnd(session: Session): boolean {
    return commit({
      changes: ['sessions'],
      errorMessage: "Couldn't save your reset. Please try again.",
      write: () => sessions.updateProgress(session),
    });
  }

  function recoverInterrupted(): boolean {
    const checkpoint = sessions.findInProgress();
    return checkpoint === null || recordEnd(finalizeCheckpoint(checkpoint));
  }

  return {
    recoverInterrupted,
    recordEnd,
    recordStart(slotMinute) {
      // The schema allows one record in progress, and recovery at launch may have failed.
      if (!recoverInterrupted()) return null;
      const now = clock.getLocalNow();
      const session: Session = {
        id: system.createId(),
        localDate: now.date,
        startMinute: now.minute,
        slotMinute,
        startedAt: getCurrentInstant(clock),
        endedAt: null,
        status: 'in_progress',
        movesCompleted: 0,
        secondsActive: 0,
      };
      const isSaved = commit({
        changes: [],
        errorMessage: "Couldn't start your reset. Please try again.",
        write: () => sessions.insertNew([session]),
      });
      return isSaved ? session : null;
    },
    recordCheckpoint(session) {
      commit({
        changes: [],
        errorMessage: "Couldn't save your progress. Keep going, and we'll try again.",
        write: () => sessions.updateProgress(session),
      });
    },
  };
}
