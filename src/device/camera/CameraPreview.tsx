import { CameraView } from 'expo-camera';
import { type ReactElement, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { CameraPreviewProps, CapturedPhoto } from '../../services/cameraService';
import { takePhoto } from './takePhoto';

export function CameraPreview({ facing, onReady, onError }: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  async function takePhotoWithMountedCamera(): Promise<CapturedPhoto> {
    if (cameraRef.current === null) throw new Error('takePhoto requires a mounted CameraPreview.');
    return takePhoto(cameraRef.current);
  }

  return (
    <CameraView
      // iOS calls onCameraReady once per native view, so each facing gets its own. On Android,
      // destroying the old view would unbind the new view's camera.
      key={Platform.OS === 'ios' ? facing : undefined}
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing={facing}
      mirror={false}
      ratio="4:3"
      onCameraReady={() => onReady({ takePhoto: takePhotoWithMountedCamera })}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}
