import { type PropsWithChildren, type ReactElement, useEffect, useEffectEvent } from 'react';
import { Image, StyleSheet, useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useSnapshot } from 'valtio';

import type { AppServices } from '../../src/services/appServices';
import type { CameraPreviewProps } from '../../src/services/cameraService';
import type { FakePhone } from './fakePhone';

/** Phones shorter than this have a plain status bar and a home button. */
const MIN_NOTCHED_HEIGHT = 780;
const NOTCHED_INSETS = { top: 54, bottom: 30, left: 0, right: 0 };
const PLAIN_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

function FakeSafeAreaProvider({ children }: PropsWithChildren): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : PLAIN_INSETS}>
        {children}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

export function createFakeAppServices(phone: FakePhone): AppServices {
  function FakeCameraPreview({ facing, onReady, onError }: CameraPreviewProps): ReactElement {
    const { source, isBroken } = useSnapshot(phone.camera.state);
    const reportStatus = useEffectEvent(() => {
      if (isBroken) onError(new Error('The fake camera is broken'));
      else onReady({ takePhoto: phone.camera.takePhoto });
    });
    useEffect(() => reportStatus(), [facing, isBroken]);
    return <Image aria-hidden source={{ uri: source.uri }} style={StyleSheet.absoluteFill} />;
  }

  return { ...phone, CameraPreview: FakeCameraPreview, SafeAreaProvider: FakeSafeAreaProvider };
}
