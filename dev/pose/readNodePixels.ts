import sharp from 'sharp';

import type { RgbaImage } from '../../src/domain/posture/image';

/** Decodes a file path or encoded bytes to upright, opaque sRGB, at most `maxSidePx` a side. */
export async function readNodePixels(
  input: string | Uint8Array,
  maxSidePx: number,
): Promise<RgbaImage> {
  const { data, info } = await sharp(input, { autoOrient: true })
    .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data: new Uint8Array(data), widthPx: info.width, heightPx: info.height };
}
