import type { Page } from '@playwright/test';

import { advanceSeconds, failNextWrite, pressButton } from '../browser/previewPage';
import { defineState } from './defineState';

const CONFETTI_MS = 800;

async function runFor(page: Page, seconds: number): Promise<void> {
  await pressButton(page, 'Start reset now');
  await page.getByRole('timer').waitFor();
  await advanceSeconds(page, seconds);
}

async function runSeatedFor(page: Page, seconds: number): Promise<void> {
  await pressButton(page, 'Settings');
  await page.getByRole('switch', { name: /^Seated moves/ }).click();
  await pressButton(page, 'Back');
  await runFor(page, seconds);
}

async function quitAfter(page: Page, seconds: number): Promise<void> {
  await runFor(page, seconds);
  await pressButton(page, 'Quit');
  await pressButton(page, 'Quit reset');
}

defineState('session-chin-tuck', { now: '2027-01-15T13:59' }, async (page) => {
  await advanceSeconds(page, 60);
  await page.evaluate(() => window.preview.phone.notifications.respond('start'));
  await advanceSeconds(page, 9);
});
defineState('session-chest-opener', {}, (page) => runFor(page, 28));
defineState('session-hip-flexor', {}, (page) => runFor(page, 63));
defineState('session-switch-sides', {}, (page) => runFor(page, 71));

defineState('session-seated-chin-tuck', {}, (page) => runSeatedFor(page, 9));
defineState('session-seated-chest-opener', {}, (page) => runSeatedFor(page, 28));
defineState('session-seated-hip-stretch', {}, (page) => runSeatedFor(page, 76));

defineState('session-reduce-motion', {}, async (page) => {
  await page.evaluate(() =>
    window.preview.phone.system.setPreferences({ isReduceMotionEnabled: true }),
  );
  await runFor(page, 50);
});

defineState('session-paused', {}, async (page) => {
  await runFor(page, 28);
  await pressButton(page, 'Pause');
});

defineState('session-quit-confirmation', {}, async (page) => {
  await runFor(page, 28);
  await pressButton(page, 'Quit');
});

defineState('summary-completed', {}, async (page) => {
  await runFor(page, 90);
  await page.waitForTimeout(CONFETTI_MS);
});
defineState('summary-partial', {}, (page) => quitAfter(page, 28));
defineState('summary-abandoned', { scenario: 'onboarded', now: '2027-01-15T17:30' }, (page) =>
  quitAfter(page, 8),
);

defineState('summary-save-failed', {}, async (page) => {
  await runFor(page, 89);
  await failNextWrite(page);
  await advanceSeconds(page, 1);
});
