import { screen } from '@testing-library/react-native';

import type { FakePhone } from '../../../dev/fakes/fakePhone';
import { makeModelUnavailable } from '../../../dev/fakes/poseModelFaults';
import { actOnPhone, pressButton, renderApp } from '../../support/renderApp';
import { openCamera } from '../../support/screens/postureCheck';
import { MONDAY_MORNING } from '../../support/times';

async function renderMonday(prepareCamera: (camera: FakePhone['camera']) => void = jest.fn()) {
  const phone = await renderApp({ now: MONDAY_MORNING, prepare: makeModelUnavailable });
  prepareCamera(phone.camera);
  return phone;
}

it('acceptance check 11: with the camera denied, Capture explains why and links to settings', async () => {
  const phone = await renderMonday((camera) => camera.setPermission('denied'));

  await pressButton(/^Posture check/);
  await pressButton('Open settings');

  expect(screen.getByText(/^A posture check needs one side-on photo/)).toBeOnTheScreen();
  expect(phone.system.getOpenSettingsCount()).toBe(1);
});

it('shows the guide before it asks for permission', async () => {
  const phone = await renderMonday();

  await pressButton(/^Posture check/);

  expect(screen.getByRole('heading', { name: 'Stand side-on' })).toBeOnTheScreen();
  expect(await phone.camera.getPermission()).toBe('requestable');
});

it('opens the camera when the user returns from settings with the permission', async () => {
  const phone = await renderMonday((camera) => camera.setPromptAnswer('denied'));
  await openCamera();
  expect(screen.getByRole('heading', { name: 'The camera is off' })).toBeOnTheScreen();

  await actOnPhone(() => phone.system.runInBackground(() => phone.camera.setPermission('granted')));

  expect(screen.getByRole('button', { name: /^Self-timer/ })).toBeOnTheScreen();
});

it('asks again after a refusal that the OS does not treat as final', async () => {
  const phone = await renderMonday((camera) => camera.setPromptAnswer('requestable'));
  await openCamera();
  phone.camera.setPromptAnswer('granted');

  await pressButton('Allow camera');

  expect(screen.getByRole('button', { name: /^Self-timer/ })).toBeOnTheScreen();
});

it('recovers from a camera error with Try again', async () => {
  const phone = await renderMonday((camera) => camera.setBroken(true));
  await openCamera();
  await actOnPhone(() => phone.camera.setBroken(false));

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});
