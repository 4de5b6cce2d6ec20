import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { clamp } from '../../domain/math';
import { LANDMARK_NAMES, type Landmarks, needsPlacement } from '../../domain/posture/landmarks';
import { toFramePoint, type Viewport } from '../../domain/posture/viewport';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { LANDMARK_LABELS } from './landmarkLabels';

interface LandmarkTagsProps {
  readonly landmarks: Landmarks;
  readonly viewport: Viewport;
}

const TAG_WIDTH = 84;
const TAG_HEIGHT = 24;
const TAG_PITCH = TAG_HEIGHT + 2;
/** Keeps the tags off the body. */
const BODY_CLEARANCE = 52;

/** Names each point, in a column on the side of the body that has room. */
export function LandmarkTags({ landmarks, viewport }: LandmarkTagsProps): ReactElement {
  const { colors } = useTheme();
  const points = LANDMARK_NAMES.map((name) => ({
    name,
    ...toFramePoint(landmarks[name], viewport),
  })).sort((first, second) => first.y - second.y);
  const xs = points.map(({ x }) => x);
  const leftSideX = Math.min(...xs) - BODY_CLEARANCE - TAG_WIDTH;
  const columnX = leftSideX > -BODY_CLEARANCE / 2 ? leftSideX : Math.max(...xs) + BODY_CLEARANCE;
  const left = clamp(columnX, SPACING.small, viewport.width - TAG_WIDTH - SPACING.small);

  // Points that are close together or at an edge move their tags apart and into the frame.
  function getTagTop(index: number): number {
    const minTop = index === 0 ? SPACING.small : getTagTop(index - 1) + TAG_PITCH;
    const maxTop = viewport.height - SPACING.small - (points.length - index) * TAG_PITCH;
    return clamp((points[index]?.y ?? 0) - TAG_HEIGHT / 2, minTop, maxTop);
  }

  return (
    <View aria-hidden style={[styles.column, { left }]}>
      {points.map(({ name }, index) => {
        const isNeeded = needsPlacement(landmarks[name]);
        const backgroundColor = isNeeded ? colors.warningText : colors.surface;
        return (
          <View key={name} style={[styles.tag, { top: getTagTop(index), backgroundColor }]}>
            <AppText variant="captionStrong" color={isNeeded ? 'background' : 'text'} maxScale={1}>
              {`${LANDMARK_LABELS[name]}${isNeeded ? '?' : ''}`}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', top: 0, pointerEvents: 'none' },
  tag: {
    position: 'absolute',
    width: TAG_WIDTH,
    height: TAG_HEIGHT,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
