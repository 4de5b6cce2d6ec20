import { fireEvent, screen } from '@testing-library/react-native';

import { WHEEL_ROW_HEIGHT } from '../../../src/components/schedule/Wheel';
import { type PhoneOptions, readStorage } from '../../support/createPhone';
import { pressButton, pressControl } from '../../support/renderApp';
import { listLabels } from '../../support/screens/listLabels';
import { openSettings } from '../../support/screens/settings';
import {
  adjustWheel,
  getWheel,
  selectTime,
  selectWheelOption,
} from '../../support/screens/workHours';
import { formatMinute } from '../../support/times';

const TWELVE_HOUR_PHONE: PhoneOptions = {
  prepare: (phone) => phone.system.setPreferences({ uses24HourClock: false }),
};

async function openEditor(options?: PhoneOptions) {
  const phone = await openSettings(options);
  await pressButton(/^Work hours/);
  return phone;
}

async function enterHours({ start, end, interval }) {
  await selectTime('Start', start);
  await selectTime('End', end);
  await pressControl('radio', `${interval} minutes`);
}

describe.each([
  { start: '07:00', end: '15:30', interval: 50, count: 10, first: '07:50', last: '15:20' },
  { start: '08:00', end: '12:00', interval: 60, count: 4, first: '09:00', last: '12:00' },
])('$start–$end every $interval minutes', ({ count, first, last, ...hours }) => {
  it(`previews ${first} to ${last} before Save`, async () => {
    await openEditor();

    await enterHours(hours);

    const label = new RegExp(`^${count} resets a day: ${first}, .* ${last}$`);
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it(`schedules reminders from ${first} to ${last} on Save`, async () => {
    const phone = await openEditor();
    await enterHours(hours);

    await pressButton('Save');

    const pending = phone.notifications.listPending();
    const times = pending.map(({ slotMinute }) => formatMinute(slotMinute)).sort();
    expect([times.length, times[0], times.at(-1)]).toEqual([count * 5, first, last]);
  });
});

it.each([
  { start: '09:00', end: '09:00', interval: 50, message: /^The end time must be after the start/ },
  { start: '09:00', end: '09:45', interval: 50, message: /^No reset fits in these hours/ },
  { start: '09:00', end: '21:30', interval: 30, message: /^That is more than 24 resets a day/ },
])('explains why $start–$end every $interval cannot be saved', async ({ message, ...hours }) => {
  await openEditor();

  await enterHours(hours);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('announces a problem to the screen reader', async () => {
  const phone = await openEditor();

  await selectTime('Start', '19:00');

  expect(phone.feedback.announcements.at(-1)).toBe('The end time must be after the start time');
});

it('opens on the saved hours and interval', async () => {
  await openEditor({ schedule: { startMinute: 7 * 60 + 35, intervalMinutes: 45 } });

  expect(screen.getByRole('tab', { name: 'Start, 07:35' })).toBeSelected();
  expect(getWheel('Start minute')).toHaveAccessibilityValue({ text: '35' });
  expect(listLabels('radio', { checked: true })).toEqual(['45 minutes']);
});

it('shows the saved interval in Settings', async () => {
  await openEditor();
  await pressControl('radio', '90 minutes');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Every, 90 min' })).toBeOnTheScreen();
});

it('discards the draft on Cancel', async () => {
  await openEditor();
  await pressControl('radio', '90 minutes');

  await pressButton('Cancel');
  await pressButton(/^Every/);

  expect(listLabels('radio', { checked: true })).toEqual(['50 minutes']);
});

it('keeps the draft for a retry when the write fails', async () => {
  const phone = await openEditor();
  await pressControl('radio', '90 minutes');
  phone.faults.failNextWrite();
  await pressButton('Save');

  await pressButton('Save');

  const versions = readStorage(phone).schedule.listVersions();
  expect(versions.map(({ intervalMinutes }) => intervalMinutes)).toEqual([50, 90]);
});

describe('a wheel', () => {
  it.each([
    { rowOffset: 7.4, expected: '07:00' },
    { rowOffset: 7.6, expected: '08:00' },
    { rowOffset: -2, expected: '00:00' },
    { rowOffset: 25, expected: '23:00' },
  ])('selects $expected when scrolled by $rowOffset rows', async ({ rowOffset, expected }) => {
    await openEditor();
    const [scrollView] = getWheel('Start hour').queryAll(({ type }) => type === 'RCTScrollView');

    await fireEvent.scroll(scrollView, {
      nativeEvent: { contentOffset: { y: rowOffset * WHEEL_ROW_HEIGHT } },
    });

    expect(screen.getByRole('tab', { name: `Start, ${expected}` })).toBeOnTheScreen();
  });

  it('wraps from 00 to 55 for a screen reader, without changing the hour', async () => {
    await openEditor();

    await adjustWheel('Start minute', 'decrement');

    expect(screen.getByRole('tab', { name: 'Start, 09:55' })).toBeOnTheScreen();
  });
});

describe('on a 12-hour phone', () => {
  it('shows every time with AM or PM', async () => {
    await openEditor(TWELVE_HOUR_PHONE);

    expect(screen.getByRole('tab', { name: 'End, 6:00 PM' })).toBeOnTheScreen();
    expect(screen.getByLabelText(/^10 resets a day: 9:50 AM, .* 5:20 PM$/)).toBeOnTheScreen();
  });

  it.each([
    { period: 'AM', expected: '00:00' },
    { period: 'PM', expected: '12:00' },
  ])('saves 12 $period as $expected', async ({ period, expected }) => {
    const phone = await openEditor(TWELVE_HOUR_PHONE);
    await selectWheelOption('Start hour', '12');
    await selectWheelOption('Start AM or PM', period);

    await pressButton('Save');

    const { startMinute } = readStorage(phone).schedule.listVersions().at(-1);
    expect(formatMinute(startMinute)).toBe(expected);
  });
});
