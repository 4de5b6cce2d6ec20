import { screen } from '@testing-library/react-native';

export function expectHome() {
  expect(screen.getByRole('button', { name: 'Start reset now' })).toBeOnTheScreen();
}
