import { readStorage } from '../support/createPhone';
import { launchOnPhone, launchStores } from '../support/launchStores';
import { startSession } from '../support/startSession';

describe('status', () => {
  it('is completed when all three moves time out', async () => {
    const { advance, listRecords } = await startSession();

    advance(90);

    expect(listRecords()).toMatchObject([
      { status: 'completed', movesCompleted: 3, secondsActive: 90 },
    ]);
  });

  it('is abandoned when all three moves are skipped after 5 s each', async () => {
    const { session, advance, listRecords } = await startSession();

    for (let index = 0; index < 3; index++) {
      advance(5);
      session.skipMove();
    }

    expect(listRecords()).toMatchObject([
      { status: 'abandoned', movesCompleted: 0, secondsActive: 15 },
    ]);
  });

  it('is partial when the first move is skipped at 5 s and the rest finish', async () => {
    const { session, advance, listRecords } = await startSession();

    advance(5);
    session.skipMove();
    advance(70);

    expect(listRecords()).toMatchObject([
      { status: 'partial', movesCompleted: 2, secondsActive: 75 },
    ]);
  });

  it('is abandoned after a quit in the first move', async () => {
    const { session, advance, listRecords } = await startSession();

    advance(19);
    session.quit();

    expect(listRecords()).toMatchObject([{ status: 'abandoned', secondsActive: 19 }]);
  });

  it('is completed with seated moves', async () => {
    const { advance, listRecords } = await startSession({ settings: { usesSeatedMoves: true } });

    advance(90);

    expect(listRecords()).toMatchObject([{ status: 'completed', secondsActive: 90 }]);
  });
});

it('counts a session that starts at 23:59:30 for its start date', async () => {
  const { advance, listRecords } = await startSession({ now: '2027-03-02T23:59:30' });

  advance(90);

  expect(listRecords()).toMatchObject([{ status: 'completed', localDate: '2027-03-02' }]);
});

describe('after a kill', () => {
  it.each([
    { seconds: 10, expected: { status: 'abandoned', movesCompleted: 0, secondsActive: 0 } },
    { seconds: 35, expected: { status: 'partial', movesCompleted: 1, secondsActive: 20 } },
    { seconds: 89, expected: { status: 'partial', movesCompleted: 2, secondsActive: 50 } },
  ])('at $seconds s, the record ends at the last move boundary', async ({ seconds, expected }) => {
    const { phone, kill, advance, listRecords } = await startSession();
    advance(seconds);

    kill();
    await launchOnPhone(phone);

    expect(listRecords()).toMatchObject([expected]);
  });

  it('while paused, the record ends at the pause', async () => {
    const { phone, session, kill, advance, listRecords } = await startSession();
    advance(35);
    session.pause();

    kill();
    await launchOnPhone(phone);

    expect(listRecords()).toMatchObject([{ status: 'partial', secondsActive: 35 }]);
  });

  it('a launching tap starts a new session once the old one is recovered', async () => {
    const { phone, kill, advance, listRecords } = await startSession({ now: '2027-03-02T09:40' });
    advance(35);
    kill();
    phone.clock.advanceTo('2027-03-02T09:50');

    phone.notifications.respond('start');
    await launchOnPhone(phone);

    expect(listRecords()).toMatchObject([{ status: 'partial', slotMinute: null }]);
    expect(readStorage(phone).sessions.findInProgress()).toMatchObject({ slotMinute: 9 * 60 + 50 });
  });
});

describe('a failed write', () => {
  it('at the start opens no session and says so', async () => {
    const { phone, stores } = await launchStores();
    phone.faults.failNextWrite();

    stores.session.start(null);

    expect(stores.session.state).toEqual({ player: null, summary: null });
    expect(stores.toasts.state.latest?.message).toBe(
      "Couldn't start your reset. Please try again.",
    );
  });

  it('at a checkpoint shows an error and keeps the timer running', async () => {
    const { phone, stores, session, advance } = await startSession();
    phone.faults.failNextWrite();

    advance(25);

    expect(stores.toasts.state.latest?.kind).toBe('error');
    expect(session.state.player).toMatchObject({ moveIndex: 1, moveElapsedSec: 5 });
  });

  it('at a checkpoint does not keep the session from completing', async () => {
    const { phone, advance, listRecords } = await startSession();
    phone.faults.failNextWrite();

    advance(90);

    expect(listRecords()).toMatchObject([{ status: 'completed' }]);
  });

  async function leaveUnsavedSummary() {
    const started = await startSession();
    started.advance(89);
    started.phone.faults.failNextWrite();
    started.advance(1);
    started.session.dismissSummary();
    return started;
  }

  it('at the end is retried by the next start', async () => {
    const { session, listRecords } = await leaveUnsavedSummary();

    session.start(null);

    expect(listRecords()).toMatchObject([{ status: 'completed' }]);
  });

  it('at the end is retried on the next return to the foreground', async () => {
    const { phone, listRecords } = await leaveUnsavedSummary();

    phone.system.setVisibility('background');
    phone.system.setVisibility('foreground');

    expect(listRecords()).toMatchObject([{ status: 'completed' }]);
  });
});
