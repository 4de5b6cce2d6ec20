import { readStorage } from '../support/createPhone';
import { launchStores } from '../support/launchStores';

it('does not finish before the disclaimer is acknowledged', async () => {
  const { stores } = await launchStores({ onboardedAt: null });

  await stores.onboarding.finish();

  expect(stores.settings.state.isOnboarded).toBe(false);
});

it('asks for no permission while the schedule is invalid', async () => {
  const { phone, stores } = await launchStores({ onboardedAt: null });
  stores.onboarding.setDisclaimerAcknowledged(true);
  stores.onboarding.updateSchedule({ workdays: [] });

  await stores.onboarding.finish();

  expect(await phone.notifications.getPermission()).toBe('requestable');
});

it('writes once when finish is called again during the permission prompt', async () => {
  const { phone, stores } = await launchStores({ onboardedAt: null });
  stores.onboarding.setDisclaimerAcknowledged(true);

  await Promise.all([stores.onboarding.finish(), stores.onboarding.finish()]);

  expect(readStorage(phone).schedule.listVersions()).toHaveLength(1);
});

it('writes nothing more when finish is called after onboarding', async () => {
  const { phone, stores } = await launchStores({ onboardedAt: null });
  stores.onboarding.setDisclaimerAcknowledged(true);
  await stores.onboarding.finish();

  await stores.onboarding.finish();

  expect(readStorage(phone).schedule.listVersions()).toHaveLength(1);
});
