import { expect, type Page, test } from '@playwright/test';

import { swipeLeft } from '../../scripts/browser/history';
import { openPreview, pressButton, pressControl } from '../../scripts/browser/previewPage';

const getSessionRow = (page: Page, index: number) => page.getByRole('listitem').nth(index);
const getDeleteButtons = (page: Page) => page.getByRole('button', { name: /^Delete the/ });

/** Scrolls until the heading of 1 December is mounted, 330 sessions back. */
async function scrollToDecember(page: Page) {
  await getSessionRow(page, 0).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    expect(await page.getByRole('heading', { name: /^Tue 1 Dec 2026/ }).count()).toBe(1);
  }).toPass({ intervals: [150], timeout: 60_000 });
}

test.beforeEach(async ({ page }) => {
  await openPreview(page, { scenario: 'ten-years', now: '2027-01-15T13:36' });
  await pressButton(page, 'History');
});

test('deletes a swiped session after confirmation', async ({ page }) => {
  await swipeLeft(getSessionRow(page, 0));

  await getDeleteButtons(page).click();
  await pressButton(page, 'Delete reset');

  await expect(page.getByRole('heading', { name: 'Today, 4 completed' })).toBeVisible();
});

test('closes a swiped row when another one is swiped', async ({ page }) => {
  await swipeLeft(getSessionRow(page, 0));

  await swipeLeft(getSessionRow(page, 1));

  await expect(getDeleteButtons(page)).toHaveCount(1);
  await expect(getDeleteButtons(page)).toHaveAccessibleName(/12:20 reset/);
});

test('closes a swiped row when editing starts', async ({ page }) => {
  await swipeLeft(getSessionRow(page, 0));

  await pressButton(page, 'Edit list');

  await expect(page.getByRole('button', { name: /13:10 reset on Friday/ })).toHaveCount(1);
});

test('reveals Delete instead of opening a swiped check', async ({ page }) => {
  await pressControl(page, 'tab', 'Posture checks');

  await swipeLeft(page.getByRole('button', { name: /^Monday 11 January/ }));
  await getDeleteButtons(page).click();

  await expect(page.getByRole('heading', { name: 'Delete this check?' })).toBeVisible();
});

test('mounts only the rows near the viewport after loading many pages', async ({ page }) => {
  await scrollToDecember(page);

  expect(await page.getByRole('listitem').count()).toBeLessThan(150);
});
