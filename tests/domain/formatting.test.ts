import {
  formatCount,
  formatDate,
  formatDuration,
  formatRelativeDate,
  formatTime,
} from '../../src/domain/formatting';

it('formats a date without shifting it by the time zone', () => {
  expect(formatDate('2027-03-01', 'full')).toBe('Monday 1 March 2027');
});

it.each([
  [0, true, '00:00'],
  [590, true, '09:50'],
  [0, false, '12:00 AM'],
  [740, false, '12:20 PM'],
])('formats minute %i with 24-hour clock %s as %s', (minute, uses24HourClock, expected) => {
  expect(formatTime(minute, uses24HourClock)).toBe(expected);
});

it.each([
  ['2027-03-02', 'Today'],
  ['2027-03-03', 'Tomorrow'],
  ['2027-03-01', 'Yesterday'],
  ['2027-03-08', 'Monday'],
  ['2027-03-09', 'Tue 9 Mar'],
])('describes %s on Tuesday 2 March as %s', (date, expected) => {
  expect(formatRelativeDate(date, '2027-03-02')).toBe(expected);
});

it.each([
  [0, '0 resets'],
  [1, '1 reset'],
  [26000, '26,000 resets'],
])('formats the count %i as %s', (count, expected) => {
  expect(formatCount(count, 'reset')).toBe(expected);
});

it.each([
  [1, '1 minute'],
  [60, '1 hour'],
  [125, '2 h 5 min'],
])('formats %i minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});
