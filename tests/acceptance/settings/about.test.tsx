import { screen } from '@testing-library/react-native';

import { DISCLAIMER, SAFETY_NOTE } from '../../../src/domain/disclaimer';
import { pressButton } from '../../support/renderApp';
import { openSettings } from '../../support/screens/settings';

beforeEach(async () => {
  await openSettings();
  await pressButton('About');
});

it.each([DISCLAIMER, SAFETY_NOTE, 'What stays on your phone'])('shows "%s"', (text) => {
  expect(screen.getByText(text)).toBeOnTheScreen();
});

it.each([
  { name: /^MoveNet Thunder, Apache-2.0/, text: 'END OF TERMS AND CONDITIONS' },
  { name: /^Fraunces, OFL-1.1/, text: /^SIL OPEN FONT LICENSE Version 1.1/ },
  { name: /^Figtree, OFL-1.1/, text: /^SIL OPEN FONT LICENSE Version 1.1/ },
  { name: /^Lucide, ISC/, text: /^Permission to use, copy, modify/ },
  { name: /^Libraries, MIT/, text: /^Permission is hereby granted/ },
])('opens the license text of $name', async ({ name, text }) => {
  await pressButton(name);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('states how the model was changed', async () => {
  await pressButton(/^MoveNet Thunder/);

  expect(screen.getByText(/converted from TensorFlow.js to TFLite format/)).toBeOnTheScreen();
});

it('closes a license', async () => {
  await pressButton(/^Lucide/);
  expect(screen.getByRole('heading', { name: 'ISC License' })).toBeOnTheScreen();

  await pressButton('Close');

  expect(screen.queryByRole('heading', { name: 'ISC License' })).toBeNull();
});
