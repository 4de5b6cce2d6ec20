import { millisecondsInSecond } from 'date-fns/constants';

import type { Move } from '../../domain/session/moves';
import {
  advanceProgress,
  INITIAL_PROGRESS,
  type SessionProgress,
  skipMove,
} from '../../domain/session/sessionProgress';
import type { Clock } from '../../services/clock';
import type { Timer } from '../timer';

/** Counts a session's active time on the monotonic clock. It starts paused. */
export interface SessionTimer {
  getProgress: () => SessionProgress;
  resume: () => void;
  pause: () => void;
  skipMove: () => void;
}

/** `onTick` runs after each whole second of a move. */
export function createSessionTimer(
  clock: Clock,
  timer: Timer,
  moves: readonly Move[],
  onTick: () => void,
): SessionTimer {
  let baseProgress = INITIAL_PROGRESS;
  let resumedAtMs: number | null = null;

  // Whole milliseconds keep the sums exact, so a full session is 90 s and not 89.999 s.
  const getNowMs = (): number => Math.round(clock.getMonotonicMs());

  function getProgress(): SessionProgress {
    if (resumedAtMs === null) return baseProgress;
    return advanceProgress(baseProgress, moves, getNowMs() - resumedAtMs);
  }

  function scheduleTick(): void {
    const delayMs = millisecondsInSecond - (getProgress().moveElapsedMs % millisecondsInSecond);
    timer.start(() => {
      scheduleTick();
      onTick();
    }, delayMs);
  }

  function runFrom(progress: SessionProgress): void {
    baseProgress = progress;
    resumedAtMs = getNowMs();
    scheduleTick();
  }

  return {
    getProgress,
    resume: () => runFrom(getProgress()),
    pause() {
      baseProgress = getProgress();
      resumedAtMs = null;
      timer.cancel();
    },
    skipMove() {
      if (resumedAtMs === null) baseProgress = skipMove(baseProgress);
      else runFrom(skipMove(getProgress()));
    },
  };
}
