import { screen } from '@testing-library/react-native';

import { advanceSeconds, pressButton, renderApp } from '../support/renderApp';

it('runs a reset and returns to Home', async () => {
  const phone = await renderApp();
  await pressButton('Start reset now');
  await advanceSeconds(phone, 90);
  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Start reset now' })).toBeOnTheScreen();
});
