import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

/** Angles are clockwise from the top, and distances are fractions of the disc's diameter. */
const PIECES = [
  { angleDeg: -118, distance: 0.62, length: 8, color: 'success' },
  { angleDeg: -98, distance: 0.7, length: 18, color: 'accent' },
  { angleDeg: -78, distance: 0.6, length: 8, color: 'primary' },
  { angleDeg: -60, distance: 0.68, length: 18, color: 'success' },
  { angleDeg: -40, distance: 0.6, length: 8, color: 'accent' },
  { angleDeg: 36, distance: 0.61, length: 18, color: 'accent' },
  { angleDeg: 55, distance: 0.68, length: 8, color: 'primary' },
  { angleDeg: 74, distance: 0.62, length: 18, color: 'success' },
  { angleDeg: 93, distance: 0.71, length: 8, color: 'accent' },
  { angleDeg: 108, distance: 0.61, length: 8, color: 'success' },
] as const;

const PIECE_WIDTH = 7;

/** Bursts once from behind a disc that fills its parent, then rests around it. */
export function Confetti({ discSize }: { readonly discSize: number }): ReactElement {
  const { colors, isReduceMotionEnabled } = useTheme();
  return (
    <View aria-hidden style={styles.center}>
      {PIECES.map(({ angleDeg, distance, length, color }, index) => {
        const rotate = `${angleDeg}deg`;
        return (
          <Animated.View
            key={angleDeg}
            style={[
              styles.piece,
              { height: length, backgroundColor: colors[color] },
              { transform: [{ rotate }, { translateY: -distance * discSize }] },
              !isReduceMotionEnabled && {
                animationName: { from: { transform: [{ rotate }, { translateY: 0 }] } },
                animationDuration: 500 + (index % 3) * 150,
                animationTimingFunction: 'ease-out',
              },
            ]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  center: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  piece: { position: 'absolute', width: PIECE_WIDTH, borderRadius: RADII.round },
});
