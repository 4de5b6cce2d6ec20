import { screen } from '@testing-library/react-native';

import { buildCheck } from '../../../dev/scenarios/records';
import { SHORT_DISCLAIMER } from '../../../src/domain/disclaimer';
import { type PhoneOptions, readStorage } from '../../support/createPhone';
import { pressButton } from '../../support/renderApp';
import { confirmDeletion, openChecks } from '../../support/screens/history';

const FIRST = buildCheck('2027-03-01', 62, { photoFileName: 'first.jpg' });
const SECOND = buildCheck('2027-03-05', 80);
const LATEST = buildCheck('2027-03-08', 88, { photoFileName: 'latest.jpg' });

/** Opens the check of Monday 8 March. */
async function renderDetail(options: PhoneOptions = {}) {
  const phone = await openChecks({
    now: '2027-03-09T10:00',
    checks: [FIRST, SECOND, LATEST],
    ...options,
  });

  await pressButton(/^Monday 8 Mar/);
  return phone;
}

it('shows the photo with its points', async () => {
  await renderDetail();
  expect(
    screen.getAllByRole('img', { name: 'Photo with points, Monday 8 March 2027' }),
  ).not.toEqual([]);
});

it('shows the grade with its score and angles', async () => {
  await renderDetail();

  expect(screen.getByRole('img', { name: 'Grade B' })).toBeOnTheScreen();
  expect(screen.getByText('88 out of 100')).toBeOnTheScreen();
  expect(screen.getByLabelText('Head angle 5.0°')).toBeOnTheScreen();
  expect(screen.getByLabelText('Trunk angle 1.0°')).toBeOnTheScreen();
});

it('shows the disclaimer', async () => {
  await renderDetail();
  expect(screen.getByText(SHORT_DISCLAIMER)).toBeOnTheScreen();
});

it('shows the change from the previous check', async () => {
  await renderDetail();

  expect(screen.getByText('Up 8 points since Friday')).toBeOnTheScreen();
});

it('shows the first check beside a later one', async () => {
  await renderDetail();

  expect(screen.getByRole('img', { name: /Monday 1 March 2027$/ })).toBeOnTheScreen();
  expect(screen.getByText('Since your first check')).toBeOnTheScreen();
  expect(screen.getByText('Up 26 points')).toBeOnTheScreen();
});

it('does not compare the first check with itself', async () => {
  await renderDetail({ checks: [LATEST] });

  expect(screen.queryByText('Since your first check')).toBeNull();
});

it('draws the points on a plain background when the photo file is missing', async () => {
  await renderDetail({ checks: [LATEST], prepare: ({ photos }) => photos.files.clear() });
  expect(screen.getByRole('img', { name: /^Points without a photo/ })).toBeOnTheScreen();
});

it('offers no Delete photo when the photo file is missing', async () => {
  await renderDetail({ checks: [LATEST], prepare: ({ photos }) => photos.files.clear() });
  expect(screen.queryByRole('button', { name: 'Delete photo' })).toBeNull();
});

it('removes the photo from the screen and the disk on Delete photo', async () => {
  const phone = await renderDetail({ checks: [LATEST] });
  await pressButton('Delete photo');
  await confirmDeletion('Delete photo');

  expect(screen.getByRole('img', { name: /^Points without a photo/ })).toBeOnTheScreen();
  expect(phone.photos.listFileNames()).toEqual([]);
});

it('keeps the grade on Delete photo', async () => {
  const phone = await renderDetail({ checks: [LATEST] });
  await pressButton('Delete photo');
  await confirmDeletion('Delete photo');

  expect(readStorage(phone).checks.list()).toEqual([{ ...LATEST, photoFileName: null }]);
});

it('returns to History on Delete check', async () => {
  await renderDetail();
  await pressButton('Delete check');
  await confirmDeletion('Delete check');

  expect(screen.getByRole('heading', { name: 'History' })).toBeOnTheScreen();
});

it('deletes only that check, with its photo, on Delete check', async () => {
  const phone = await renderDetail();
  await pressButton('Delete check');
  await confirmDeletion('Delete check');

  expect(readStorage(phone).checks.list()).toEqual([SECOND, FIRST]);
  expect(phone.photos.listFileNames()).toEqual(['first.jpg']);
});

describe.each(['Delete photo', 'Delete check'])('%s', (name) => {
  it('deletes nothing when it is cancelled', async () => {
    const phone = await renderDetail({ checks: [LATEST] });

    await pressButton(name);
    await pressButton('Cancel');

    expect(readStorage(phone).checks.list()).toEqual([LATEST]);
  });

  it('can be retried after a failed write', async () => {
    const phone = await renderDetail({ checks: [LATEST] });
    await pressButton(name);
    phone.faults.failNextWrite();

    await confirmDeletion(name);
    expect(phone.photos.listFileNames()).toEqual(['latest.jpg']);
    await confirmDeletion(name);

    expect(phone.photos.listFileNames()).toEqual([]);
  });
});
