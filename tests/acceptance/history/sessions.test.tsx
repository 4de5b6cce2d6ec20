import { fireEvent, screen } from '@testing-library/react-native';

import { buildSession } from '../../../dev/scenarios/records';
import { readStorage } from '../../support/createPhone';
import { advanceSeconds, pressButton } from '../../support/renderApp';
import { openHistory } from '../../support/screens/history';
import { listLabels } from '../../support/screens/listLabels';
import { parseMinute } from '../../support/times';

const FIRST_WEEK = ['2027-03-01', '2027-03-02', '2027-03-03', '2027-03-04', '2027-03-05'];

function buildSessionAt(date: string, time: string, movesCompleted = 3) {
  return buildSession(date, { startMinute: parseMinute(time), movesCompleted });
}

async function requestDeletion(name: string | RegExp = /^Delete the/) {
  await pressButton('Edit list');
  await pressButton(name);
}

describe('without sessions', () => {
  it('opens on the Sessions tab', async () => {
    await openHistory();

    expect(screen.getByRole('tab', { name: 'Sessions' })).toBeSelected();
  });

  it('names the first slot of the default schedule', async () => {
    await openHistory();

    expect(screen.getByText('No sessions yet — your first reset starts at 09:50')).toBeVisible();
  });

  it('names the first slot of custom work hours', async () => {
    await openHistory({ schedule: { startMinute: parseMinute('07:00') } });

    expect(screen.getByText('No sessions yet — your first reset starts at 07:50')).toBeVisible();
  });

  it('offers no editing', async () => {
    await openHistory();

    expect(screen.queryByRole('button', { name: 'Edit list' })).toBeNull();
  });

  it('lists a reset that was started from the empty state', async () => {
    const phone = await openHistory({ now: '2027-03-02T09:00' });

    await pressButton('Start reset now');
    await advanceSeconds(phone, 90);
    await pressButton('Done');
    await pressButton('History');

    expect(listLabels('listitem')).toEqual(['09:00, Completed, 3 moves, 90 seconds']);
  });
});

describe('the list', () => {
  it('labels each row with its time, status, moves and seconds, newest first', async () => {
    await openHistory({
      sessions: [
        buildSessionAt('2027-03-01', '10:40', 1),
        buildSessionAt('2027-03-01', '11:30', 0),
        buildSessionAt('2027-03-01', '09:50', 3),
      ],
    });

    expect(listLabels('listitem')).toEqual([
      '11:30, Abandoned, 0 moves, 8 seconds',
      '10:40, Partial, 1 move, 20 seconds',
      '09:50, Completed, 3 moves, 90 seconds',
    ]);
  });

  it('shows the moves and seconds of a session', async () => {
    await openHistory({ sessions: [buildSession('2027-03-01')] });

    expect(screen.getByText('3 moves · 90 s')).toBeVisible();
  });

  it('heads each day with its count of completed sessions', async () => {
    await openHistory({
      now: '2027-03-02T12:00',
      sessions: [
        buildSessionAt('2027-03-01', '09:50'),
        buildSessionAt('2027-03-01', '10:40'),
        buildSessionAt('2027-03-02', '09:50'),
        buildSessionAt('2027-03-02', '10:40', 1),
      ],
    });

    expect(listLabels('heading', { name: /completed$/ })).toEqual([
      'Today, 1 completed',
      'Yesterday, 2 completed',
    ]);
  });

  it('adds the year to a day of another year', async () => {
    await openHistory({ now: '2028-01-10T09:00', sessions: [buildSession('2027-03-01')] });

    expect(screen.getByRole('heading', { name: 'Mon 1 Mar 2027, 1 completed' })).toBeVisible();
  });

  it('lists a session on a Saturday', async () => {
    await openHistory({ now: '2027-03-08T12:00', sessions: [buildSession('2027-03-06')] });

    expect(screen.getByRole('heading', { name: 'Saturday, 1 completed' })).toBeVisible();
  });
});

describe('deletion', () => {
  it('shows delete buttons only while editing', async () => {
    await openHistory({ sessions: [buildSession('2027-03-01')] });

    await pressButton('Edit list');
    await pressButton('Done editing');

    expect(screen.queryByRole('button', { name: /^Delete/ })).toBeNull();
  });

  it('removes only the confirmed session', async () => {
    await openHistory({
      sessions: [buildSessionAt('2027-03-01', '09:50'), buildSessionAt('2027-03-01', '10:40')],
    });

    await requestDeletion('Delete the 10:40 reset on Monday 1 March');
    await pressButton('Delete reset');

    expect(listLabels('listitem')).toEqual(['09:50, Completed, 3 moves, 90 seconds']);
  });

  it('keeps the session on Cancel', async () => {
    const phone = await openHistory({ sessions: [buildSession('2027-03-01')] });

    await requestDeletion();
    await pressButton('Cancel');

    expect(readStorage(phone).sessions.listFinished()).toHaveLength(1);
  });

  it('asks for confirmation after the screen reader action', async () => {
    await openHistory({ sessions: [buildSession('2027-03-01')] });

    await fireEvent(screen.getByRole('listitem'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });

    expect(screen.getByRole('heading', { name: 'Delete this reset?' })).toBeOnTheScreen();
  });

  it('shows an error when the write fails', async () => {
    const phone = await openHistory({ sessions: [buildSession('2027-03-01')] });
    await requestDeletion();

    phone.faults.failNextWrite();
    await pressButton('Delete reset');

    expect(screen.getByText("Couldn't delete the reset. Please try again.")).toBeOnTheScreen();
  });

  it('keeps the sheet for a retry after a failed write', async () => {
    const phone = await openHistory({ sessions: [buildSession('2027-03-01')] });
    await requestDeletion();
    phone.faults.failNextWrite();
    await pressButton('Delete reset');

    await pressButton('Delete reset');

    expect(screen.getByText(/^No sessions yet/)).toBeVisible();
  });

  it("warns that the streak falls to 2 without Wednesday's only session", async () => {
    await openHistory({
      now: '2027-03-05T18:00',
      sessions: FIRST_WEEK.map((date) => buildSession(date)),
    });

    await requestDeletion(/reset on Wednesday 3 March$/);

    expect(screen.getByText('Your streak will change from 5 to 2 workdays.')).toBeOnTheScreen();
  });

  it('puts the streak warning first with large text', async () => {
    await openHistory({
      sessions: [buildSession('2027-03-01')],
      prepare: (phone) => phone.system.setPreferences({ fontScale: 2 }),
    });

    await requestDeletion();

    expect(
      screen.getByText(/^Your streak will change from 1 to 0 workdays\. The/),
    ).toBeOnTheScreen();
  });

  it('does not mention the streak when the day has another completed session', async () => {
    await openHistory({
      sessions: [buildSessionAt('2027-03-01', '09:50'), buildSessionAt('2027-03-01', '10:40')],
    });

    await requestDeletion(/^Delete the 10:40/);

    expect(screen.queryByText(/streak will change/)).toBeNull();
  });
});
