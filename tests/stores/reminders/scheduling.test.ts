import { DEFAULT_SCHEDULE } from '../../../src/domain/schedule/schedule';
import { launchOnPhone, launchStores } from '../../support/launchStores';
import { listPendingIds, listPendingSoundFlags } from '../../support/phoneState';

it('schedules nothing before onboarding', async () => {
  const { phone } = await launchStores({
    onboardedAt: null,
    prepare: ({ notifications }) => notifications.setPermission('granted'),
  });

  expect(listPendingIds(phone)).toEqual([]);
});

it('leaves exactly 50 requests after two reschedules at once', async () => {
  const { phone, stores } = await launchStores();

  stores.settings.saveSchedule({ ...DEFAULT_SCHEDULE, intervalMinutes: 30 });
  await Promise.resolve();
  await Promise.resolve();
  stores.settings.saveSchedule(DEFAULT_SCHEDULE);
  await stores.reminders.waitUntilIdle();

  expect(listPendingIds(phone)).toHaveLength(50);
});

it('cancels only the obsolete requests', async () => {
  const { phone, stores } = await launchStores();
  const cancel = jest.spyOn(phone.notifications, 'cancel');

  stores.settings.saveSchedule({ ...DEFAULT_SCHEDULE, workdays: [1, 2, 4, 5] });
  await stores.reminders.waitUntilIdle();

  expect(cancel.mock.calls).toEqual(Array(10).fill([expect.stringMatching(/^weekly-3-/)]));
});

it('keeps reminders pending when a change of every request is interrupted', async () => {
  const { phone, stores } = await launchStores();
  jest.spyOn(phone.notifications, 'schedule').mockRejectedValue(new Error('Interrupted'));

  stores.settings.saveSchedule({ ...DEFAULT_SCHEDULE, startMinute: 9 * 60 + 5 });
  await stores.reminders.waitUntilIdle();

  expect(listPendingIds(phone)).toHaveLength(49);
});

it('shows an error when scheduling fails', async () => {
  const { phone, stores } = await launchStores();
  jest.spyOn(phone.notifications, 'schedule').mockRejectedValueOnce(new Error('Failed'));

  stores.settings.updateSettings({ isSoundOn: false });
  await stores.reminders.waitUntilIdle();

  expect(stores.toasts.state.latest?.message).toMatch(/^Couldn't update your reminders/);
});

it('finishes an interrupted sound change on the next foreground', async () => {
  const { phone, stores } = await launchStores();
  jest.spyOn(phone.notifications, 'schedule').mockRejectedValueOnce(new Error('Failed'));
  stores.settings.updateSettings({ isSoundOn: false });

  phone.system.runInBackground();
  await stores.reminders.waitUntilIdle();

  expect(listPendingSoundFlags(phone)).toEqual(Array(50).fill(false));
});

it('reissues every request at a cold start', async () => {
  const { phone, kill } = await launchStores();
  kill();
  const schedule = jest.spyOn(phone.notifications, 'schedule');

  await launchOnPhone(phone);

  expect(schedule).toHaveBeenCalledTimes(50);
});

it('reissues nothing on a foreground without a change', async () => {
  const { phone, stores } = await launchStores();
  const schedule = jest.spyOn(phone.notifications, 'schedule');

  phone.system.runInBackground();
  await stores.reminders.waitUntilIdle();

  expect(schedule).not.toHaveBeenCalled();
});

it('follows the last saved schedule after the clock moves back before it', async () => {
  const { phone, stores, kill } = await launchStores({ now: '2027-03-10T09:00' });
  stores.settings.saveSchedule({ ...DEFAULT_SCHEDULE, workdays: [3] });
  kill();
  phone.clock.setTime('2027-02-01T09:00');

  const relaunched = await launchOnPhone(phone);

  expect(listPendingIds(phone)).toHaveLength(10);
  expect(relaunched.stores.progress.state.nextSlot.date).toBe('2027-02-03');
});

it('dismisses delivered reminders at a launch with reminders off', async () => {
  const { phone, stores, kill } = await launchStores({ now: '2027-03-02T09:00' });
  phone.clock.advanceTo('2027-03-02T10:00');
  expect(phone.notifications.listDelivered()).toHaveLength(1);
  stores.settings.updateSettings({ areRemindersEnabled: false });
  kill();

  await launchOnPhone(phone);

  expect(phone.notifications.listDelivered()).toEqual([]);
});
