import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { useImperativeHandle, useState } from 'react';

import { CameraPreview } from '../../../src/device/camera/CameraPreview';
import { setPlatform } from '../../support/device/setPlatform';

jest.mock('expo-camera', () => ({ CameraView: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const picture = { width: 3024, height: 4032, release: jest.fn() };
const image = { saveAsync: jest.fn(), release: jest.fn() };
const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
const takePictureAsync = jest.fn();
const onMount = jest.fn();

function FakeCameraView({ ref, facing }) {
  useImperativeHandle(ref, () => ({ takePictureAsync }));
  useState(() => onMount(facing));
  return null;
}

beforeEach(() => {
  jest.clearAllMocks();
  CameraView.mockImplementation(FakeCameraView);
  takePictureAsync.mockResolvedValue(picture);
  ImageManipulator.manipulate.mockReturnValue(context);
  context.resize.mockReturnValue(context);
  image.saveAsync.mockResolvedValue({ uri: 'file:///cache/a.jpg', width: 1200, height: 1600 });
});

afterEach(() => jest.useRealTimers());

function getCameraProps() {
  return CameraView.mock.lastCall[0];
}

async function renderReadyPreview() {
  const onReady = jest.fn();
  const { unmount } = await render(<CameraPreview facing="front" onReady={onReady} />);
  getCameraProps().onCameraReady();
  return { takePhoto: onReady.mock.lastCall[0].takePhoto, unmount };
}

it('asks for unmirrored 4:3 pictures', async () => {
  await render(<CameraPreview facing="front" />);

  expect(getCameraProps()).toMatchObject({ facing: 'front', mirror: false, ratio: '4:3' });
});

it.each([
  ['ios', ['front', 'back']],
  ['android', ['front']],
])('on %s, a change of facing mounts native views for %j', async (platform, expectedFacings) => {
  setPlatform(platform);
  const { rerender } = await render(<CameraPreview facing="front" />);

  await rerender(<CameraPreview facing="back" />);

  expect(onMount.mock.calls.flat()).toEqual(expectedFacings);
});

it('reports a mount error', async () => {
  const onError = jest.fn();
  await render(<CameraPreview facing="back" onError={onError} />);

  getCameraProps().onMountError({ message: 'Camera in use' });

  expect(onError).toHaveBeenCalledWith(new Error('Camera in use'));
});

it('keeps the original picture in memory', async () => {
  await (await renderReadyPreview()).takePhoto();

  expect(takePictureAsync).toHaveBeenCalledWith({ pictureRef: true, shutterSound: false });
});

it('saves a JPEG of at most 1600 px', async () => {
  const photo = await (await renderReadyPreview()).takePhoto();

  expect(context.resize).toHaveBeenCalledWith({ width: 1200, height: 1600 });
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
  expect(photo).toEqual({ uri: 'file:///cache/a.jpg', widthPx: 1200, heightPx: 1600 });
});

it('releases the bitmaps when saving fails', async () => {
  image.saveAsync.mockRejectedValue(new Error('Disk full'));
  const { takePhoto } = await renderReadyPreview();

  await expect(takePhoto()).rejects.toThrow('Disk full');

  for (const { release } of [picture, context, image]) expect(release).toHaveBeenCalled();
});

it('rejects when the camera stays pending for 10 seconds', async () => {
  takePictureAsync.mockReturnValue(new Promise(() => {}));
  const { takePhoto } = await renderReadyPreview();
  jest.useFakeTimers();

  const pendingPhoto = takePhoto();
  jest.advanceTimersByTime(10_000);

  await expect(pendingPhoto).rejects.toThrow('did not settle within 10000 ms');
});

it('rejects after the preview is unmounted', async () => {
  const { takePhoto, unmount } = await renderReadyPreview();

  await unmount();

  await expect(takePhoto()).rejects.toThrow('requires a mounted CameraPreview');
});
