import { screen } from '@testing-library/react-native';

import { readStorage } from '../../support/createPhone';
import { advanceSeconds, pressButton } from '../../support/renderApp';
import { expectHome } from '../../support/screens/home';
import { expectMove, quitSession, renderSession } from '../../support/screens/session';

it('acceptance check 3: the moves run 20, 30 and 40 s, and History shows a completed 90 s', async () => {
  const phone = await renderSession(0);
  expectMove('Chin tuck', 20);
  await advanceSeconds(phone, 20);
  expectMove('Chest opener', 30);
  await advanceSeconds(phone, 30);
  expectMove('Hip flexor stretch', 40);
  await advanceSeconds(phone, 40);

  await pressButton('Done');
  await pressButton('History');

  expect(screen.getByLabelText('09:00, Completed, 3 moves, 90 seconds')).toBeOnTheScreen();
});

it('acceptance check 4: after a quit in the second move, History shows a partial with 1 move', async () => {
  await renderSession(20);

  await quitSession();
  await pressButton('Done');
  await pressButton('History');

  expect(screen.getByLabelText('09:00, Partial, 1 move, 20 seconds')).toBeOnTheScreen();
});

it('can be followed to its end by role and label alone', async () => {
  const phone = await renderSession(19);
  expect(screen.getByRole('timer', { name: '1 second left' })).toBeOnTheScreen();

  await pressButton('Pause');
  await pressButton('Resume');
  await advanceSeconds(phone, 71);
  expect(screen.getByRole('heading', { name: 'Reset done' })).toBeOnTheScreen();
  await pressButton('Done');

  expectHome();
});

it('announces each move, the switch of sides and the result', async () => {
  const phone = await renderSession(90);

  expect(phone.feedback.announcements).toEqual([
    expect.stringMatching(/^Chin tuck\. Glide your head/),
    expect.stringMatching(/^Chest opener\. Link your hands/),
    expect.stringMatching(/^Hip flexor stretch\. One hand on the desk/),
    'Switch sides',
    'Reset done',
  ]);
});

it.each([
  { elapsedSec: 6, expected: 'Move 1 of 3' },
  { elapsedSec: 6, expected: 'Next: Chest opener' },
  { elapsedSec: 63, expected: 'Switch sides in 7 s' },
  { elapsedSec: 69, expected: /right foot back/ },
  { elapsedSec: 70, expected: 'Switch sides' },
  { elapsedSec: 70, expected: /left foot back/ },
])('shows $expected at $elapsedSec s', async ({ elapsedSec, expected }) => {
  await renderSession(elapsedSec);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('removes "Switch sides" after 4 s', async () => {
  await renderSession(74);

  expect(screen.queryByText('Switch sides')).not.toBeOnTheScreen();
});

it('reports its progress in seconds', async () => {
  await renderSession(35);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ min: 0, max: 90, now: 35 });
});

it('has a seated hip stretch of 40 s as its third move when seated moves are on', async () => {
  await renderSession(50, { settings: { usesSeatedMoves: true } });

  expectMove('Seated hip stretch', 40);
});

it('starts the next move on Skip move', async () => {
  await renderSession(5);

  await pressButton('Skip move');

  expectMove('Chest opener', 30);
});

it('holds the countdown on Pause', async () => {
  const phone = await renderSession(6);
  await pressButton('Pause');
  await advanceSeconds(phone, 60);

  expectMove('Chin tuck', 14);
});

it('shows "Paused" on Pause', async () => {
  const phone = await renderSession(6);
  await pressButton('Pause');
  await advanceSeconds(phone, 60);

  expect(screen.getByText('Paused')).toBeOnTheScreen();
});

it('keeps the screen awake only while the timer runs', async () => {
  const phone = await renderSession(0);
  const { isScreenKeptAwake } = phone.system;
  expect(isScreenKeptAwake()).toBe(true);

  await pressButton('Pause');
  expect(isScreenKeptAwake()).toBe(false);

  await pressButton('Resume');
  expect(isScreenKeptAwake()).toBe(true);

  await advanceSeconds(phone, 90);
  expect(isScreenKeptAwake()).toBe(false);
});

it('changes the sound setting with the speaker button', async () => {
  const phone = await renderSession(0);

  await pressButton('Turn sound off');

  expect(screen.getByRole('button', { name: 'Turn sound on' })).toBeOnTheScreen();
  expect(readStorage(phone).settings.load().isSoundOn).toBe(false);
});
