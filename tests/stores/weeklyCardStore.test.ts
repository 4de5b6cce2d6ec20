import { buildCheck, buildSession } from '../../dev/scenarios/records';
import { getWeekday, listDates } from '../../src/domain/calendar';
import { DEFAULT_SCHEDULE } from '../../src/domain/schedule/schedule';
import { launchStores } from '../support/launchStores';
import { loadCard } from '../support/stores/loadCard';

const buildSessions = (dates: string[]) => dates.map((date) => buildSession(date));

it.each([
  ['11:29', 12],
  ['11:30', 13],
])('counts elapsed slots inclusively: Tuesday at %s has %i', async (time, expected) => {
  const { stores } = await launchStores({ now: `2027-03-02T${time}` });

  expect(loadCard(stores, '2027-03-02')?.elapsedSlotCount).toBe(expected);
});

it('counts a slot that elapses while the card is open', async () => {
  const { phone, stores } = await launchStores({ now: '2027-03-02T11:29' });
  stores.weeklyCard.open();

  phone.clock.advanceTo('2027-03-02T11:30');

  expect(stores.weeklyCard.state.week?.card.elapsedSlotCount).toBe(13);
});

it('shows 0 of 50 for a later week with no data', async () => {
  const { stores } = await launchStores({ now: '2027-03-17T10:00' });

  expect(loadCard(stores, '2027-03-08')).toMatchObject({ completedCount: 0, elapsedSlotCount: 50 });
});

it('keeps 40 slots for 22–28 March after Friday is added on 29 March', async () => {
  const { stores } = await launchStores({
    now: '2027-03-29T12:00',
    schedule: { workdays: [1, 2, 3, 4] },
    sessions: buildSessions(listDates('2027-03-01', 29).filter((date) => getWeekday(date) <= 4)),
  });

  stores.settings.saveSchedule(DEFAULT_SCHEDULE);

  expect(loadCard(stores, '2027-03-22')).toMatchObject({ elapsedSlotCount: 40, streak: 16 });
});

it("shows Saturday's session although Saturday is no workday", async () => {
  const { stores } = await launchStores({
    now: '2027-03-08T12:00',
    sessions: buildSessions(['2027-03-05', '2027-03-06', '2027-03-08']),
  });

  const card = loadCard(stores, '2027-03-01');

  expect(card?.completedCount).toBe(2);
  expect(card?.days[5]).toMatchObject({ status: 'done', completedCount: 1 });
});

it('counts partial sessions in the minutes but not in the resets', async () => {
  const { stores } = await launchStores({
    sessions: [
      ...buildSessions(['2027-03-01', '2027-03-01']),
      buildSession('2027-03-01', { movesCompleted: 2, secondsActive: 60 }),
    ],
  });

  expect(loadCard(stores, '2027-03-01')).toMatchObject({ completedCount: 2, minutesMoving: 4 });
});

it("shows a past week's streak as of its Sunday", async () => {
  const { stores } = await launchStores({
    now: '2027-03-10T12:00',
    sessions: buildSessions([...listDates('2027-03-01', 5), '2027-03-09']),
  });
  expect(loadCard(stores, '2027-03-01')?.streak).toBe(5);
});

it("shows today's streak for the current week", async () => {
  const { stores } = await launchStores({
    now: '2027-03-10T12:00',
    sessions: buildSessions([...listDates('2027-03-01', 5), '2027-03-09']),
  });
  expect(loadCard(stores, '2027-03-08')?.streak).toBe(1);
});

it("takes the grades from the week's own Monday and Friday", async () => {
  const { stores } = await launchStores({
    now: '2027-03-10T12:00',
    checks: [buildCheck('2027-03-05', 75), buildCheck('2027-03-08', 88)],
  });

  expect(loadCard(stores, '2027-03-01')).toMatchObject({ mondayLetter: null, fridayLetter: 'C' });
  expect(loadCard(stores, '2027-03-08')).toMatchObject({ mondayLetter: 'B', fridayLetter: null });
});

it('offers no week before the install week', async () => {
  const { stores } = await launchStores({ now: '2027-03-17T10:00' });
  expect(loadCard(stores, '2026-01-01')?.weekStart).toBe('2027-03-01');
});

it('offers no week after the current week', async () => {
  const { stores } = await launchStores({ now: '2027-03-17T10:00' });
  expect(loadCard(stores, '2028-01-01')?.weekStart).toBe('2027-03-15');
});

it('offers the week of a record from before the install', async () => {
  const { stores } = await launchStores({ checks: [buildCheck('2027-02-19')] });

  expect(loadCard(stores, '2026-01-01')?.weekStart).toBe('2027-02-15');
});

it('retitles the open week as last week when Monday begins', async () => {
  const { phone, stores } = await launchStores({ now: '2027-03-07T23:59' });
  stores.weeklyCard.open();

  phone.clock.advanceTo('2027-03-08T00:00');

  expect(stores.weeklyCard.state.week).toMatchObject({ title: 'Last week', hasNext: true });
});

it('ignores a second share while one is open', async () => {
  const { phone, stores } = await launchStores();
  stores.weeklyCard.open();

  await Promise.all([stores.weeklyCard.share({}), stores.weeklyCard.share({})]);

  expect(phone.sharing.sharedFiles).toHaveLength(1);
});
