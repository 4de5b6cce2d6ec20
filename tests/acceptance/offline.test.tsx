import { readStorage } from '../support/createPhone';
import { advanceSeconds, pressButton, renderApp } from '../support/renderApp';
import { openCamera, takePhoto } from '../support/screens/postureCheck';
import { MONDAY_MORNING } from '../support/times';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];

it('acceptance check 8: a reset, a posture check and a share succeed with no network call', async () => {
  const callNetwork = jest.fn(() => {
    throw new Error('Airplane mode');
  });
  for (const name of NETWORK_GLOBALS)
    Object.defineProperty(globalThis, name, { value: callNetwork });
  const phone = await renderApp({ now: MONDAY_MORNING });

  await pressButton('Start reset now');
  await advanceSeconds(phone, 90);
  await pressButton('Done');
  await openCamera();
  await takePhoto(phone);
  await pressButton('Save');
  await pressButton('Weekly card');
  await pressButton('Share');

  expect(readStorage(phone).sessions.listFinished()).toMatchObject([{ status: 'completed' }]);
  expect(readStorage(phone).checks.list()).toMatchObject([{ letter: 'B' }]);
  expect(phone.sharing.sharedFiles).toMatchObject([{ mimeType: 'image/png' }]);
  expect(callNetwork).not.toHaveBeenCalled();
});
