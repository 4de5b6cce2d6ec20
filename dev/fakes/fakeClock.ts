import { tz, TZDate } from '@date-fns/tz';
import { parseISO } from 'date-fns/parseISO';

import { type LocalDateTime, toLocalDateTime } from '../../src/domain/calendar';
import { formatTime } from '../../src/domain/formatting';
import type { Clock } from '../../src/services/clock';
import type { Unsubscribe } from '../../src/services/unsubscribe';
import { createListeners } from './listeners';

/** Local times are written `2027-03-02T09:45`, with optional seconds. */
export interface FakeClock extends Clock {
  /** Lets time pass and runs each timeout that falls due, in order. */
  advance: (durationMs: number) => void;
  advanceTo: (localTime: string) => void;
  /** Moves the wall clock only, as a user does in the system settings. */
  setTime: (localTime: string) => void;
  getTimeZone: () => string;
  setTimeZone: (timeZone: string) => void;
  toEpochMs: (time: LocalDateTime) => number;
  /** `listener` runs after `setTime` and `setTimeZone`. */
  subscribeToJumps: (listener: () => void) => Unsubscribe;
}

interface PendingTimeout {
  readonly dueMs: number;
  readonly callback: () => void;
}

/** Without `localTime` the clock starts at the real current time. */
export function createFakeClock(initialTimeZone: string, localTime?: string): FakeClock {
  let timeZone = initialTimeZone;
  const parseLocalTime = (text: string): number => parseISO(text, { in: tz(timeZone) }).getTime();
  let epochOffsetMs = localTime === undefined ? Date.now() : parseLocalTime(localTime);
  let monotonicMs = 0;
  const timeouts = new Set<PendingTimeout>();
  const jumpListeners = createListeners();

  const getEpochMs = (): number => epochOffsetMs + monotonicMs;

  function findDueTimeout(endMs: number): PendingTimeout | undefined {
    let earliest: PendingTimeout | undefined;
    for (const timeout of timeouts) {
      if (timeout.dueMs <= endMs && timeout.dueMs < (earliest?.dueMs ?? Infinity))
        earliest = timeout;
    }
    return earliest;
  }

  function advance(durationMs: number): void {
    if (!(durationMs >= 0)) throw new RangeError(`durationMs must be 0 or more, got ${durationMs}`);
    const endMs = monotonicMs + durationMs;
    for (let timeout = findDueTimeout(endMs); timeout; timeout = findDueTimeout(endMs)) {
      timeouts.delete(timeout);
      monotonicMs = timeout.dueMs;
      timeout.callback();
    }
    monotonicMs = endMs;
  }

  return {
    getEpochMs,
    getLocalNow: () => toLocalDateTime(new TZDate(getEpochMs(), timeZone)),
    getMonotonicMs: () => monotonicMs,
    startTimeout(callback, delayMs) {
      const timeout = { dueMs: monotonicMs + delayMs, callback };
      timeouts.add(timeout);
      return () => void timeouts.delete(timeout);
    },
    advance,
    advanceTo: (text) => advance(parseLocalTime(text) - getEpochMs()),
    setTime(text) {
      epochOffsetMs = parseLocalTime(text) - monotonicMs;
      jumpListeners.emit();
    },
    getTimeZone: () => timeZone,
    setTimeZone(newTimeZone) {
      timeZone = newTimeZone;
      jumpListeners.emit();
    },
    toEpochMs: ({ date, minute }) => parseLocalTime(`${date}T${formatTime(minute, true)}`),
    subscribeToJumps: jumpListeners.subscribe,
  };
}
