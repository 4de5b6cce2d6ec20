import { LIGHT_COLORS } from './colors';

/**
 * The shared picture's fixed layout. A capture has only the view's own pixels, so the card is laid
 * out at half the image size, which a 2x screen fills exactly, and is scaled down for display.
 */
export const WEEKLY_CARD_STYLE = {
  width: 540,
  height: 675,
  padding: 36,
  /** The size of its text and dots, relative to a screen's. */
  contentScale: 1.5,
  backgroundColor: LIGHT_COLORS.primary,
  count: { fontSize: 140, lineHeight: 152 },
  threeDigitCount: { fontSize: 116, lineHeight: 132 },
};
