import { useWindowDimensions } from 'react-native';

import type { FrameSize } from '../../domain/posture/viewport';
import { SPACING } from '../../theme/metrics';

/** Leaves room for the grade below the photo without scrolling. */
const WINDOW_HEIGHT_FRACTION = 0.355;

export function usePhotoFrameSize(): FrameSize {
  const { width, height } = useWindowDimensions();
  return { width: width - 2 * SPACING.margin, height: Math.round(height * WINDOW_HEIGHT_FRACTION) };
}
