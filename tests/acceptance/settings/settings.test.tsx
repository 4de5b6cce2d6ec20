import { screen } from '@testing-library/react-native';

import { SAFETY_NOTE, SHORT_DISCLAIMER } from '../../../src/domain/disclaimer';
import { type PhoneOptions, readStorage } from '../../support/createPhone';
import { listPendingSoundFlags, listPendingTriggerKinds } from '../../support/phoneState';
import { actOnPhone, pressButton, pressControl } from '../../support/renderApp';
import { listLabels } from '../../support/screens/listLabels';
import { openSettings } from '../../support/screens/settings';
import { toggleWeekdays } from '../../support/screens/workHours';

function buildPermissionOptions(status): PhoneOptions {
  return { prepare: (phone) => phone.notifications.setPermission(status) };
}

describe('the Reminders switch', () => {
  it('cancels every reminder when it is turned off', async () => {
    const phone = await openSettings();

    await pressControl('switch', 'Reminders');

    expect(screen.getByRole('switch', { name: 'Reminders' })).not.toBeChecked();
    expect(phone.notifications.listPending()).toEqual([]);
  });

  it('schedules reminders when it is turned on before the permission is granted', async () => {
    const settings = { areRemindersEnabled: false };
    const phone = await openSettings({ settings, ...buildPermissionOptions('requestable') });

    await pressControl('switch', 'Reminders');

    expect(phone.notifications.listPending()).toHaveLength(50);
  });

  it('stays on when the write fails', async () => {
    const phone = await openSettings();
    phone.faults.failNextWrite();
    await pressControl('switch', 'Reminders');

    expect(screen.getByRole('switch', { name: 'Reminders' })).toBeChecked();
  });

  it('shows an error when the write fails', async () => {
    const phone = await openSettings();
    phone.faults.failNextWrite();
    await pressControl('switch', 'Reminders');

    expect(screen.getByText("Couldn't save that. Please try again.")).toBeOnTheScreen();
  });
});

describe('notification permission', () => {
  it('links to the system settings when notifications are blocked', async () => {
    const phone = await openSettings(buildPermissionOptions('denied'));

    await pressButton(/^Notifications are blocked/);

    expect(phone.system.getOpenSettingsCount()).toBe(1);
  });

  it('removes the link when the user returns with the permission', async () => {
    const phone = await openSettings(buildPermissionOptions('denied'));

    await actOnPhone(() =>
      phone.system.runInBackground(() => phone.notifications.setPermission('granted')),
    );

    expect(screen.queryByRole('button', { name: /^Notifications are blocked/ })).toBeNull();
  });

  it('offers the prompt again while the phone can still show it', async () => {
    const phone = await openSettings(buildPermissionOptions('requestable'));

    await pressButton(/^Allow notifications/);

    expect(phone.notifications.isGranted()).toBe(true);
  });
});

describe('workdays', () => {
  it('saves a change at once, in ascending order', async () => {
    const phone = await openSettings({ schedule: { workdays: [3, 5] } });

    await toggleWeekdays('Monday');

    expect(readStorage(phone).schedule.listVersions().at(-1).workdays).toEqual([1, 3, 5]);
  });

  it('schedules 10 daily reminders for all seven days', async () => {
    const phone = await openSettings();

    await toggleWeekdays('Saturday', 'Sunday');

    expect(listPendingTriggerKinds(phone)).toEqual(Array(10).fill('daily'));
  });

  it('refuses to remove the last workday', async () => {
    await openSettings({ schedule: { workdays: [3] } });

    await toggleWeekdays('Wednesday');

    expect(screen.getByRole('alert')).toHaveTextContent('Pick at least one workday');
    expect(listLabels('checkbox', { checked: true })).toEqual(['Wednesday']);
  });

  it('removes the refusal at the next valid change', async () => {
    await openSettings({ schedule: { workdays: [3] } });

    await toggleWeekdays('Wednesday', 'Thursday');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('the Days off row', () => {
  it('opens the calendar', async () => {
    await openSettings();

    await pressButton(/^Days off/);

    expect(screen.getByRole('heading', { name: 'Days off' })).toBeOnTheScreen();
  });

  it.each([
    { daysOff: ['2027-03-01'], expected: 'None' },
    { daysOff: ['2027-03-01', '2027-03-02', '2027-04-09'], expected: '2 upcoming' },
  ])('counts from 2 March onward: $daysOff is $expected', async ({ daysOff, expected }) => {
    await openSettings({ now: '2027-03-02T09:00', daysOff });

    expect(screen.getByRole('button', { name: `Days off, ${expected}` })).toBeOnTheScreen();
  });
});

describe('the test reminder', () => {
  it('is delivered at once', async () => {
    const phone = await openSettings();

    await pressButton('Send a test reminder');

    expect(phone.notifications.listDelivered()).toMatchObject([{ title: 'Reminders are working' }]);
  });

  it('is replaced by an explanation when notifications are blocked', async () => {
    await openSettings(buildPermissionOptions('denied'));

    await pressButton('Send a test reminder');

    expect(screen.getByText(/^Notifications are off\. Allow them/)).toBeOnTheScreen();
  });
});

describe('resets', () => {
  it('reissues every reminder silently when Sound is turned off', async () => {
    const phone = await openSettings();

    await pressControl('switch', 'Sound');

    expect(listPendingSoundFlags(phone)).toEqual(Array(50).fill(false));
  });

  it('saves Seated moves', async () => {
    const phone = await openSettings();

    await pressControl('switch', 'Seated moves');

    expect(screen.getByRole('switch', { name: 'Seated moves' })).toBeChecked();
    expect(readStorage(phone).settings.load().usesSeatedMoves).toBe(true);
  });
});

it.each([SAFETY_NOTE, SHORT_DISCLAIMER])('shows "%s"', async (text) => {
  await openSettings();

  expect(screen.getByText(text)).toBeOnTheScreen();
});
