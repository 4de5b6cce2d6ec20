import { millisecondsInSecond } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { getMoveStartMs, listMoves, SESSION_DURATION_SEC } from '../../domain/session/moves';
import type { PlayerState } from '../../stores/session/sessionRun';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useMoveProgress } from './useMoveProgress';

interface SegmentProps {
  readonly moveIndex: number;
  readonly durationSec: number;
  readonly positionMs: SharedValue<number>;
}

interface SegmentedProgressProps {
  readonly player: PlayerState;
  readonly positionMs: SharedValue<number>;
}

function Segment({ moveIndex, durationSec, positionMs }: SegmentProps): ReactElement {
  const { colors } = useTheme();
  const progress = useMoveProgress(positionMs, moveIndex);
  // A translation needs no layout pass, unlike a width.
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(progress.get() - 1) * 100}%` }],
  }));
  return (
    <View style={[styles.track, { flex: durationSec, backgroundColor: colors.track }]}>
      <Animated.View style={[styles.fill, { backgroundColor: colors.primary }, fillStyle]} />
    </View>
  );
}

/** One bar for each move, as wide as the move is long. */
export function SegmentedProgress({ player, positionMs }: SegmentedProgressProps): ReactElement {
  const moveStartSec = getMoveStartMs(player.moveIndex) / millisecondsInSecond;
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Reset progress"
      aria-valuemin={0}
      aria-valuemax={SESSION_DURATION_SEC}
      aria-valuenow={moveStartSec + player.moveElapsedSec}
      style={styles.row}
    >
      {listMoves(player.isSeated).map(({ key, durationSec }, moveIndex) => (
        <Segment
          key={key}
          moveIndex={moveIndex}
          durationSec={durationSec}
          positionMs={positionMs}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.tiny },
  track: { height: 6, borderRadius: RADII.round, overflow: 'hidden' },
  fill: { flex: 1, borderRadius: RADII.round },
});
