import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { FigurePortrait } from '../../components/figure/FigurePortrait';
import type { PlayerState } from '../../stores/session/sessionRun';
import { ProgressRing } from './ProgressRing';
import { useMoveProgress } from './useMoveProgress';

interface MoveDialProps {
  readonly player: PlayerState;
  readonly positionMs: SharedValue<number>;
  readonly size: number;
}

export function MoveDial({ player, positionMs, size }: MoveDialProps): ReactElement {
  const progress = useMoveProgress(positionMs, player.moveIndex);
  return (
    <View aria-hidden style={[styles.dial, { width: size, height: size }]}>
      <ProgressRing progress={progress} size={size} strokeWidth={8} />
      <FigurePortrait pose="standing" disc="cream" size={size - 32} />
    </View>
  );
}

const styles = StyleSheet.create({ dial: { alignItems: 'center', justifyContent: 'center' } });
