import { fireEvent, screen } from '@testing-library/react-native';
import { secondsInWeek } from 'date-fns/constants';

import { buildCheck, buildSession } from '../../../dev/scenarios/records';
import { readRecords } from '../../support/phoneState';
import { advanceSeconds, pressButton, pressControl } from '../../support/renderApp';
import { expectHome } from '../../support/screens/home';
import { openSettings } from '../../support/screens/settings';

const getField = () => screen.getByLabelText('Type DELETE to confirm');

async function typeConfirmation(text: string) {
  const phone = await openSettings({
    sessions: [buildSession('2027-03-01')],
    checks: [buildCheck('2027-03-01', 88, { photoFileName: 'monday.jpg' })],
  });
  await pressButton('Delete all data');
  await fireEvent.changeText(getField(), text);
  return phone;
}

it('acceptance check 10: Delete all data empties History and the photos, and no reminder fires', async () => {
  const phone = await typeConfirmation('DELETE');

  await pressButton('Delete');

  await pressButton('History');
  expect(screen.getByText('No sessions yet — your first reset starts at 09:50')).toBeOnTheScreen();
  await pressControl('tab', 'Posture checks');
  expect(screen.getByText('No posture checks yet')).toBeOnTheScreen();
  expect(phone.photos.listFileNames()).toEqual([]);
  phone.system.setVisibility('background');
  await advanceSeconds(phone, secondsInWeek);
  expect(phone.notifications.listDelivered()).toEqual([]);
});

it('confirms the deletion with a toast', async () => {
  await typeConfirmation('DELETE');
  await pressButton('Delete');

  expect(screen.getByText('All data deleted')).toBeOnTheScreen();
});

it('shows that reminders are off after the deletion', async () => {
  await typeConfirmation('DELETE');
  await pressButton('Delete');

  expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
});

it('returns to Home after the deletion', async () => {
  await typeConfirmation('DELETE');
  await pressButton('Delete');

  expectHome();
});

it.each(['DELETE', ' delete ', 'Delete'])('accepts the confirmation %j', async (text) => {
  await typeConfirmation(text);

  expect(screen.getByRole('button', { name: 'Delete' })).toBeEnabled();
});

it.each(['', 'DELET', 'DELETE ALL'])('refuses the confirmation %j', async (text) => {
  await typeConfirmation(text);

  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

it('turns autocorrection off in the field', async () => {
  await typeConfirmation('');

  expect(getField()).toHaveProp('autoCorrect', false);
});

it('deletes nothing on Cancel', async () => {
  const phone = await typeConfirmation('DELETE');
  await pressButton('Cancel');
  await pressButton('Delete all data');

  expect(readRecords(phone).sessions).toHaveLength(1);
});

it('clears the confirmation field on Cancel', async () => {
  await typeConfirmation('DELETE');
  await pressButton('Cancel');
  await pressButton('Delete all data');

  expect(getField()).toHaveDisplayValue('');
});

it.each([
  ['the transaction', 0, "Couldn't delete your data. Please try again."],
  ['a photo deletion', 9, "Couldn't finish deleting. Please try again."],
])('keeps the sheet for a retry when %s fails', async (_name, skipCount, message) => {
  const phone = await typeConfirmation('DELETE');
  phone.faults.failNextWrite(skipCount);

  await pressButton('Delete');
  expect(screen.getByText(message)).toBeOnTheScreen();

  await pressButton('Delete');
  expect(screen.getByText('All data deleted')).toBeOnTheScreen();
  expect(phone.photos.listFileNames()).toEqual([]);
});
