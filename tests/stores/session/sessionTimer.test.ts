import { startSession } from '../../support/stores/startSession';

const PAUSE_LIMIT_SEC = 30 * 60;

it('counts active seconds only', async () => {
  const { session, advanceSeconds } = await startSession();

  advanceSeconds(5.4);
  session.pause();
  advanceSeconds(60);
  session.resume();
  advanceSeconds(1);

  expect(session.getMoveElapsedMs()).toBe(6400);
});

it('pauses in the background at 25 s until Resume', async () => {
  const { phone, session, advanceSeconds } = await startSession();
  advanceSeconds(25);

  phone.system.runInBackground(() => advanceSeconds(120));
  advanceSeconds(10);

  expect(session.state.player).toMatchObject({ isPaused: true, moveIndex: 1, moveElapsedSec: 5 });
});

it('stays paused when a move is skipped', async () => {
  const { session, advanceSeconds } = await startSession();
  session.pause();

  session.skipMove();
  advanceSeconds(10);

  expect(session.state.player).toMatchObject({ isPaused: true, moveIndex: 1, moveElapsedSec: 0 });
});

it('does not skip the next move when the shown move has just timed out', async () => {
  const { phone, session, advanceSeconds } = await startSession();
  advanceSeconds(19);
  // The 20 s tick is due and has not run.
  phone.clock.getMonotonicMs = () => 20_010;

  session.skipMove();

  expect(session.state.player?.move.title).toBe('Chest opener');
});

it('has 60 s left when the wall clock moves 3 hours at 30 s', async () => {
  const { phone, session, advanceSeconds } = await startSession({ now: '2027-03-02T09:00' });
  advanceSeconds(30);

  phone.clock.setTime('2027-03-02T12:00:30');
  advanceSeconds(59);
  expect(session.state.summary).toBeNull();
  advanceSeconds(1);

  expect(session.state.summary?.session).toMatchObject({ status: 'completed', secondsActive: 90 });
});

describe('a pause', () => {
  it('of exactly 30 minutes can be resumed', async () => {
    const { session, advanceSeconds } = await startSession();
    session.pause();

    advanceSeconds(PAUSE_LIMIT_SEC);

    expect(session.state.player?.isPaused).toBe(true);
  });

  it('of over 30 minutes ends the session from its checkpoint', async () => {
    const { session, advanceSeconds, listSessions } = await startSession({
      now: '2027-03-02T09:00',
    });
    advanceSeconds(25);
    session.pause();

    advanceSeconds(PAUSE_LIMIT_SEC + 1);

    expect(listSessions()).toMatchObject([
      { status: 'partial', secondsActive: 25, endedAt: '2027-03-02T17:00:25.000Z' },
    ]);
  });

  it('expires although no timeout ran while the phone slept', async () => {
    const { phone, session } = await startSession({ now: '2027-03-02T09:00' });
    phone.system.runInBackground(() => phone.clock.setTime('2027-03-02T09:31'));

    expect(session.state.summary?.session.status).toBe('abandoned');
  });

  it('does not expire after Resume', async () => {
    const { session, advanceSeconds, listSessions } = await startSession();
    session.pause();
    advanceSeconds(PAUSE_LIMIT_SEC - 10);

    session.resume();
    advanceSeconds(90);

    expect(listSessions()).toMatchObject([{ status: 'completed' }]);
  });
});

describe('cues', () => {
  it('play at 20, 50, 70 and 90 s', async () => {
    const { phone, advanceSeconds } = await startSession();
    const cuesBySecond = {};

    for (let second = 1; second <= 95; second++) {
      advanceSeconds(1);
      for (const { cue } of phone.feedback.cues.splice(0)) cuesBySecond[second] = cue;
    }

    expect(cuesBySecond).toEqual({
      20: 'nextMove',
      50: 'nextMove',
      70: 'switchSides',
      90: 'finish',
    });
  });

  it('are silent from the moment that sound is turned off', async () => {
    const { phone, stores, advanceSeconds } = await startSession();
    advanceSeconds(20);

    stores.settings.updateSettings({ isSoundOn: false });
    advanceSeconds(70);

    expect(phone.feedback.cues.map((cue) => cue.isSoundOn)).toEqual([true, false, false, false]);
  });

  it('omit the finish cue when every move was skipped', async () => {
    const { phone, session } = await startSession();

    for (let index = 0; index < 3; index++) session.skipMove();

    expect(phone.feedback.cues.map(({ cue }) => cue)).toEqual(['nextMove', 'nextMove']);
  });
});
