import { fireEvent, screen } from '@testing-library/react-native';

import { buildCheck } from '../../../dev/scenarios/records';
import { readStorage } from '../../support/createPhone';
import { pressButton, renderApp } from '../../support/renderApp';
import { confirmDeletion, openChecks } from '../../support/screens/history';
import { listLabels } from '../../support/screens/listLabels';

const CHECK_WITH_PHOTO = buildCheck('2027-03-01', 88, { photoFileName: 'monday.jpg' });

function listRowLabels() {
  return listLabels('button', { name: /, score \d+/ });
}

async function deleteCheck(name: string | RegExp = /^Delete the check/) {
  await pressButton('Edit list');
  await pressButton(name);
  await pressButton('Delete check');
}

it('opens on the tab that the route names', async () => {
  await renderApp({ checks: [CHECK_WITH_PHOTO] });

  await pressButton(/^Latest grade/);

  expect(screen.getByRole('tab', { name: 'Posture checks' })).toBeSelected();
});

describe('without checks', () => {
  it('shows the empty state', async () => {
    await openChecks();

    expect(screen.getByRole('heading', { name: 'No posture checks yet' })).toBeVisible();
  });

  it('names the next check day on Wednesday', async () => {
    await openChecks({ now: '2027-03-03T12:00' });

    expect(screen.getByText('The next check opens on Friday.')).toBeVisible();
  });

  it('offers no check on Wednesday', async () => {
    await openChecks({ now: '2027-03-03T12:00' });

    expect(screen.queryByRole('button', { name: 'Check my posture' })).toBeNull();
  });

  it('opens Capture on Friday', async () => {
    await openChecks({ now: '2027-03-05T12:00' });

    await pressButton('Check my posture');

    expect(screen.getByRole('heading', { name: 'Posture check' })).toBeVisible();
  });
});

describe('the list', () => {
  it('labels each row with its date, letter and score, newest first', async () => {
    await openChecks({ checks: [CHECK_WITH_PHOTO, buildCheck('2027-03-05', 58)] });

    expect(listRowLabels()).toEqual([
      'Friday 5 March, grade F, score 58, no photo',
      'Monday 1 March, grade B, score 88',
    ]);
  });

  it('lists a check whose photo file is missing', async () => {
    await openChecks({ checks: [CHECK_WITH_PHOTO], prepare: ({ photos }) => photos.files.clear() });

    expect(listRowLabels()).toEqual(['Monday 1 March, grade B, score 88, no photo']);
  });

  it('groups checks by month', async () => {
    await openChecks({
      checks: ['2027-03-01', '2027-03-05', '2027-04-02'].map((date) => buildCheck(date)),
    });

    expect(listLabels('heading', { name: /2027$/ })).toEqual(['April 2027', 'March 2027']);
  });

  it('shows a deletion from the detail screen', async () => {
    await openChecks({ checks: [CHECK_WITH_PHOTO, buildCheck('2027-03-05', 58)] });

    await pressButton(/^Friday 5 March/);
    await pressButton('Delete check');
    await confirmDeletion('Delete check');

    expect(listRowLabels()).toEqual(['Monday 1 March, grade B, score 88']);
  });
});

describe('deletion', () => {
  it('removes only the confirmed check', async () => {
    await openChecks({ checks: [CHECK_WITH_PHOTO, buildCheck('2027-03-05')] });

    await deleteCheck('Delete the check from Friday 5 March');

    expect(listRowLabels()).toEqual(['Monday 1 March, grade B, score 88']);
  });

  it('removes the photo file', async () => {
    const phone = await openChecks({ checks: [CHECK_WITH_PHOTO] });

    await deleteCheck();

    expect(phone.photos.listFileNames()).toEqual([]);
  });

  it('asks for confirmation after the screen reader action', async () => {
    await openChecks({ checks: [CHECK_WITH_PHOTO] });

    await fireEvent(
      screen.getByRole('button', { name: /^Monday 1 March/ }),
      'accessibilityAction',
      {
        nativeEvent: { actionName: 'delete' },
      },
    );

    expect(screen.getByRole('heading', { name: 'Delete this check?' })).toBeOnTheScreen();
  });

  it('keeps the sheet for a retry after a failed write', async () => {
    const phone = await openChecks({ checks: [CHECK_WITH_PHOTO] });
    phone.faults.failNextWrite();
    await deleteCheck();

    await pressButton('Delete check');

    expect(readStorage(phone).checks.list()).toEqual([]);
  });
});
