import { buildSession } from '../../../dev/scenarios/records';
import { listDates } from '../../../src/domain/calendar';
import { PAGE_SIZE } from '../../../src/stores/history/pagedList';
import type { PhoneOptions } from '../../support/createPhone';
import { launchStores } from '../../support/launchStores';

const FIRST_WEEK = listDates('2027-03-01', 5);

/** Builds `sessionCount` completed sessions on each date, oldest first. */
function buildSessions(dates: string[], sessionCount: number) {
  return dates.flatMap((date) =>
    Array.from({ length: sessionCount }, (_, index) =>
      buildSession(date, { startMinute: 600 + index }),
    ),
  );
}

async function openList(options: PhoneOptions) {
  const { phone, stores } = await launchStores({ now: '2027-03-05T18:00', ...options });
  const list = stores.history.sessions;
  const close = list.open();
  return { phone, stores, list, close, getRows: () => list.state.result?.rows ?? [] };
}

describe('loading', () => {
  it('loads nothing at launch', async () => {
    const { stores } = await launchStores({ sessions: [buildSession('2027-03-01')] });

    expect(stores.history.sessions.state.result).toBeNull();
  });

  it('loads one page when it opens', async () => {
    const { getRows } = await openList({ sessions: buildSessions(FIRST_WEEK, 20) });

    expect(getRows()).toHaveLength(PAGE_SIZE);
  });

  it('lists every session once, newest first, after the last page', async () => {
    const sessions = buildSessions(FIRST_WEEK, 14);
    const { list, getRows } = await openList({ sessions });

    for (let requestCount = 0; requestCount < 5; requestCount++) list.loadNextPage();

    expect(getRows().map(({ id }) => id)).toEqual(sessions.map(({ id }) => id).reverse());
  });

  it('counts the whole day when a page ends in the middle of it', async () => {
    const { getRows } = await openList({ sessions: buildSessions(FIRST_WEEK, PAGE_SIZE - 1) });

    expect(getRows().at(-1)).toMatchObject({
      localDate: '2027-03-04',
      dayCompletedCount: PAGE_SIZE - 1,
    });
  });

  it('omits a session in progress', async () => {
    const { stores, getRows } = await openList({});

    stores.session.start(null);

    expect(getRows()).toEqual([]);
  });

  it('puts a session first when it ends', async () => {
    const { phone, stores, getRows } = await openList({ sessions: [buildSession('2027-03-01')] });

    stores.session.start(null);
    phone.clock.advance(90_000);

    expect(getRows().map(({ localDate }) => localDate)).toEqual(['2027-03-05', '2027-03-01']);
  });

  it('keeps the loaded pages after a commit', async () => {
    const { list, getRows } = await openList({ sessions: buildSessions(FIRST_WEEK, 20) });
    list.loadNextPage();

    list.deleteSession(getRows()[0]);

    expect(getRows()).toHaveLength(2 * PAGE_SIZE);
  });

  it('stays unloaded after a commit once it is closed', async () => {
    const session = buildSession('2027-03-01');
    const { list, close } = await openList({ sessions: [session] });
    close();

    list.deleteSession(session);

    expect(list.state.result).toBeNull();
  });

  it('stays loaded while a second screen has it open', async () => {
    const { list, close, getRows } = await openList({ sessions: [buildSession('2027-03-01')] });
    list.open();

    close();

    expect(getRows()).toHaveLength(1);
  });
});

describe('deletion', () => {
  it("lowers the streak of 5 to 2 without Wednesday's only session", async () => {
    const sessions = buildSessions(FIRST_WEEK, 1);
    const { stores, list } = await openList({ sessions });

    list.deleteSession(sessions[2]);

    expect(stores.progress.state.streaks.current).toBe(2);
  });

  it('predicts the same streak without a partial session', async () => {
    const partial = buildSession('2027-03-03', { movesCompleted: 1 });
    const { list } = await openList({ sessions: [...buildSessions(FIRST_WEEK, 1), partial] });

    expect(list.loadStreakAfterDeletion(partial)).toBe(5);
  });

  it('keeps the row when the write fails', async () => {
    const session = buildSession('2027-03-01');
    const { phone, list, getRows } = await openList({ sessions: [session] });
    phone.faults.failNextWrite();

    list.deleteSession(session);

    expect(getRows()).toMatchObject([session]);
  });
});
