import { screen } from '@testing-library/react-native';
import { secondsInDay } from 'date-fns/constants';

import { buildSession } from '../../../dev/scenarios/records';
import { listDates } from '../../../src/domain/calendar';
import { type PhoneOptions, readStorage } from '../../support/createPhone';
import { advanceSeconds, pressButton, pressControl } from '../../support/renderApp';
import { openSettings } from '../../support/screens/settings';

async function openDaysOff(options?: PhoneOptions) {
  const phone = await openSettings({ now: '2027-03-02T09:00', ...options });
  await pressButton(/^Days off/);
  return phone;
}

function getDay(date: string) {
  return screen.getByRole('checkbox', { name: new RegExp(`${date},`) });
}

async function toggleDay(date: string) {
  await pressControl('checkbox', `${date}, day off`);
}

describe('the calendar', () => {
  it('checks a pressed workday', async () => {
    await openDaysOff();

    await toggleDay('Wednesday 3 March');

    expect(getDay('Wednesday 3 March')).toBeChecked();
  });

  it('deletes a day off that is pressed again', async () => {
    const phone = await openDaysOff({ daysOff: ['2027-03-03'] });

    await toggleDay('Wednesday 3 March');

    expect(readStorage(phone).schedule.listDaysOff()).toEqual([]);
  });

  it('stores a day off in a later month', async () => {
    const phone = await openDaysOff();

    await pressButton('Next month');
    await toggleDay('Thursday 1 April');

    expect(readStorage(phone).schedule.listDaysOff()).toEqual(['2027-04-01']);
  });

  it('names today', async () => {
    await openDaysOff({ now: '2027-03-02T09:00' });

    expect(getDay('Tuesday 2 March')).toHaveAccessibleName('Today, Tuesday 2 March, day off');
  });

  it('disables a date that is not a workday', async () => {
    await openDaysOff();

    expect(getDay('Saturday 6 March')).toBeDisabled();
  });

  it('enables a day off that is not a workday, so that it can be removed', async () => {
    await openDaysOff({ daysOff: ['2027-03-06'] });

    expect(getDay('Saturday 6 March')).toBeEnabled();
  });

  it('stops at the month of onboarding', async () => {
    await openDaysOff();

    expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  });

  it('leaves the date unchecked when the write fails', async () => {
    const phone = await openDaysOff();
    phone.faults.failNextWrite();

    await toggleDay('Wednesday 3 March');

    expect(getDay('Wednesday 3 March')).not.toBeChecked();
  });
});

describe('upcoming days off', () => {
  it('says that none is planned when all are past', async () => {
    await openDaysOff({ daysOff: ['2027-03-01'] });

    expect(screen.getByText('No days off planned')).toBeVisible();
  });

  it('lists a period with its day count', async () => {
    await openDaysOff({ daysOff: ['2027-03-05', '2027-03-08'] });

    expect(screen.getByRole('button', { name: 'Fri 5 Mar – Mon 8 Mar, 2 days' })).toBeVisible();
  });

  it('shows the month of a pressed period', async () => {
    await openDaysOff({ daysOff: ['2028-01-03'] });

    await pressButton('3 Jan 2028, 1 day');

    expect(screen.getByRole('heading', { name: 'January 2028' })).toBeVisible();
  });
});

describe('a day off', () => {
  it('has no reminders', async () => {
    const phone = await openDaysOff({ now: '2027-03-02T23:00' });
    await toggleDay('Wednesday 3 March');

    await advanceSeconds(phone, secondsInDay);

    expect(phone.notifications.listDelivered()).toHaveLength(0);
  });

  it('leaves the reminders of the next workday', async () => {
    const phone = await openDaysOff({ now: '2027-03-02T23:00' });
    await toggleDay('Wednesday 3 March');

    await advanceSeconds(phone, 2 * secondsInDay);

    expect(phone.notifications.listDelivered()).toHaveLength(10);
  });

  it('keeps the streak: 5, three past days off and one session make 6', async () => {
    const dates = [...listDates('2027-03-01', 5), '2027-03-11'];
    await openDaysOff({
      now: '2027-03-11T12:00',
      sessions: dates.map((date) => buildSession(date)),
    });

    await toggleDay('Monday 8 March');
    await toggleDay('Tuesday 9 March');
    await toggleDay('Wednesday 10 March');
    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByLabelText('Streak: 6 workdays')).toBeVisible();
  });
});
