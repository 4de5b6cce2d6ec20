import { type Page, test } from '@playwright/test';

import { setPreferences } from '../browser/phoneControls';
import { openPreview, type PreviewOptions } from '../browser/previewPage';
import { writeContactSheet } from './contactSheet';

const REGULAR = { width: 390, height: 844 };
const SMALL = { width: 320, height: 568 };

const VARIANTS = [
  { name: 'light', viewport: REGULAR, colorScheme: 'light', fontScale: 1 },
  { name: 'dark', viewport: REGULAR, colorScheme: 'dark', fontScale: 1 },
  { name: 'large-text', viewport: REGULAR, colorScheme: 'light', fontScale: 2 },
  { name: 'small', viewport: SMALL, colorScheme: 'light', fontScale: 1 },
  { name: 'small-large-text', viewport: SMALL, colorScheme: 'dark', fontScale: 2 },
] as const;

const OUTPUT_DIRECTORY = 'screenshots';
/** Lets layout callbacks and entrance animations finish. */
const CAPTURE_DELAY_MS = 350;

function scrollToEnd(): void {
  for (const element of document.querySelectorAll('div')) {
    // Scrolling a picker wheel would change its value.
    const isScrollable = getComputedStyle(element).overflowY === 'auto';
    if (isScrollable && !element.closest('[role=slider]')) element.scrollTop = element.scrollHeight;
  }
}

async function captureVariant(page: Page, variantName: string, stateName: string): Promise<Buffer> {
  await page.waitForTimeout(CAPTURE_DELAY_MS);
  return page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variantName}/${stateName}.png` });
}

/**
 * Declares one screenshot state. `reachState` drives the app from its first screen. Each variant is
 * written to `screenshots/<variant>/<name>.png`, and all of them to `screenshots/<name>.png`.
 */
export function defineState(
  name: string,
  options: PreviewOptions,
  reachState?: (page: Page) => Promise<void>,
): void {
  test(name, async ({ page }) => {
    await openPreview(page, options);
    await reachState?.(page);
    const images: Buffer[] = [];
    for (const { name: variantName, viewport, colorScheme, fontScale } of VARIANTS) {
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      // Chromium drops the color scheme event if the app renders before the next frame.
      await page.evaluate(() => new Promise(requestAnimationFrame));
      await setPreferences(page, { fontScale });
      images.push(await captureVariant(page, variantName, name));
    }
    await page.evaluate(scrollToEnd);
    images.push(await captureVariant(page, 'small-large-text-scrolled', name));
    await writeContactSheet(images, `${OUTPUT_DIRECTORY}/${name}.png`);
  });
}
