import type { FakePhone } from '../../../dev/fakes/fakePhone';
import { buildCheck, buildSession } from '../../../dev/scenarios/records';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { launchOnPhone, launchStores } from '../../support/launchStores';
import { readRecords } from '../../support/phoneState';
import { buildVersion } from '../../support/schedules';

/** Every stored record has an id, a file name or a date that matches this. */
const RECORD_PATTERN = /private-|2027-03-0[15]/;

const NO_STORED_DATA = {
  hasRecordInFile: false,
  photos: [],
  temporaryFiles: [],
  pendingReminders: [],
  deliveredReminders: [],
};

/** On Tuesday 9 March at 09:55, with data of every kind and one delivered reminder. */
async function launchWithData() {
  const app = await launchStores({
    now: '2027-03-09T09:45',
    schedule: { workdays: [1, 2, 3] },
    settings: { isSoundOn: false, usesSeatedMoves: true },
    daysOff: ['2027-03-05'],
    // Enough rows for several database pages.
    sessions: Array.from({ length: 200 }, (_, index) =>
      buildSession('2027-03-01', { id: `private-session-${index}` }),
    ),
    checks: ['2027-03-01', '2027-03-05'].map((date) =>
      buildCheck(date, 88, { id: `private-check-${date}`, photoFileName: `private-${date}.jpg` }),
    ),
  });
  app.phone.photos.createTemporary(app.phone.samplePhotos.upright);
  app.phone.clock.advanceTo('2027-03-09T09:55');
  return app;
}

function readStoredData({ databaseFile, photos, notifications }: FakePhone) {
  return {
    hasRecordInFile: RECORD_PATTERN.test(Buffer.from(databaseFile.readBytes()).toString('latin1')),
    photos: photos.listFileNames(),
    temporaryFiles: [...photos.temporaryUris],
    pendingReminders: notifications.listPending(),
    deliveredReminders: notifications.listDelivered(),
  };
}

it("leaves no record in the database file's bytes, no file and no reminder", async () => {
  const { phone, stores } = await launchWithData();
  for (const [kind, value] of Object.entries(readStoredData(phone))) {
    expect(NO_STORED_DATA).not.toHaveProperty(kind, value);
  }

  await stores.data.deleteAllData();

  expect(readStoredData(phone)).toEqual(NO_STORED_DATA);
});

it('restores the default settings, with reminders off and the disclaimer accepted', async () => {
  const { stores } = await launchWithData();

  await stores.data.deleteAllData();

  expect(stores.settings.state.settings).toEqual({
    ...DEFAULT_SETTINGS,
    areRemindersEnabled: false,
    disclaimerAcceptedAt: '2027-03-09T17:55:00.000Z',
  });
});

it('starts a default schedule now', async () => {
  const { phone, stores } = await launchWithData();

  await stores.data.deleteAllData();

  expect(readRecords(phone).versions).toEqual([buildVersion('2027-03-09T09:55')]);
});

it('leaves no record in any store', async () => {
  const { stores } = await launchWithData();
  stores.weeklyCard.selectWeek('2027-03-01');
  stores.history.open();
  stores.checkDetail.open('2027-03-05');
  // The calendar lists every date of the month, so a date alone does not identify a record here.
  const recordPattern = /private-|"(completedCount|secondsActive)":[1-9]|Letter":"/;
  expect(JSON.stringify(stores)).toMatch(recordPattern);

  await stores.data.deleteAllData();

  expect(JSON.stringify(stores)).not.toMatch(recordPattern);
});

it('schedules nothing after a relaunch', async () => {
  const { phone, stores, kill } = await launchWithData();
  await stores.data.deleteAllData();
  kill();

  await launchOnPhone(phone);

  expect(readStoredData(phone)).toEqual(NO_STORED_DATA);
});

it('finishes at the next launch after a kill that follows the commit', async () => {
  // A second phone supplies the database file as it is at the commit, before any cleanup.
  const referenceApp = await launchWithData();
  const { phone, kill } = await launchWithData();
  kill();
  referenceApp.phone.databaseFile.subscribeToCommits(() =>
    phone.databaseFile.writeBytes(referenceApp.phone.databaseFile.readBytes()),
  );
  await referenceApp.stores.data.deleteAllData();

  await launchOnPhone(phone);

  // A reminder that was already delivered holds no record, and stays until it is dismissed.
  expect(readStoredData(phone)).toEqual({
    ...NO_STORED_DATA,
    deliveredReminders: expect.any(Array),
  });
});

it('keeps every record, photo and reminder when the transaction fails', async () => {
  const { phone, stores } = await launchWithData();
  const expected = [readRecords(phone), readStoredData(phone)];
  phone.faults.failNextWrite(4);

  await stores.data.deleteAllData();

  expect([readRecords(phone), readStoredData(phone)]).toEqual(expected);
});

it('deletes the files and reminders although VACUUM fails', async () => {
  const { phone, stores } = await launchWithData();
  phone.databaseFile.subscribeToCommits(() => phone.faults.failNextWrite());

  expect(await stores.data.deleteAllData()).toBe(false);
  expect(readStoredData(phone)).toEqual(NO_STORED_DATA);
});

it('dismisses delivered reminders although a cancellation fails', async () => {
  const { phone, stores } = await launchWithData();
  phone.notifications.cancel = () => Promise.reject(new Error('The scheduler is unavailable'));

  expect(await stores.data.deleteAllData()).toBe(false);
  expect(phone.notifications.listDelivered()).toEqual([]);
});

// Five tables, two defaults, the commit, VACUUM, two photos and one temporary file.
describe.each(Array.from({ length: 12 }, (_, index) => index))(
  'when write %i fails',
  (skipCount) => {
    it('shows an error', async () => {
      const { phone, stores } = await launchWithData();
      phone.faults.failNextWrite(skipCount);

      expect(await stores.data.deleteAllData()).toBe(false);
      expect(stores.toasts.state.latest?.kind).toBe('error');
    });

    it('finishes on a retry', async () => {
      const { phone, stores } = await launchWithData();
      phone.faults.failNextWrite(skipCount);
      await stores.data.deleteAllData();

      expect(await stores.data.deleteAllData()).toBe(true);
      expect(readStoredData(phone)).toEqual(NO_STORED_DATA);
    });
  },
);
