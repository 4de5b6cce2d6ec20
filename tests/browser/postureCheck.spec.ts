import { expect, type Page, test } from '@playwright/test';

import { makeModelUnavailable } from '../../dev/fakes/poseModelFaults';
import { openChecks } from '../../scripts/browser/history';
import { advanceSeconds, getPhone } from '../../scripts/browser/phoneControls';
import { dragPoint, gradePhoto } from '../../scripts/browser/postureCheck';
import { openPreview, pressButton } from '../../scripts/browser/previewPage';
import { collectConsoleErrors } from '../support/browser/collectConsoleErrors';

async function readScore(page: Page) {
  return parseInt(await page.getByText(/^\d+ out of 100$/).innerText(), 10);
}

async function getPointBox(page: Page, label: string) {
  return await page.getByRole('img', { name: `${label} point` }).boundingBox();
}

test('stores the score of an adjusted check, without a console error', async ({ page }) => {
  const errors = collectConsoleErrors(page);
  await openPreview(page);
  await gradePhoto(page);
  await dragPoint(page, 'Ear', 20, 0);
  await page.mouse.up();
  const score = await readScore(page);

  await pressButton(page, 'Save');
  await openChecks(page);
  await pressButton(page, /^Friday 15 Jan/);

  expect(await readScore(page)).toBe(score);
  expect(errors).toEqual([]);
});

test('lowers the score while the ear is dragged forward', async ({ page }) => {
  await openPreview(page);
  await gradePhoto(page);
  const detectedScore = await readScore(page);

  await dragPoint(page, 'Ear', 20, 0);

  await expect.poll(() => readScore(page)).toBeLessThan(detectedScore - 20);
});

test('moves a point with the finger, not to the finger', async ({ page }) => {
  await openPreview(page);
  await gradePhoto(page);
  const start = await getPointBox(page, 'Hip');

  // The press is 17 px left of and above the point.
  await page.mouse.move(start.x + 5, start.y + 5);
  await page.mouse.down();
  await page.mouse.move(start.x + 45, start.y + 5, { steps: 40 });
  await page.mouse.up();

  const end = await getPointBox(page, 'Hip');
  expect(Math.hypot(end.x - (start.x + 40), end.y - start.y)).toBeLessThan(4);
});

test('places the points by dragging when the model is unavailable', async ({ page }) => {
  await openPreview(page);
  await page.evaluate(makeModelUnavailable, await getPhone(page));
  await gradePhoto(page);

  for (const label of ['Ear', 'Shoulder', 'Hip']) {
    await dragPoint(page, label, 6, 0);
    await page.mouse.up();
  }

  await expect(page.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('grades the new photo after Retake', async ({ page }) => {
  await openPreview(page);
  await gradePhoto(page);
  await page.evaluate(() => {
    const { camera, samplePhotos } = window.preview.phone;
    camera.setSource(samplePhotos.slouched);
  });

  await pressButton(page, 'Retake');
  await pressButton(page, 'Take photo');
  await advanceSeconds(page, 10);

  await expect(page.getByRole('img', { name: 'Grade F' })).toBeVisible();
});

test.describe('on a small touch screen', () => {
  test.use({ hasTouch: true, viewport: { width: 320, height: 568 } });

  test('drags a point upward without scrolling the screen', async ({ page }) => {
    await openPreview(page);
    await gradePhoto(page);
    const [earBox, hipBox] = [await getPointBox(page, 'Ear'), await getPointBox(page, 'Hip')];
    const [x, y] = [hipBox.x + hipBox.width / 2, hipBox.y + hipBox.height / 2];
    const session = await page.context().newCDPSession(page);

    for (let step = 0; step <= 10; step++) {
      const type = step === 0 ? 'touchStart' : 'touchMove';
      await session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [{ x, y: y - step * 4 }],
      });
    }

    await expect.poll(async () => (await getPointBox(page, 'Hip')).y).toBeLessThan(hipBox.y - 15);
    expect(await getPointBox(page, 'Ear')).toEqual(earBox);
  });
});

test('keeps the order of the handles during a drag, which iOS would otherwise cancel', async ({
  page,
}) => {
  await openPreview(page);
  await gradePhoto(page);
  await pressButton(page, 'Adjust points');

  await dragPoint(page, 'Hip', 20, 0);

  await expect(page.getByRole('tab', { name: 'Hip' })).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByRole('img', { name: 'Hip point' })).toHaveCSS('z-index', '0');
});
