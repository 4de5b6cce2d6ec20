import { toLocalDateTime } from '../domain/calendar';
import type { Clock } from '../services/clock';

export const deviceClock: Clock = {
  getEpochMs: () => Date.now(),
  getLocalNow: () => toLocalDateTime(new Date()),
  getMonotonicMs: () => performance.now(),
  startTimeout(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
