import { Images, type PixelFormat } from 'react-native-nitro-image';

import type { RgbaImage } from '../../domain/posture/image';
import type { CapturedPhoto } from '../../services/cameraService';
import { fitWithin } from './fitWithin';

const OPAQUE_ALPHA = 0xff000000;

/** Reorders each pixel's bytes to RGBA in place. `pixelFormat` spells their order in memory. */
function convertToRgba(buffer: ArrayBuffer, pixelFormat: PixelFormat): void {
  if (pixelFormat === 'RGBA') return;
  if (pixelFormat.length !== 'RGBA'.length) {
    throw new Error(`Expected 4 bytes per pixel, but pixelFormat is "${pixelFormat}".`);
  }
  const redShift = pixelFormat.indexOf('R') * 8;
  const greenShift = pixelFormat.indexOf('G') * 8;
  const blueShift = pixelFormat.indexOf('B') * 8;
  // Hermes has no JIT, so each pixel is one little-endian word rather than four byte accesses.
  const pixels = new Uint32Array(buffer);
  const pixelCount = pixels.length;
  for (let index = 0; index < pixelCount; index++) {
    const pixel = pixels[index] ?? 0;
    pixels[index] =
      ((pixel >> redShift) & 0xff) |
      (((pixel >> greenShift) & 0xff) << 8) |
      (((pixel >> blueShift) & 0xff) << 16) |
      OPAQUE_ALPHA;
  }
}

/** Decodes and resizes in native code, off the JavaScript thread. */
export async function readPixels(photo: CapturedPhoto, maxSidePx: number): Promise<RgbaImage> {
  const image = await Images.loadFromFileAsync(photo.uri);
  const size = fitWithin(image, maxSidePx);
  const resizedImage = await image.resizeAsync(size.width, size.height);
  const { buffer, width, height, pixelFormat } = await resizedImage.toRawPixelDataAsync();
  convertToRgba(buffer, pixelFormat);
  return { data: new Uint8Array(buffer), widthPx: width, heightPx: height };
}
