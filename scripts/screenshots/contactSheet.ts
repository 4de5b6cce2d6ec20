import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type OverlayOptions } from 'sharp';

const GAP_PX = 16;
const BACKGROUND = '#D9D2C1';

/** Writes `images` side by side, aligned at the top, to `outputPath`. */
export async function writeContactSheet(
  images: readonly Buffer[],
  outputPath: string,
): Promise<void> {
  const layers: OverlayOptions[] = [];
  let width = GAP_PX;
  let height = 0;
  for (const input of images) {
    const size = await sharp(input).metadata();
    layers.push({ input, left: width, top: GAP_PX });
    width += size.width + GAP_PX;
    height = Math.max(height, size.height + 2 * GAP_PX);
  }
  await mkdir(path.dirname(outputPath), { recursive: true });
  await sharp({ create: { width, height, channels: 3, background: BACKGROUND } })
    .composite(layers)
    .toFile(outputPath);
}
