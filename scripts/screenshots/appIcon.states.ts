import { test } from '@playwright/test';
import sharp from 'sharp';

import { writeContactSheet } from './contactSheet';

const ICON_SIDE_PX = 256;
const ICON_BACKGROUND = '#1F4A45';
const ICON_NAMES = [
  'icon',
  'icon-dark',
  'icon-tinted',
  'adaptive-foreground',
  'adaptive-monochrome',
  'notification',
];

/** As the splash screen plugin is configured in app.json. */
const SPLASH_IMAGE_WIDTH_PX = 176;
const SPLASH_BACKGROUNDS = { splash: '#FAF6EE', 'splash-dark': '#0F1A18' };

function renderIcon(name: string): Promise<Buffer> {
  return sharp(`assets/images/${name}.png`)
    .resize(ICON_SIDE_PX)
    .flatten({ background: ICON_BACKGROUND })
    .toBuffer();
}

async function renderSplash([name, background]: [string, string]): Promise<Buffer> {
  const input = await sharp(`assets/images/${name}.png`).resize(SPLASH_IMAGE_WIDTH_PX).toBuffer();
  return sharp({ create: { width: 390, height: 844, channels: 3, background } })
    .composite([{ input }])
    .png()
    .toBuffer();
}

// The system draws these, so the preview cannot show them.
test('launch-icons', async () => {
  await writeContactSheet(
    await Promise.all(ICON_NAMES.map(renderIcon)),
    'screenshots/launch-icons.png',
  );
});

test('launch-splash', async () => {
  const images = await Promise.all(Object.entries(SPLASH_BACKGROUNDS).map(renderSplash));
  await writeContactSheet(images, 'screenshots/launch-splash.png');
});
