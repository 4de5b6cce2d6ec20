import { buildCheck, buildSession } from '../../../dev/scenarios/records';
import { createPhone } from '../../support/createPhone';
import { VERSION_1_EXPORT } from '../../support/exportFixture';
import { launchStores } from '../../support/launchStores';
import { readRecords } from '../../support/phoneState';
import { injectEachFault } from '../../support/stores/faults';
import { loadCard } from '../../support/stores/loadCard';
import { importText } from '../../support/stores/transferHistory';

const NEW_INSTALL = { now: '2027-03-08T09:00', onboardedAt: '2027-03-08T08:00' };

it('imports the version 1 file', async () => {
  const app = await launchStores(NEW_INSTALL);

  await importText(app, VERSION_1_EXPORT);

  expect(loadCard(app.stores, '2027-03-01')).toMatchObject({
    completedCount: 2,
    elapsedSlotCount: 20,
    minutesMoving: 4,
    mondayLetter: 'B',
    streak: 2,
  });
});

it("keeps the phone's own records", async () => {
  const session = buildSession('2027-03-08');
  const app = await launchStores({ ...NEW_INSTALL, sessions: [session] });

  await importText(app, VERSION_1_EXPORT);

  expect(readRecords(app.phone).sessions).toHaveLength(4);
  expect(readRecords(app.phone).sessions).toContainEqual(session);
});

it('changes nothing on a second import', async () => {
  const app = await launchStores(NEW_INSTALL);
  await importText(app, VERSION_1_EXPORT);
  const expectedRecords = readRecords(app.phone);
  app.phone.clock.advanceTo('2027-03-08T12:00');

  await importText(app, VERSION_1_EXPORT);

  expect(readRecords(app.phone)).toEqual(expectedRecords);
});

it('counts a check as skipped when its date already has one', async () => {
  const check = buildCheck('2027-03-01', 70, { photoFileName: 'monday.jpg' });
  const app = await launchStores({ checks: [check] });
  const result = await importText(app, VERSION_1_EXPORT);

  expect(result).toMatchObject({
    counts: { checks: { addedCount: 0, existingCount: 0 }, skippedCheckCount: 1 },
  });
});

it("keeps a date's existing check with its photo", async () => {
  const check = buildCheck('2027-03-01', 70, { photoFileName: 'monday.jpg' });
  const app = await launchStores({ checks: [check] });
  await importText(app, VERSION_1_EXPORT);

  expect(readRecords(app.phone).checks).toEqual([check]);
});

it('refuses a file over 20 MB without reading it', async () => {
  const { phone, stores } = await launchStores();
  const readText = jest.fn();
  phone.sharing.pickFile = async () => ({ sizeBytes: 20_000_001, readText });

  await stores.data.importHistory();

  expect(stores.data.state.importResult).toEqual({ problem: { cause: 'too_large' } });
  expect(readText).not.toHaveBeenCalled();
});

it('accepts a file of exactly 20 MB', async () => {
  const app = await launchStores();

  expect(await importText(app, VERSION_1_EXPORT.padEnd(20_000_000))).toHaveProperty('counts');
});

it('reports a file that cannot be read', async () => {
  const { phone, stores } = await launchStores();
  const readText = () => Promise.reject(new Error('The file is not UTF-8'));
  phone.sharing.pickFile = async () => ({ sizeBytes: 100, readText });

  await stores.data.importHistory();

  expect(stores.data.state.importResult).toEqual({ problem: { cause: 'unreadable' } });
});

it('imports no record when the last one is invalid', async () => {
  const app = await launchStores(NEW_INSTALL);
  const expectedRecords = readRecords(app.phone);

  await importText(app, VERSION_1_EXPORT.replace('"x": 540', '"x": null'));

  expect(readRecords(app.phone)).toEqual(expectedRecords);
});

describe('when any one write fails', () => {
  const importWithEachFault = () =>
    injectEachFault(
      () => launchStores(NEW_INSTALL),
      (app) => importText(app, VERSION_1_EXPORT),
    );

  it('changes nothing', async () => {
    const expectedRecords = readRecords(await createPhone(NEW_INSTALL));
    let failureCount = 0;

    for await (const { phone } of importWithEachFault()) {
      expect(readRecords(phone)).toEqual(expectedRecords);
      failureCount++;
    }

    // The file has six records and a schedule, and the commit is a write too.
    expect(failureCount).toBeGreaterThanOrEqual(8);
  });

  it('shows an error instead of a result', async () => {
    for await (const { stores } of importWithEachFault()) {
      expect(stores.toasts.state.latest?.kind).toBe('error');
      expect(stores.data.state.importResult).toBeNull();
    }
  });

  it('imports the file on a retry', async () => {
    for await (const app of importWithEachFault()) {
      await importText(app, VERSION_1_EXPORT);

      expect(readRecords(app.phone).sessions).toHaveLength(3);
    }
  });
});
