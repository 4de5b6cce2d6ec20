import { getWeekday, listDates, WEEKDAYS } from '../../../src/domain/calendar';
import {
  DEFAULT_SCHEDULE,
  listSlotMinutes,
  type Schedule,
} from '../../../src/domain/schedule/schedule';
import { launchOnPhone, launchStores } from '../../support/launchStores';
import { listDeliveryTimes } from '../../support/phoneState';
import { formatLocalTime } from '../../support/times';

// In Los Angeles the clocks change on 14 March and 7 November 2027.
const YEAR_DATES = listDates('2027-03-01', 52 * 7);

function listWorkDates(schedule: Schedule, dates: string[]) {
  return dates.filter((date) => schedule.workdays.includes(getWeekday(date)));
}

function listSlotTimes(schedule: Schedule, dates: string[]) {
  return listWorkDates(schedule, dates).flatMap((date) =>
    listSlotMinutes(schedule).map((minute) => formatLocalTime({ date, minute })),
  );
}

it.each([
  ['default', DEFAULT_SCHEDULE],
  ['seven-day', { ...DEFAULT_SCHEDULE, workdays: WEEKDAYS }],
])(
  'delivers every reminder of the %s schedule for 52 weeks with the app closed',
  async (_, schedule) => {
    const { phone, kill } = await launchStores({ now: '2027-03-01T08:00', schedule });
    kill();

    phone.clock.advanceTo(`${YEAR_DATES.at(-1)}T23:59`);

    expect(listDeliveryTimes(phone)).toEqual(listSlotTimes(schedule, YEAR_DATES));
  },
);

it('delivers every reminder of a 30-minute schedule when the app opens once each workday', async () => {
  const schedule = { ...DEFAULT_SCHEDULE, intervalMinutes: 30 };
  const openingTimes = ['08:00', '23:00', '12:15', '17:45'];
  const dates = YEAR_DATES.slice(0, 8 * 7);
  const { phone, kill } = await launchStores({ now: '2027-03-01T08:00', schedule });
  kill();

  for (const [index, date] of listWorkDates(schedule, dates).entries()) {
    phone.clock.advanceTo(`${date}T${openingTimes[index % openingTimes.length]}`);
    (await launchOnPhone(phone)).kill();
  }
  phone.clock.advanceTo(`${dates.at(-1)}T23:59`);

  expect(listDeliveryTimes(phone)).toEqual(listSlotTimes(schedule, dates));
});

it('skips 10:40 and delivers 11:30 after a one-hour pause at 10:30, with the app closed', async () => {
  const { phone, stores, kill } = await launchStores({ now: '2027-03-02T10:30' });
  stores.settings.pauseReminders('one_hour');
  await stores.reminders.waitUntilIdle();
  kill();

  phone.clock.advanceTo('2027-03-02T11:30');

  expect(listDeliveryTimes(phone)).toEqual(['2027-03-02T11:30']);
});

it('delivers again on the first workday after three weeks off, with the app closed', async () => {
  const { phone, kill } = await launchStores({
    now: '2027-03-05T19:00',
    daysOff: listDates('2027-03-08', 21),
  });
  kill();

  phone.clock.advanceTo('2027-03-29T23:59');

  expect(listDeliveryTimes(phone)).toEqual(listSlotTimes(DEFAULT_SCHEDULE, ['2027-03-29']));
});

it.each([
  ['one_hour', '09:50', 14],
  ['rest_of_today', '17:20', 2],
] as const)(
  'after a %s pause on Tuesday, delivers its %s slot for %i more weeks with the app closed',
  async (duration, slotTime, expectedWeekCount) => {
    const { phone, stores, kill } = await launchStores({ now: '2027-03-02T09:00' });
    stores.settings.pauseReminders(duration);
    await stores.reminders.waitUntilIdle();
    kill();

    phone.clock.advanceTo('2027-09-01T00:00');

    const isSkippedSlot = (time: string) =>
      time.endsWith(slotTime) && getWeekday(time.slice(0, 10)) === 2;
    expect(listDeliveryTimes(phone).filter(isSkippedSlot)).toHaveLength(expectedWeekCount);
  },
);
