import type { PhoneOptions } from '../../support/createPhone';
import { flushPromises } from '../../support/flushPromises';
import { launchOnMonday } from '../../support/stores/grading';

async function launchWithCamera(options?: PhoneOptions) {
  const { phone, stores } = await launchOnMonday(options);
  const disconnect = stores.capture.connectCamera('front');
  stores.capture.handleCameraReady(phone.camera);

  async function runTimer() {
    stores.capture.takePhoto(jest.fn());
    phone.clock.advance(10_000);
    await flushPromises();
  }

  return { phone, stores, disconnect, runTimer };
}

it('plays a tick each second, then the shutter cue', async () => {
  const { phone, runTimer } = await launchWithCamera();

  await runTimer();

  expect(phone.feedback.cues.map(({ cue }) => cue)).toEqual([...Array(10).fill('tick'), 'shutter']);
});

it('plays no chime with sound off', async () => {
  const { phone, runTimer } = await launchWithCamera({ settings: { isSoundOn: false } });

  await runTimer();

  expect(new Set(phone.feedback.cues.map(({ isSoundOn }) => isSoundOn))).toEqual(new Set([false]));
});

it('records the roll at the shutter, not at the start of the countdown', async () => {
  const { phone, stores } = await launchWithCamera();
  stores.capture.takePhoto(jest.fn());

  phone.camera.setRoll(2);
  phone.clock.advance(10_000);
  await flushPromises();

  expect(stores.grading.state.unsaved?.draft.cameraRollDeg).toBe(2);
});

it('records a roll of 0 without a sensor', async () => {
  const { stores, runTimer } = await launchWithCamera({
    prepare: (phone) => {
      phone.camera.setRoll(null);
      phone.setPoseModelLoader(() => new Promise(jest.fn()));
    },
  });

  await runTimer();

  expect(stores.grading.state.unsaved?.draft.cameraRollDeg).toBe(0);
});

it('stops reading the sensor when the camera is disconnected', async () => {
  const { phone, stores, disconnect } = await launchWithCamera();

  disconnect();
  phone.camera.setRoll(5);

  expect(stores.capture.state.rollDeg).toBeNull();
});

it('takes no photo when the countdown ends on Tuesday', async () => {
  const { phone, runTimer } = await launchWithCamera({ now: '2027-03-08T23:59:55' });
  await runTimer();

  expect(phone.photos.temporaryUris.size).toBe(0);
});

it('names the check days when the countdown ends on Tuesday', async () => {
  const { stores, runTimer } = await launchWithCamera({ now: '2027-03-08T23:59:55' });
  await runTimer();

  expect(stores.toasts.state.latest?.message).toBe('Posture checks are on Mondays and Fridays.');
});

it('dates a photo by its shutter when the file arrives after midnight', async () => {
  const { phone, stores } = await launchWithCamera({ now: '2027-03-08T23:59:49' });
  stores.capture.takePhoto(jest.fn());

  phone.clock.advance(12_000);
  await flushPromises();

  expect(stores.grading.state.unsaved?.draft.localDate).toBe('2027-03-08');
});

it('deletes a photo that arrives after the camera was disconnected', async () => {
  const { phone, stores, disconnect } = await launchWithCamera();
  stores.capture.takePhoto(jest.fn());
  phone.clock.advance(10_000);

  disconnect();
  await flushPromises();

  expect(stores.grading.state.unsaved).toBeNull();
  expect(phone.photos.temporaryUris.size).toBe(0);
});

it('does not restart the countdown on a second press', async () => {
  const { phone, stores } = await launchWithCamera();
  stores.capture.takePhoto(jest.fn());
  phone.clock.advance(4000);

  stores.capture.takePhoto(jest.fn());

  expect(stores.capture.state.remainingSec).toBe(6);
});

it('reports a camera error when the shutter rejects', async () => {
  const { phone, stores, runTimer } = await launchWithCamera();
  phone.camera.setBroken(true);

  await runTimer();

  expect(stores.capture.state.status).toBe('failed');
});
