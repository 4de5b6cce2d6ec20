import type { Page } from '@playwright/test';

import { openChecks } from '../browser/history';
import { pressButton } from '../browser/previewPage';
import { defineState } from './defineState';

async function openDetail(page: Page, rowName: RegExp): Promise<void> {
  await openChecks(page);
  await pressButton(page, rowName);
}

defineState('detail-with-photo', {}, (page) => openDetail(page, /^Monday 11 Jan/));

defineState('detail-without-photo', {}, (page) => openDetail(page, /^Monday 4 Jan/));

defineState('detail-beside-first', {}, async (page) => {
  await openDetail(page, /^Monday 11 Jan/);
  await page.getByRole('button', { name: 'Delete check' }).scrollIntoViewIfNeeded();
});

defineState('detail-delete-photo', {}, async (page) => {
  await openDetail(page, /^Monday 11 Jan/);
  await pressButton(page, 'Delete photo');
});

defineState('detail-delete-check', {}, async (page) => {
  await openDetail(page, /^Monday 11 Jan/);
  await pressButton(page, 'Delete check');
});
