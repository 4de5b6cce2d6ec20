import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { getScoreOffset, type ScoreAxis } from '../../domain/posture/scoreAxis';
import type { TrendPoint } from '../../domain/posture/trend';
import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

interface TrendLineProps {
  readonly points: readonly TrendPoint[];
  readonly axis: ScoreAxis;
  readonly height: number;
}

/** The canvas extends this far above and below the plot, so that 0 and 100 are not clipped. */
const OVERFLOW = 8;
const SIDE_INSET = 20;
const LAST_MARK_SIZE = 30;
/** More dots than this would hide the line. */
const MAX_DOT_COUNT = 12;

/** The line through `points`. The last one shows its score. */
export function TrendLine({ points, axis, height }: TrendLineProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const marks = points.map(({ position, score }) => ({
    score,
    x: SIDE_INSET + position * (width - 2 * SIDE_INSET),
    y: OVERFLOW + getScoreOffset(axis, score, height),
  }));
  const dots = marks.length > MAX_DOT_COUNT ? marks.slice(0, 1) : marks;
  const lastMark = marks.at(-1);
  const canvasHeight = height + 2 * OVERFLOW;
  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height: canvasHeight, marginTop: -OVERFLOW }}
    >
      {width > 0 && lastMark && (
        <>
          <Svg width={width} height={canvasHeight} stroke={colors.primary}>
            {marks.length === 1 && (
              <Line
                x1={SIDE_INSET}
                x2={width - SIDE_INSET}
                y1={lastMark.y}
                y2={lastMark.y}
                strokeWidth={2}
                strokeDasharray="1 6"
                strokeLinecap="round"
              />
            )}
            <Polyline
              points={marks.map(({ x, y }) => `${x},${y}`).join(' ')}
              fill="none"
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            {dots.map(({ x, y }, index) => (
              <Circle key={index} cx={x} cy={y} r={3.5} fill={colors.surface} strokeWidth={2} />
            ))}
          </Svg>
          <View
            style={[
              styles.lastMark,
              { left: lastMark.x, top: lastMark.y, backgroundColor: colors.primary },
            ]}
          >
            <AppText variant="captionStrong" color="onPrimary" maxScale={1}>
              {lastMark.score}
            </AppText>
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lastMark: {
    position: 'absolute',
    width: LAST_MARK_SIZE,
    height: LAST_MARK_SIZE,
    margin: -LAST_MARK_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
});
