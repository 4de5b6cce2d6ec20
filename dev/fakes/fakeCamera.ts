import { proxy } from 'valtio/vanilla';

import type { CameraService, CameraShutter, CapturedPhoto } from '../../src/services/cameraService';
import { createFakePermission, type FakePermission } from './fakePermission';
import type { FakePhotoStorage } from './fakePhotoStorage';
import { createListeners } from './listeners';

interface FakeCameraState {
  /** What the camera sees. */
  source: CapturedPhoto;
  /** Makes the preview report an error and the shutter reject. */
  isBroken: boolean;
}

export interface FakeCamera extends CameraService, FakePermission, CameraShutter {
  readonly state: Readonly<FakeCameraState>;
  setSource: (source: CapturedPhoto) => void;
  setBroken: (isBroken: boolean) => void;
  /** Null means that the phone has no accelerometer. */
  setRoll: (rollDeg: number | null) => void;
}

export function createFakeCamera(photos: FakePhotoStorage, source: CapturedPhoto): FakeCamera {
  const state = proxy<FakeCameraState>({ source, isBroken: false });
  const rollListeners = createListeners<number>();
  let rollDeg: number | null = 0;

  return {
    ...createFakePermission(),
    state,
    setSource: (newSource) => void (state.source = newSource),
    setBroken: (isBroken) => void (state.isBroken = isBroken),
    setRoll(newRollDeg) {
      rollDeg = newRollDeg;
      if (rollDeg !== null) rollListeners.emit(rollDeg);
    },
    subscribeToRoll(_facing, listener) {
      if (rollDeg !== null) listener(rollDeg);
      return rollListeners.subscribe(listener);
    },
    takePhoto: () =>
      state.isBroken
        ? Promise.reject(new Error('The fake camera is broken'))
        : Promise.resolve(photos.createTemporary(state.source)),
  };
}
