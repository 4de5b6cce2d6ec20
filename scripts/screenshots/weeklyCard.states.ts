import type { Page } from '@playwright/test';

import { buildSession } from '../../dev/scenarios/records';
import { listDates } from '../../src/domain/calendar';
import { setPickedText } from '../browser/phoneControls';
import { pressButton, pressControl } from '../browser/previewPage';
import { defineState } from './defineState';

async function openCard(page: Page): Promise<void> {
  await pressButton(page, 'Weekly card');
}

async function openLastWeek(page: Page): Promise<void> {
  await openCard(page);
  await pressButton(page, 'Previous week');
}

defineState('weekly-card-empty', { scenario: 'onboarded', now: '2027-03-29T08:30' }, openCard);

defineState('weekly-card-current', { now: '2027-01-13T13:36' }, openCard);

defineState('weekly-card-past', {}, openLastWeek);

defineState('weekly-card-grades-hidden', {}, async (page) => {
  await openLastWeek(page);
  await pressControl(page, 'switch', 'Show grades');
});

defineState(
  'weekly-card-large-numbers',
  { scenario: 'ten-years', now: '2027-01-05T13:36' },
  async (page) => {
    const sessions = listDates('2026-12-28', 7).flatMap((date) =>
      Array.from({ length: 22 }, () => buildSession(date)),
    );
    const file = { format: 'desk-posture-habit', version: 1, sessions };
    const json = JSON.stringify({ ...file, scheduleVersions: [], daysOff: [], checks: [] });
    await setPickedText(page, json);
    for (const name of ['Settings', 'Import history', 'Done', 'Back']) {
      await pressButton(page, name);
    }
    await openLastWeek(page);
  },
);

defineState('weekly-card-exported', {}, async (page) => {
  await openLastWeek(page);
  await pressButton(page, 'Share');
  await page.getByRole('dialog', { name: 'Share sheet' }).waitFor();
});
