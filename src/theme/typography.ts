import type { FONT_FILES } from './fonts';

interface TextVariantStyle {
  readonly fontFamily: keyof typeof FONT_FILES;
  readonly fontSize: number;
  readonly lineHeight: number;
  /** Large text grows less than body text, as in Dynamic Type, so that one word still fits a line. */
  readonly maxScale: number;
}

const SERIF = 'Fraunces_600SemiBold';
const REGULAR = 'Figtree_400Regular';
const SEMIBOLD = 'Figtree_600SemiBold';

export const TEXT_VARIANTS = {
  numeral: { fontFamily: SERIF, fontSize: 56, lineHeight: 64, maxScale: 1.15 },
  title: { fontFamily: SERIF, fontSize: 30, lineHeight: 37, maxScale: 1.35 },
  heading: { fontFamily: SERIF, fontSize: 21, lineHeight: 28, maxScale: 1.7 },
  button: { fontFamily: SEMIBOLD, fontSize: 17, lineHeight: 22, maxScale: 1.7 },
  lead: { fontFamily: REGULAR, fontSize: 17, lineHeight: 24, maxScale: 2 },
  body: { fontFamily: REGULAR, fontSize: 16, lineHeight: 22, maxScale: 2 },
  bodyStrong: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 22, maxScale: 2 },
  caption: { fontFamily: REGULAR, fontSize: 14, lineHeight: 19, maxScale: 2 },
  captionStrong: { fontFamily: SEMIBOLD, fontSize: 14, lineHeight: 19, maxScale: 2 },
  footnote: { fontFamily: REGULAR, fontSize: 12, lineHeight: 16, maxScale: 2 },
} as const satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
