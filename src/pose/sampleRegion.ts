import type { RgbaImage } from '../domain/posture/image';
import { INPUT_CHANNEL_COUNT, INPUT_SIDE_PX } from './moveNet';
import type { Region } from './region';

const BYTES_PER_PIXEL = 4;
const ROW_LENGTH = INPUT_SIDE_PX * INPUT_CHANNEL_COUNT;
const BLACK = -1;
/** Weights are integers that sum to this on each axis; an interpreter multiplies those faster. */
const WEIGHT_SUM = 256;
/** Maps a weighted sum of bytes to [0, 2]. */
const SUM_SCALE = 2 / (255 * WEIGHT_SUM * WEIGHT_SUM);

/** The two neighboring source pixels on one axis that an output position interpolates. */
interface Tap {
  readonly outputIndex: number;
  readonly lowByteOffset: number;
  readonly highByteOffset: number;
  readonly highWeight: number;
}

/** Omits the output positions that are outside the image's `lengthPx`. */
function listTaps(centerPx: number, sidePx: number, lengthPx: number, strideBytes: number): Tap[] {
  const taps: Tap[] = [];
  for (let outputIndex = 0; outputIndex < INPUT_SIDE_PX; outputIndex++) {
    const positionPx = centerPx + ((outputIndex + 0.5) / INPUT_SIDE_PX - 0.5) * sidePx;
    if (positionPx < 0 || positionPx > lengthPx) continue;
    const lowIndex = Math.floor(positionPx - 0.5);
    taps.push({
      outputIndex,
      lowByteOffset: Math.max(lowIndex, 0) * strideBytes,
      highByteOffset: Math.min(lowIndex + 1, lengthPx - 1) * strideBytes,
      highWeight: Math.round((positionPx - 0.5 - lowIndex) * WEIGHT_SUM),
    });
  }
  return taps;
}

/** Resamples `region` bilinearly to the model's input: RGB in [-1, 1], black outside the image. */
export function sampleRegion({ data, widthPx, heightPx }: RgbaImage, region: Region): Float32Array {
  const tensor = new Float32Array(INPUT_SIDE_PX * ROW_LENGTH).fill(BLACK);
  const columnTaps = listTaps(region.centerX, region.sidePx, widthPx, BYTES_PER_PIXEL);
  const rowTaps = listTaps(region.centerY, region.sidePx, heightPx, widthPx * BYTES_PER_PIXEL);
  for (const row of rowTaps) {
    for (const column of columnTaps) {
      const topLeft = row.lowByteOffset + column.lowByteOffset;
      const topRight = row.lowByteOffset + column.highByteOffset;
      const bottomLeft = row.highByteOffset + column.lowByteOffset;
      const bottomRight = row.highByteOffset + column.highByteOffset;
      const rightWeight = column.highWeight;
      const leftWeight = WEIGHT_SUM - rightWeight;
      const index = row.outputIndex * ROW_LENGTH + column.outputIndex * INPUT_CHANNEL_COUNT;
      for (let channel = 0; channel < INPUT_CHANNEL_COUNT; channel++) {
        const top =
          (data[topLeft + channel] ?? 0) * leftWeight +
          (data[topRight + channel] ?? 0) * rightWeight;
        const bottom =
          (data[bottomLeft + channel] ?? 0) * leftWeight +
          (data[bottomRight + channel] ?? 0) * rightWeight;
        tensor[index + channel] =
          (top * WEIGHT_SUM + (bottom - top) * row.highWeight) * SUM_SCALE + BLACK;
      }
    }
  }
  return tensor;
}

export function mirrorTensor(tensor: Float32Array): Float32Array {
  const mirrored = tensor.slice();
  for (let start = 0; start < mirrored.length; start += ROW_LENGTH) {
    mirrored.subarray(start, start + ROW_LENGTH).reverse();
  }
  // Reversing a row also turned RGB into BGR.
  for (let index = 0; index < mirrored.length; index += INPUT_CHANNEL_COUNT) {
    const blue = mirrored[index] ?? 0;
    mirrored[index] = mirrored[index + 2] ?? 0;
    mirrored[index + 2] = blue;
  }
  return mirrored;
}
