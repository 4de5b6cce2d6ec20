import { useWindowDimensions } from 'react-native';

import { useIllustrationSize } from '../../components/figure/useIllustrationSize';
import { SPACING } from '../../theme/metrics';

const MIN_SIZE = 88;

/** Shrinks `preferredSize` to what the window has left after `reservedHeight` of text and controls. */
export function useStepIllustrationSize(preferredSize: number, reservedHeight: number): number {
  const { width, height } = useWindowDimensions();
  const availableSize = Math.min(width - 2 * SPACING.margin, height - reservedHeight);
  return Math.max(MIN_SIZE, Math.min(useIllustrationSize(preferredSize), availableSize));
}
