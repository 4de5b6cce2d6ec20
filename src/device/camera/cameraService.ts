import { Camera } from 'expo-camera';
import { Accelerometer } from 'expo-sensors';

import type { CameraService } from '../../services/cameraService';
import { toPermissionStatus } from '../toPermissionStatus';

const SAMPLE_INTERVAL_MS = 100;

/** The weight of a new sample. One degree of sensor noise would move the score by up to 4 points. */
const SMOOTHING_FACTOR = 0.3;

export const deviceCameraService: CameraService = {
  getPermission: async () => toPermissionStatus(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await Camera.requestCameraPermissionsAsync()),

  subscribeToRoll(facing, listener) {
    let smoothedDeg: number | null = null;
    Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    const subscription = Accelerometer.addListener(({ x, y }) => {
      // iOS and Android report opposite signs on both axes, which the quotient cancels.
      const sampleDeg = (Math.atan(x / y) * 180) / Math.PI;
      // A phone that lies exactly flat has no roll.
      if (Number.isNaN(sampleDeg)) return;
      smoothedDeg ??= sampleDeg;
      smoothedDeg += SMOOTHING_FACTOR * (sampleDeg - smoothedDeg);
      listener(facing === 'back' ? smoothedDeg : -smoothedDeg);
    });
    return () => subscription.remove();
  },
};
