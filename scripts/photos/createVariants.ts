import sharp, { type Sharp } from 'sharp';

import { readNodePixels } from '../../dev/pose/readNodePixels';
import { MAX_PHOTO_SIDE_PX } from '../../src/domain/posture/image';

const SHIFT_X_FRACTION = 0.03;
const SHIFT_Y_FRACTION = 0.02;
/** Zooming removes or adds this fraction at each edge. */
const ZOOM_FRACTION = 0.05;
const PADDING_COLOR = 'gray';

/** Returns nine encoded versions of a photo that show the same posture, the original first. */
export async function createVariants(filePath: string): Promise<Uint8Array[]> {
  const { data, widthPx, heightPx } = await readNodePixels(filePath, MAX_PHOTO_SIDE_PX);
  const openPhoto = (): Sharp =>
    sharp(data, { raw: { width: widthPx, height: heightPx, channels: 4 } });
  const crop = (left: number, top: number, right: number, bottom: number): Sharp =>
    openPhoto().extract({
      left,
      top,
      width: widthPx - left - right,
      height: heightPx - top - bottom,
    });
  const shiftX = Math.round(widthPx * SHIFT_X_FRACTION);
  const shiftY = Math.round(heightPx * SHIFT_Y_FRACTION);
  const zoomX = Math.round(widthPx * ZOOM_FRACTION);
  const zoomY = Math.round(heightPx * ZOOM_FRACTION);
  const background = PADDING_COLOR;

  const losslessVariants = [
    openPhoto(),
    openPhoto().flop(),
    crop(shiftX, shiftY, 0, 0).extend({ right: shiftX, bottom: shiftY, background }),
    crop(0, 0, shiftX, shiftY).extend({ left: shiftX, top: shiftY, background }),
    crop(zoomX, zoomY, zoomX, zoomY),
    openPhoto().extend({ left: zoomX, top: zoomY, right: zoomX, bottom: zoomY, background }),
    openPhoto().removeAlpha().linear(0.75),
    openPhoto().removeAlpha().linear(1.25),
  ].map((variant) => variant.png({ compressionLevel: 0 }));
  const variants = [...losslessVariants, openPhoto().jpeg({ quality: 50 })];
  return Promise.all(variants.map((variant) => variant.toBuffer()));
}
