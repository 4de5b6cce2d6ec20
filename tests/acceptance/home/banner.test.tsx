import { screen } from '@testing-library/react-native';

import { buildSession } from '../../../dev/scenarios/records';
import { actOnPhone, advanceTo, pressButton, renderApp } from '../../support/renderApp';

async function chooseFromPauseSheet(name: RegExp) {
  await pressButton('Pause or take today off');
  await pressButton(name);
}

describe('reminders off', () => {
  it('shows a banner', async () => {
    await renderApp({
      settings: { areRemindersEnabled: false },
      sessions: [buildSession('2027-03-01')],
    });
    expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
  });

  it('leaves the slots unchanged', async () => {
    await renderApp({
      settings: { areRemindersEnabled: false },
      sessions: [buildSession('2027-03-01')],
    });
    expect(screen.getByText('0 of 10 resets')).toBeOnTheScreen();
  });

  it('leaves the streak unchanged', async () => {
    await renderApp({
      settings: { areRemindersEnabled: false },
      sessions: [buildSession('2027-03-01')],
    });
    expect(screen.getByRole('button', { name: 'Streak: 1 workday' })).toBeOnTheScreen();
  });

  it('schedules reminders on Turn on', async () => {
    const phone = await renderApp({ settings: { areRemindersEnabled: false } });

    await pressButton('Turn on');

    expect(phone.notifications.listPending()).toHaveLength(50);
  });
});

describe('permission', () => {
  it('links to the system settings when it is denied', async () => {
    const phone = await renderApp({
      prepare: ({ notifications }) => notifications.setPermission('denied'),
    });

    await pressButton('Open settings');

    expect(phone.system.getOpenSettingsCount()).toBe(1);
  });

  it('asks again when the OS can still prompt', async () => {
    const phone = await renderApp({
      prepare: ({ notifications }) => notifications.setPermission('requestable'),
    });

    await pressButton('Allow');

    expect(phone.notifications.listPending()).toHaveLength(50);
  });

  it('removes the banner when the user returns with the permission', async () => {
    const phone = await renderApp({
      prepare: ({ notifications }) => notifications.setPermission('denied'),
    });
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();

    await actOnPhone(() =>
      phone.system.runInBackground(() => phone.notifications.setPermission('granted')),
    );

    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });
});

describe('pause', () => {
  it.each([
    [/^1 hour/, 'Until 11:30'],
    [/^2 hours/, 'Until 12:30'],
    [/^Rest of today/, 'Until tomorrow'],
  ])('%s at 10:30 shows "%s"', async (option, expectedText) => {
    await renderApp({ now: '2027-03-02T10:30' });

    await chooseFromPauseSheet(option);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('leaves the slots unchanged', async () => {
    await renderApp({ now: '2027-03-02T10:30' });

    await chooseFromPauseSheet(/^Rest of today/);

    expect(screen.getByText('0 of 10 resets')).toBeOnTheScreen();
  });

  it('delivers the next reminder after Resume', async () => {
    const phone = await renderApp({ now: '2027-03-02T10:30' });
    await chooseFromPauseSheet(/^1 hour/);

    await pressButton('Resume');
    await advanceTo(phone, '2027-03-02T10:40');

    expect(phone.notifications.listDelivered()).toHaveLength(1);
  });

  it('removes the banner when the pause ends', async () => {
    const phone = await renderApp({ now: '2027-03-02T10:30' });
    await chooseFromPauseSheet(/^1 hour/);
    expect(screen.getByText('Reminders are paused')).toBeOnTheScreen();

    await advanceTo(phone, '2027-03-02T11:30');

    expect(screen.queryByText('Reminders are paused')).not.toBeOnTheScreen();
  });

  it('shows an error after a failed write', async () => {
    const phone = await renderApp();
    phone.faults.failNextWrite();
    await chooseFromPauseSheet(/^1 hour/);

    expect(screen.getByText("Couldn't save that. Please try again.")).toBeOnTheScreen();
  });

  it('keeps the sheet open after a failed write', async () => {
    const phone = await renderApp();
    phone.faults.failNextWrite();
    await chooseFromPauseSheet(/^1 hour/);

    expect(screen.getByRole('button', { name: /^1 hour/ })).toBeEnabled();
  });
});

describe('take today off', () => {
  it('shows a banner until the day ends', async () => {
    const phone = await renderApp({ now: '2027-03-02T09:00' });
    await chooseFromPauseSheet(/^Take today off/);
    await advanceTo(phone, '2027-03-02T23:00');

    expect(screen.getByText('Today is a day off')).toBeOnTheScreen();
  });

  it('delivers no reminder that day', async () => {
    const phone = await renderApp({ now: '2027-03-02T09:00' });
    await chooseFromPauseSheet(/^Take today off/);
    await advanceTo(phone, '2027-03-02T23:00');

    expect(phone.notifications.listDelivered()).toEqual([]);
  });

  it("restores the day's slots on Undo", async () => {
    await renderApp({ now: '2027-03-02T09:00', daysOff: ['2027-03-02'] });

    await pressButton('Undo');

    expect(screen.getByText('0 of 10 resets')).toBeOnTheScreen();
  });
});

it('offers only the day off after the last slot', async () => {
  await renderApp({ now: '2027-03-02T23:30' });

  await pressButton('Pause or take today off');

  expect(screen.getByRole('button', { name: /^Take today off/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^1 hour/ })).not.toBeOnTheScreen();
});
