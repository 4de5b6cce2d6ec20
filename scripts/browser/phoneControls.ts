import type { JSHandle, Page } from '@playwright/test';

import type { FakePhone } from '../../dev/fakes/fakePhone';
import type { SystemPreferences } from '../../src/domain/systemPreferences';

export function getPhone(page: Page): Promise<JSHandle<FakePhone>> {
  return page.evaluateHandle(() => window.preview.phone);
}

export async function advanceSeconds(page: Page, seconds: number): Promise<void> {
  await page.evaluate(
    (durationMs) => window.preview.phone.clock.advance(durationMs),
    seconds * 1000,
  );
}

export async function failNextWrite(page: Page): Promise<void> {
  await page.evaluate(() => window.preview.phone.faults.failNextWrite());
}

export async function setRoll(page: Page, rollDeg: number): Promise<void> {
  await page.evaluate((value) => window.preview.phone.camera.setRoll(value), rollDeg);
}

export async function tapReminder(page: Page): Promise<void> {
  await page.evaluate(() => window.preview.phone.notifications.respond('start'));
}

export async function setPreferences(
  page: Page,
  changes: Partial<SystemPreferences>,
): Promise<void> {
  await page.evaluate((value) => window.preview.phone.system.setPreferences(value), changes);
}

export async function setPickedText(page: Page, text: string): Promise<void> {
  await page.evaluate((value) => window.preview.phone.sharing.setPickedText(value), text);
}
