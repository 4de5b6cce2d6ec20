import { buildCheck, buildSession } from '../../dev/scenarios/records';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { createPhone, readStorage } from '../support/createPhone';
import { buildVersion } from '../support/schedules';
import { parseTime } from '../support/times';

const openEmptyStorage = async () => readStorage(await createPhone({ onboardedAt: null }));

describe('round trips', () => {
  it('reads back the settings', async () => {
    const storage = await openEmptyStorage();
    const settings = {
      ...DEFAULT_SETTINGS,
      isSoundOn: false,
      pausedUntil: parseTime('2027-03-02T00:00'),
    };

    storage.settings.save(settings);

    expect(storage.settings.load()).toEqual(settings);
  });

  it('reads back a check', async () => {
    const storage = await openEmptyStorage();
    const check = buildCheck('2027-03-01', 71, {
      photoFileName: 'a.jpg',
      isManuallyAdjusted: true,
    });

    storage.checks.insertNew([check]);

    expect(storage.checks.findByDate('2027-03-01')).toEqual(check);
  });

  it('keeps SQL in an identifier as text', async () => {
    const storage = await openEmptyStorage();
    const session = buildSession('2027-03-01', { id: "'); DROP TABLE sessions; --" });

    storage.sessions.insertNew([session]);

    expect(storage.sessions.listFinished()).toEqual([session]);
  });
});

describe('constraints', () => {
  it.each([
    ['a completed session under 90 s', { secondsActive: 89 }],
    ['a partial session with three moves', { status: 'partial' as const }],
    ['a finished session without an end', { endedAt: null }],
    ['a session on a date that does not exist', { localDate: '2027-02-30' }],
  ])('rejects %s', async (_, changes) => {
    const { sessions } = await openEmptyStorage();

    expect(() => sessions.insertNew([{ ...buildSession('2027-03-01'), ...changes }])).toThrow(
      'CHECK',
    );
  });

  it('rejects a second session in progress', async () => {
    const { sessions } = await openEmptyStorage();
    const buildOpenSession = () => ({
      ...buildSession('2027-03-01'),
      status: 'in_progress' as const,
      endedAt: null,
    });

    expect(() => sessions.insertNew([buildOpenSession(), buildOpenSession()])).toThrow('UNIQUE');
  });

  it('rejects a check on a Wednesday', async () => {
    const { checks } = await openEmptyStorage();

    expect(() => checks.insertNew([buildCheck('2027-03-03')])).toThrow('CHECK');
  });

  it('keeps one check for a date', async () => {
    const { checks } = await openEmptyStorage();

    expect(checks.insertNew([buildCheck('2027-03-01'), buildCheck('2027-03-01')])).toBe(1);
  });

  it('rejects a schedule without a workday', async () => {
    const { schedule } = await openEmptyStorage();

    expect(() => schedule.addVersion(buildVersion('2027-03-01T08:00', { workdays: [] }))).toThrow(
      'CHECK',
    );
  });
});
