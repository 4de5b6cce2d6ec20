/** Rows of 8-bit RGBA pixels, top row first, without padding. */
export interface RgbaImage {
  readonly data: Uint8Array;
  readonly widthPx: number;
  readonly heightPx: number;
}

/** The longer side of a stored photo. */
export const MAX_PHOTO_SIDE_PX = 1600;
