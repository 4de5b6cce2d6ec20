import { startSession } from '../../support/stores/startSession';

describe('status', () => {
  it('is completed when all three moves time out', async () => {
    const { advanceSeconds, listSessions } = await startSession();

    advanceSeconds(90);

    expect(listSessions()).toMatchObject([
      { status: 'completed', movesCompleted: 3, secondsActive: 90 },
    ]);
  });

  it('is abandoned when all three moves are skipped after 5 s each', async () => {
    const { session, advanceSeconds, listSessions } = await startSession();

    for (let index = 0; index < 3; index++) {
      advanceSeconds(5);
      session.skipMove();
    }

    expect(listSessions()).toMatchObject([
      { status: 'abandoned', movesCompleted: 0, secondsActive: 15 },
    ]);
  });

  it('is partial when the first move is skipped at 5 s and the rest finish', async () => {
    const { session, advanceSeconds, listSessions } = await startSession();

    advanceSeconds(5);
    session.skipMove();
    advanceSeconds(70);

    expect(listSessions()).toMatchObject([
      { status: 'partial', movesCompleted: 2, secondsActive: 75 },
    ]);
  });

  it('is abandoned after a quit in the first move', async () => {
    const { session, advanceSeconds, listSessions } = await startSession();

    advanceSeconds(19);
    session.quit();

    expect(listSessions()).toMatchObject([{ status: 'abandoned', secondsActive: 19 }]);
  });

  it('is completed with seated moves', async () => {
    const { advanceSeconds, listSessions } = await startSession({
      settings: { usesSeatedMoves: true },
    });

    advanceSeconds(90);

    expect(listSessions()).toMatchObject([{ status: 'completed', secondsActive: 90 }]);
  });
});

it('counts a session that starts at 23:59:30 for its start date', async () => {
  const { advanceSeconds, listSessions } = await startSession({ now: '2027-03-02T23:59:30' });

  advanceSeconds(90);

  expect(listSessions()).toMatchObject([{ status: 'completed', localDate: '2027-03-02' }]);
});
