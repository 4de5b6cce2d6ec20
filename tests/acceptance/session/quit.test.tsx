import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { actOnPhone, advanceSeconds, pressButton } from '../../support/renderApp';
import { expectMove, renderSession, swipeBack } from '../../support/screens/session';

// The iOS BackHandler, which Jest loads, drops its listeners.
const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

async function pressAndroidBack() {
  const [, listener] = addBackListener.mock.lastCall;
  await actOnPhone(listener);
}

describe.each([
  { source: 'Quit', requestQuit: () => pressButton('Quit') },
  { source: 'Android back', requestQuit: pressAndroidBack },
  { source: 'the iOS back gesture', requestQuit: swipeBack },
])('$source', ({ requestQuit }) => {
  it('asks for confirmation', async () => {
    await renderSession(5);

    await requestQuit();

    expect(screen.getByRole('heading', { name: 'Quit this reset?' })).toBeOnTheScreen();
  });

  it('pauses the timer until the confirmation is cancelled', async () => {
    const phone = await renderSession(5);

    await requestQuit();
    await advanceSeconds(phone, 60);
    await pressButton('Keep going');
    await advanceSeconds(phone, 1);

    expectMove('Chin tuck', 14);
  });
});

it('leaves a paused session paused when the confirmation is cancelled', async () => {
  await renderSession(5);
  await pressButton('Pause');

  await pressButton('Quit');
  await pressButton('Stay paused');

  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

it('replaces a confirmation left open for over 30 minutes with the summary', async () => {
  const phone = await renderSession(25);
  await pressButton('Quit');

  await advanceSeconds(phone, 31 * 60);

  expect(screen.queryByText('Quit this reset?')).not.toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Good start' })).toBeOnTheScreen();
});
