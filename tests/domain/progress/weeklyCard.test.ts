import { formatWeekRange, formatWeekTitle } from '../../../src/domain/progress/weeklyCard';

it.each([
  ['within a month', '2027-01-04', '4 – 10 January 2027'],
  ['across months', '2027-03-29', '29 Mar – 4 Apr 2027'],
  ['across years', '2026-12-28', '28 Dec 2026 – 3 Jan 2027'],
  ['that ends on a clock change', '2027-03-08', '8 – 14 March 2027'],
])('formats a week %s', (_name, weekStart, expected) => {
  expect(formatWeekRange(weekStart)).toBe(expected);
});

it.each([
  ['2027-03-15', 'This week'],
  ['2027-03-08', 'Last week'],
  ['2027-03-01', 'Week of 1 Mar'],
])('titles the week of %s "%s" during the week of 15 March', (weekStart, expected) => {
  expect(formatWeekTitle(weekStart, '2027-03-15')).toBe(expected);
});
