import { screen } from '@testing-library/react-native';

import type { FakePhone } from '../../../dev/fakes/fakePhone';
import { buildCheck } from '../../../dev/scenarios/records';
import { VERSION_1_EXPORT } from '../../support/exportFixture';
import { readRecords } from '../../support/phoneState';
import { actOnPhone, pressButton } from '../../support/renderApp';
import { listLabels } from '../../support/screens/listLabels';
import { openSettings } from '../../support/screens/settings';
import { MONDAY_MORNING } from '../../support/times';

async function importFile(phone: FakePhone, text: string | null) {
  phone.sharing.setPickedText(text);
  await pressButton('Import history');
}

it('shares one JSON file with a dated name', async () => {
  const phone = await openSettings({ now: MONDAY_MORNING });

  await pressButton('Export history');

  expect(phone.sharing.sharedFiles).toMatchObject([
    { fileName: 'desk-posture-habit-2027-03-08.json', mimeType: 'application/json' },
  ]);
});

it.each(['Export history', 'Import history'])('marks %s as busy until it ends', async (name) => {
  const phone = await openSettings({ now: MONDAY_MORNING });
  let closeSystemSheet = () => undefined;
  const systemSheet = new Promise((resolve) => (closeSystemSheet = () => resolve(null)));
  Object.assign(phone.sharing, { shareJsonFile: () => systemSheet, pickFile: () => systemSheet });

  await pressButton(name);
  expect(screen.getByRole('button', { name, busy: true })).toBeDisabled();

  await actOnPhone(closeSystemSheet);
  expect(screen.getByRole('button', { name, busy: false })).toBeEnabled();
});

it('shows an error when the export cannot be written', async () => {
  const phone = await openSettings({ now: MONDAY_MORNING });
  phone.faults.failNextWrite();

  await pressButton('Export history');

  expect(screen.getByText("Couldn't export your history. Please try again.")).toBeOnTheScreen();
});

it('shows what an import added and skipped', async () => {
  const phone = await openSettings({
    now: MONDAY_MORNING,
    daysOff: ['2027-03-03'],
    checks: [buildCheck('2027-03-01')],
  });

  await importFile(phone, VERSION_1_EXPORT);

  expect(screen.getByRole('heading', { name: 'History imported' })).toBeOnTheScreen();
  expect(listLabels('summary')).toEqual([
    'Resets: 3 added',
    'Posture checks: 0 added, 1 skipped because that date has a check',
    'Days off: 1 added, 1 already here',
  ]);
});

it('says that a second import has nothing new', async () => {
  const phone = await openSettings({ now: MONDAY_MORNING });
  await importFile(phone, VERSION_1_EXPORT);
  await pressButton('Done');

  await importFile(phone, VERSION_1_EXPORT);

  expect(screen.getByRole('heading', { name: 'Nothing new to import' })).toBeOnTheScreen();
  expect(listLabels('summary')).toEqual([
    'Resets: 0 added, 3 already here',
    'Posture checks: 0 added, 1 already here',
    'Days off: 0 added, 2 already here',
  ]);
});

describe.each([
  ['truncated', VERSION_1_EXPORT.slice(0, 500), /cut short or damaged/],
  ["another app's", '{"steps": 9000}', /isn't a Desk Posture Habit export/],
  ['newer', VERSION_1_EXPORT.replace('"version": 1', '"version": 2'), /newer version of the app/],
  ['invalid', VERSION_1_EXPORT.replace('"partial"', '"done"'), /Reset 2 in this file: "status"/],
  ['too large', VERSION_1_EXPORT.padEnd(20_000_001), /over 20 MB/],
])('when the file is %s', (_name, text, message) => {
  it('names the cause', async () => {
    const phone = await openSettings({ now: MONDAY_MORNING });

    await importFile(phone, text);

    expect(screen.getByRole('heading', { name: 'Nothing was imported' })).toBeOnTheScreen();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('changes no record', async () => {
    const phone = await openSettings({ now: MONDAY_MORNING });
    const expectedRecords = readRecords(phone);

    await importFile(phone, text);

    expect(readRecords(phone)).toEqual(expectedRecords);
  });
});

it('shows no sheet when the picker is cancelled', async () => {
  const phone = await openSettings({ now: MONDAY_MORNING });

  await importFile(phone, null);

  expect(screen.queryByRole('heading', { name: /import/i })).toBeNull();
});
