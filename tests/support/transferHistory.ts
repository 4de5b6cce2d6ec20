import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import type { FakePhone } from '../../dev/fakes/fakePhone';
import type { Stores } from '../../src/stores/createStores';
import { readStorage } from './createPhone';

interface LaunchedStores {
  phone: FakePhone;
  stores: Stores;
}

/**
 * Never regenerate this file: it stands for the exports that users already have.
 * It holds a Mon–Thu schedule from 1 March 2027, sessions on 1 and 2 March (two completed, one
 * partial), a check on 1 March, and days off on 3 and 4 March.
 */
export const VERSION_1_EXPORT = readFileSync(
  resolve(__dirname, '../fixtures/export-v1.json'),
  'utf8',
);

export async function exportText({ phone, stores }: LaunchedStores) {
  await stores.data.exportHistory();
  return phone.sharing.sharedFiles[phone.sharing.sharedFiles.length - 1].content;
}

export async function importText({ phone, stores }: LaunchedStores, text: string) {
  phone.sharing.setPickedText(text);
  await stores.data.importHistory();
  return stores.data.state.importResult;
}

export function readRecords(phone: FakePhone) {
  const { sessions, checks, schedule } = readStorage(phone);
  return {
    sessions: sessions.listFinished(),
    checks: checks.list(),
    daysOff: schedule.listDaysOff(),
    versions: schedule.listVersions(),
  };
}

export function loadCard({ weeklyCard }: Stores, date: string) {
  weeklyCard.selectWeek(date);
  return weeklyCard.state.week?.card;
}
