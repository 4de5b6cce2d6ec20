import { screen } from '@testing-library/react-native';

import { buildSession } from '../../../dev/scenarios/records';
import { advanceSeconds, pressButton } from '../../support/renderApp';
import { openHistory } from '../../support/screens/history';

const MONDAY_SESSION = buildSession('2027-03-01');

function getDay(label: string) {
  return screen.getByRole('img', { name: label });
}

it.each([
  'Monday 1 March: 1 reset',
  'Tuesday 2 March: missed',
  'Wednesday 3 March: off',
  'Saturday 6 March: off',
  'Today, Monday 8 March: upcoming',
  'Tuesday 9 March: upcoming',
])('labels a day "%s"', async (label) => {
  await openHistory({
    now: '2027-03-08T12:00',
    sessions: [MONDAY_SESSION],
    daysOff: ['2027-03-03'],
  });

  expect(getDay(label)).toBeVisible();
});

it('marks a day with only a partial session as missed', async () => {
  await openHistory({ sessions: [buildSession('2027-03-01', { movesCompleted: 2 })] });

  expect(getDay('Monday 1 March: missed')).toBeVisible();
});

it('gives a date before the first record no status', async () => {
  await openHistory({
    onboardedAt: '2027-03-03T08:00',
    now: '2027-03-03T12:00',
    sessions: [buildSession('2027-03-03')],
  });

  expect(getDay('Tuesday 2 March')).toBeVisible();
});

it('marks today as missed at midnight', async () => {
  const phone = await openHistory({ now: '2027-03-02T23:59', sessions: [MONDAY_SESSION] });

  await advanceSeconds(phone, 60);

  expect(getDay('Tuesday 2 March: missed')).toBeVisible();
});

it('shows the days of the previous month', async () => {
  await openHistory({ now: '2027-04-05T12:00', sessions: [MONDAY_SESSION] });

  await pressButton('Previous month');

  expect(getDay('Monday 1 March: 1 reset')).toBeVisible();
});

it('stops at the month of the first record', async () => {
  await openHistory({ now: '2027-04-05T12:00', sessions: [MONDAY_SESSION] });

  await pressButton('Previous month');

  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});

it('stops at the current month', async () => {
  await openHistory({ sessions: [MONDAY_SESSION] });

  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

it('updates the selected month after a deletion', async () => {
  await openHistory({
    now: '2027-04-05T12:00',
    sessions: [MONDAY_SESSION, buildSession('2027-03-02')],
  });
  await pressButton('Previous month');

  await pressButton('Edit list');
  await pressButton(/reset on Monday 1 March$/);
  await pressButton('Delete reset');

  expect(getDay('Monday 1 March: missed')).toBeVisible();
});

it('shows the best streak after it has ended', async () => {
  await openHistory({
    now: '2027-03-08T12:00',
    sessions: [MONDAY_SESSION, buildSession('2027-03-02')],
  });

  expect(screen.getByRole('group', { name: 'Best streak: 2 workdays' })).toBeVisible();
});

it('totals the active time of every month and status', async () => {
  await openHistory({
    now: '2027-04-05T12:00',
    sessions: [
      MONDAY_SESSION,
      buildSession('2027-04-01', { movesCompleted: 2, secondsActive: 75 }),
    ],
  });

  expect(screen.getByRole('group', { name: 'Total time: 3 minutes' })).toBeVisible();
});
