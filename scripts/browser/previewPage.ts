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

/** `name` may be a part of the control's label. */
export async function pressControl(
  page: Page,
  role: 'switch' | 'tab' | 'checkbox' | 'radio',
  name: string | RegExp,
): Promise<void> {
  await page.getByRole(role, { name }).click();
}
