import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { AppText } from '../../components/AppText';
import type { FrameSize } from '../../domain/posture/viewport';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useServices, useStores } from '../appContext';
import { FigureOutline } from './FigureOutline';
import { Horizon } from './Horizon';

/** The digits' size as a share of the preview's width, so that they can be read from 2 m. */
const DIGIT_WIDTH_FRACTION = 0.54;

/** The camera and its sensor run while this is mounted. */
export function Viewfinder({ width, height }: FrameSize): ReactElement {
  const { colors } = useTheme();
  const { CameraPreview } = useServices();
  const { capture } = useStores();
  const { facing, remainingSec } = useSnapshot(capture.state);
  const digitSize = width * DIGIT_WIDTH_FRACTION;

  useEffect(() => capture.connectCamera(facing), [capture, facing]);

  return (
    <View style={[styles.viewfinder, { width, height, backgroundColor: colors.surface }]}>
      <CameraPreview
        facing={facing}
        onReady={capture.handleCameraReady}
        onError={capture.handleCameraError}
      />
      <FigureOutline />
      <Horizon />
      {remainingSec !== null && (
        <View
          accessible
          role="timer"
          aria-label={`Photo in ${remainingSec}`}
          style={[styles.countdown, { backgroundColor: colors.scrim }]}
        >
          <AppText variant="numeral" style={{ fontSize: digitSize, lineHeight: digitSize * 1.08 }}>
            {remainingSec}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { borderRadius: RADII.card, overflow: 'hidden' },
  // It covers only the legs, so the user can still see whether ear and hip are in view.
  countdown: {
    position: 'absolute',
    left: SPACING.gap,
    right: SPACING.gap,
    bottom: SPACING.gap,
    alignItems: 'center',
    borderRadius: RADII.small,
  },
});
