import fc from 'fast-check';

import { addLocalDays, addLocalMinutes, getWeekday, listDates } from '../../../src/domain/calendar';
import { planReminders, type ReminderPlanInput } from '../../../src/domain/reminders/planReminders';
import { listSlotMinutes } from '../../../src/domain/schedule/schedule';
import { validScheduleArbitrary } from '../../support/schedules';
import { formatLocalTime } from '../../support/times';

const HORIZON_DAYS = 160;

const inputArbitrary = fc
  .record({
    schedule: validScheduleArbitrary,
    dayOffset: fc.nat(365),
    minute: fc.nat(1439),
    pauseMinutes: fc.option(fc.integer({ min: -120, max: 1440 }), { freq: 2 }),
    singleOffsets: fc.array(fc.integer({ min: -3, max: 20 }), { maxLength: 6 }),
    vacation: fc.record({ offset: fc.nat(3), dayCount: fc.constantFrom(0, 0, 3, 8, 30) }),
  })
  .map(({ schedule, dayOffset, minute, pauseMinutes, singleOffsets, vacation }) => {
    const now = { date: addLocalDays('2027-01-01', dayOffset), minute };
    return {
      schedule,
      now,
      pausedUntil: pauseMinutes === null ? null : addLocalMinutes(now, pauseMinutes),
      daysOff: new Set([
        ...singleOffsets.map((offset) => addLocalDays(now.date, offset)),
        ...listDates(addLocalDays(now.date, vacation.offset), vacation.dayCount),
      ]),
    };
  });

/** Expands the plan and the schedule to local times, independently of the planner's own logic. */
function expandPlan(input: ReminderPlanInput) {
  const plan = planReminders(input);
  const dates = listDates(input.now.date, HORIZON_DAYS);
  const now = formatLocalTime(input.now);
  const pauseEnd = input.pausedUntil ? formatLocalTime(input.pausedUntil) : '';
  const timesByMinute = new Map<number, string>();
  const toTime = (date: string, minute: number) => {
    if (!timesByMinute.has(minute))
      timesByMinute.set(minute, formatLocalTime({ date: '', minute }));
    return `${date}${timesByMinute.get(minute)}`;
  };

  const firings = dates
    .flatMap((date) =>
      plan.flatMap(({ trigger }) =>
        trigger.kind === 'daily' ||
        (trigger.kind === 'weekly' && trigger.weekday === getWeekday(date)) ||
        (trigger.kind === 'once' && trigger.date === date)
          ? toTime(date, trigger.minute)
          : [],
      ),
    )
    .filter((time) => time > now);
  const slots = dates
    .filter((date) => input.schedule.workdays.includes(getWeekday(date)))
    .flatMap((date) => listSlotMinutes(input.schedule).map((minute) => toTime(date, minute)));
  const unsuppressedSlots = slots.filter(
    (time) => time > now && time >= pauseEnd && !input.daysOff.has(time.slice(0, 10)),
  );
  return { input, plan, firings, slots, unsuppressedSlots };
}

function assertForAllPlans(assertion: (expanded: ReturnType<typeof expandPlan>) => void) {
  const property = fc.property(inputArbitrary, (input) => assertion(expandPlan(input)));
  fc.assert(property, { seed: 20270301, numRuns: 150 });
}

function subtractTimes(times: string[], removedTimes: string[]) {
  const removed = new Set(removedTimes);
  return times.filter((time) => !removed.has(time));
}

it('leaves one of the 64 requests for a snooze', () => {
  assertForAllPlans(({ plan }) => expect(plan.length).toBeLessThanOrEqual(63));
});

it('gives each request its own identifier', () => {
  assertForAllPlans(({ plan }) => expect(new Set(plan.map(({ id }) => id)).size).toBe(plan.length));
});

it('fires at most once at any time', () => {
  assertForAllPlans(({ firings }) => expect(new Set(firings).size).toBe(firings.length));
});

it("fires only at a workday's slots", () => {
  assertForAllPlans(({ firings, slots }) => expect(subtractTimes(firings, slots)).toEqual([]));
});

it('fires at no suppressed time in the next 7 days', () => {
  assertForAllPlans(({ input, firings, unsuppressedSlots }) => {
    const weekEnd = formatLocalTime(addLocalMinutes(input.now, 7 * 1440));
    const weekFirings = firings.filter((time) => time <= weekEnd);

    expect(subtractTimes(weekFirings, unsuppressedSlots)).toEqual([]);
  });
});

it('covers every unsuppressed slot through the end of the next workday', () => {
  assertForAllPlans(({ input, firings, unsuppressedSlots }) => {
    const nextWorkdaySlot = unsuppressedSlots.find((time) => !time.startsWith(input.now.date));
    const requiredEnd = `${nextWorkdaySlot?.slice(0, 10)}T23:59`;
    const requiredSlots = unsuppressedSlots.filter((time) => time <= requiredEnd);

    expect(subtractTimes(requiredSlots, firings)).toEqual([]);
  });
});

it('fires in each of the 12 weeks after suppression ends, with the app never opened', () => {
  assertForAllPlans(({ firings, unsuppressedSlots }) => {
    const firstDate = unsuppressedSlots[0].slice(0, 10);
    for (let weekIndex = 0; weekIndex < 12; weekIndex++) {
      const weekStart = addLocalDays(firstDate, 7 * weekIndex);
      const weekEnd = addLocalDays(weekStart, 7);
      const isInWeek = (time: string) => time >= weekStart && time < weekEnd;

      if (unsuppressedSlots.some(isInWeek)) expect(firings.some(isInWeek)).toBe(true);
    }
  });
});
