import { buildCheck, buildSession } from '../../../dev/scenarios/records';
import { DEFAULT_SCHEDULE } from '../../../src/domain/schedule/schedule';
import { VERSION_1_EXPORT } from '../../support/exportFixture';
import { launchStores } from '../../support/launchStores';
import { exportText, importText } from '../../support/stores/transferHistory';

it('writes the same fields and values as the version 1 file', async () => {
  const fixture = JSON.parse(VERSION_1_EXPORT);
  const app = await launchStores({
    now: '2027-03-05T18:00',
    schedule: { workdays: [1, 2, 3, 4] },
  });
  await importText(app, VERSION_1_EXPORT);

  expect(JSON.parse(await exportText(app))).toEqual(fixture);
});

it('leaves out the photo name', async () => {
  const app = await launchStores({
    checks: [buildCheck('2027-03-01', 88, { photoFileName: 'monday.jpg' })],
  });

  expect(await exportText(app)).not.toMatch(/photo|monday\.jpg/i);
});

it('leaves out a session in progress', async () => {
  const finished = buildSession('2027-03-01');
  const app = await launchStores({ sessions: [finished] });
  app.stores.session.start(null);

  expect(JSON.parse(await exportText(app)).sessions).toEqual([finished]);
});

it('leaves out a schedule that was replaced in the same minute', async () => {
  const app = await launchStores();
  app.stores.settings.saveSchedule({ ...DEFAULT_SCHEDULE, intervalMinutes: 30 });
  app.stores.settings.saveSchedule({ ...DEFAULT_SCHEDULE, intervalMinutes: 60 });

  expect(JSON.parse(await exportText(app)).scheduleVersions).toMatchObject([
    { intervalMinutes: 50 },
    { intervalMinutes: 60 },
  ]);
});

it('ignores a second export while one runs', async () => {
  const { phone, stores } = await launchStores();

  await Promise.all([stores.data.exportHistory(), stores.data.exportHistory()]);

  expect(phone.sharing.sharedFiles).toHaveLength(1);
});
