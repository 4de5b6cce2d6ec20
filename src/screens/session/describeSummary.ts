import { formatCount } from '../../domain/formatting';
import type { Streaks } from '../../domain/progress/streak';
import { MOVE_COUNT } from '../../domain/session/moves';
import {
  type FinalSessionStatus,
  getFinalStatus,
  type Session,
} from '../../domain/session/session';
import type { SessionSummary } from '../../stores/session/sessionStore';
import type { ColorName } from '../../theme/colors';

export type Outcome = FinalSessionStatus | 'unsaved';

const NO_BREAK_SPACE = '\u00A0';

export const OUTCOMES: Record<Outcome, { title: string; note?: string; fill: ColorName }> = {
  completed: { title: 'Reset done', fill: 'mintTint' },
  partial: {
    title: 'Good start',
    note: 'Every move helps. Only a full reset counts for your streak.',
    fill: 'skyTint',
  },
  abandoned: {
    title: 'Another time',
    note: "That's fine. Come back when you're ready.",
    fill: 'background',
  },
  unsaved: {
    title: 'Not saved yet',
    note: 'Your phone may be low on storage. Free some space, then try again.',
    fill: 'background',
  },
};

export function getOutcome({ session, isSaved }: SessionSummary): Outcome {
  return isSaved ? getFinalStatus(session.movesCompleted) : 'unsaved';
}

/** Returns "3 moves · 90 seconds" or "1 of 3 moves · 24 seconds". */
export function describeEffort({ movesCompleted, secondsActive }: Session): string {
  const seconds = formatCount(secondsActive, 'second').replace(' ', NO_BREAK_SPACE);
  if (movesCompleted === 0) return `Stopped after ${seconds}`;
  const moves = movesCompleted === MOVE_COUNT ? MOVE_COUNT : `${movesCompleted} of ${MOVE_COUNT}`;
  return `${moves} moves · ${seconds}`;
}

export function describeToday(completedCount: number, slotCount: number): string {
  if (slotCount === 0) return `${formatCount(completedCount, 'reset')} today`;
  return `${completedCount} of ${formatCount(slotCount, 'reset')} today`;
}

export function describeStreak({ current, best }: Streaks): string {
  if (current > 0) return `${current.toLocaleString('en')}-workday streak`;
  return best > 0 ? 'Start a new streak' : 'No streak yet';
}
