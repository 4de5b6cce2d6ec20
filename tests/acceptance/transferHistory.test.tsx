import { screen } from '@testing-library/react-native';

import type { FakePhone } from '../../dev/fakes/fakePhone';
import { buildCheck } from '../../dev/scenarios/records';
import type { PhoneOptions } from '../support/createPhone';
import { actOnPhone, pressButton, renderApp } from '../support/renderApp';
import { readRecords, VERSION_1_EXPORT } from '../support/transferHistory';

async function openSettings(options?: PhoneOptions) {
  const phone = await renderApp({ now: '2027-03-08T09:00', ...options });
  await pressButton('Settings');
  return phone;
}

async function importFile(phone: FakePhone, text: string | null) {
  phone.sharing.setPickedText(text);
  await pressButton('Import history');
}

function listCountLabels() {
  return screen.getAllByRole('summary').map((element) => element.props['aria-label']);
}

it('shares one JSON file with a dated name', async () => {
  const phone = await openSettings();

  await pressButton('Export history');

  expect(phone.sharing.sharedFiles).toMatchObject([
    { fileName: 'desk-posture-habit-2027-03-08.json', mimeType: 'application/json' },
  ]);
});

it.each(['Export history', 'Import history'])('marks %s as busy until it ends', async (name) => {
  const phone = await openSettings();
  let closeSystemSheet = () => undefined;
  const systemSheet = new Promise((resolve) => (closeSystemSheet = () => resolve(null)));
  Object.assign(phone.sharing, { shareJsonFile: () => systemSheet, pickFile: () => systemSheet });

  await pressButton(name);
  expect(screen.getByRole('button', { name, busy: true })).toBeDisabled();

  await actOnPhone(closeSystemSheet);
  expect(screen.getByRole('button', { name, busy: false })).toBeEnabled();
});

it('shows an error when the export cannot be written', async () => {
  const phone = await openSettings();
  phone.faults.failNextWrite();

  await pressButton('Export history');

  expect(screen.getByText("Couldn't export your history. Please try again.")).toBeOnTheScreen();
});

it('shows what an import added and skipped', async () => {
  const phone = await openSettings({ daysOff: ['2027-03-03'], checks: [buildCheck('2027-03-01')] });

  await importFile(phone, VERSION_1_EXPORT);

  expect(screen.getByRole('heading', { name: 'History imported' })).toBeOnTheScreen();
  expect(listCountLabels()).toEqual([
    'Resets: 3 added',
    'Posture checks: 0 added, 1 skipped because that date has a check',
    'Days off: 1 added, 1 already here',
  ]);
});

it('says that a second import has nothing new', async () => {
  const phone = await openSettings();
  await importFile(phone, VERSION_1_EXPORT);
  await pressButton('Done');

  await importFile(phone, VERSION_1_EXPORT);

  expect(screen.getByRole('heading', { name: 'Nothing new to import' })).toBeOnTheScreen();
  expect(listCountLabels()).toEqual([
    'Resets: 0 added, 3 already here',
    'Posture checks: 0 added, 1 already here',
    'Days off: 0 added, 2 already here',
  ]);
});

it.each([
  ['truncated', VERSION_1_EXPORT.slice(0, 500), /cut short or damaged/],
  ["another app's", '{"steps": 9000}', /isn't a Desk Posture Habit export/],
  ['newer', VERSION_1_EXPORT.replace('"version": 1', '"version": 2'), /newer version of the app/],
  ['invalid', VERSION_1_EXPORT.replace('"partial"', '"done"'), /Reset 2 in this file: "status"/],
  ['too large', VERSION_1_EXPORT.padEnd(20_000_001), /over 20 MB/],
])('names the cause and changes nothing when the file is %s', async (_name, text, message) => {
  const phone = await openSettings();
  const expectedRecords = readRecords(phone);

  await importFile(phone, text);

  expect(screen.getByRole('heading', { name: 'Nothing was imported' })).toBeOnTheScreen();
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(readRecords(phone)).toEqual(expectedRecords);
});

it('shows no sheet when the picker is cancelled', async () => {
  const phone = await openSettings();

  await importFile(phone, null);

  expect(screen.queryByRole('heading', { name: /import/i })).toBeNull();
});
