import type { FakePhone } from '../../dev/fakes/fakePhone';
import { buildSession } from '../../dev/scenarios/records';
import { launchOnPhone, launchStores } from '../support/launchStores';
import { listDeliveryTimes } from '../support/phoneState';

function returnInTimeZone(phone: FakePhone, timeZone: string) {
  const reload = jest.fn();
  phone.system.subscribeToReloads(reload);
  phone.system.runInBackground(() => phone.clock.setTimeZone(timeZone));
  phone.clock.advance(2000);
  return reload;
}

it('reloads the app on a return in another time zone', async () => {
  const { phone } = await launchStores();

  expect(returnInTimeZone(phone, 'Asia/Tokyo')).toHaveBeenCalledTimes(1);
});

it('does not reload the app on a return in the same time zone', async () => {
  const { phone } = await launchStores({ timeZone: 'Asia/Tokyo' });

  expect(returnInTimeZone(phone, 'Asia/Tokyo')).not.toHaveBeenCalled();
});

it('defers the reload until the session is over', async () => {
  const { phone, stores } = await launchStores();
  stores.session.start(null);
  const reload = returnInTimeZone(phone, 'Asia/Tokyo');
  expect(reload).not.toHaveBeenCalled();

  stores.session.quit();
  stores.session.dismissSummary();
  phone.clock.advance(60_000);

  expect(reload).toHaveBeenCalledTimes(1);
});

it('delivers reminders in the local time of the new zone', async () => {
  const { phone, kill } = await launchStores({ now: '2027-03-02T05:00' });
  kill();
  phone.clock.setTimeZone('America/New_York');
  await launchOnPhone(phone);

  phone.clock.advanceTo('2027-03-02T10:00');

  expect(listDeliveryTimes(phone)).toEqual(['2027-03-02T09:50']);
});

it('counts a session from Tokyo once its date arrives in Los Angeles', async () => {
  const { phone, stores } = await launchStores({
    now: '2027-06-14T20:00',
    timeZone: 'America/Los_Angeles',
    sessions: [buildSession('2027-06-14'), buildSession('2027-06-15')],
  });
  expect(stores.progress.state.streaks.current).toBe(1);

  phone.clock.advanceTo('2027-06-15T00:00');

  expect(stores.progress.state.streaks.current).toBe(2);
});

it('does not reload the app during onboarding', async () => {
  const { phone } = await launchStores({ onboardedAt: null });

  expect(returnInTimeZone(phone, 'Asia/Tokyo')).not.toHaveBeenCalled();
});
