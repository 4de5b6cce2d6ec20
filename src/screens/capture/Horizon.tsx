import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { isRollLevel } from '../../domain/posture/cameraRoll';
import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useStores } from '../appContext';

/** Two marks on the true horizontal, which show which way the phone is tilted. */
export function Horizon(): ReactElement | null {
  const { colors } = useTheme();
  const { rollDeg, facing } = useSnapshot(useStores().capture.state);
  if (rollDeg === null) return null;
  // `rollDeg` describes the photo, and the front camera's preview is its mirror image.
  const transform = [{ rotate: `${facing === 'front' ? -rollDeg : rollDeg}deg` }];
  const backgroundColor = isRollLevel(rollDeg) ? colors.success : colors.warningText;
  return (
    <View style={[styles.horizon, { transform }]}>
      <View style={[styles.mark, { backgroundColor }]} />
      <View style={[styles.mark, { backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  horizon: {
    position: 'absolute',
    top: '46%',
    left: '4%',
    right: '4%',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  mark: { width: '18%', height: 4, borderRadius: RADII.round },
});
