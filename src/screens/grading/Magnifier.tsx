import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { PhotoLayer } from '../../components/posture/PhotoLayer';
import type { Point } from '../../domain/posture/landmarks';
import { type ImageSize, toFramePoint, type Viewport } from '../../domain/posture/viewport';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

interface MagnifierProps {
  readonly uri: string;
  readonly image: ImageSize;
  readonly viewport: Viewport;
  /** Null hides the magnifier. It stays mounted, so that its photo is decoded before a drag. */
  readonly point: Point | null;
}

const DIAMETER = 104;
const RADIUS = DIAMETER / 2;
const MAGNIFICATION = 2.2;
const CROSSHAIR = 'M-16 0 H-5 M5 0 H16 M0 -16 V-5 M0 5 V16';

/** Shows what lies under the finger, in a top corner that the finger does not cover. */
export function Magnifier({ uri, image, viewport, point }: MagnifierProps): ReactElement {
  const { colors } = useTheme();
  const center = point ?? { x: 0, y: 0 };
  const scale = viewport.scale * MAGNIFICATION;
  const rightCornerX = viewport.width - DIAMETER - SPACING.small;
  const isFingerOnRight = toFramePoint(center, viewport).x > rightCornerX - SPACING.medium;
  return (
    <View
      aria-hidden
      style={[
        styles.magnifier,
        { left: isFingerOnRight ? SPACING.small : rightCornerX, opacity: point ? 1 : 0 },
        { backgroundColor: colors.mintTint },
      ]}
    >
      <PhotoLayer
        uri={uri}
        image={image}
        viewport={{
          ...viewport,
          scale,
          left: RADIUS - center.x * scale,
          top: RADIUS - center.y * scale,
        }}
      />
      <View style={[styles.rim, { borderColor: colors.text }]}>
        <Svg width={40} height={40} viewBox="-20 -20 40 40">
          <Path d={CROSSHAIR} stroke={colors.background} strokeWidth={4} strokeLinecap="round" />
          <Path d={CROSSHAIR} stroke={colors.text} strokeWidth={2} strokeLinecap="round" />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  magnifier: {
    position: 'absolute',
    top: SPACING.small,
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: RADII.round,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  rim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: RADII.round,
  },
});
