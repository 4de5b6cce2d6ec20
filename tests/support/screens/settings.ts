import type { PhoneOptions } from '../createPhone';
import { pressButton, renderApp } from '../renderApp';

/** Launches the app, opens Settings, and returns the phone. */
export async function openSettings(options?: PhoneOptions) {
  const phone = await renderApp(options);
  await pressButton('Settings');
  return phone;
}
