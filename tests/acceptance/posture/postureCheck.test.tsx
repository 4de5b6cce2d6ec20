import { screen } from '@testing-library/react-native';

import { makeModelUnavailable } from '../../../dev/fakes/poseModelFaults';
import { UPRIGHT_LANDMARKS } from '../../../dev/samples/samples';
import { buildCheck } from '../../../dev/scenarios/records';
import { readStorage } from '../../support/createPhone';
import {
  advanceSeconds,
  pressButton,
  pressControl,
  renderApp,
  tapReminder,
} from '../../support/renderApp';
import { openChecks } from '../../support/screens/history';
import { expectHome } from '../../support/screens/home';
import {
  confirmPoint,
  confirmPoints,
  movePoint,
  openCamera,
  renderGrading,
  takePhoto,
} from '../../support/screens/postureCheck';
import { MONDAY_MORNING } from '../../support/times';

it('acceptance check 6: a head angle of 4° and a trunk angle of 2° give 88, B', async () => {
  const phone = await renderGrading();

  await movePoint('ear', 'right', 14);
  await pressButton('Confirm ear');
  await movePoint('shoulder', 'right', 7);
  await pressButton('Confirm shoulder');
  await confirmPoint('hip');

  expect(screen.getByLabelText('Head angle 4.0°')).toBeOnTheScreen();
  expect(screen.getByLabelText('Trunk angle 2.0°')).toBeOnTheScreen();
  expect(screen.getByText('88 out of 100')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Grade B' })).toBeOnTheScreen();
  await pressButton('Save');
  expect(readStorage(phone).checks.list()).toMatchObject([
    { localDate: '2027-03-08', score: 88, letter: 'B', isManuallyAdjusted: true },
  ]);
});

it('acceptance check 7: a second check on the same Monday replaces the first and its photo', async () => {
  const phone = await renderGrading();
  await confirmPoints();
  await pressButton('Save');
  const [oldFileName] = phone.photos.listFileNames();

  await openCamera();
  await takePhoto(phone);
  await movePoint('ear', 'right', 7);
  await confirmPoints();
  await pressButton('Save');
  await pressButton('History');
  await pressControl('tab', 'Posture checks');

  expect(screen.getAllByRole('button', { name: /^Monday 8 Mar/ })).toHaveLength(1);
  const [check] = readStorage(phone).checks.list();
  expect(check.score).toBe(92);
  expect(phone.photos.listFileNames()).toEqual([check.photoFileName]);
  expect(check.photoFileName).not.toBe(oldFileName);
});

it('saves the points that the real model finds in the sample photo', async () => {
  const phone = await renderGrading({ prepare: undefined });

  await pressButton('Save');

  const [check] = readStorage(phone).checks.list();
  expect(check.isManuallyAdjusted).toBe(false);
  for (const [name, { x, y }] of Object.entries(UPRIGHT_LANDMARKS)) {
    expect(Math.hypot(check[name].x - x, check[name].y - y)).toBeLessThan(30);
  }
});

it('returns to Home after Save', async () => {
  await renderGrading();
  await confirmPoints();
  await pressButton('Save');

  expectHome();
});

it('confirms Save with a toast', async () => {
  await renderGrading();
  await confirmPoints();
  await pressButton('Save');

  expect(screen.getByText('Posture check saved')).toBeOnTheScreen();
});

it('returns to Home after saving a check that started in History', async () => {
  const phone = await openChecks({ now: MONDAY_MORNING, prepare: makeModelUnavailable });
  await pressButton('Check my posture');
  await pressButton('Take photo');
  await takePhoto(phone);
  await confirmPoints();

  await pressButton('Save');

  expectHome();
});

it('has Keep photo on by default', async () => {
  await renderGrading();
  await confirmPoints();

  expect(screen.getByRole('switch', { name: 'Keep photo' })).toBeChecked();
});

it('stores no file with Keep photo off', async () => {
  const phone = await renderGrading();
  await confirmPoints();
  await pressControl('switch', 'Keep photo');
  await pressButton('Save');

  expect(readStorage(phone).checks.list()).toMatchObject([{ photoFileName: null }]);
  expect([...phone.photos.files, ...phone.photos.temporaryUris]).toEqual([]);
});

it('says that Save replaces the earlier check of the day', async () => {
  await renderGrading({ checks: [buildCheck('2027-03-08', 75)] });

  await confirmPoints();

  expect(
    screen.getByRole('heading', { name: "Replaces Monday's earlier check" }),
  ).toBeOnTheScreen();
});

it('stays on Grading after a failed save', async () => {
  const phone = await renderGrading();
  await confirmPoints();
  phone.faults.failNextWrite();
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Not saved yet' })).toBeOnTheScreen();
});

it('saves on a retry after a failed save', async () => {
  const phone = await renderGrading();
  await confirmPoints();
  phone.faults.failNextWrite();
  await pressButton('Save');
  await pressButton('Save');

  expect(readStorage(phone).checks.list()).toHaveLength(1);
});

it('saves a photo from Monday 23:59 for Monday on Tuesday 00:01', async () => {
  const phone = await renderGrading({ now: '2027-03-08T23:59' });
  await confirmPoints();

  await advanceSeconds(phone, 120);
  await pressButton('Save');

  expect(readStorage(phone).checks.list()).toMatchObject([{ localDate: '2027-03-08' }]);
});

it('allows a check on a Monday that is not a workday', async () => {
  const phone = await renderGrading({ schedule: { workdays: [2, 3, 4] } });
  await confirmPoints();

  await pressButton('Save');

  expect(readStorage(phone).checks.list()).toHaveLength(1);
});

it('retains the unsaved check while a reminder opens a session over Grading', async () => {
  const phone = await renderGrading({ now: '2027-03-08T10:39' });
  await movePoint('ear', 'right', 7);
  await confirmPoints();
  await advanceSeconds(phone, 60);

  await tapReminder(phone);
  await advanceSeconds(phone, 90);
  await pressButton('Done');
  await pressButton('Save');

  expect(readStorage(phone).checks.list()).toMatchObject([{ score: 92 }]);
});

it('loads the model when Capture opens, not at launch', async () => {
  const loadModel = jest.fn(() => new Promise<never>(() => undefined));
  await renderApp({ now: MONDAY_MORNING, prepare: (phone) => phone.setPoseModelLoader(loadModel) });
  expect(loadModel).not.toHaveBeenCalled();

  await pressButton(/^Posture check/);

  expect(loadModel).toHaveBeenCalledTimes(1);
});
