import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import {
  LANDMARK_NAMES,
  type LandmarkName,
  type Landmarks,
  needsPlacement,
} from '../../domain/posture/landmarks';
import { toFramePoint, type Viewport } from '../../domain/posture/viewport';
import { useTheme } from '../../theme/ThemeProvider';

interface LandmarkOverlayProps {
  readonly landmarks: Landmarks;
  readonly cameraRollDeg: number;
  readonly viewport: Viewport;
  /** Draws a halo around each point, to show that it can be dragged. */
  readonly isEditable?: boolean;
  readonly selectedName?: LandmarkName | null;
}

/** The three points, the lines between them, and true vertical through the hip. */
export function LandmarkOverlay({
  landmarks,
  cameraRollDeg,
  viewport,
  isEditable = false,
  selectedName = null,
}: LandmarkOverlayProps): ReactElement {
  const { colors } = useTheme();
  const { width, height } = viewport;
  const points = LANDMARK_NAMES.map((name) => ({
    name,
    ...toFramePoint(landmarks[name], viewport),
  }));
  const bodyPath = `M${points.map(({ x, y }) => `${x} ${y}`).join(' L')}`;
  const hip = toFramePoint(landmarks.hip, viewport);
  const slope = Math.tan((cameraRollDeg * Math.PI) / 180);
  const verticalPath = `M${hip.x + slope * hip.y} 0 L${hip.x - slope * (height - hip.y)} ${height}`;
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width={width} height={height}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {/* The dark edges keep the lines visible on a white wall. */}
          <G stroke={colors.background} strokeOpacity={0.3}>
            <Path d={verticalPath} strokeWidth={3} strokeDasharray="3 7" />
            <Path d={bodyPath} strokeWidth={5} />
          </G>
          <G stroke={colors.text}>
            <Path d={verticalPath} strokeWidth={1.5} strokeDasharray="3 7" />
            <Path d={bodyPath} strokeWidth={3} />
          </G>
        </G>
        {points.map(({ name, x, y }) => (
          <G key={name}>
            {isEditable && (
              <Circle
                cx={x}
                cy={y}
                r={name === selectedName ? 17 : 14}
                fill={name === selectedName ? colors.background : colors.text}
                fillOpacity={0.3}
                stroke={name === selectedName ? colors.text : 'none'}
                strokeWidth={2}
              />
            )}
            <Circle
              cx={x}
              cy={y}
              r={6}
              fill={needsPlacement(landmarks[name]) ? colors.warningText : colors.text}
              stroke={colors.mintTint}
              strokeWidth={2.5}
            />
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { position: 'absolute', pointerEvents: 'none' } });
