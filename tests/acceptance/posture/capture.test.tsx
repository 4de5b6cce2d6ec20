import { screen } from '@testing-library/react-native';

import { actOnPhone, advanceSeconds, pressButton, tapReminder } from '../../support/renderApp';
import { renderCamera } from '../../support/screens/postureCheck';

const queryGrading = () => screen.queryByRole('heading', { name: 'Your posture' });

it('starts on the front camera', async () => {
  await renderCamera();

  expect(screen.getByRole('button', { name: 'Switch to back camera' })).toBeEnabled();
});

it('is ready to take a photo after a switch to the back camera', async () => {
  await renderCamera();

  await pressButton('Switch to back camera');

  expect(screen.getByRole('button', { name: 'Switch to front camera' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

it('counts down from 10 seconds by default', async () => {
  const phone = await renderCamera();

  await pressButton('Take photo');
  await advanceSeconds(phone, 9);

  expect(screen.getByRole('timer', { name: 'Photo in 1' })).toBeOnTheScreen();
});

it('takes the photo after 3 seconds with the short timer', async () => {
  const phone = await renderCamera();
  await pressButton('Self-timer 10 seconds');

  await pressButton('Take photo');
  await advanceSeconds(phone, 3);

  expect(queryGrading()).toBeOnTheScreen();
});

it('takes the photo at once with the timer off', async () => {
  await renderCamera();
  await pressButton('Self-timer 10 seconds');
  await pressButton('Self-timer 3 seconds');
  expect(screen.getByRole('button', { name: 'Self-timer off' })).toBeEnabled();

  await pressButton('Take photo');

  expect(queryGrading()).toBeOnTheScreen();
});

it('disables the timer and camera buttons while counting', async () => {
  await renderCamera();

  await pressButton('Take photo');

  expect(screen.getByRole('button', { name: /^Self-timer/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: /^Switch to/ })).toBeDisabled();
});

it('keeps the screen awake only while counting', async () => {
  const phone = await renderCamera();

  await pressButton('Take photo');
  expect(phone.system.isScreenKeptAwake()).toBe(true);
  await advanceSeconds(phone, 10);

  expect(phone.system.isScreenKeptAwake()).toBe(false);
});

it.each([
  ['Cancel', () => pressButton('Cancel')],
  ['Back', () => pressButton('Back')],
  ['the background', (phone) => actOnPhone(() => phone.system.setVisibility('background'))],
])('cancels the countdown on %s', async (_name, interrupt) => {
  const phone = await renderCamera();
  await pressButton('Take photo');

  await interrupt(phone);
  await advanceSeconds(phone, 10);

  expect(phone.photos.temporaryUris.size).toBe(0);
  expect(phone.system.isScreenKeptAwake()).toBe(false);
});

it('cancels the countdown when a session covers Capture', async () => {
  const phone = await renderCamera({ now: '2027-03-08T10:39' });
  await pressButton('Back');
  await advanceSeconds(phone, 60);
  await pressButton(/^Posture check/);
  await pressButton('Take photo');
  await pressButton('Take photo');

  await tapReminder(phone);
  await advanceSeconds(phone, 10);

  expect(phone.photos.temporaryUris.size).toBe(0);
});

it.each([
  [3, 'Phone is level'],
  [3.1, 'Straighten the phone'],
  [-3.1, 'Straighten the phone'],
])('at a roll of %d° says "%s"', async (rollDeg, expected) => {
  const phone = await renderCamera();

  await actOnPhone(() => phone.camera.setRoll(rollDeg));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('continues the countdown while the phone is tilted', async () => {
  const phone = await renderCamera();
  await pressButton('Take photo');

  await actOnPhone(() => phone.camera.setRoll(6));
  await advanceSeconds(phone, 10);

  expect(queryGrading()).toBeOnTheScreen();
});

it('closes the camera when Monday ends', async () => {
  const phone = await renderCamera({ now: '2027-03-08T23:59' });

  await advanceSeconds(phone, 60);

  expect(screen.getByRole('heading', { name: 'Next check: Friday' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
});

it('does not present a reminder that fires during Capture', async () => {
  const phone = await renderCamera({ now: '2027-03-08T10:39' });

  await advanceSeconds(phone, 60);

  expect(phone.notifications.listDelivered()).toEqual([]);
});

it('presents reminders again after Capture closes', async () => {
  const phone = await renderCamera({ now: '2027-03-08T10:39' });

  await pressButton('Back');
  await advanceSeconds(phone, 60);

  expect(phone.notifications.listDelivered()).toHaveLength(1);
});
