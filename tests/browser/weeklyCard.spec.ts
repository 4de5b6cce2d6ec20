import { expect, type Page, test } from '@playwright/test';
import sharp from 'sharp';

import { setPreferences } from '../../scripts/browser/phoneControls';
import { openPreview, pressButton, pressControl } from '../../scripts/browser/previewPage';

const CARD_GREEN = [0x1f, 0x4a, 0x45];

/** Presses Share and decodes the PNG that the share sheet shows. */
async function shareCard(page: Page) {
  await pressButton(page, 'Share');
  const sheet = page.getByRole('dialog', { name: 'Share sheet' });
  const uri = (await sheet.getByRole('img').getAttribute('src')) ?? '';
  await sheet.getByRole('button', { name: 'Close' }).click();
  return sharp(Buffer.from(uri.replace('data:image/png;base64,', ''), 'base64'));
}

async function shareCardPixels(page: Page) {
  return (await shareCard(page)).raw().toBuffer();
}

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await pressButton(page, 'Weekly card');
});

test('shares a PNG of 1080×1350', async ({ page }) => {
  const image = await shareCard(page);

  expect(await image.metadata()).toMatchObject({ format: 'png', width: 1080, height: 1350 });
});

test('shares an opaque image with square corners', async ({ page }) => {
  const image = await shareCard(page);
  const pixels = await image.clone().removeAlpha().raw().toBuffer();

  expect((await image.stats()).isOpaque).toBe(true);
  expect([...pixels.subarray(0, 3)]).toEqual(CARD_GREEN);
  expect([...pixels.subarray(-3)]).toEqual(CARD_GREEN);
});

const DISPLAY_CHANGES: Record<string, (page: Page) => Promise<void>> = {
  'in dark mode': (page) => page.emulateMedia({ colorScheme: 'dark' }),
  'at 200% text': (page) => setPreferences(page, { fontScale: 2 }),
  'on a 320×568 screen': (page) => page.setViewportSize({ width: 320, height: 568 }),
};

for (const [name, changeDisplay] of Object.entries(DISPLAY_CHANGES)) {
  test(`shares the same pixels ${name}`, async ({ page }) => {
    const expectedPixels = await shareCardPixels(page);
    const title = page.getByRole('heading', { name: 'This week' });
    const readTitleStyle = () =>
      title.evaluate((element) => {
        const { color, fontSize, width } = getComputedStyle(element);
        return { color, fontSize, width };
      });
    const initialStyle = await readTitleStyle();

    await changeDisplay(page);
    await expect.poll(readTitleStyle).not.toEqual(initialStyle);

    expect((await shareCardPixels(page)).equals(expectedPixels)).toBe(true);
  });
}

test('shares other pixels when the grades are hidden', async ({ page }) => {
  const pixelsWithGrades = await shareCardPixels(page);

  await pressControl(page, 'switch', 'Show grades');

  expect((await shareCardPixels(page)).equals(pixelsWithGrades)).toBe(false);
});
