import { addSeconds } from 'date-fns/addSeconds';

import type { LocalDate } from '../calendar';
import { MOVE_COUNT } from './moves';

export type FinalSessionStatus = 'completed' | 'partial' | 'abandoned';

export interface Session {
  readonly id: string;
  /** The date and time of day at the start. They never change, so travel does not move history. */
  readonly localDate: LocalDate;
  readonly startMinute: number;
  /** The reminder's slot in minutes since midnight; null for a manual session. */
  readonly slotMinute: number | null;
  /** ISO instant. */
  readonly startedAt: string;
  /** ISO instant; null while in progress. */
  readonly endedAt: string | null;
  readonly status: FinalSessionStatus | 'in_progress';
  readonly movesCompleted: number;
  readonly secondsActive: number;
}

export function getFinalStatus(movesCompleted: number): FinalSessionStatus {
  if (movesCompleted === MOVE_COUNT) return 'completed';
  return movesCompleted > 0 ? 'partial' : 'abandoned';
}

/** Ends a session that was killed or left paused, at the progress of its last checkpoint. */
export function finalizeCheckpoint(checkpoint: Session): Session {
  return {
    ...checkpoint,
    status: getFinalStatus(checkpoint.movesCompleted),
    endedAt: addSeconds(checkpoint.startedAt, checkpoint.secondsActive).toISOString(),
  };
}
