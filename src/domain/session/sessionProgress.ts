import { millisecondsInSecond } from 'date-fns/constants';

import { getSwitchSec, type Move } from './moves';

export interface SessionProgress {
  /** Equals the move count once the session is over. */
  readonly moveIndex: number;
  readonly moveElapsedMs: number;
  readonly activeMs: number;
  readonly movesCompleted: number;
}

export const INITIAL_PROGRESS: SessionProgress = {
  moveIndex: 0,
  moveElapsedMs: 0,
  activeMs: 0,
  movesCompleted: 0,
};

export function advanceProgress(
  progress: SessionProgress,
  moves: readonly Move[],
  deltaMs: number,
): SessionProgress {
  const move = moves[progress.moveIndex];
  if (!move) return progress;
  const remainingMs = move.durationSec * millisecondsInSecond - progress.moveElapsedMs;
  if (deltaMs < remainingMs) {
    return {
      ...progress,
      moveElapsedMs: progress.moveElapsedMs + deltaMs,
      activeMs: progress.activeMs + deltaMs,
    };
  }
  const atNextMove = {
    ...skipMove(progress),
    activeMs: progress.activeMs + remainingMs,
    movesCompleted: progress.movesCompleted + 1,
  };
  return advanceProgress(atNextMove, moves, deltaMs - remainingMs);
}

export function skipMove(progress: SessionProgress): SessionProgress {
  return { ...progress, moveIndex: progress.moveIndex + 1, moveElapsedMs: 0 };
}

export function isOnSecondSide(move: Move, moveElapsedMs: number): boolean {
  const switchSec = getSwitchSec(move);
  return switchSec !== null && moveElapsedMs >= switchSec * millisecondsInSecond;
}
