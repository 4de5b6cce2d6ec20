import type { Locator } from '@playwright/test';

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
