import { screen } from '@testing-library/react-native';

import { buildCheck, buildSession } from '../../dev/scenarios/records';
import type { PhoneOptions } from '../support/createPhone';
import { killApp, launchApp, pressButton, pressControl, renderApp } from '../support/renderApp';
import { listLabels } from '../support/screens/listLabels';

const CHECKS = [
  buildCheck('2027-03-01', 75, { photoFileName: 'monday.jpg' }),
  buildCheck('2027-03-05', 88),
];

async function openCard(options?: PhoneOptions) {
  const phone = await renderApp(options);
  await pressButton('Weekly card');
  return phone;
}

it('acceptance check 12: a fresh install renders an empty card and opens the share sheet', async () => {
  const phone = await openCard({ onboardedAt: '2027-03-03T14:30', now: '2027-03-03T14:30' });

  expect(listLabels('img')).toEqual(
    expect.arrayContaining(['0 of 0 resets, 0 minutes moving', 'Streak: 0 workdays']),
  );
  expect(screen.getAllByText('—')).toHaveLength(2);
  expect(screen.queryByText(/NaN/)).toBeNull();

  await pressButton('Share');

  expect(phone.sharing.sharedFiles).toEqual([
    { fileName: 'desk-posture-week-2027-03-01.png', mimeType: 'image/png', content: '1080x1350' },
  ]);
});

it("gives a screen reader the card's content", async () => {
  await openCard({
    now: '2027-03-04T09:00',
    daysOff: ['2027-03-05'],
    sessions: ['2027-03-02', '2027-03-02', '2027-03-03'].map((date) => buildSession(date)),
    checks: [CHECKS[0]],
  });

  expect(screen.getByText('1 – 7 March 2027')).toBeOnTheScreen();
  expect(listLabels('img')).toEqual([
    '3 of 30 resets, 5 minutes moving',
    'Monday: missed',
    'Tuesday: 2 resets',
    'Wednesday: 1 reset',
    'Thursday: upcoming',
    'Friday: off',
    'Saturday: off',
    'Sunday: off',
    'Monday grade: C',
    'Friday grade: no check',
    'Streak: 2 workdays',
  ]);
});

it('has Show grades on by default', async () => {
  await openCard({ now: '2027-03-05T18:00', checks: CHECKS });
  expect(screen.getByRole('switch', { name: 'Show grades' })).toBeChecked();
});

it('shows no grade when Show grades is off', async () => {
  await openCard({ now: '2027-03-05T18:00', checks: CHECKS });
  await pressControl('switch', 'Show grades');

  expect(screen.getByRole('switch', { name: 'Show grades' })).not.toBeChecked();
  expect(screen.queryByText(/^[BC—]$|day grade|wellness/)).toBeNull();
  expect(listLabels('img').slice(-3)).toEqual([
    'Active days: 0 days',
    'Most in a day: 0 resets',
    'Streak: 0 workdays',
  ]);
});

it('never renders a kept photo', async () => {
  const phone = await openCard({ checks: [CHECKS[0]] });

  expect(screen.getByRole('img', { name: 'Monday grade: C' })).toBeOnTheScreen();
  expect(screen.container.queryAll(({ type }) => /image/i.test(type))).toEqual([]);
  expect(phone.photos.listFileNames()).toEqual(['monday.jpg']);
});

it('opens on the current week', async () => {
  await openCard({ now: '2027-03-10T10:00' });
  expect(screen.getByRole('heading', { name: 'This week' })).toBeOnTheScreen();
});

it('disables Next week on the current week', async () => {
  await openCard({ now: '2027-03-10T10:00' });
  expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
});

it('goes back as far as the install week', async () => {
  await openCard({ now: '2027-03-10T10:00' });

  await pressButton('Previous week');

  expect(screen.getByText('1 – 7 March 2027')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
});

it('goes forward again with Next week', async () => {
  await openCard({ now: '2027-03-10T10:00' });
  await pressButton('Previous week');

  await pressButton('Next week');

  expect(screen.getByText('8 – 14 March 2027')).toBeOnTheScreen();
});

it('disables Share while the share sheet is open', async () => {
  const phone = await openCard();
  phone.sharing.shareViewAsPng = () => new Promise(() => undefined);

  await pressButton('Share');

  expect(screen.getByRole('button', { name: 'Share', busy: true })).toBeDisabled();
});

it('shows an error when sharing fails', async () => {
  const phone = await openCard();
  phone.faults.failNextWrite();
  await pressButton('Share');

  expect(screen.getByText("Couldn't share your card. Please try again.")).toBeOnTheScreen();
});

it('shares on a retry after a failure', async () => {
  const phone = await openCard();
  phone.faults.failNextWrite();
  await pressButton('Share');
  await pressButton('Share');

  expect(phone.sharing.sharedFiles).toHaveLength(1);
});

it('keeps the grades hidden after a relaunch', async () => {
  const phone = await openCard();
  await pressControl('switch', 'Show grades');
  await killApp();
  await launchApp(phone);

  await pressButton('Weekly card');

  expect(screen.getByRole('switch', { name: 'Show grades' })).not.toBeChecked();
});

it('has no denominator for a reset before the first slot', async () => {
  await openCard({
    onboardedAt: '2027-03-03T14:30',
    now: '2027-03-03T14:40',
    sessions: [buildSession('2027-03-03')],
  });

  expect(screen.getByRole('img', { name: /^1 reset, / })).toBeOnTheScreen();
});

it('gives a screen reader the selected week as the value of the picker', async () => {
  await openCard({ now: '2027-03-09T09:00' });

  await pressButton('Previous week');

  expect(screen.getByRole('button', { name: 'Next week' })).toHaveAccessibilityValue({
    text: 'Last week',
  });
});
