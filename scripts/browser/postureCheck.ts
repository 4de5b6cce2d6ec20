import type { Page } from '@playwright/test';

import { advanceSeconds } from './phoneControls';
import { pressButton } from './previewPage';

/** Goes from Home through the guide to the camera. */
export async function openCamera(page: Page): Promise<void> {
  await pressButton(page, /^Posture check/);
  await pressButton(page, 'Take photo');
  await page.getByRole('button', { name: /^Self-timer/ }).waitFor();
}

/** Goes from Home to Grading, without waiting for detection. */
export async function openGrading(page: Page): Promise<void> {
  await openCamera(page);
  await pressButton(page, 'Take photo');
  await advanceSeconds(page, 10);
  await page.getByRole('heading', { name: 'Your posture' }).waitFor();
}

/** Goes from Home to Grading, and waits until detection ends. */
export async function gradePhoto(page: Page): Promise<void> {
  await openGrading(page);
  await page.getByText('Finding ear').waitFor({ state: 'hidden', timeout: 60_000 });
}

/** Presses on a point and moves it by `x` and `y`. The mouse button stays down. */
export async function dragPoint(page: Page, label: string, x: number, y: number): Promise<void> {
  const box = await page.getByRole('img', { name: `${label} point` }).boundingBox();
  if (!box) throw new Error(`The point with label ${label} is not visible`);
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + x, start.y + y, { steps: 10 });
}
