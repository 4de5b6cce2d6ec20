import { buildCheck, buildSession } from '../../dev/scenarios/records';
import { DEFAULT_SCHEDULE } from '../../src/domain/schedule/schedule';
import { type PhoneOptions, readStorage } from '../support/createPhone';
import { VERSION_1_EXPORT } from '../support/exportFixture';
import type { LaunchedApp } from '../support/launchStores';
import { listPendingIds, readRecords } from '../support/phoneState';
import { advancePastCleanupRetry, injectEachFault } from '../support/stores/faults';
import { draftCheck, launchOnMonday } from '../support/stores/grading';
import { importText } from '../support/stores/transferHistory';

interface Flow {
  options?: PhoneOptions;
  /** Runs before the fault is armed. */
  setUp?: (app: LaunchedApp) => unknown;
  /** Does what a user would do to finish the flow from the current state, so it is also the retry. */
  finish: (app: LaunchedApp) => unknown;
}

const SESSION = buildSession('2027-03-05');
const FRIDAY_CHECK = buildCheck('2027-03-05', 80, { photoFileName: 'friday.jpg' });
const MONDAY_CHECK = buildCheck('2027-03-08', 70, { photoFileName: 'monday.jpg' });
const WITH_MONDAY_CHECK = { checks: [FRIDAY_CHECK, MONDAY_CHECK] };

const SAVE_CHECK: Flow = {
  setUp: draftCheck,
  finish: ({ stores }) => stores.grading.save(),
};

const FLOWS: Record<string, Flow> = {
  onboarding: {
    options: { onboardedAt: null },
    setUp: ({ stores }) => stores.onboarding.setDisclaimerAcknowledged(true),
    finish: ({ stores }) => stores.onboarding.finish(),
  },
  'changing the schedule': {
    finish: ({ stores }) => stores.settings.saveSchedule({ ...DEFAULT_SCHEDULE, workdays: [2] }),
  },
  'a session': {
    finish({ phone, stores: { session } }) {
      if (session.state.summary) return session.retrySave();
      session.start(null);
      phone.clock.advance(90_000);
    },
  },
  'saving a check': SAVE_CHECK,
  'replacing a check': { ...SAVE_CHECK, options: WITH_MONDAY_CHECK },
  'replacing a check without keeping the photo': {
    ...SAVE_CHECK,
    options: WITH_MONDAY_CHECK,
    async setUp(app) {
      await draftCheck(app);
      app.stores.grading.setKeepsPhoto(false);
    },
  },
  'discarding a check': { ...SAVE_CHECK, finish: ({ stores }) => stores.grading.discard() },
  'deleting a session': { finish: ({ stores }) => stores.history.sessions.deleteSession(SESSION) },
  'deleting a check': {
    finish({ stores: { checks, progress } }) {
      if (progress.state.latestCheck) checks.deleteCheck(FRIDAY_CHECK);
    },
  },
  'deleting a photo': {
    finish({ stores: { checks, progress } }) {
      if (progress.state.latestCheck?.photoFileName) checks.deletePhoto(FRIDAY_CHECK);
    },
  },
  importing: { finish: (app) => importText(app, VERSION_1_EXPORT) },
  'deleting all data': { finish: ({ stores }) => stores.data.deleteAllData() },
};

async function launchFlow({ options, setUp }: Flow) {
  const app = await launchOnMonday({
    sessions: [SESSION],
    checks: [FRIDAY_CHECK],
    ...options,
  });
  await setUp?.(app);
  return app;
}

/** Everything that is stored, without the identifiers and instants that differ between two runs. */
async function readOutcome({ phone, stores }: LaunchedApp) {
  await stores.reminders.waitUntilIdle();
  const { sessions, checks, daysOff, versions } = readRecords(phone);
  return {
    sessions: sessions.map(({ localDate, status, secondsActive }) => [
      localDate,
      status,
      secondsActive,
    ]),
    sessionInProgress: readStorage(phone).sessions.findInProgress(),
    checks: checks.map((check) => [
      check.localDate,
      check.score,
      stores.checks.findPhotoUri(check),
    ]),
    fileCounts: [phone.photos.files.size, phone.photos.temporaryUris.size],
    settings: readStorage(phone).settings.load(),
    pendingIds: listPendingIds(phone).sort(),
    daysOff,
    versions,
  };
}

describe.each(Object.entries(FLOWS))('%s', (_, flow) => {
  const runWithEachFault = () => injectEachFault(() => launchFlow(flow), flow.finish);

  it('shows an error for each failed write', async () => {
    for await (const { stores } of runWithEachFault()) {
      expect(stores.toasts.state.latest?.kind).toBe('error');
    }
  });

  it("loses no stored check's photo to a failed write", async () => {
    for await (const { phone } of runWithEachFault()) {
      const referencedNames = readStorage(phone).checks.listPhotoFileNames();

      expect(phone.photos.listFileNames()).toEqual(expect.arrayContaining(referencedNames));
    }
  });

  it('ends as a run without a fault does, after one retry', async () => {
    const referenceApp = await launchFlow(flow);
    await flow.finish(referenceApp);
    const expectedOutcome = await readOutcome(referenceApp);

    for await (const app of runWithEachFault()) {
      await flow.finish(app);
      advancePastCleanupRetry(app.phone);

      expect(await readOutcome(app)).toEqual(expectedOutcome);
    }
  });
});
