import fc from 'fast-check';

import { makeModelUnavailable } from '../../dev/fakes/poseModelFaults';
import { buildCheck, buildSession } from '../../dev/scenarios/records';
import { planReminders } from '../../src/domain/reminders/planReminders';
import { createPhone, readStorage } from '../support/createPhone';
import { launchOnPhone, launchStores } from '../support/launchStores';
import { listPendingIds, readRecords } from '../support/phoneState';
import { advancePastCleanupRetry } from '../support/stores/faults';
import { type RunningApp, userActionArbitrary } from '../support/stores/userActions';
import { formatLocalTime } from '../support/times';

const stepArbitrary = fc.record({
  action: userActionArbitrary,
  /** The index of the write that fails during the action, if any. */
  faultIndex: fc.oneof({ arbitrary: fc.constant(null), weight: 3 }, fc.nat(4)),
});

function listRecordIds({ phone }: RunningApp) {
  const { sessions, checks } = readRecords(phone);
  return [...sessions, ...checks].map(({ id }) => id);
}

function countSessionsInProgress({ phone }: RunningApp) {
  return phone.openDatabase().getAll("SELECT id FROM sessions WHERE status = 'in_progress'").length;
}

/** Runs seeded random steps, and calls `assertInvariant` after each with the records that must remain. */
async function assertAfterEachStep(
  assertInvariant: (app: RunningApp, retainedIds: string[]) => void | Promise<void>,
) {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 15, maxLength: 30 });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const app: RunningApp = await launchStores({
      now: '2027-03-12T09:40',
      sessions: [buildSession('2027-03-10'), buildSession('2027-03-11')],
      checks: [buildCheck('2027-03-08', 80, { photoFileName: 'monday.jpg' })],
      prepare: makeModelUnavailable,
    });
    const { phone } = app;
    for (const { action, faultIndex } of steps) {
      const idsBefore = listRecordIds(app);
      if (faultIndex !== null) phone.faults.failNextWrite(faultIndex);
      const deletedIds = (await action.run(app)) ?? [];
      phone.faults.disarm();
      if (faultIndex !== null) phone.system.runInBackground(() => advancePastCleanupRetry(phone));
      await app.stores.reminders.waitUntilIdle();
      await assertInvariant(
        app,
        idsBefore.filter((id) => !deletedIds.includes(id)),
      );
    }
  });
  await fc.assert(property, { seed: 20270312, numRuns: 25 });
}

it('loses no committed record', () =>
  assertAfterEachStep((app, retainedIds) => {
    expect(listRecordIds(app)).toEqual(expect.arrayContaining(retainedIds));
  }));

it('has at most one session in progress', () =>
  assertAfterEachStep((app) => {
    expect(countSessionsInProgress(app)).toBeLessThanOrEqual(1);
  }));

it('has a session in progress whenever the player runs', () => {
  expect.hasAssertions();
  return assertAfterEachStep((app) => {
    if (app.stores.session.state.player) expect(countSessionsInProgress(app)).toBe(1);
  });
});

it('keeps the pending reminders equal to the plan', () =>
  assertAfterEachStep(({ phone }) => {
    const { versions, daysOff } = readRecords(phone);
    const { areRemindersEnabled, pausedUntil } = readStorage(phone).settings.load();
    const schedule = versions[versions.length - 1];
    const input = {
      schedule,
      pausedUntil,
      daysOff: new Set(daysOff),
      now: phone.clock.getLocalNow(),
    };
    const expectedIds = areRemindersEnabled ? planReminders(input).map(({ id }) => id) : [];

    expect(new Set(listPendingIds(phone).filter((id) => id !== 'snooze'))).toEqual(
      new Set(expectedIds),
    );
  }));

it('keeps the photo files equal to those of the records', () =>
  assertAfterEachStep(({ phone, stores }) => {
    const referencedNames = readStorage(phone).checks.listPhotoFileNames();
    const fileNames = [...phone.photos.listFileNames(), ...phone.photos.temporaryUris];

    expect(fileNames).toEqual(expect.arrayContaining(referencedNames));
    // An unsaved check has a file of its own.
    if (!stores.grading.state.unsaved) expect(fileNames).toHaveLength(referencedNames.length);
  }));

it('shows the same streak and counts after a relaunch', () =>
  assertAfterEachStep(async ({ phone, stores }) => {
    const phoneCopy = await createPhone({
      now: formatLocalTime(phone.clock.getLocalNow()),
      timeZone: phone.clock.getTimeZone(),
      onboardedAt: null,
    });
    phoneCopy.databaseFile.writeBytes(phone.databaseFile.readBytes());

    const relaunched = await launchOnPhone(phoneCopy);

    // The launch finalizes a session in progress, which adds its seconds to the week.
    const { week, ...counts } = stores.progress.state;
    expect(relaunched.stores.progress.state).toEqual({
      ...counts,
      week: week.map((day) => ({ ...day, secondsActive: expect.any(Number) })),
    });
  }));
