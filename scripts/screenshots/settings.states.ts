import type { Page } from '@playwright/test';

import { setPreferences } from '../browser/phoneControls';
import { pressButton, pressControl } from '../browser/previewPage';
import { defineSettingsState } from './defineSettingsState';

async function selectHour(page: Page, field: 'Start' | 'End', hour: string): Promise<void> {
  await pressControl(page, 'tab', field);
  const wheel = page.getByRole('slider', { name: `${field} hour` });
  await wheel.getByText(hour, { exact: true }).click();
  await wheel.and(page.locator(`[aria-valuetext="${hour}"]`)).waitFor();
}

defineSettingsState('settings-default');

defineSettingsState('settings-blocked', (page) =>
  page.evaluate(() => {
    const { notifications, system } = window.preview.phone;
    system.runInBackground(() => notifications.setPermission('denied'));
  }),
);

defineSettingsState('settings-last-workday', async (page) => {
  for (const name of ['Friday', 'Thursday', 'Wednesday', 'Tuesday', 'Monday']) {
    await pressControl(page, 'checkbox', name);
  }
});

defineSettingsState('settings-hours', (page) => pressButton(page, /^Work hours/));

defineSettingsState('settings-hours-12-hour', async (page) => {
  await setPreferences(page, { uses24HourClock: false });
  await pressButton(page, /^Every/);
  await pressControl(page, 'radio', '30 minutes');
  await selectHour(page, 'End', '7');
});

defineSettingsState('settings-hours-too-many', async (page) => {
  await pressButton(page, /^Every/);
  await pressControl(page, 'radio', '30 minutes');
  await selectHour(page, 'End', '22');
});

defineSettingsState('settings-about', (page) => pressButton(page, 'About'));

defineSettingsState('settings-license', async (page) => {
  await pressButton(page, 'About');
  await pressButton(page, /^MoveNet Thunder/);
});
