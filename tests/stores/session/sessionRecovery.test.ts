import { readStorage } from '../../support/createPhone';
import { launchOnPhone, launchStores } from '../../support/launchStores';
import { startSession } from '../../support/stores/startSession';

describe('after a kill', () => {
  it.each([
    { seconds: 10, expected: { status: 'abandoned', movesCompleted: 0, secondsActive: 0 } },
    { seconds: 35, expected: { status: 'partial', movesCompleted: 1, secondsActive: 20 } },
    { seconds: 89, expected: { status: 'partial', movesCompleted: 2, secondsActive: 50 } },
  ])('at $seconds s, the record ends at the last move boundary', async ({ seconds, expected }) => {
    const { phone, kill, advanceSeconds, listSessions } = await startSession();
    advanceSeconds(seconds);

    kill();
    await launchOnPhone(phone);

    expect(listSessions()).toMatchObject([expected]);
  });

  it('while paused, the record ends at the pause', async () => {
    const { phone, session, kill, advanceSeconds, listSessions } = await startSession();
    advanceSeconds(35);
    session.pause();

    kill();
    await launchOnPhone(phone);

    expect(listSessions()).toMatchObject([{ status: 'partial', secondsActive: 35 }]);
  });

  it('a launching tap starts a new session once the old one is recovered', async () => {
    const { phone, kill, advanceSeconds, listSessions } = await startSession({
      now: '2027-03-02T09:40',
    });
    advanceSeconds(35);
    kill();
    phone.clock.advanceTo('2027-03-02T09:50');

    phone.notifications.respond('start');
    await launchOnPhone(phone);

    expect(listSessions()).toMatchObject([{ status: 'partial', slotMinute: null }]);
    expect(readStorage(phone).sessions.findInProgress()).toMatchObject({ slotMinute: 9 * 60 + 50 });
  });
});

describe('a failed write', () => {
  it('at the start opens no session', async () => {
    const { phone, stores } = await launchStores();
    phone.faults.failNextWrite();
    stores.session.start(null);

    expect(stores.session.state).toEqual({ player: null, summary: null });
  });

  it('at the start shows an error', async () => {
    const { phone, stores } = await launchStores();
    phone.faults.failNextWrite();
    stores.session.start(null);

    expect(stores.toasts.state.latest?.message).toBe(
      "Couldn't start your reset. Please try again.",
    );
  });

  it('at a checkpoint shows an error', async () => {
    const { phone, stores, advanceSeconds } = await startSession();
    phone.faults.failNextWrite();
    advanceSeconds(25);

    expect(stores.toasts.state.latest?.kind).toBe('error');
  });

  it('at a checkpoint keeps the timer running', async () => {
    const { phone, session, advanceSeconds } = await startSession();
    phone.faults.failNextWrite();
    advanceSeconds(25);

    expect(session.state.player).toMatchObject({ moveIndex: 1, moveElapsedSec: 5 });
  });

  it('at a checkpoint does not keep the session from completing', async () => {
    const { phone, advanceSeconds, listSessions } = await startSession();
    phone.faults.failNextWrite();

    advanceSeconds(90);

    expect(listSessions()).toMatchObject([{ status: 'completed' }]);
  });

  async function leaveUnsavedSummary() {
    const started = await startSession();
    started.advanceSeconds(89);
    started.phone.faults.failNextWrite();
    started.advanceSeconds(1);
    started.session.dismissSummary();
    return started;
  }

  it('at the end is retried by the next start', async () => {
    const { session, listSessions } = await leaveUnsavedSummary();

    session.start(null);

    expect(listSessions()).toMatchObject([{ status: 'completed' }]);
  });

  it('at the end is retried when the app is left', async () => {
    const { phone, listSessions } = await leaveUnsavedSummary();

    phone.system.setVisibility('background');

    expect(listSessions()).toMatchObject([{ status: 'completed' }]);
  });

  it('at the end is retried on the next return to the foreground', async () => {
    const { phone, listSessions } = await leaveUnsavedSummary();

    phone.system.runInBackground();

    expect(listSessions()).toMatchObject([{ status: 'completed' }]);
  });
});
