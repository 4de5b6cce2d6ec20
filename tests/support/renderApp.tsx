import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createFakeAppServices } from '../../dev/fakes/createFakeAppServices';
import type { FakePhone } from '../../dev/fakes/fakePhone';
import { App } from '../../src/App';
import { createPhone, type PhoneOptions } from './createPhone';
import { flushPromises } from './flushPromises';

/** Runs `action` on the phone, then lets the stores and React settle. */
export async function actOnPhone(action: () => void = () => undefined) {
  await act(async () => {
    action();
    await flushPromises();
  });
}

export async function launchApp(phone: FakePhone) {
  phone.system.startProcess();
  await render(<App services={createFakeAppServices(phone)} />);
  await actOnPhone(() => phone.clock.advance(0));
}

export async function killApp() {
  await screen.unmount();
}

/** Launches the real `App` on a fake phone with real SQLite, and returns the phone. */
export async function renderApp(options?: PhoneOptions) {
  const phone = await createPhone(options);
  await launchApp(phone);
  return phone;
}

export async function advanceSeconds(phone: FakePhone, seconds: number) {
  await actOnPhone(() => phone.clock.advance(seconds * 1000));
}

export async function advanceTo(phone: FakePhone, localTime: string) {
  await actOnPhone(() => phone.clock.advanceTo(localTime));
}

export async function tapReminder(phone: FakePhone) {
  await actOnPhone(() => phone.notifications.respond('start'));
}

export async function pressControl(
  role: 'button' | 'switch' | 'tab' | 'checkbox' | 'radio',
  name: string | RegExp,
) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await actOnPhone();
}

export async function pressButton(name: string | RegExp) {
  await pressControl('button', name);
}
