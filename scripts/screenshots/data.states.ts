import type { Page } from '@playwright/test';

import { buildFullHistorySeed } from '../../dev/scenarios/scenarios';
import { type PortableHistory, serializeHistory } from '../../src/domain/export/exportFile';
import { DEFAULT_SCHEDULE } from '../../src/domain/schedule/schedule';
import { failNextWrite, setPickedText } from '../browser/phoneControls';
import { pressButton } from '../browser/previewPage';
import { defineSettingsState } from './defineSettingsState';

/** Half a year whose last check falls on a date that has a check in the typical scenario. */
function buildExport(overrides: Partial<PortableHistory> = {}): string {
  const seed = buildFullHistorySeed({ date: '2026-12-19', minute: 0 }, 26);
  const history = {
    scheduleVersions: [{ ...DEFAULT_SCHEDULE, effectiveFrom: seed.onboardedAt }],
    daysOff: ['2026-08-10', '2026-08-11', '2026-08-12'],
    sessions: seed.sessions,
    checks: seed.checks ?? [],
  };
  return serializeHistory({ ...history, ...overrides }, new Date(0));
}

async function importText(page: Page, text: string): Promise<void> {
  await setPickedText(page, text);
  await pressButton(page, 'Import history');
  await page.getByRole('dialog').waitFor();
}

defineSettingsState('data-section', (page) =>
  page.getByRole('button', { name: 'About' }).scrollIntoViewIfNeeded(),
);

defineSettingsState('data-import-result', (page) => importText(page, buildExport()));

defineSettingsState('data-import-nothing-new', async (page) => {
  const json = buildExport();
  await importText(page, json);
  await pressButton(page, 'Done');
  await importText(page, json);
});

defineSettingsState('data-import-error', (page) =>
  importText(page, buildExport({ daysOff: ['2027-02-30'] })),
);

defineSettingsState('data-deletion', (page) => pressButton(page, 'Delete all data'));

defineSettingsState('data-deletion-failed', async (page) => {
  await pressButton(page, 'Delete all data');
  await page.getByRole('textbox').fill('DELETE');
  await failNextWrite(page);
  await pressButton(page, 'Delete');
});
