import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';

import { listMoves, type Move } from '../../domain/session/moves';
import { finalizeCheckpoint, getFinalStatus, type Session } from '../../domain/session/session';
import { isOnSecondSide } from '../../domain/session/sessionProgress';
import type { Cue } from '../../services/feedbackService';
import { getCurrentInstant } from '../getCurrentInstant';
import type { StoreContext } from '../storeContext';
import type { Timer } from '../timer';
import { applyProgress } from './sessionRecorder';
import { createSessionTimer } from './sessionTimer';

/** What the Session screen displays. It changes at most once a second while the timer runs. */
export interface PlayerState {
  readonly sessionId: string;
  readonly slotMinute: number | null;
  readonly isSeated: boolean;
  readonly isPaused: boolean;
  readonly move: Move;
  readonly moveIndex: number;
  readonly moveElapsedSec: number;
  readonly isSecondSide: boolean;
}

/** One session, from its first move until `onEnd`. */
export interface SessionRun {
  getMoveElapsedMs: () => number;
  pause: () => void;
  resume: () => void;
  skipMove: () => void;
  quit: () => void;
  /** Ends the session from its checkpoint if it has been paused for over `MAX_PAUSE_MS`. */
  endIfExpired: () => void;
}

interface SessionRunOptions {
  readonly session: Session;
  readonly isSeated: boolean;
  readonly timer: Timer;
  readonly playCue: (cue: Cue) => void;
  readonly onChange: (player: PlayerState) => void;
  readonly onCheckpoint: (session: Session) => void;
  readonly onEnd: (session: Session) => void;
}

const MAX_PAUSE_MS = 30 * millisecondsInMinute;

export function startSessionRun(context: StoreContext, options: SessionRunOptions): SessionRun {
  const { session, isSeated, timer, playCue } = options;
  const { clock, feedback } = context.services;
  const moves = listMoves(isSeated);
  const sessionTimer = createSessionTimer(clock, timer, moves, publishProgress);
  let previousPlayer: PlayerState | null = null;
  // Wall-clock time, because Android's monotonic clock stops while the phone sleeps.
  let pausedAtEpochMs: number | null = null;

  const getCheckpoint = (): Session => applyProgress(session, sessionTimer.getProgress());

  function endNow(): void {
    sessionTimer.pause();
    const checkpoint = getCheckpoint();
    const status = getFinalStatus(checkpoint.movesCompleted);
    options.onEnd({ ...checkpoint, status, endedAt: getCurrentInstant(clock) });
  }

  function endFromCheckpoint(): void {
    timer.cancel();
    options.onEnd(finalizeCheckpoint(getCheckpoint()));
  }

  function signalTransition(previous: PlayerState | null, player: PlayerState): void {
    const isNewMove = player.moveIndex !== previous?.moveIndex;
    if (isNewMove) feedback.announce(`${player.move.title}. ${player.move.instructions}`);
    if (previous === null) return;
    if (isNewMove) {
      playCue('nextMove');
    } else if (player.isSecondSide && !previous.isSecondSide) {
      playCue('switchSides');
      feedback.announce('Switch sides');
    }
    if (isNewMove || (player.isPaused && !previous.isPaused)) options.onCheckpoint(getCheckpoint());
  }

  function publishProgress(): void {
    const { moveIndex, moveElapsedMs, movesCompleted } = sessionTimer.getProgress();
    const move = moves[moveIndex];
    if (!move) {
      if (movesCompleted > 0) playCue('finish');
      endNow();
      return;
    }
    const player = {
      sessionId: session.id,
      slotMinute: session.slotMinute,
      isSeated,
      isPaused: pausedAtEpochMs !== null,
      move,
      moveIndex,
      moveElapsedSec: Math.floor(moveElapsedMs / millisecondsInSecond),
      isSecondSide: isOnSecondSide(move, moveElapsedMs),
    };
    signalTransition(previousPlayer, player);
    previousPlayer = player;
    options.onChange(player);
  }

  function resume(): void {
    pausedAtEpochMs = null;
    sessionTimer.resume();
    publishProgress();
  }

  resume();

  return {
    getMoveElapsedMs: () => sessionTimer.getProgress().moveElapsedMs,
    resume,
    pause() {
      if (pausedAtEpochMs !== null) return;
      pausedAtEpochMs = clock.getEpochMs();
      sessionTimer.pause();
      timer.start(endFromCheckpoint, MAX_PAUSE_MS + 1);
      publishProgress();
    },
    skipMove() {
      // A late tick leaves a move on screen after it has timed out; its successor must not be skipped.
      const isShownMove = sessionTimer.getProgress().moveIndex === previousPlayer?.moveIndex;
      if (isShownMove) sessionTimer.skipMove();
      publishProgress();
    },
    quit: endNow,
    endIfExpired() {
      const pausedMs = pausedAtEpochMs === null ? 0 : clock.getEpochMs() - pausedAtEpochMs;
      if (pausedMs > MAX_PAUSE_MS) endFromCheckpoint();
    },
  };
}
