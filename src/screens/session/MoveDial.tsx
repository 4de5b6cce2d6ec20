import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue } from 'react-native-reanimated';

import { MoveScene } from '../../components/figure/MoveScene';
import { getSwitchSec } from '../../domain/session/moves';
import type { PlayerState } from '../../stores/session/sessionRun';
import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { DialBadge } from './DialBadge';
import { ProgressRing } from './ProgressRing';
import { useMoveProgress } from './useMoveProgress';

interface MoveDialProps {
  readonly player: PlayerState;
  readonly positionMs: SharedValue<number>;
  readonly size: number;
}

const RING_WIDTH_RATIO = 0.024;
const SWITCH_BADGE_SEC = 4;

const SCENE_MOTION = {
  animationName: { from: { opacity: 0 } },
  animationDuration: 350,
  transitionProperty: 'transform',
  transitionDuration: 500,
  transitionTimingFunction: 'ease-in-out',
} as const;

function isSwitchingSides({ move, moveElapsedSec, isSecondSide }: PlayerState): boolean {
  return isSecondSide && moveElapsedSec < (getSwitchSec(move) ?? 0) + SWITCH_BADGE_SEC;
}

/** The figure on her disc, inside the ring of the move's progress. */
export function MoveDial({ player, positionMs, size }: MoveDialProps): ReactElement {
  const { colors, isReduceMotionEnabled } = useTheme();
  const { move, isSeated, isPaused, isSecondSide } = player;
  const progress = useMoveProgress(positionMs, player.moveIndex);
  const ringWidth = Math.round(size * RING_WIDTH_RATIO);
  const discSize = size - 4 * ringWidth;
  return (
    <View style={[styles.dial, { width: size, height: size }]}>
      <ProgressRing progress={progress} size={size} strokeWidth={ringWidth} />
      <View aria-hidden style={[styles.disc, { backgroundColor: colors.figureDisc }]}>
        <Animated.View
          style={[
            { transform: [{ scaleX: isSecondSide ? -1 : 1 }] },
            !isReduceMotionEnabled && SCENE_MOTION,
          ]}
        >
          <MoveScene move={move} isSeated={isSeated} progress={progress} size={discSize} />
        </Animated.View>
        {isPaused && <View style={[styles.pauseOverlay, { backgroundColor: colors.figureDisc }]} />}
      </View>
      {isPaused && <DialBadge label="Paused" icon={Pause} fill="primary" />}
      {!isPaused && isSwitchingSides(player) && (
        <DialBadge label="Switch sides" icon={ArrowLeftRight} fill="accentText" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: RADII.round, overflow: 'hidden' },
  pauseOverlay: { ...StyleSheet.absoluteFill, opacity: 0.45 },
});
