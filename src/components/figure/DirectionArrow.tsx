import type { ReactElement } from 'react';
import { type DerivedValue, useAnimatedProps } from 'react-native-reanimated';

import { AnimatedPath } from './AnimatedFigure';
import { FIGURE_COLORS } from './figureColors';
import type { Motion } from './motion';
import { placePath } from './pathData';
import type { Phase } from './rhythm';

interface DirectionArrowProps {
  readonly motion: Motion;
  readonly phase: DerivedValue<Phase>;
}

/** Lengths are percentages of the frame, so the arrow looks the same at any zoom. */
export function DirectionArrow({ motion, phase }: DirectionArrowProps): ReactElement {
  const { arrow } = motion;
  const percent = motion.frame.size / 100;
  const animatedProps = useAnimatedProps(() => {
    const { stretch, arrowOpacity } = phase.get();
    const tipX = (stretch - 1) * 4 * percent;
    const barb = 3 * percent;
    const shaft = `M${tipX - 13 * percent},0 L${tipX},0`;
    const head = `M${tipX - barb},${-barb} L${tipX},0 L${tipX - barb},${barb}`;
    return { d: placePath(arrow, `${shaft} ${head}`), strokeOpacity: arrowOpacity };
  });
  return (
    <AnimatedPath
      fill="none"
      stroke={FIGURE_COLORS.ink}
      strokeWidth={1.2 * percent}
      strokeLinecap="round"
      strokeLinejoin="round"
      animatedProps={animatedProps}
    />
  );
}
