import { addLocalMonths, countMonthDays, listMonthWeeks } from '../../src/domain/months';

it('counts 29 days in a leap February', () => {
  expect(countMonthDays('2028-02-01')).toBe(29);
});

it('adds months across a year boundary', () => {
  expect(addLocalMonths('2027-01-01', -1)).toBe('2026-12-01');
});

it('pads the first week up to the weekday of the 1st', () => {
  expect(listMonthWeeks('2027-01-01')[0]).toEqual([
    null,
    null,
    null,
    null,
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
});

it('pads the last week after the last date', () => {
  expect(listMonthWeeks('2027-08-01').at(-1)).toEqual([
    '2027-08-30',
    '2027-08-31',
    null,
    null,
    null,
    null,
    null,
  ]);
});

it.each([
  ['2027-02-01', 4],
  ['2027-03-01', 5],
  ['2027-08-01', 6],
])('lays out the month of %s in %i weeks', (monthStart, weekCount) => {
  expect(listMonthWeeks(monthStart)).toHaveLength(weekCount);
});

it.each([
  ['2027-03-01', 31],
  ['2027-11-01', 30],
])('lists each date once in the month of %s, which has a clock change', (monthStart, dayCount) => {
  expect(new Set(listMonthWeeks(monthStart).flat().filter(Boolean)).size).toBe(dayCount);
});
