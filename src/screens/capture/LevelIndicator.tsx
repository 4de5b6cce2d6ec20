import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { Pill } from '../../components/posture/Pill';
import { isRollLevel } from '../../domain/posture/cameraRoll';
import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useServices, useStores } from '../appContext';

const STATES = {
  level: { icon: Check, text: 'Phone is level', color: 'success', fill: 'mintTint' },
  tilted: {
    icon: TriangleAlert,
    text: 'Straighten the phone',
    color: 'warningText',
    fill: 'sandTint',
  },
} as const;

/** The true horizon and a verdict on it. Without an accelerometer it shows nothing. */
export function LevelIndicator(): ReactElement | null {
  const { colors } = useTheme();
  const { feedback } = useServices();
  const { rollDeg, facing } = useSnapshot(useStores().capture.state);
  const state = STATES[isRollLevel(rollDeg ?? 0) ? 'level' : 'tilted'];
  const hasSensor = rollDeg !== null;

  useEffect(() => {
    if (hasSensor) feedback.announce(state.text);
  }, [feedback, hasSensor, state]);

  if (!hasSensor) return null;
  // `rollDeg` describes the photo, and the front camera's preview is its mirror image.
  const transform = [{ rotate: `${facing === 'front' ? -rollDeg : rollDeg}deg` }];
  const markStyle = [styles.mark, { backgroundColor: colors[state.color] }];
  return (
    <>
      <View style={[styles.horizon, { transform }]}>
        <View style={markStyle} />
        <View style={markStyle} />
      </View>
      <Pill {...state} position="top" />
    </>
  );
}

const styles = StyleSheet.create({
  horizon: {
    position: 'absolute',
    top: '50%',
    left: '3%',
    right: '3%',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  mark: { width: '12%', height: 4, borderRadius: RADII.round },
});
