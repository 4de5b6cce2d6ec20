import type { Page } from '@playwright/test';

import { failNextWrite, pressButton } from '../browser/previewPage';
import { defineState } from './defineState';

const FIRST_LAUNCH = { scenario: 'first-launch' } as const;

async function acknowledgeDisclaimer(page: Page): Promise<void> {
  await pressButton(page, 'Get started');
  await page.getByRole('checkbox', { name: 'I understand' }).click();
}

async function openScheduleStep(page: Page): Promise<void> {
  await acknowledgeDisclaimer(page);
  await pressButton(page, 'Continue');
}

defineState('onboarding-welcome', FIRST_LAUNCH);

defineState('onboarding-disclaimer', FIRST_LAUNCH, (page) => pressButton(page, 'Get started'));

defineState('onboarding-acknowledged', FIRST_LAUNCH, acknowledgeDisclaimer);

defineState('onboarding-schedule', FIRST_LAUNCH, openScheduleStep);

defineState('onboarding-no-workday', FIRST_LAUNCH, async (page) => {
  await openScheduleStep(page);
  for (const name of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']) {
    await page.getByRole('checkbox', { name }).click();
  }
});

defineState('onboarding-save-failed', FIRST_LAUNCH, async (page) => {
  await openScheduleStep(page);
  await failNextWrite(page);
  await pressButton(page, 'Finish');
});
