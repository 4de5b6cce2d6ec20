import type { FakePhone } from '../../dev/fakes/fakePhone';
import { createLaunchStore } from '../../src/stores/launchStore';
import { createPhone, type PhoneOptions } from './createPhone';

/** Launches the stores, without any screen, and waits for the launch-time work. */
export async function launchOnPhone(phone: FakePhone) {
  const launchStore = createLaunchStore(phone);
  phone.system.startProcess();
  launchStore.launch();
  const { stores } = launchStore.state;
  if (!stores) throw phone.system.loggedErrors.at(-1);
  phone.clock.advance(0);
  await stores.reminders.waitUntilIdle();
  return { phone, stores, kill: launchStore.dispose };
}

export async function launchStores(options?: PhoneOptions) {
  return launchOnPhone(await createPhone(options));
}

export type LaunchedApp = Awaited<ReturnType<typeof launchOnPhone>>;
