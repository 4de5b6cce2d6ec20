import type { Page } from '@playwright/test';

import type { PermissionStatus } from '../../src/services/permission';
import { completeOnboarding } from '../browser/onboarding';
import { setPreferences } from '../browser/phoneControls';
import { pressButton, pressControl } from '../browser/previewPage';
import { defineState } from './defineState';

const PAUSE_ENTRY = 'Pause or take today off';

async function relaunchWithPermission(page: Page, permission: PermissionStatus): Promise<void> {
  await page.evaluate((status) => {
    const { phone, relaunch } = window.preview;
    relaunch(() => phone.notifications.setPermission(status));
  }, permission);
}

defineState(
  'home-first-day',
  { scenario: 'first-launch', now: '2027-01-13T14:30' },
  completeOnboarding,
);

defineState('home-mid-day', {});

defineState('home-12-hour-clock', { now: '2027-01-13T11:25' }, (page) =>
  setPreferences(page, { uses24HourClock: false }),
);

defineState('home-no-more-resets', { now: '2027-01-13T17:25' });

defineState('home-non-workday', { now: '2027-01-16T10:00' });

defineState('home-pause-sheet', {}, (page) => pressButton(page, PAUSE_ENTRY));

defineState('home-paused', {}, async (page) => {
  await pressButton(page, PAUSE_ENTRY);
  await pressButton(page, /^1 hour/);
  await relaunchWithPermission(page, 'granted');
});

defineState('home-day-off', { now: '2027-01-14T08:10' }, async (page) => {
  await pressButton(page, PAUSE_ENTRY);
  await pressButton(page, /^Take today off/);
  await relaunchWithPermission(page, 'granted');
});

defineState('home-reminders-off', {}, async (page) => {
  await pressButton(page, 'Settings');
  await pressControl(page, 'switch', 'Reminders');
  await pressButton(page, 'Back');
});

defineState('home-permission-denied', {}, (page) => relaunchWithPermission(page, 'denied'));

defineState('home-check-done', { now: '2027-01-16T10:00' }, (page) =>
  page.evaluate(() => {
    // The scenario's latest check is from this Friday.
    const { phone, relaunch } = window.preview;
    relaunch(() => phone.clock.setTime('2027-01-15T17:00'));
  }),
);

defineState('home-slot-due', { now: '2027-01-15T14:01' });
