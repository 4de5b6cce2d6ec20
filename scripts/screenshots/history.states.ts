import type { Page } from '@playwright/test';

import { buildCheck } from '../../dev/scenarios/records';
import { listDates } from '../../src/domain/calendar';
import { isCheckDate } from '../../src/domain/posture/checkDays';
import { getLetter } from '../../src/domain/posture/grade';
import { openChecks, swipeLeft } from '../browser/history';
import { failNextWrite } from '../browser/phoneControls';
import { pressButton, pressControl } from '../browser/previewPage';
import { defineState } from './defineState';

const CHECK_DATES = listDates('2026-12-21', 26).filter(isCheckDate);

async function openSessions(page: Page): Promise<void> {
  await pressButton(page, 'History');
}

async function requestDeletion(page: Page, name: RegExp): Promise<void> {
  await pressButton(page, 'Edit list');
  await page.getByRole('button', { name }).first().click();
}

/** Declares the trend of one check for each of `scores`, on the latest check days. */
function defineTrendState(name: string, scores: readonly number[]): void {
  const rows = CHECK_DATES.slice(-scores.length).map((date, index) => {
    const score = scores[index] ?? 0;
    const { id, capturedAt, ear, shoulder, hip } = buildCheck(date, score);
    return [id, capturedAt, date, JSON.stringify({ ear, shoulder, hip }), score, getLetter(score)];
  });
  defineState(name, { scenario: 'onboarded' }, async (page) => {
    await page.evaluate((parameters) => {
      const sql =
        'INSERT INTO posture_checks VALUES (?, ?, ?, NULL, 900, 1200, 0, ?, 0, 0, 0, ?, ?)';
      window.preview.phone.openDatabase().runBatch(sql, parameters);
    }, rows);
    await openChecks(page);
  });
}

defineState('history-sessions', {}, openSessions);
defineState('history-sessions-empty', { scenario: 'onboarded' }, openSessions);
defineState('history-sessions-ten-years', { scenario: 'ten-years' }, openSessions);

defineState('history-sessions-past-month', {}, async (page) => {
  await openSessions(page);
  await pressButton(page, 'Previous month');
});

defineState('history-sessions-editing', {}, async (page) => {
  await openSessions(page);
  await pressButton(page, 'Edit list');
});

defineState('history-sessions-swiped', {}, async (page) => {
  await openSessions(page);
  await swipeLeft(page.getByRole('listitem').first());
  await page.getByRole('button', { name: /^Delete the/ }).waitFor();
});

defineState('history-delete-session', { now: '2027-01-15T10:45' }, async (page) => {
  await openSessions(page);
  await requestDeletion(page, /^Delete the/);
});

defineState('history-delete-failed', {}, async (page) => {
  await openSessions(page);
  await requestDeletion(page, /^Delete the/);
  await failNextWrite(page);
  await pressButton(page, 'Delete reset');
});

defineState('history-checks', {}, openChecks);
defineState('history-checks-empty', { scenario: 'onboarded', now: '2027-01-13T10:00' }, openChecks);
defineState('history-checks-empty-open', { scenario: 'onboarded' }, openChecks);

defineState('history-checks-editing', {}, async (page) => {
  await openChecks(page);
  await pressButton(page, 'Edit list');
});

defineState('history-checks-ten-years', { scenario: 'ten-years' }, async (page) => {
  await openChecks(page);
  await pressControl(page, 'tab', /^All$/);
});

defineState('history-delete-check', {}, async (page) => {
  await openChecks(page);
  await requestDeletion(page, /^Delete the check/);
});

defineTrendState('history-trend-one-check', [64]);
defineTrendState('history-trend-two-checks', [58, 72]);
defineTrendState('history-trend-flat', [80, 80, 80, 80]);
defineTrendState('history-trend-low', [34, 41, 28, 25]);
defineTrendState('history-trend-extremes', [0, 55, 0, 100]);
