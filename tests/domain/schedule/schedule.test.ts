import {
  DEFAULT_SCHEDULE,
  findScheduleProblem,
  listSlotMinutes,
} from '../../../src/domain/schedule/schedule';
import { formatMinute, parseMinute } from '../../support/times';

function buildSchedule(start: string, end: string, intervalMinutes: number) {
  return {
    ...DEFAULT_SCHEDULE,
    startMinute: parseMinute(start),
    endMinute: parseMinute(end),
    intervalMinutes,
  };
}

it('has ten default slots from 09:50 to 17:20', () => {
  expect(listSlotMinutes(DEFAULT_SCHEDULE).map(formatMinute).join(' ')).toBe(
    '09:50 10:40 11:30 12:20 13:10 14:00 14:50 15:40 16:30 17:20',
  );
});

it.each([
  ['07:00', '15:30', 50, '07:50', '15:20'],
  ['08:00', '12:00', 60, '09:00', '12:00'],
])('%s to %s every %i minutes runs from %s to %s', (start, end, interval, first, last) => {
  const times = listSlotMinutes(buildSchedule(start, end, interval)).map(formatMinute);

  expect([times[0], times.at(-1)]).toEqual([first, last]);
});

it.each([
  ['09:00', '09:00', 50, 'end_not_after_start'],
  ['09:00', '09:45', 50, 'no_slot'],
  ['06:00', '18:30', 30, 'too_many_slots'],
  ['06:00', '18:00', 30, null],
])('%s to %s every %i minutes has the problem %s', (start, end, interval, expectedProblem) => {
  expect(findScheduleProblem(buildSchedule(start, end, interval))).toBe(expectedProblem);
});

it('requires a workday', () => {
  expect(findScheduleProblem({ ...DEFAULT_SCHEDULE, workdays: [] })).toBe('no_workday');
});
