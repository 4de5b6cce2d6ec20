import type { PhoneOptions } from './createPhone';
import { pressButton, renderApp } from './renderApp';

/** Launches the app, opens History on its Sessions tab, and returns the phone. */
export async function openHistory(options?: PhoneOptions) {
  const phone = await renderApp(options);
  await pressButton('History');
  return phone;
}
