import type { PhoneOptions } from '../../support/createPhone';
import { launchOnPhone, launchStores } from '../../support/launchStores';
import { listDeliveryTimes, listPendingIds } from '../../support/phoneState';
import { parseMinute } from '../../support/times';

/** Lets the reminders of Tuesday 2 March fire until `time`, then snoozes the newest. */
async function snoozeAt(time: string, options?: PhoneOptions) {
  const { phone, stores } = await launchStores({ now: '2027-03-02T09:00', ...options });
  phone.clock.advanceTo(`2027-03-02T${time}`);
  phone.notifications.respond('snooze');
  await stores.reminders.waitUntilIdle();
  return { phone, stores };
}

it('delivers one reminder 10 minutes later', async () => {
  const { phone } = await snoozeAt('09:52');

  phone.clock.advanceTo('2027-03-02T10:39');

  expect(listDeliveryTimes(phone)).toEqual(['2027-03-02T10:02']);
});

it('confirms the new time', async () => {
  const { stores } = await snoozeAt('09:52');

  expect(stores.toasts.state.latest?.message).toBe('Snoozed until 10:02');
});

it('starts a session for the same slot', async () => {
  const { phone, stores } = await snoozeAt('09:52');

  phone.clock.advanceTo('2027-03-02T10:02');
  phone.notifications.respond('start');

  expect(stores.session.state.player?.slotMinute).toBe(parseMinute('09:50'));
});

it.each([
  ['10:30', 'Not snoozed: your next reset is within 10 minutes'],
  ['17:51', 'Not snoozed: that would be after your work hours'],
])('is refused at %s with "%s"', async (time, expectedMessage) => {
  const { phone, stores } = await snoozeAt(time);

  expect(stores.toasts.state.latest?.message).toBe(expectedMessage);
  expect(listPendingIds(phone)).not.toContain('snooze');
});

it.each(['10:29', '17:50'])('is accepted at %s', async (time) => {
  const { phone } = await snoozeAt(time);

  expect(listPendingIds(phone)).toContain('snooze');
});

it('is cancelled when a session starts', async () => {
  const { phone, stores } = await snoozeAt('09:52');

  stores.session.start(null);

  expect(listPendingIds(phone)).not.toContain('snooze');
});

it('is cancelled by a pause', async () => {
  const { phone, stores } = await snoozeAt('09:52');

  stores.settings.pauseReminders('one_hour');
  await stores.reminders.waitUntilIdle();

  expect(listPendingIds(phone)).not.toContain('snooze');
});

it('fits beside a full plan', async () => {
  const { phone } = await snoozeAt('09:31', { schedule: { intervalMinutes: 30 } });

  expect(listPendingIds(phone)).toContain('snooze');
});

it('is scheduled when the action launches the app', async () => {
  const { phone, kill } = await launchStores({ now: '2027-03-02T09:00' });
  kill();
  phone.clock.advanceTo('2027-03-02T09:50');
  phone.notifications.respond('snooze');

  await launchOnPhone(phone);

  expect(listPendingIds(phone)).toContain('snooze');
});
