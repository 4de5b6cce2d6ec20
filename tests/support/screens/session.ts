import { screen } from '@testing-library/react-native';

import type { PhoneOptions } from '../createPhone';
import { actOnPhone, advanceSeconds, pressButton, renderApp } from '../renderApp';

/** Launches `App`, starts a reset from Home and lets `elapsedSec` pass. */
export async function renderSession(elapsedSec: number, options?: PhoneOptions) {
  const phone = await renderApp(options);
  await pressButton('Start reset now');
  await advanceSeconds(phone, elapsedSec);
  return phone;
}

export async function quitSession() {
  await pressButton('Quit');
  await pressButton('Quit reset');
}

export function expectMove(title: string, remainingSec: number) {
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent(String(remainingSec));
}

/** Sends the event that react-native-screens sends for an iOS back gesture on the top screen. */
export async function swipeBack() {
  const nativeScreen = screen.container.queryAll((node) => node.type === 'RNSScreen').at(-1);
  const { preventNativeDismiss, onNativeDismissCancelled, onDismissed } = nativeScreen.props;
  const handleGesture = preventNativeDismiss ? onNativeDismissCancelled : onDismissed;
  await actOnPhone(() => handleGesture({ nativeEvent: { dismissCount: 1 } }));
}
