import { daysInWeek, millisecondsInSecond } from 'date-fns/constants';

import { addLocalDays, getWeekday } from '../../src/domain/calendar';
import type { ReminderTrigger } from '../../src/domain/reminders/reminder';
import type { FakeClock } from './fakeClock';

/** Returns the time until the OS would next fire `trigger`; negative for a date in the past. */
export function computeTriggerDelayMs(trigger: ReminderTrigger, clock: FakeClock): number {
  if (trigger.kind === 'immediate') return 0;
  if (trigger.kind === 'delay') return trigger.delaySec * millisecondsInSecond;
  if (trigger.kind === 'once') return clock.toEpochMs(trigger) - clock.getEpochMs();
  const today = clock.getLocalNow().date;
  for (let dayOffset = 0; dayOffset <= daysInWeek; dayOffset++) {
    const date = addLocalDays(today, dayOffset);
    if (trigger.kind === 'weekly' && trigger.weekday !== getWeekday(date)) continue;
    const delayMs = clock.toEpochMs({ date, minute: trigger.minute }) - clock.getEpochMs();
    if (delayMs > 0) return delayMs;
  }
  throw new RangeError(`trigger ${JSON.stringify(trigger)} does not fire within a week`);
}
