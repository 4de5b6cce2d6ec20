import { secondsInMinute } from 'date-fns/constants';

import { getWeekday } from '../calendar';
import { isCheckWeekday } from '../posture/checkDays';
import type { Reminder, SlotTrigger } from './reminder';
import { SNOOZE_MINUTES } from './snooze';

export const SNOOZE_REMINDER_ID = 'snooze';

const RESET_TITLE = 'Time for a reset';
const RESET_BODY = 'Three moves, 90 seconds.';

function getTriggerId(trigger: SlotTrigger): string {
  switch (trigger.kind) {
    case 'daily':
      return `daily-${trigger.minute}`;
    case 'weekly':
      return `weekly-${trigger.weekday}-${trigger.minute}`;
    case 'once':
      return `once-${trigger.date}-${trigger.minute}`;
  }
}

function firesOnlyOnCheckDays(trigger: SlotTrigger): boolean {
  if (trigger.kind === 'daily') return false;
  return isCheckWeekday(trigger.kind === 'weekly' ? trigger.weekday : getWeekday(trigger.date));
}

export function createSlotReminder(trigger: SlotTrigger, isFirstSlot: boolean): Reminder {
  const mentionsCheck = isFirstSlot && firesOnlyOnCheckDays(trigger);
  return {
    // The suffix makes a request obsolete when only its text changes.
    id: getTriggerId(trigger) + (mentionsCheck ? '-check' : ''),
    trigger,
    title: RESET_TITLE,
    body: mentionsCheck ? `${RESET_BODY} Your posture check is open today, too.` : RESET_BODY,
    slotMinute: trigger.minute,
  };
}

export function createSnoozeReminder(slotMinute: number | null): Reminder {
  return {
    id: SNOOZE_REMINDER_ID,
    trigger: { kind: 'delay', delaySec: SNOOZE_MINUTES * secondsInMinute },
    title: 'Ready for your reset?',
    body: RESET_BODY,
    slotMinute,
  };
}

export const TEST_REMINDER: Reminder = {
  id: 'test',
  trigger: { kind: 'immediate' },
  title: 'Reminders are working',
  body: 'This is how a reset reminder looks.',
  slotMinute: null,
};
