import { buildSession } from '../../../dev/scenarios/records';
import { getWeekday, listDates } from '../../../src/domain/calendar';
import { DEFAULT_SCHEDULE } from '../../../src/domain/schedule/schedule';
import type { PhoneOptions } from '../../support/createPhone';
import { launchStores } from '../../support/launchStores';
import { readRecords } from '../../support/phoneState';
import { loadCard } from '../../support/stores/loadCard';
import { exportText, importText } from '../../support/stores/transferHistory';

const NOW = '2027-03-22T09:00';

function buildMondayToThursdaySessions(firstDate: string, dayCount: number) {
  const dates = listDates(firstDate, dayCount).filter((date) => getWeekday(date) <= 4);
  return dates.map((date) => buildSession(date));
}

/** Three weeks without a missed day: a streak of 12. */
const MONDAY_TO_THURSDAY_PHONE: PhoneOptions = {
  now: NOW,
  schedule: { workdays: [1, 2, 3, 4] },
  sessions: buildMondayToThursdaySessions('2027-03-01', 21),
};

async function transferHistory(from: PhoneOptions, to: PhoneOptions) {
  const text = await exportText(await launchStores(from));
  const app = await launchStores(to);
  await importText(app, text);
  await app.stores.reminders.waitUntilIdle();
  return { ...app, text };
}

it('keeps the current schedule and its reminders', async () => {
  const { phone, stores } = await transferHistory(MONDAY_TO_THURSDAY_PHONE, {
    now: NOW,
    onboardedAt: '2027-02-01T08:00',
  });

  expect(stores.settings.state.schedule).toMatchObject(DEFAULT_SCHEDULE);
  expect(phone.notifications.listPending()).toHaveLength(50);
});

it("counts each phone's weeks by that phone's schedule", async () => {
  const { stores } = await transferHistory(
    { ...MONDAY_TO_THURSDAY_PHONE, sessions: buildMondayToThursdaySessions('2027-03-01', 14) },
    { now: NOW, onboardedAt: '2027-03-15T08:00', sessions: [buildSession('2027-03-15')] },
  );

  expect(loadCard(stores, '2027-03-08')?.elapsedSlotCount).toBe(40);
  expect(loadCard(stores, '2027-03-15')?.elapsedSlotCount).toBe(50);
});

it('keeps the imported streak when this phone was set up earlier and left idle', async () => {
  const { stores } = await transferHistory(MONDAY_TO_THURSDAY_PHONE, {
    now: NOW,
    onboardedAt: '2027-03-10T08:00',
  });

  expect(stores.progress.state.streaks.current).toBe(12);
});

it("keeps this phone's streak when the file's phone was tried for one day", async () => {
  const { stores } = await transferHistory(
    { now: NOW, onboardedAt: '2027-03-10T08:00', sessions: [buildSession('2027-03-10')] },
    MONDAY_TO_THURSDAY_PHONE,
  );

  expect(stores.progress.state.streaks.current).toBe(12);
});

it('applies the latest change to the days when both phones were in use', async () => {
  const { stores } = await transferHistory(
    { now: NOW, onboardedAt: '2027-03-08T08:00', sessions: [buildSession('2027-03-15')] },
    MONDAY_TO_THURSDAY_PHONE,
  );

  expect(loadCard(stores, '2027-03-08')?.elapsedSlotCount).toBe(50);
});

it.each([
  ['in the same minute as a local one', '2027-03-01T08:00'],
  ['in the future', '2027-03-22T20:00'],
])('adds a version that starts %s only once', async (_name, onboardedAt) => {
  const app = await transferHistory(
    { now: '2027-03-22T21:00', onboardedAt },
    MONDAY_TO_THURSDAY_PHONE,
  );
  const expectedVersions = readRecords(app.phone).versions;

  await importText(app, app.text);

  expect(readRecords(app.phone).versions).toEqual(expectedVersions);
  expect(app.stores.settings.state.schedule.workdays).toEqual([1, 2, 3, 4]);
});
