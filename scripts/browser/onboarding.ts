import type { Page } from '@playwright/test';

import { pressButton, pressControl } from './previewPage';

export async function acknowledgeDisclaimer(page: Page): Promise<void> {
  await pressButton(page, 'Get started');
  await pressControl(page, 'checkbox', 'I understand');
}

export async function openScheduleStep(page: Page): Promise<void> {
  await acknowledgeDisclaimer(page);
  await pressButton(page, 'Continue');
}

/** Goes from the first launch to Home with the default choices. */
export async function completeOnboarding(page: Page): Promise<void> {
  await openScheduleStep(page);
  await pressButton(page, 'Finish');
  await page.getByRole('button', { name: 'Start reset now' }).waitFor();
}
