import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { Pill } from '../../components/posture/Pill';
import { isRollLevel } from '../../domain/posture/cameraRoll';
import { useServices, useStores } from '../appContext';

const LEVEL = { icon: Check, text: 'Phone is level', color: 'success', fill: 'mintTint' } as const;
const TILTED = {
  icon: TriangleAlert,
  text: 'Straighten the phone',
  color: 'warningText',
  fill: 'sandTint',
} as const;

/** Says whether the phone is level. Without an accelerometer its row stays empty. */
export function LevelStatus(): ReactElement {
  const { feedback } = useServices();
  const { rollDeg } = useSnapshot(useStores().capture.state);
  const status = rollDeg === null ? null : isRollLevel(rollDeg) ? LEVEL : TILTED;

  useEffect(() => {
    if (status) feedback.announce(status.text);
  }, [feedback, status]);

  return <View style={styles.row}>{status && <Pill {...status} />}</View>;
}

const styles = StyleSheet.create({ row: { minHeight: 28, alignItems: 'center' } });
