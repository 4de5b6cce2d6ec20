import fc from 'fast-check';

import { addLocalDays, addLocalMinutes } from '../../../src/domain/calendar';
import { isCheckDate } from '../../../src/domain/posture/checkDays';
import { type LaunchedApp, launchOnPhone } from '../launchStores';
import { validScheduleArbitrary } from '../schedules';
import { formatLocalTime } from '../times';
import { draftCheck } from './grading';
import { exportText, importText } from './transferHistory';

export type RunningApp = LaunchedApp & { exportedText?: string };

/** `run` returns the identifiers of the records that the user asked to delete or replace. */
interface UserAction {
  run: (app: RunningApp) => Promise<string[] | void> | string[] | void;
}

function defineAction<Value>(
  name: string,
  arbitrary: fc.Arbitrary<Value>,
  run: (app: RunningApp, value: Value) => ReturnType<UserAction['run']>,
): fc.Arbitrary<UserAction> {
  return arbitrary.map((value) => ({
    run: (app) => run(app, value),
    toString: () => `${name}(${JSON.stringify(value)})`,
  }));
}

function readHistoryRows({ history }: RunningApp['stores']) {
  const close = history.open();
  const sessions = history.sessions.state.result?.rows ?? [];
  const checks = history.checks.state.result?.rows ?? [];
  close();
  return { sessions, checks };
}

const TIME_ZONES = ['America/Los_Angeles', 'Asia/Kathmandu', 'Europe/London', 'Pacific/Kiritimati'];
const NO_VALUE = fc.constant(null);

const SESSION_ACTIONS = [
  defineAction('runSession', fc.constantFrom(5, 35, 90, 90), ({ phone, stores }, seconds) => {
    stores.session.start(null);
    stores.session.resume();
    phone.clock.advance(seconds * 1000);
    phone.system.runInBackground();
  }),
  defineAction(
    'pressSessionButton',
    fc.constantFrom('skipMove', 'quit', 'retrySave', 'dismissSummary'),
    ({ stores }, action) => void stores.session[action](),
  ),
  defineAction('respondToReminder', fc.constantFrom('start', 'snooze'), ({ phone }, action) => {
    if (phone.notifications.listDelivered().length > 0) phone.notifications.respond(action);
  }),
];

const RECORD_ACTIONS = [
  defineAction('saveCheck', fc.boolean(), async (app, keepsPhoto) => {
    const { phone, stores } = app;
    const today = phone.clock.getLocalNow().date;
    if (!isCheckDate(today)) return [];
    await draftCheck(app);
    const replacedId = stores.grading.state.unsaved?.replacedCheck?.id;
    stores.grading.setKeepsPhoto(keepsPhoto);
    return (await stores.grading.save()) && replacedId ? [replacedId] : [];
  }),
  defineAction('discardCheck', NO_VALUE, ({ stores }) => stores.grading.discard()),
  defineAction('deleteSession', fc.nat(2), ({ stores }, index) => {
    const session = readHistoryRows(stores).sessions[index];
    return session && stores.history.sessions.deleteSession(session) ? [session.id] : [];
  }),
  defineAction(
    'deleteFromCheck',
    fc.constantFrom('deleteCheck', 'deletePhoto'),
    ({ stores }, action) => {
      const [check] = readHistoryRows(stores).checks;
      return check && stores.checks[action](check) && action === 'deleteCheck' ? [check.id] : [];
    },
  ),
  defineAction('transferHistory', NO_VALUE, async (app) => {
    if (app.exportedText) await importText(app, app.exportedText);
    else if (!app.phone.faults.isArmed()) app.exportedText = await exportText(app);
  }),
  defineAction('deleteAllData', NO_VALUE, async ({ stores }) => {
    // Settings cannot be reached from a session or an unsaved check.
    if (stores.unsavedWork.isHeld()) return [];
    const { sessions, checks } = readHistoryRows(stores);
    await stores.data.deleteAllData();
    return [...sessions, ...checks].map(({ id }) => id);
  }),
];

const SETTINGS_ACTIONS = [
  defineAction('saveSchedule', validScheduleArbitrary, ({ stores }, schedule) => {
    stores.settings.saveSchedule(schedule);
  }),
  defineAction('toggleDayOff', fc.integer({ min: -3, max: 8 }), ({ phone, stores }, dayOffset) => {
    const date = addLocalDays(phone.clock.getLocalNow().date, dayOffset);
    stores.settings.setDayOff(date, !stores.settings.state.history.daysOff.has(date));
  }),
  defineAction(
    'pause',
    fc.constantFrom('one_hour', 'two_hours', 'rest_of_today'),
    ({ stores }, duration) => {
      stores.settings.pauseReminders(duration);
    },
  ),
  defineAction(
    'updateSettings',
    fc.record({ areRemindersEnabled: fc.constantFrom(true, true, false), isSoundOn: fc.boolean() }),
    ({ stores }, changes) => void stores.settings.updateSettings(changes),
  ),
];

const PHONE_ACTIONS = [
  defineAction('waitMinutes', fc.constantFrom(20, 55, 1440, 4 * 1440), ({ phone }, minutes) =>
    phone.system.runInBackground(() => phone.clock.advance(minutes * 60_000)),
  ),
  defineAction('shiftClockMinutes', fc.integer({ min: -3000, max: 3000 }), ({ phone }, minutes) => {
    const time = formatLocalTime(addLocalMinutes(phone.clock.getLocalNow(), minutes));
    phone.system.runInBackground(() => phone.clock.setTime(time));
  }),
  defineAction('travelTo', fc.constantFrom(...TIME_ZONES), ({ phone }, timeZone) =>
    phone.system.runInBackground(() => phone.clock.setTimeZone(timeZone)),
  ),
  defineAction('killAndLaunch', NO_VALUE, async (app) => {
    app.kill();
    // A failure to open the database has its own tests.
    app.phone.faults.disarm();
    Object.assign(app, await launchOnPhone(app.phone));
  }),
];

export const userActionArbitrary = fc.oneof(
  ...SESSION_ACTIONS,
  ...SESSION_ACTIONS,
  ...RECORD_ACTIONS,
  ...SETTINGS_ACTIONS,
  ...PHONE_ACTIONS,
);
