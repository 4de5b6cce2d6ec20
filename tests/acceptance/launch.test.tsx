import { screen } from '@testing-library/react-native';

import { buildSession } from '../../dev/scenarios/records';
import { readStorage } from '../support/createPhone';
import { pressButton, renderApp } from '../support/renderApp';
import { expectHome } from '../support/screens/home';

const GARBAGE_BYTES = new Uint8Array(4096).fill(7);

it('opens on Home after onboarding', async () => {
  await renderApp();

  expectHome();
});

it('shows an error screen for a database that cannot be opened', async () => {
  await renderApp({ prepare: (phone) => phone.databaseFile.writeBytes(GARBAGE_BYTES) });

  expect(screen.getByRole('heading', { name: "Couldn't open your history" })).toBeOnTheScreen();
});

it('asks for an update when the database has a newer version', async () => {
  await renderApp({ prepare: (phone) => phone.openDatabase().execute('PRAGMA user_version = 99') });

  expect(screen.getByRole('heading', { name: 'Time for an update' })).toBeOnTheScreen();
});

it('opens the same history on Retry', async () => {
  const session = buildSession('2027-03-01');
  const phone = await renderApp({
    sessions: [session],
    prepare: ({ faults }) => faults.failNextWrite(),
  });

  await pressButton('Retry');

  expectHome();
  expect(readStorage(phone).sessions.listFinished()).toEqual([session]);
});

it('recovers from an unexpected error on Retry', async () => {
  // React also reports an error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  await renderApp({
    prepare: ({ system }) =>
      jest.spyOn(system, 'hideSplashScreen').mockImplementationOnce(() => {
        throw new Error('Injected error');
      }),
  });
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();

  await pressButton('Retry');

  expectHome();
});
