import { useWindowDimensions } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';

const REFERENCE_WINDOW_HEIGHT = 844;

/** Shrinks `preferredSize` on short screens and with large text, where the words need the space. */
export function useIllustrationSize(preferredSize: number): number {
  const { height } = useWindowDimensions();
  const { hasLargeText } = useTheme();
  const scale = Math.min(1, height / REFERENCE_WINDOW_HEIGHT) * (hasLargeText ? 0.7 : 1);
  return Math.round(preferredSize * scale);
}
