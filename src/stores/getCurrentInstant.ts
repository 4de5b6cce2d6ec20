import type { Clock } from '../services/clock';

/** Returns the wall-clock time as the ISO instant that records store. */
export function getCurrentInstant(clock: Clock): string {
  return new Date(clock.getEpochMs()).toISOString();
}
