import type { Locator, Page } from '@playwright/test';

import { pressButton, pressControl } from './previewPage';

/** Drags from the middle of `row` to its left edge. */
export async function swipeLeft(row: Locator): Promise<void> {
  const { mouse } = row.page();
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error('row has no bounding box; it must be visible');
  await mouse.down();
  await mouse.move(box.x, box.y + box.height / 2, { steps: 12 });
  await mouse.up();
}

/** Goes from Home to History's Posture checks tab. */
export async function openChecks(page: Page): Promise<void> {
  await pressButton(page, 'History');
  await pressControl(page, 'tab', 'Posture checks');
}
