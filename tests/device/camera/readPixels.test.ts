import { Images } from 'react-native-nitro-image';

import { readPixels } from '../../../src/device/camera/readPixels';

jest.mock('react-native-nitro-image', () => ({ Images: { loadFromFileAsync: jest.fn() } }));

const PHOTO = { uri: 'file:///cache/capture.jpg' };

function mockImage({ width = 1, height = 1, pixelFormat = 'RGBA', bytes = [0, 0, 0, 255] }) {
  const resizeAsync = jest.fn(async (resizedWidth, resizedHeight) => ({
    toRawPixelDataAsync: async () => ({
      buffer: Uint8Array.from(bytes).buffer,
      width: resizedWidth,
      height: resizedHeight,
      pixelFormat,
    }),
  }));
  Images.loadFromFileAsync.mockResolvedValue({ width, height, resizeAsync });
}

it.each([
  [1200, 1600, 576, 768],
  [1600, 1201, 768, 576],
  [300, 400, 300, 400],
])('reads %i×%i within 768 px as %i×%i', async (width, height, widthPx, heightPx) => {
  mockImage({ width, height });

  expect(await readPixels(PHOTO, 768)).toMatchObject({ widthPx, heightPx });
});

it.each([
  ['RGBA', [200, 130, 10, 255]],
  ['BGRA', [10, 130, 200, 255]],
  ['ARGB', [255, 200, 130, 10]],
  ['ABGR', [255, 10, 130, 200]],
  ['BGRX', [10, 130, 200, 0]],
])('returns %s pixels as RGBA', async (pixelFormat, pixel) => {
  mockImage({ width: 2, pixelFormat, bytes: [...pixel, ...pixel] });

  const { data } = await readPixels(PHOTO, 768);

  expect([...data]).toEqual([200, 130, 10, 255, 200, 130, 10, 255]);
});

it.each(['RGB', 'unknown'])('rejects the pixel format %s by name', async (pixelFormat) => {
  mockImage({ pixelFormat });

  await expect(readPixels(PHOTO, 768)).rejects.toThrow(`pixelFormat is "${pixelFormat}"`);
});
