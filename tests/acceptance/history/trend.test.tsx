import { screen } from '@testing-library/react-native';

import { buildCheck } from '../../../dev/scenarios/records';
import { listDates } from '../../../src/domain/calendar';
import { isCheckDate } from '../../../src/domain/posture/checkDays';
import { pressButton, pressControl } from '../../support/renderApp';
import { openChecks } from '../../support/screens/history';

async function openTrend(scoresByDate: Record<string, number>) {
  const checks = Object.entries(scoresByDate).map(([date, score]) => buildCheck(date, score));
  await openChecks({ now: '2029-03-07T12:00', checks });
}

it('calls a single check the starting point', async () => {
  await openTrend({ '2027-03-01': 64 });

  expect(screen.getByRole('heading', { name: 'Your starting point' })).toBeVisible();
});

it.each([
  [78, 'Up 8 points'],
  [62, 'Down 8 points'],
  [75, 'About the same'],
])('heads a change from 70 to %i with "%s"', async (score, headline) => {
  await openTrend({ '2027-03-01': 70, '2027-03-05': score });

  expect(screen.getByRole('heading', { name: headline })).toBeVisible();
});

it('describes the chart to a screen reader', async () => {
  await openTrend({ '2027-03-01': 64, '2027-03-05': 58, '2027-03-08': 82 });

  expect(screen.getByRole('img', { name: /^Score chart/ })).toHaveAccessibleName(
    'Score chart. 3 checks, from 1 Mar to 8 Mar. Starts at 64, grade D. Ends at 82, grade B. Lowest 58, highest 82.',
  );
});

it('offers no range while all checks fit in a month', async () => {
  await openTrend({ '2027-03-01': 70, '2027-03-05': 78 });

  expect(screen.queryByRole('tab', { name: 'All' })).toBeNull();
});

it('opens on the month before the latest check', async () => {
  await openTrend({ '2027-03-01': 50, '2027-05-03': 70, '2027-05-07': 78 });

  expect(screen.getByRole('heading', { name: 'Up 8 points' })).toBeVisible();
});

it('compares with the first check in the range All', async () => {
  await openTrend({ '2027-03-01': 50, '2027-05-03': 70, '2027-05-07': 78 });

  await pressControl('tab', 'All');

  expect(screen.getByRole('heading', { name: 'Up 28 points' })).toBeVisible();
});

it('keeps the selected range after a deletion', async () => {
  await openTrend({ '2027-03-01': 50, '2027-05-03': 70, '2027-05-07': 78, '2027-05-10': 90 });
  await pressControl('tab', 'All');

  await pressButton('Edit list');
  await pressButton('Delete the check from Monday 10 May');
  await pressButton('Delete check');

  expect(screen.getByRole('heading', { name: 'Up 28 points' })).toBeVisible();
});

it('says that a year of checks is averaged', async () => {
  const dates = listDates('2027-03-01', 104 * 7).filter(isCheckDate);
  await openTrend(Object.fromEntries(dates.map((date) => [date, 70])));

  await pressControl('tab', 'Year');

  expect(screen.getByText('105 checks, averaged')).toBeVisible();
});
