import fc from 'fast-check';

import { buildCheck, buildSession } from '../../../dev/scenarios/records';
import { SCENARIOS } from '../../../dev/scenarios/scenarios';
import { addLocalDays, listDates } from '../../../src/domain/calendar';
import { isCheckDate } from '../../../src/domain/posture/checkDays';
import type { Stores } from '../../../src/stores/createStores';
import { launchOnPhone, launchStores } from '../../support/launchStores';
import { readRecords } from '../../support/phoneState';
import { validScheduleArbitrary } from '../../support/schedules';
import { loadCard } from '../../support/stores/loadCard';
import { exportText, importText } from '../../support/stores/transferHistory';
import { formatLocalTime, parseTime } from '../../support/times';

const DATES = listDates('2027-03-01', 21);
const NOW = '2027-03-22T07:00';

const dateArbitrary = fc.constantFrom(...DATES);
const minuteArbitrary = fc.integer({ min: 0, max: 1439 });

const sessionArbitrary = fc
  .tuple(
    dateArbitrary,
    fc.record({
      startMinute: minuteArbitrary,
      slotMinute: fc.option(minuteArbitrary),
      movesCompleted: fc.constantFrom(3, 3, 3, 2, 1, 0),
    }),
  )
  .map(([date, fields]) => buildSession(date, fields));

const checkArbitrary = fc
  .tuple(fc.constantFrom(...DATES.filter(isCheckDate)), fc.integer({ min: 0, max: 98 }))
  .map(([date, score]) => buildCheck(date, score, { photoFileName: `${date}.jpg` }));

const seedArbitrary = fc.record({
  schedule: validScheduleArbitrary,
  sessions: fc.array(sessionArbitrary, { maxLength: 80, size: 'max' }),
  checks: fc.uniqueArray(checkArbitrary, { selector: (check) => check.localDate, maxLength: 4 }),
  daysOff: fc.subarray(DATES, { maxLength: 5 }),
});

/** Unordered, so some changes follow a clock that moved back. */
const changesArbitrary = fc.array(
  fc.record({ date: dateArbitrary, minute: minuteArbitrary, schedule: validScheduleArbitrary }),
  { maxLength: 4 },
);

function readProgress(stores: Stores) {
  const cards = [0, 7, 14].map((dayCount) => loadCard(stores, addLocalDays(DATES[0], dayCount)));
  return { streaks: { ...stores.progress.state.streaks }, cards };
}

it('restores the same history, streak and past cards in a new install', async () => {
  await fc.assert(
    fc.asyncProperty(
      seedArbitrary,
      changesArbitrary,
      validScheduleArbitrary,
      async (seed, changes, newSchedule) => {
        const { phone, stores, kill } = await launchStores({ ...seed, now: NOW });
        for (const change of changes) {
          phone.clock.setTime(formatLocalTime(change));
          stores.settings.saveSchedule(change.schedule);
        }
        kill();
        phone.clock.setTime(NOW);
        const source = await launchOnPhone(phone);
        const target = await launchStores({ now: NOW, onboardedAt: NOW, schedule: newSchedule });

        await importText(target, await exportText(source));

        const { sessions, checks, daysOff } = readRecords(source.phone);
        expect(readRecords(target.phone)).toEqual({
          sessions,
          checks: checks.map((check) => ({ ...check, photoFileName: null })),
          daysOff,
          versions: expect.any(Array),
        });
        expect(readProgress(target.stores)).toEqual(readProgress(source.stores));
      },
    ),
    { seed: 20270301, numRuns: 40 },
  );
});

it('accepts every session that the player can record', async () => {
  const source = await launchStores({ now: NOW });
  const { session } = source.stores;
  const skipDelaysMs = fc.array(fc.integer({ min: 0, max: 60_000 }), { maxLength: 3 });
  for (const delaysMs of fc.sample(skipDelaysMs, { seed: 20270301, numRuns: 100 })) {
    session.start(null);
    for (const delayMs of delaysMs) {
      source.phone.clock.advance(delayMs);
      session.skipMove();
    }
    session.quit();
  }

  const result = await importText(await launchStores({ now: NOW }), await exportText(source));

  expect(result).toMatchObject({ counts: { sessions: { addedCount: 100 } } });
});

describe('ten years of history', () => {
  function launchWithTenYears() {
    const seed = SCENARIOS['ten-years'](parseTime(NOW));
    return launchStores({ ...seed, now: NOW, onboardedAt: formatLocalTime(seed.onboardedAt) });
  }

  it('exports to less than half of the size limit', async () => {
    const text = await exportText(await launchWithTenYears());

    expect(text.length).toBeLessThan(10_000_000);
  });

  it('is restored whole in a new install', async () => {
    const source = await launchWithTenYears();
    const target = await launchStores({ now: NOW, onboardedAt: NOW });

    const result = await importText(target, await exportText(source));

    expect(result).toMatchObject({
      counts: { sessions: { addedCount: 26_000 }, checks: { addedCount: 1040 } },
    });
    expect(readRecords(target.phone).sessions).toEqual(readRecords(source.phone).sessions);
    expect(target.stores.progress.state.streaks.current).toBe(2600);
  });
});
