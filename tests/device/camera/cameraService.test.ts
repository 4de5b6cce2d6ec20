import { Camera } from 'expo-camera';
import { Accelerometer } from 'expo-sensors';

import { deviceCameraService as camera } from '../../../src/device/camera/cameraService';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-sensors', () => ({
  Accelerometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));

/** Returns the sample of an upright phone that is turned clockwise, seen from its screen. */
function createSample(platform, clockwiseDeg) {
  const angleRad = (clockwiseDeg * Math.PI) / 180;
  const sign = platform === 'ios' ? 1 : -1;
  return { x: sign * Math.sin(angleRad), y: -sign * Math.cos(angleRad) };
}

function listRolls(facing, samples) {
  const rollsDeg = [];
  camera.subscribeToRoll(facing, (rollDeg) => rollsDeg.push(rollDeg));
  samples.forEach((sample) => Accelerometer.addListener.mock.lastCall[0](sample));
  return rollsDeg;
}

it.each([
  ['ios', 'back', -5],
  ['android', 'back', -5],
  ['ios', 'front', 5],
  ['android', 'front', 5],
])('reports a 5° clockwise turn on %s, %s camera, as %i°', (platform, facing, expectedDeg) => {
  expect(listRolls(facing, [createSample(platform, 5)])).toEqual([expect.closeTo(expectedDeg)]);
});

it('damps a single outlying sample', () => {
  const samples = [0, 0, 2].map((clockwiseDeg) => createSample('ios', clockwiseDeg));

  expect(listRolls('front', samples).at(-1)).toBeCloseTo(0.6);
});

it('ignores the sample of a phone that lies flat', () => {
  expect(listRolls('front', [{ x: 0, y: 0 }, createSample('ios', 5)])).toEqual([expect.closeTo(5)]);
});

it('stops the sensor on unsubscribe', () => {
  const remove = jest.fn();
  Accelerometer.addListener.mockReturnValueOnce({ remove });

  camera.subscribeToRoll('back', jest.fn())();

  expect(remove).toHaveBeenCalled();
});

it('reads the permission without a prompt', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ status: 'undetermined', canAskAgain: true });

  expect(await camera.getPermission()).toBe('requestable');
});

it("reports the prompt's answer", async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });

  expect(await camera.requestPermission()).toBe('denied');
});
