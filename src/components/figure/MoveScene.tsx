import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';
import Svg, { Ellipse } from 'react-native-svg';

import type { Move } from '../../domain/session/moves';
import { useTheme } from '../../theme/ThemeProvider';
import { AnimatedFigure } from './AnimatedFigure';
import { Chair } from './Chair';
import { Desk } from './Desk';
import { DirectionArrow } from './DirectionArrow';
import { Figure } from './Figure';
import { FIGURE_COLORS } from './figureColors';
import { computePhase, type Phase } from './rhythm';
import { SEATED_MOTIONS } from './seatedMotions';
import { STANDING_MOTIONS } from './standingMotions';

interface MoveSceneProps {
  readonly move: Move;
  readonly isSeated: boolean;
  /** From 0 to 1 over the move. */
  readonly progress: DerivedValue<number>;
  readonly size: number;
}

const HELD_PHASE: Phase = { stretch: 1, arrowOpacity: 1 };

/** The figure performing `move`. Give each move its own `key`, because their layers differ. */
export function MoveScene({ move, isSeated, progress, size }: MoveSceneProps): ReactElement {
  const { isReduceMotionEnabled } = useTheme();
  const { key, durationSec } = move;
  const motion = (isSeated ? SEATED_MOTIONS : STANDING_MOTIONS)[key];
  const { rhythm, frame } = motion;
  const phase = useDerivedValue(() =>
    isReduceMotionEnabled
      ? HELD_PHASE
      : computePhase(rhythm, durationSec, progress.get() * durationSec),
  );
  const stretch = useDerivedValue(() => phase.get().stretch);
  const viewBox = `${frame.centerX - frame.size / 2} ${frame.centerY - frame.size / 2} ${frame.size} ${frame.size}`;
  const canvas = { width: size, height: size, viewBox };

  // An Svg is rasterized as a whole, so what does not move has its own.
  return (
    <View style={{ width: size, height: size }}>
      <Svg {...canvas} style={StyleSheet.absoluteFill}>
        <Ellipse cx={frame.centerX} rx={142} ry={6} fill={FIGURE_COLORS.ink} opacity={0.08} />
        {motion.furniture === 'chair' && <Chair />}
        {motion.furniture === 'desk' && <Desk />}
      </Svg>
      {(motion.showsStartPose || isReduceMotionEnabled) && (
        <View style={[StyleSheet.absoluteFill, styles.startPose]}>
          <Svg {...canvas}>
            <Figure pose={motion.start} />
          </Svg>
        </View>
      )}
      <Svg {...canvas} style={StyleSheet.absoluteFill}>
        <AnimatedFigure start={motion.start} end={motion.end} stretch={stretch} />
        <DirectionArrow motion={motion} phase={phase} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ startPose: { opacity: 0.16 } });
