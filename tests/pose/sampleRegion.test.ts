import { sampleRegion } from '../../src/pose/sampleRegion';

function createImage(widthPx, heightPx, getRgb) {
  const data = new Uint8Array(widthPx * heightPx * 4);
  for (let index = 0; index < widthPx * heightPx; index++) {
    data.set([...getRgb(index % widthPx, Math.floor(index / widthPx)), 255], index * 4);
  }
  return { data, widthPx, heightPx };
}

/** Converts the tensor's pixel back from [-1, 1] to bytes. */
function readRgb(tensor, x, y) {
  const index = (y * 256 + x) * 3;
  return Array.from(tensor.subarray(index, index + 3), (value) => Math.round((value + 1) * 127.5));
}

const GRADIENT = createImage(256, 256, (x, y) => [x, y, 255]);
const FULL_REGION = { centerX: 128, centerY: 128, sidePx: 256 };

it.each([
  [0, 0],
  [10, 200],
  [255, 255],
])('copies pixel (%i, %i) when the scale is 1', (x, y) => {
  expect(readRgb(sampleRegion(GRADIENT, FULL_REGION).plain, x, y)).toEqual([x, y, 255]);
});

it('interpolates between the four nearest pixels', () => {
  const image = createImage(256, 256, (x, y) =>
    x === 11 && y === 21 ? [80, 160, 240] : [0, 0, 0],
  );

  const { plain } = sampleRegion(image, { centerX: 128.5, centerY: 128.25, sidePx: 256 });

  expect(readRgb(plain, 10, 20)).toEqual([10, 20, 30]);
});

it('fills the part of the region outside the image with black', () => {
  const image = createImage(64, 128, () => [255, 255, 255]);

  const { plain } = sampleRegion(image, { centerX: 32, centerY: 64, sidePx: 128 });

  expect([63, 64, 191, 192].map((x) => readRgb(plain, x, 100)[0])).toEqual([0, 255, 255, 0]);
});

it('reverses the columns of the mirrored input but not its channels', () => {
  expect(readRgb(sampleRegion(GRADIENT, FULL_REGION).mirrored, 10, 200)).toEqual([245, 200, 255]);
});

it('reads pixels that start at an unaligned byte offset', () => {
  const data = new Uint8Array([0, 10, 20, 30, 255]).subarray(1);

  const { plain } = sampleRegion(
    { data, widthPx: 1, heightPx: 1 },
    { centerX: 0.5, centerY: 0.5, sidePx: 1 },
  );

  expect(readRgb(plain, 128, 128)).toEqual([10, 20, 30]);
});
