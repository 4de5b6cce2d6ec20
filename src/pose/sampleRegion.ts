import type { RgbaImage } from '../domain/posture/image';
import { INPUT_CHANNEL_COUNT, INPUT_SIDE_PX } from './moveNet';
import type { Region } from './region';

export interface ModelInputs {
  readonly plain: Float32Array;
  /** `plain`, reflected left to right. */
  readonly mirrored: Float32Array;
}

const ROW_LENGTH = INPUT_SIDE_PX * INPUT_CHANNEL_COUNT;
const BLACK = -1;

// Hermes has no JIT, so this loop dominates detection. It reads a pixel as one little-endian
// integer and interpolates red and blue together, in the low and high 16 bits.
const RED_BLUE_MASK = 0xff00ff;
const GREEN_MASK = 0x00ff00;
/** Integer weights sum to this on each axis. 255 × 8 × 8 fits in 15 bits, so nothing overflows. */
const WEIGHT_SUM = 8;
/** Maps an interpolated channel to [0, 2]. */
const CHANNEL_SCALE = 2 / (255 * WEIGHT_SUM * WEIGHT_SUM);
const GREEN_SCALE = CHANNEL_SCALE / 256;

/** The two neighboring source pixels on one axis that an output position interpolates. */
interface Tap {
  readonly outputIndex: number;
  readonly lowIndex: number;
  readonly highIndex: number;
  readonly lowWeight: number;
  readonly highWeight: number;
}

/** Omits the output positions that are outside the image's `lengthPx`. */
function listTaps(centerPx: number, sidePx: number, lengthPx: number): Tap[] {
  const taps: Tap[] = [];
  for (let outputIndex = 0; outputIndex < INPUT_SIDE_PX; outputIndex++) {
    const positionPx = centerPx + ((outputIndex + 0.5) / INPUT_SIDE_PX - 0.5) * sidePx;
    if (positionPx < 0 || positionPx > lengthPx) continue;
    const lowIndex = Math.floor(positionPx - 0.5);
    const highWeight = Math.round((positionPx - 0.5 - lowIndex) * WEIGHT_SUM);
    taps.push({
      outputIndex,
      lowIndex: Math.max(lowIndex, 0),
      highIndex: Math.min(lowIndex + 1, lengthPx - 1),
      lowWeight: WEIGHT_SUM - highWeight,
      highWeight,
    });
  }
  return taps;
}

/** Resamples `region` bilinearly to RGB in [-1, 1], black outside the image. */
export function sampleRegion({ data, widthPx, heightPx }: RgbaImage, region: Region): ModelInputs {
  // The copy aligns the bytes, which a 32-bit view requires.
  const pixels = new Int32Array(new Uint8Array(data).buffer);
  const plain = new Float32Array(INPUT_SIDE_PX * ROW_LENGTH).fill(BLACK);
  const mirrored = plain.slice();
  const columnTaps = listTaps(region.centerX, region.sidePx, widthPx);

  for (const row of listTaps(region.centerY, region.sidePx, heightPx)) {
    const { lowWeight: topWeight, highWeight: bottomWeight } = row;
    const topRow = pixels.subarray(row.lowIndex * widthPx);
    const bottomRow = pixels.subarray(row.highIndex * widthPx);
    const rowStart = row.outputIndex * ROW_LENGTH;
    const rowEnd = rowStart + ROW_LENGTH - INPUT_CHANNEL_COUNT;
    for (const { outputIndex, lowIndex, highIndex, lowWeight, highWeight } of columnTaps) {
      const topLeft = topRow[lowIndex] ?? 0;
      const topRight = topRow[highIndex] ?? 0;
      const bottomLeft = bottomRow[lowIndex] ?? 0;
      const bottomRight = bottomRow[highIndex] ?? 0;
      const redBlue =
        ((topLeft & RED_BLUE_MASK) * lowWeight + (topRight & RED_BLUE_MASK) * highWeight) *
          topWeight +
        ((bottomLeft & RED_BLUE_MASK) * lowWeight + (bottomRight & RED_BLUE_MASK) * highWeight) *
          bottomWeight;
      const green =
        ((topLeft & GREEN_MASK) * lowWeight + (topRight & GREEN_MASK) * highWeight) * topWeight +
        ((bottomLeft & GREEN_MASK) * lowWeight + (bottomRight & GREEN_MASK) * highWeight) *
          bottomWeight;

      const columnOffset = outputIndex * INPUT_CHANNEL_COUNT;
      const index = rowStart + columnOffset;
      const mirroredIndex = rowEnd - columnOffset;
      plain[index] = mirrored[mirroredIndex] = (redBlue & 0xffff) * CHANNEL_SCALE + BLACK;
      plain[index + 1] = mirrored[mirroredIndex + 1] = green * GREEN_SCALE + BLACK;
      plain[index + 2] = mirrored[mirroredIndex + 2] = (redBlue >> 16) * CHANNEL_SCALE + BLACK;
    }
  }
  return { plain, mirrored };
}
