import { screen } from '@testing-library/react-native';

import { advanceSeconds, pressButton } from '../../support/renderApp';
import { renderGrading } from '../../support/screens/postureCheck';

it('returns to the camera on Retake', async () => {
  await renderGrading();

  await pressButton('Retake');

  expect(screen.getByRole('button', { name: /^Self-timer/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

it('deletes the photo on Retake', async () => {
  const phone = await renderGrading();

  await pressButton('Retake');

  expect(phone.photos.temporaryUris.size).toBe(0);
});

it('keeps the check when the user declines to discard it', async () => {
  const phone = await renderGrading();

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByRole('heading', { name: 'Your posture' })).toBeOnTheScreen();
  expect(phone.photos.temporaryUris.size).toBe(1);
});

it('leaves Grading on Discard', async () => {
  await renderGrading();
  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.queryByRole('heading', { name: 'Your posture' })).toBeNull();
});

it('deletes the photo on Discard', async () => {
  const phone = await renderGrading();
  await pressButton('Back');
  await pressButton('Discard');

  expect(phone.photos.temporaryUris.size).toBe(0);
});

it('asks before a Retake when the check day has ended', async () => {
  const phone = await renderGrading({ now: '2027-03-08T23:59' });
  await advanceSeconds(phone, 60);

  await pressButton('Retake');

  expect(screen.getByText(/can't take another until/)).toBeOnTheScreen();
});
