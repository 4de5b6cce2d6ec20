import type { Page } from '@playwright/test';

import type {} from '../../dev/browser/previewControls';
import type { ScenarioName } from '../../dev/scenarios/scenarios';

export interface PreviewOptions {
  readonly scenario?: ScenarioName;
  /** A local time such as `2027-01-15T13:36`. */
  readonly now?: string;
}

/** Opens the preview with a frozen clock and waits until the app shows a control. */
export async function openPreview(
  page: Page,
  { scenario = 'typical', now = '2027-01-15T13:36' }: PreviewOptions = {},
): Promise<void> {
  await page.goto(`/preview.html?scenario=${scenario}&now=${now}&frozen`);
  await page.getByRole('button').first().waitFor({ timeout: 60_000 });
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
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

/** Goes from the first launch to Home with the default choices. */
export async function completeOnboarding(page: Page): Promise<void> {
  await pressButton(page, 'Get started');
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Finish');
  await page.getByRole('button', { name: 'Start reset now' }).waitFor();
}
