import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Point } from '../../domain/posture/landmarks';
import { SIZES } from '../../theme/metrics';

interface PointHandleProps {
  readonly label: string;
  readonly position: Point;
  /** The selected handle takes the touch where two overlap. */
  readonly isSelected: boolean;
  readonly onPressIn: () => void;
  /** Receives the finger's movement since the last call, so the point does not jump to the finger. */
  readonly onMove: (offset: Point) => void;
  /** Runs at the end of a drag, but not of a tap. */
  readonly onDrop: () => void;
  readonly onPressOut: () => void;
}

/** Below the distance at which a scroll view or the back gesture would take the touch. */
const ACTIVATION_DISTANCE = 2;
const RADIUS = SIZES.touchTarget / 2;

/** The invisible touch target over a point. */
export function PointHandle({
  label,
  position,
  isSelected,
  onPressIn,
  onMove,
  onDrop,
  onPressOut,
}: PointHandleProps): ReactElement {
  const pan = Gesture.Pan()
    // Each movement updates the store, which is on the JavaScript thread.
    .runOnJS(true)
    .minDistance(ACTIVATION_DISTANCE)
    .onBegin(onPressIn)
    .onChange(({ changeX, changeY }) => onMove({ x: changeX, y: changeY }))
    .onEnd(onDrop)
    .onFinalize(onPressOut);
  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={[
          styles.handle,
          { left: position.x - RADIUS, top: position.y - RADIUS, zIndex: isSelected ? 1 : 0 },
        ]}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute', width: SIZES.touchTarget, height: SIZES.touchTarget },
});
