import type { LocalDateTime } from '../domain/calendar';

export type CancelTimeout = () => void;

export interface Clock {
  /** Wall-clock time. It jumps when the user sets the clock. */
  getEpochMs: () => number;
  /** Wall-clock time in the phone's time zone. */
  getLocalNow: () => LocalDateTime;
  /** Never jumps, and keeps running in the background. */
  getMonotonicMs: () => number;
  startTimeout: (callback: () => void, delayMs: number) => CancelTimeout;
}
