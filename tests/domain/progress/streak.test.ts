import { getWeekday, listDates } from '../../../src/domain/calendar';
import { computeStreaks } from '../../../src/domain/progress/streak';
import { buildVersion } from '../../support/schedules';

const MARCH_1_TO_5 = listDates('2027-03-01', 5);

function getStreaks({
  versions = [buildVersion('2027-03-01T08:00')],
  daysOff = [] as string[],
  completedDates = MARCH_1_TO_5,
  today = '',
  throughDate = undefined as string | undefined,
}) {
  const history = { versions, daysOff: new Set(daysOff) };
  return computeStreaks({ history, completedDates, today, throughDate });
}

it('is not ended by today', () => {
  expect(getStreaks({ today: '2027-03-08' }).current).toBe(5);
});

it('is ended by a missed workday once it is over', () => {
  expect(getStreaks({ today: '2027-03-09' }).current).toBe(0);
});

it('keeps the best streak after a missed workday', () => {
  expect(getStreaks({ today: '2027-03-09' }).best).toBe(5);
});

it('does not count a session on a non-workday', () => {
  const completedDates = ['2027-03-05', '2027-03-06', '2027-03-08'];

  expect(getStreaks({ completedDates, today: '2027-03-08' }).current).toBe(2);
});

it('restarts after a workday whose only session was deleted', () => {
  const completedDates = MARCH_1_TO_5.filter((date) => date !== '2027-03-03');

  expect(getStreaks({ completedDates, today: '2027-03-05' }).current).toBe(2);
});

it('is not rewritten by adding a workday', () => {
  const versions = [
    buildVersion('2027-03-01T08:00', { workdays: [1, 2, 3, 4] }),
    buildVersion('2027-03-29T12:00'),
  ];
  const completedDates = listDates('2027-03-01', 29).filter((date) => getWeekday(date) <= 4);

  expect(getStreaks({ versions, completedDates, today: '2027-03-29' }).current).toBe(17);
});

it('counts a session on the install day after the last slot', () => {
  const versions = [buildVersion('2027-03-03T19:00')];

  expect(
    getStreaks({ versions, completedDates: ['2027-03-03'], today: '2027-03-03' }).current,
  ).toBe(1);
});

it('is not ended by a workday that was added after its last slot', () => {
  const versions = [
    buildVersion('2027-03-01T08:00'),
    buildVersion('2027-03-06T19:00', { workdays: [1, 2, 3, 4, 5, 6] }),
  ];

  expect(getStreaks({ versions, today: '2027-03-08' }).current).toBe(5);
});

it('is ended by a workday that was removed after a missed slot', () => {
  const versions = [
    buildVersion('2027-03-01T08:00'),
    buildVersion('2027-03-08T12:00', { workdays: [2] }),
  ];

  expect(getStreaks({ versions, today: '2027-03-09' }).current).toBe(0);
});

it('continues over days off', () => {
  const daysOff = listDates('2027-03-08', 3);
  const completedDates = [...MARCH_1_TO_5, '2027-03-11'];

  expect(getStreaks({ daysOff, completedDates, today: '2027-03-11' }).current).toBe(6);
});

it('counts a session on a workday that is marked as a day off', () => {
  expect(getStreaks({ daysOff: ['2027-03-03'], today: '2027-03-05' }).current).toBe(5);
});

it('stops at the end of a past date', () => {
  expect(getStreaks({ today: '2027-03-20', throughDate: '2027-03-07' }).current).toBe(5);
});
