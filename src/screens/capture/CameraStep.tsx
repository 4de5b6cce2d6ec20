import { useIsFocused, useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { FrameSize } from '../../domain/posture/viewport';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useStores } from '../appContext';
import { LevelStatus } from './LevelStatus';
import { TimerButton } from './TimerButton';
import { Viewfinder } from './Viewfinder';

const PREVIEW_ASPECT_RATIO = 3 / 4;
/** In a shorter window the preview needs the hint's space. The guide has said the same. */
const MIN_HEIGHT_FOR_HINT = 700;

export function CameraStep(): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const window = useWindowDimensions();
  const { hasLargeText } = useTheme();
  const { capture } = useStores();
  const { facing, status, remainingSec, timerSec } = useSnapshot(capture.state);
  const [area, setArea] = useState<FrameSize>({
    width: window.width / 2,
    height: window.height / 2,
  });
  const previewWidth = Math.min(area.width, area.height * PREVIEW_ASPECT_RATIO);
  const isCounting = remainingSec !== null;
  const isBusy = isCounting || status === 'taking_photo';

  const switchButton = (
    <IconButton
      label={`Switch to ${facing === 'front' ? 'back' : 'front'} camera`}
      icon={SwitchCamera}
      isDisabled={isBusy}
      onPress={capture.switchCamera}
    />
  );
  const footer = (
    <>
      {window.height >= MIN_HEIGHT_FOR_HINT && !hasLargeText && (
        <Card>
          <AppText variant="bodyStrong">
            {isBusy ? 'Stand side-on and hold still' : 'Prop the phone up, then stand side-on'}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {isBusy ? 'Eyes ahead, arms relaxed.' : 'Three steps back, ear to hip in view.'}
          </AppText>
        </Card>
      )}
      <View style={styles.buttons}>
        <TimerButton timerSec={timerSec} isDisabled={isBusy} onPress={capture.cycleTimer} />
        {isCounting ? (
          <Button
            label="Cancel"
            variant="outline"
            style={styles.mainButton}
            onPress={capture.cancelPhoto}
          />
        ) : (
          <Button
            label="Take photo"
            icon={Camera}
            isDisabled={status === 'starting'}
            isBusy={status === 'taking_photo'}
            style={styles.mainButton}
            onPress={() => capture.takePhoto(() => navigation.navigate('Grading'))}
          />
        )}
      </View>
    </>
  );

  return (
    <Screen
      hasOwnScrollView
      header={
        <>
          <ScreenHeader title="Posture check" action={switchButton} />
          <LevelStatus />
        </>
      }
      footer={footer}
    >
      <View style={styles.area} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
        {isFocused && (
          <Viewfinder width={previewWidth} height={previewWidth / PREVIEW_ASPECT_RATIO} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: SPACING.margin,
  },
  buttons: { flexDirection: 'row', gap: SPACING.gap, marginTop: SPACING.tiny },
  mainButton: { flex: 1 },
});
