import { fireEvent, screen } from '@testing-library/react-native';

import { buildCheck, buildSession } from '../../dev/scenarios/records';
import { advanceSeconds, pressButton, pressControl, renderApp } from '../support/renderApp';
import { readRecords } from '../support/transferHistory';

const SECONDS_IN_WEEK = 7 * 24 * 60 * 60;

const getField = () => screen.getByLabelText('Type DELETE to confirm');

async function typeConfirmation(text: string) {
  const phone = await renderApp({
    sessions: [buildSession('2027-03-01')],
    checks: [buildCheck('2027-03-01', 88, { photoFileName: 'monday.jpg' })],
  });
  await pressButton('Settings');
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
  await advanceSeconds(phone, SECONDS_IN_WEEK);
  expect(phone.notifications.listDelivered()).toEqual([]);
});

it('returns to Home with a toast and the reminders banner', async () => {
  await typeConfirmation('DELETE');

  await pressButton('Delete');

  expect(screen.getByText('All data deleted')).toBeOnTheScreen();
  expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start reset now' })).toBeOnTheScreen();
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

it('deletes nothing on Cancel, and asks for the word again', async () => {
  const phone = await typeConfirmation('DELETE');

  await pressButton('Cancel');
  await pressButton('Delete all data');

  expect(readRecords(phone).sessions).toHaveLength(1);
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
