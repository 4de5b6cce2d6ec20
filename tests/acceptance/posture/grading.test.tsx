import { screen } from '@testing-library/react-native';

import { obscureEars, separateShoulders } from '../../../dev/fakes/poseModelFaults';
import { buildCheck } from '../../../dev/scenarios/records';
import {
  actOnPhone,
  advanceSeconds,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import { listLabels } from '../../support/screens/listLabels';
import {
  confirmPoints,
  movePoint,
  openCamera,
  renderCamera,
  renderGrading,
  takePhoto,
} from '../../support/screens/postureCheck';
import { MONDAY_MORNING } from '../../support/times';

const getHeading = (name: string) => screen.getByRole('heading', { name });
const getSaveButton = () => screen.getByRole('button', { name: 'Save' });

async function renderWithRealModel(distortModel) {
  const phone = await renderApp({ now: MONDAY_MORNING });
  await distortModel(phone);
  await openCamera();
  await takePhoto(phone);
}

describe('without a grade', () => {
  it('disables Save while detecting', async () => {
    const phone = await renderCamera({
      prepare: ({ setPoseModelLoader }) => setPoseModelLoader(() => new Promise(jest.fn())),
    });

    await pressButton('Take photo');
    await advanceSeconds(phone, 10);

    expect(getHeading('Finding ear, shoulder and hip')).toBeOnTheScreen();
    expect(getSaveButton()).toBeDisabled();
  });

  it('asks for all three points when the model is unavailable', async () => {
    await renderGrading();

    expect(getHeading('Place your ear, shoulder and hip')).toBeOnTheScreen();
    expect(screen.getByText("Automatic detection isn't available right now.")).toBeOnTheScreen();
    expect(getSaveButton()).toBeDisabled();
  });

  it('cannot confirm an undetected point that was not moved', async () => {
    await renderGrading();

    expect(screen.getByRole('button', { name: 'Confirm ear' })).toBeDisabled();
  });

  it('asks only for the point with low confidence', async () => {
    await renderWithRealModel(obscureEars);
    expect(getSaveButton()).toBeDisabled();

    await pressButton('Confirm ear');

    expect(getSaveButton()).toBeEnabled();
  });

  it('shows no grade when the ear is below the shoulder', async () => {
    await renderGrading();
    await pressControl('switch', 'Big steps');

    await movePoint('ear', 'down', 11);
    await confirmPoints();

    expect(getHeading('The points are out of order')).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: /^Grade/ })).toBeNull();
    expect(getSaveButton()).toBeDisabled();
  });

  it('asks to step back when ear to hip is under 20% of the height', async () => {
    await renderGrading();
    await pressControl('switch', 'Big steps');
    await pressControl('tab', 'Hip');

    await movePoint('hip', 'up', 11);
    await pressControl('tab', 'Ear');
    await confirmPoints();

    expect(getHeading('Step back so ear to hip is visible')).toBeOnTheScreen();
    expect(screen.getByText('Already in frame? Move closer.')).toBeOnTheScreen();
    expect(getSaveButton()).toBeDisabled();
  });

  it('offers Retake, then manual placement, for a front view', async () => {
    await renderWithRealModel(separateShoulders);

    expect(getHeading('Turn fully side-on')).toBeOnTheScreen();
    expect(listLabels('button')).toEqual(['Back', 'Retake', 'Place points']);
  });

  it('grades a front view once its points are placed', async () => {
    await renderWithRealModel(separateShoulders);

    await pressButton('Place points');
    await confirmPoints();

    expect(getSaveButton()).toBeEnabled();
  });

  it('asks for a retake at a roll over 10°', async () => {
    const phone = await renderCamera();
    await actOnPhone(() => phone.camera.setRoll(11));

    await takePhoto(phone);

    expect(getHeading('The phone was tilted too far')).toBeOnTheScreen();
    expect(getSaveButton()).toBeDisabled();
  });
});

describe('with a grade', () => {
  it('compares with the previous date, not with the check that it replaces', async () => {
    await renderGrading({ checks: [buildCheck('2027-03-05', 80), buildCheck('2027-03-08', 98)] });

    await confirmPoints();

    expect(screen.getByText('Up 20 points since Friday')).toBeOnTheScreen();
  });

  it('subtracts the camera roll from both angles', async () => {
    const phone = await renderCamera();
    await actOnPhone(() => phone.camera.setRoll(2));
    await takePhoto(phone);

    await confirmPoints();

    expect(screen.getByText('92 out of 100')).toBeOnTheScreen();
  });

  it('updates the grade on each press of an arrow', async () => {
    await renderGrading();
    await confirmPoints();
    await pressButton('Adjust points');
    await pressControl('tab', 'Ear');
    await pressControl('switch', 'Big steps');

    await pressButton('Move ear left');

    expect(screen.getByText('89 out of 100')).toBeOnTheScreen();
  });

  it('announces the position and score after a move', async () => {
    const phone = await renderGrading();
    await confirmPoints();
    await pressButton('Adjust points');

    await pressButton('Move hip down');

    expect(phone.feedback.announcements.at(-1)).toBe(
      'Hip point, 50.0% across, 50.1% down, score 100',
    );
  });
});
