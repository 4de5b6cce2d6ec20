import fc from 'fast-check';

import { WEEKDAYS } from '../../src/domain/calendar';
import {
  DEFAULT_SCHEDULE,
  findScheduleProblem,
  INTERVAL_OPTIONS_MINUTES,
  type Schedule,
  type ScheduleVersion,
} from '../../src/domain/schedule/schedule';
import { parseTime } from './times';

/** The default schedule with `changes`, effective from a local time such as `2027-03-01T08:00`. */
export function buildVersion(
  effectiveFrom: string,
  changes: Partial<Schedule> = {},
): ScheduleVersion {
  return { ...DEFAULT_SCHEDULE, ...changes, effectiveFrom: parseTime(effectiveFrom) };
}

export const validScheduleArbitrary: fc.Arbitrary<Schedule> = fc
  .record({
    workdays: fc.subarray([...WEEKDAYS], { minLength: 1 }),
    startMinute: fc.integer({ min: 0, max: 1000 }),
    endMinute: fc.integer({ min: 500, max: 1439 }),
    intervalMinutes: fc.constantFrom(...INTERVAL_OPTIONS_MINUTES),
  })
  .filter((schedule) => findScheduleProblem(schedule) === null);
