import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderApp } from '../support/renderApp';

it('cancels every reminder when reminders are turned off', async () => {
  const phone = await renderApp();
  await pressButton('Settings');

  await pressControl('switch', 'Reminders');

  expect(screen.getByRole('switch', { name: 'Reminders' })).not.toBeChecked();
  expect(phone.notifications.listPending()).toEqual([]);
});
