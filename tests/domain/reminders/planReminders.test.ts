import { listDates, WEEKDAYS } from '../../../src/domain/calendar';
import { planReminders } from '../../../src/domain/reminders/planReminders';
import { DEFAULT_SCHEDULE, type Schedule } from '../../../src/domain/schedule/schedule';
import { parseMinute, parseTime } from '../../support/times';

interface PlanOptions {
  schedule?: Partial<Schedule>;
  pausedUntil?: string;
  daysOff?: string[];
}

/** Plans on Tuesday 2 March at 10:30. */
function buildPlan({ schedule, pausedUntil, daysOff }: PlanOptions = {}) {
  return planReminders({
    schedule: { ...DEFAULT_SCHEDULE, ...schedule },
    now: parseTime('2027-03-02T10:30'),
    pausedUntil: pausedUntil ? parseTime(pausedUntil) : null,
    daysOff: new Set(daysOff),
  });
}

const listKinds = (options?: PlanOptions) => buildPlan(options).map(({ trigger }) => trigger.kind);

const listCheckTriggers = (options?: PlanOptions) =>
  buildPlan(options)
    .filter(({ body }) => body.includes('posture check'))
    .map(({ trigger }) => trigger);

it('plans 50 weekly requests for Monday to Friday', () => {
  expect(listKinds()).toEqual(Array(50).fill('weekly'));
});

it('plans 10 daily requests for all seven days', () => {
  expect(listKinds({ schedule: { workdays: WEEKDAYS } })).toEqual(Array(10).fill('daily'));
});

it('repeats every second slot of a 30-minute schedule', () => {
  const kinds = listKinds({ schedule: { intervalMinutes: 30 } });

  expect(kinds.filter((kind) => kind === 'weekly')).toHaveLength(45);
});

it("replaces a paused slot's weekly request with one-time requests from next week on", () => {
  const triggers = buildPlan({ pausedUntil: '2027-03-02T11:30' }).map(({ trigger }) => trigger);
  const minute = parseMinute('10:40');

  expect(triggers).not.toContainEqual({ kind: 'weekly', weekday: 2, minute });
  expect(triggers).toContainEqual({ kind: 'once', date: '2027-03-09', minute });
});

it('plans only one-time requests when the next seven days are off', () => {
  expect(listKinds({ daysOff: listDates('2027-03-02', 8) })).toEqual(Array(63).fill('once'));
});

it('mentions the posture check in the first slot on Monday and Friday', () => {
  expect(listCheckTriggers()).toEqual([
    { kind: 'weekly', weekday: 1, minute: parseMinute('09:50') },
    { kind: 'weekly', weekday: 5, minute: parseMinute('09:50') },
  ]);
});

it('mentions the posture check in a one-time request', () => {
  expect(listCheckTriggers({ daysOff: ['2027-03-05'] })).toContainEqual({
    kind: 'once',
    ...parseTime('2027-03-12T09:50'),
  });
});

it('does not mention the posture check in a daily request', () => {
  expect(listCheckTriggers({ schedule: { workdays: WEEKDAYS } })).toEqual([]);
});
