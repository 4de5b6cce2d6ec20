import { fireEvent, screen } from '@testing-library/react-native';

import type { PhoneOptions } from '../createPhone';
import { actOnPhone, pressButton, pressControl, renderApp } from '../renderApp';

/** Launches the app, opens History on its Sessions tab, and returns the phone. */
export async function openHistory(options?: PhoneOptions) {
  const phone = await renderApp(options);
  await pressButton('History');
  return phone;
}

/** Opens History on its Posture checks tab, by default on 7 April, and returns the phone. */
export async function openChecks(options?: PhoneOptions) {
  const phone = await openHistory({ now: '2027-04-07T12:00', ...options });
  await pressControl('tab', 'Posture checks');
  return phone;
}

/** Presses the confirmation sheet's button, which has the name of the row that opened it. */
export async function confirmDeletion(name: string) {
  await fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await actOnPhone();
}
