import type { Page } from '@playwright/test';

import {
  advanceSeconds,
  failNextWrite,
  setPreferences,
  tapReminder,
} from '../browser/phoneControls';
import { pressButton, pressControl } from '../browser/previewPage';
import { defineState } from './defineState';

const CONFETTI_MS = 800;

async function runSession(page: Page, seconds: number): Promise<void> {
  await pressButton(page, 'Start reset now');
  await page.getByRole('timer').waitFor();
  await advanceSeconds(page, seconds);
}

async function runSeatedSession(page: Page, seconds: number): Promise<void> {
  await pressButton(page, 'Settings');
  await pressControl(page, 'switch', /^Seated moves/);
  await pressButton(page, 'Back');
  await runSession(page, seconds);
}

async function quitSessionAfter(page: Page, seconds: number): Promise<void> {
  await runSession(page, seconds);
  await pressButton(page, 'Quit');
  await pressButton(page, 'Quit reset');
}

defineState('session-chin-tuck', { now: '2027-01-15T13:59' }, async (page) => {
  await advanceSeconds(page, 60);
  await tapReminder(page);
  await advanceSeconds(page, 9);
});
defineState('session-chest-opener', {}, (page) => runSession(page, 28));
defineState('session-hip-flexor', {}, (page) => runSession(page, 63));
defineState('session-switch-sides', {}, (page) => runSession(page, 71));

defineState('session-seated-chin-tuck', {}, (page) => runSeatedSession(page, 9));
defineState('session-seated-chest-opener', {}, (page) => runSeatedSession(page, 28));
defineState('session-seated-hip-stretch', {}, (page) => runSeatedSession(page, 76));

defineState('session-reduce-motion', {}, async (page) => {
  await setPreferences(page, { isReduceMotionEnabled: true });
  await runSession(page, 50);
});

defineState('session-paused', {}, async (page) => {
  await runSession(page, 28);
  await pressButton(page, 'Pause');
});

defineState('session-quit-confirmation', {}, async (page) => {
  await runSession(page, 28);
  await pressButton(page, 'Quit');
});

defineState('summary-completed', {}, async (page) => {
  await runSession(page, 90);
  await page.waitForTimeout(CONFETTI_MS);
});
defineState('summary-partial', {}, (page) => quitSessionAfter(page, 28));
defineState('summary-abandoned', { scenario: 'onboarded', now: '2027-01-15T17:30' }, (page) =>
  quitSessionAfter(page, 8),
);

defineState('summary-save-failed', {}, async (page) => {
  await runSession(page, 89);
  await failNextWrite(page);
  await advanceSeconds(page, 1);
});
