import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

interface PlayerLayout {
  readonly dialSize: number;
  /** True when the countdown is beside the dial, which leaves more height for the text. */
  readonly isCompact: boolean;
}

/** The header, the buttons, and the text with three lines of instructions. */
const RESERVED_HEIGHT = 410;
const MIN_STACKED_DIAL_SIZE = 220;
const COUNTDOWN_WIDTH = 96;
const COMPACT_DIAL_HEIGHT_RATIO = { regularText: 0.38, largeText: 0.28 };

/** Sizes the dial from the window and not from the text, so that it is the same in every move. */
export function usePlayerLayout(): PlayerLayout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { hasLargeText } = useTheme();
  const contentWidth = width - 2 * SPACING.margin;
  const safeHeight = height - insets.top - insets.bottom;
  const stackedSize = Math.min(contentWidth, safeHeight - RESERVED_HEIGHT);
  if (!hasLargeText && stackedSize >= MIN_STACKED_DIAL_SIZE) {
    return { dialSize: stackedSize, isCompact: false };
  }
  const heightRatio = COMPACT_DIAL_HEIGHT_RATIO[hasLargeText ? 'largeText' : 'regularText'];
  const compactSize = Math.min(contentWidth - COUNTDOWN_WIDTH, safeHeight * heightRatio);
  return { dialSize: Math.round(compactSize), isCompact: true };
}
