import {
  addLocalDays,
  addLocalMinutes,
  getWeekday,
  getWeekStart,
  toDayNumber,
} from '../../src/domain/calendar';
import { parseTime } from '../support/times';

it.each([
  ['the start of daylight saving time', '2027-03-14', '2027-03-15'],
  ['the end of daylight saving time', '2027-11-07', '2027-11-08'],
  ['a leap day', '2028-02-28', '2028-02-29'],
  ['the end of a year', '2027-12-31', '2028-01-01'],
])('counts one day across %s', (_, date, nextDate) => {
  expect(addLocalDays(date, 1)).toBe(nextDate);
  expect(toDayNumber(nextDate) - toDayNumber(date)).toBe(1);
});

it('numbers Monday 1 and Sunday 7', () => {
  expect(['2027-03-01', '2027-03-07'].map(getWeekday)).toEqual([1, 7]);
});

it('puts Sunday in the week that began on the Monday before it', () => {
  expect(getWeekStart('2027-03-14')).toBe('2027-03-08');
});

it.each([
  ['2027-03-02T23:30', 60, '2027-03-03T00:30'],
  ['2027-03-02T00:00', -1, '2027-03-01T23:59'],
])('carries minutes over midnight: %s plus %i', (time, minuteCount, expectedTime) => {
  expect(addLocalMinutes(parseTime(time), minuteCount)).toEqual(parseTime(expectedTime));
});
