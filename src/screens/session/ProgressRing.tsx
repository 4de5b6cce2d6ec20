import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type DerivedValue, useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeProvider';

interface ProgressRingProps {
  /** From 0 to 1. */
  readonly progress: DerivedValue<number>;
  readonly size: number;
  readonly strokeWidth: number;
}

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Fills its parent, clockwise from the top. */
export function ProgressRing({ progress, size, strokeWidth }: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));
  return (
    <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
      <G transform={`translate(${size / 2} ${size / 2}) rotate(-90)`}>
        <Circle r={radius} fill="none" stroke={colors.track} strokeWidth={strokeWidth} />
        <AnimatedCircle
          r={radius}
          fill="none"
          stroke={colors.primary}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          animatedProps={animatedProps}
        />
      </G>
    </Svg>
  );
}
