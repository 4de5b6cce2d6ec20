import { screen } from '@testing-library/react-native';

import { readStorage } from '../../support/createPhone';
import {
  actOnPhone,
  advanceSeconds,
  advanceTo,
  killApp,
  launchApp,
  pressButton,
  renderApp,
  tapReminder,
} from '../../support/renderApp';
import { expectHome } from '../../support/screens/home';
import { openScheduleStep } from '../../support/screens/onboarding';
import { expectMove, renderSession } from '../../support/screens/session';
import { parseMinute } from '../../support/times';

it('acceptance check 1: the 09:50 reminder of a fresh install opens Session with its slot', async () => {
  const phone = await openScheduleStep({ now: '2027-03-02T09:45' });
  await pressButton('Finish');

  await advanceTo(phone, '2027-03-02T09:50');
  await tapReminder(phone);

  expectMove('Chin tuck', 20);
  expect(screen.getByText('09:50 reset')).toBeOnTheScreen();
  expect(readStorage(phone).sessions.findInProgress()?.slotMinute).toBe(parseMinute('09:50'));
});

it('starts a session today without a slot for a reminder from an earlier date', async () => {
  const phone = await renderApp({ now: '2027-03-02T17:00' });
  await advanceTo(phone, '2027-03-03T08:00');

  await tapReminder(phone);

  expect(readStorage(phone).sessions.findInProgress()).toMatchObject({
    localDate: '2027-03-03',
    slotMinute: null,
  });
});

it('runs one session after a tap during a session', async () => {
  const phone = await renderSession(5, { now: '2027-03-02T09:45' });
  await actOnPhone(() => phone.system.setVisibility('background'));
  await advanceTo(phone, '2027-03-02T09:50');

  await tapReminder(phone);
  await pressButton('Resume');
  await advanceSeconds(phone, 85);
  await pressButton('Done');

  expectHome();
  expect(readStorage(phone).sessions.listFinished()).toMatchObject([{ status: 'completed' }]);
});

it('runs one session after a double tap on Start', async () => {
  const phone = await renderApp();
  const startButton = screen.getByRole('button', { name: 'Start reset now' });

  await actOnPhone(() => {
    startButton.props.onClick({});
    startButton.props.onClick({});
  });
  await advanceSeconds(phone, 90);
  await pressButton('Done');

  expectHome();
  expect(readStorage(phone).sessions.listFinished()).toMatchObject([{ status: 'completed' }]);
});

it('starts a new session for a tap after the pause has expired', async () => {
  const phone = await renderSession(5, { now: '2027-03-02T09:00' });
  await pressButton('Quit');
  await actOnPhone(() => {
    phone.system.setVisibility('background');
    phone.clock.advanceTo('2027-03-02T09:50');
    phone.notifications.respond('start');
  });

  expectMove('Chin tuck', 20);
  expect(screen.queryByText('Quit this reset?')).not.toBeOnTheScreen();
});

it('starts a new session in the same screen for a tap on the summary', async () => {
  const phone = await renderSession(90, { now: '2027-03-02T09:45' });
  await advanceTo(phone, '2027-03-02T09:50');

  await tapReminder(phone);
  await advanceSeconds(phone, 90);
  await pressButton('Done');

  expectHome();
  expect(readStorage(phone).sessions.listFinished()).toHaveLength(2);
});

describe('a tap that launches the app', () => {
  async function launchByTap() {
    const phone = await renderApp({ now: '2027-03-02T09:45' });
    await killApp();
    phone.clock.advanceTo('2027-03-02T09:50');
    phone.notifications.respond('start');
    await launchApp(phone);
    return phone;
  }

  it('opens Session with its slot', async () => {
    await launchByTap();

    expect(screen.getByText('09:50 reset')).toBeOnTheScreen();
  });

  it('does not open Session at a later launch from the icon', async () => {
    const phone = await launchByTap();

    await killApp();
    await launchApp(phone);

    expectHome();
  });
});

it('does not present a reminder that fires during a session', async () => {
  const phone = await renderSession(60, { now: '2027-03-02T09:49:30' });

  expect(phone.notifications.listDelivered()).toEqual([]);
});

it('dismisses delivered reminders when a session starts', async () => {
  const phone = await renderApp({ now: '2027-03-02T09:45' });
  await advanceTo(phone, '2027-03-02T10:45');
  expect(phone.notifications.listDelivered()).toHaveLength(2);

  await pressButton('Start reset now');

  expect(phone.notifications.listDelivered()).toEqual([]);
});
