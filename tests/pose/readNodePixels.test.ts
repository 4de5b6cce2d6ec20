import sharp from 'sharp';

import { readNodePixels } from '../../dev/pose/readNodePixels';

const createPhoto = (background = 'rgb(128, 128, 128)', channels = 3) =>
  sharp({ create: { width: 40, height: 20, channels, background } });

const readPhoto = async (photo, maxSidePx = 768) =>
  readNodePixels(await photo.toBuffer(), maxSidePx);

it('scales the longer side down to maxSidePx', async () => {
  expect(await readPhoto(createPhoto().png(), 10)).toMatchObject({ widthPx: 10, heightPx: 5 });
});

it('never enlarges a photo', async () => {
  expect(await readPhoto(createPhoto().png(), 768)).toMatchObject({ widthPx: 40, heightPx: 20 });
});

it('applies the EXIF orientation', async () => {
  const photo = createPhoto().withMetadata({ orientation: 6 }).jpeg();

  expect(await readPhoto(photo)).toMatchObject({ widthPx: 20, heightPx: 40 });
});

it.each(['srgb', 'rgb16', 'b-w', 'grey16'])(
  'flattens a transparent %s file onto white',
  async (space) => {
    const { data } = await readPhoto(createPhoto('rgba(0, 0, 0, 0)', 4).toColourspace(space).png());

    expect([...data]).toEqual(Array(40 * 20 * 4).fill(255));
  },
);

it.each(['b-w', 'grey16', 'rgb16'])('reads a gray %s file as 8-bit RGBA', async (space) => {
  const { data } = await readPhoto(createPhoto('rgb(128, 128, 128)').toColourspace(space).png());

  expect([...data.subarray(-4)]).toEqual([128, 128, 128, 255]);
});

it('converts a CMYK file to RGBA', async () => {
  const { data } = await readPhoto(createPhoto('red').toColourspace('cmyk').jpeg());

  // CMYK has no exact equivalent of sRGB red, so only the dominant channels are compared.
  expect(Array.from(data.subarray(-4), (value) => value > 128)).toEqual([true, false, false, true]);
});
