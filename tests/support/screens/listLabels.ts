import { screen } from '@testing-library/react-native';

/** Returns the accessibility label of each element that matches, in screen order. */
export function listLabels(...query: Parameters<typeof screen.queryAllByRole>) {
  return screen
    .queryAllByRole(...query)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}
