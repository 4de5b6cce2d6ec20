import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useCallback, useState } from 'react';
import { useSnapshot } from 'valtio';

import { isCheckDate } from '../../domain/posture/checkDays';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { useStores } from '../appContext';
import { CameraStep } from './CameraStep';
import { CameraFailed, ChecksClosed, PermissionDenied } from './CaptureMessages';
import { GuideStep } from './GuideStep';

function CurrentStep(): ReactElement {
  const { cameraPermission, capture, clock } = useStores();
  const permission = useSnapshot(cameraPermission.state).status;
  const { status } = useSnapshot(capture.state);
  const today = useSnapshot(clock.state).now.date;
  const [hasReadGuide, setHasReadGuide] = useState(false);

  async function openCamera(): Promise<void> {
    await cameraPermission.request();
    setHasReadGuide(true);
  }

  // A photo whose shutter was released just before midnight still belongs to the check day.
  if (!isCheckDate(today) && status !== 'taking_photo') return <ChecksClosed today={today} />;
  if (permission === 'denied' || (hasReadGuide && permission !== 'granted')) {
    return <PermissionDenied canAskAgain={permission !== 'denied'} />;
  }
  if (!hasReadGuide) return <GuideStep onContinue={() => void openCamera()} />;
  return status === 'failed' ? <CameraFailed /> : <CameraStep />;
}

export function CaptureScreen(): ReactElement {
  const { cameraPermission, capture, doNotDisturb, grading } = useStores();
  const isFocused = useIsFocused();

  useFocusEffect(
    useCallback(() => {
      void cameraPermission.refresh();
      capture.clearError();
      grading.preloadModel();
      return doNotDisturb.hold();
    }, [cameraPermission, capture, doNotDisturb, grading]),
  );

  return (
    <ThemeProvider isDark>
      {isFocused && <StatusBar style="light" />}
      <CurrentStep />
    </ThemeProvider>
  );
}
