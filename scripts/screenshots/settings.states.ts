import type { Page } from '@playwright/test';

import { pressButton } from '../browser/previewPage';
import { defineState } from './defineState';

function defineSettingsState(name: string, reachState?: (page: Page) => Promise<void>): void {
  defineState(name, { scenario: 'onboarded' }, async (page) => {
    await pressButton(page, 'Settings');
    await reachState?.(page);
  });
}

async function selectHour(page: Page, field: 'Start' | 'End', hour: string): Promise<void> {
  await page.getByRole('tab', { name: field }).click();
  const wheel = page.getByRole('slider', { name: `${field} hour` });
  await wheel.getByText(hour, { exact: true }).click();
  await wheel.and(page.locator(`[aria-valuetext="${hour}"]`)).waitFor();
}

defineSettingsState('settings-default');

defineSettingsState('settings-blocked', (page) =>
  page.evaluate(() => {
    const { notifications, system } = window.preview.phone;
    system.setVisibility('background');
    notifications.setPermission('denied');
    system.setVisibility('foreground');
  }),
);

defineSettingsState('settings-last-workday', async (page) => {
  for (const name of ['Friday', 'Thursday', 'Wednesday', 'Tuesday', 'Monday']) {
    await page.getByRole('checkbox', { name }).click();
  }
});

defineSettingsState('settings-hours', (page) => pressButton(page, /^Work hours/));

defineSettingsState('settings-hours-12-hour', async (page) => {
  await page.evaluate(() => window.preview.phone.system.setPreferences({ uses24HourClock: false }));
  await pressButton(page, /^Every/);
  await page.getByRole('radio', { name: '30 minutes' }).click();
  await selectHour(page, 'End', '7');
});

defineSettingsState('settings-hours-too-many', async (page) => {
  await pressButton(page, /^Every/);
  await page.getByRole('radio', { name: '30 minutes' }).click();
  await selectHour(page, 'End', '22');
});

defineSettingsState('settings-about', (page) => pressButton(page, 'About'));

defineSettingsState('settings-license', async (page) => {
  await pressButton(page, 'About');
  await pressButton(page, /^MoveNet Thunder/);
});
