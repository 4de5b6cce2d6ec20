import { screen } from '@testing-library/react-native';

import { buildSession } from '../../../dev/scenarios/records';
import { readStorage } from '../../support/createPhone';
import {
  actOnPhone,
  advanceSeconds,
  pressButton,
  pressControl,
  tapReminder,
} from '../../support/renderApp';
import { expectHome } from '../../support/screens/home';
import { expectMove, quitSession, renderSession, swipeBack } from '../../support/screens/session';
import { openSettings } from '../../support/screens/settings';

it('shows the streak with the reset that just ended', async () => {
  await renderSession(90, { now: '2027-03-02T09:00', sessions: [buildSession('2027-03-01')] });

  expect(screen.getByText('2-workday streak')).toBeOnTheScreen();
});

it('marks today as done in the week', async () => {
  await renderSession(90, { now: '2027-03-02T09:00' });

  expect(screen.getByRole('img', { name: /^Tuesday: 1 reset/ })).toBeOnTheScreen();
});

it.each([
  { now: '2027-03-02T09:00', expected: '3 moves · 90 seconds' },
  { now: '2027-03-02T09:00', expected: '1 of 10 resets today' },
  { now: '2027-03-06T09:00', expected: '1 reset today' },
  { now: '2027-03-02T09:00', expected: 'Next reset at 09:50' },
  { now: '2027-03-05T17:20', expected: 'Next reset: Monday at 09:50' },
])('shows "$expected" after a reset at $now', async ({ now, expected }) => {
  await renderSession(90, { now });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('counts only the finished moves after a skipped move', async () => {
  const phone = await renderSession(5);
  await pressButton('Skip move');
  await advanceSeconds(phone, 70);

  expect(screen.getByText('2 of 3 moves · 75 seconds')).toBeOnTheScreen();
});

it('says that only a full reset counts for the streak after a skipped move', async () => {
  const phone = await renderSession(5);
  await pressButton('Skip move');
  await advanceSeconds(phone, 70);

  expect(screen.getByText(/Only a full reset counts for your streak/)).toBeOnTheScreen();
});

it('heads an abandoned reset with "Another time"', async () => {
  await renderSession(5);

  await quitSession();

  expect(screen.getByRole('heading', { name: 'Another time' })).toBeOnTheScreen();
});

describe('when the final write fails', () => {
  async function renderUnsavedSummary() {
    const phone = await renderSession(89);
    phone.faults.failNextWrite();
    await advanceSeconds(phone, 1);
    return phone;
  }

  it('stays after another failed Retry', async () => {
    const phone = await renderUnsavedSummary();
    phone.faults.failNextWrite();

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Not saved yet' })).toBeOnTheScreen();
  });

  it('saves one record on Retry', async () => {
    const phone = await renderUnsavedSummary();

    await pressButton('Retry');

    expect(screen.getByText('1 of 10 resets today')).toBeOnTheScreen();
    expect(readStorage(phone).sessions.listFinished()).toMatchObject([{ status: 'completed' }]);
  });

  it('can be left with Not now', async () => {
    await renderUnsavedSummary();

    await pressButton('Not now');

    expectHome();
  });
});

it.each([
  { exit: 'Done', leave: () => pressButton('Done') },
  { exit: 'the back gesture', leave: swipeBack },
])('lets Home start another reset after leaving by $exit', async ({ leave }) => {
  await renderSession(90);

  await leave();
  await pressButton('Start reset now');

  expectMove('Chin tuck', 20);
});

it('returns to Home on Done when a reminder opened Session over Settings', async () => {
  const phone = await openSettings({ now: '2027-03-02T09:49' });
  await advanceSeconds(phone, 60);
  await tapReminder(phone);
  await advanceSeconds(phone, 90);

  await pressButton('Done');

  expectHome();
});

it('shows the new week when it stays open past Sunday', async () => {
  const phone = await renderSession(90, { now: '2027-03-04T09:00' });

  await actOnPhone(() =>
    phone.system.runInBackground(() => phone.clock.setTime('2027-03-09T09:00')),
  );

  expect(screen.getByRole('img', { name: 'Thursday: upcoming' })).toBeOnTheScreen();
});

it('invites a new streak after an earlier one ended', async () => {
  await renderSession(5, { now: '2027-03-04T09:00', sessions: [buildSession('2027-03-01')] });

  await quitSession();

  expect(screen.getByText('Start a new streak')).toBeOnTheScreen();
});

it('returns to the work-hours draft that a reminder interrupted', async () => {
  const phone = await openSettings({ now: '2027-03-02T09:45' });
  await pressButton(/^Work hours/);
  await pressControl('radio', '30 minutes');
  await advanceSeconds(phone, 5 * 60);
  await tapReminder(phone);
  await advanceSeconds(phone, 90);

  await pressButton('Done');

  expect(screen.getByRole('radio', { name: '30 minutes' })).toBeChecked();
});

it('does not reopen the deletion sheet that a reminder interrupted', async () => {
  const phone = await openSettings({ now: '2027-03-02T09:45' });
  await pressButton('Delete all data');
  await advanceSeconds(phone, 5 * 60);
  await tapReminder(phone);
  await advanceSeconds(phone, 90);
  await pressButton('Done');

  await pressButton('Settings');

  expect(screen.queryByRole('heading', { name: 'Delete all data?' })).not.toBeOnTheScreen();
});
