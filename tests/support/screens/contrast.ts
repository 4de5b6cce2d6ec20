import { screen } from '@testing-library/react-native';
import Color from 'color';
import { StyleSheet } from 'react-native';
import type { TestInstance } from 'test-renderer';

const getStyle = (element: TestInstance) => StyleSheet.flatten(element.props.style) ?? {};

/** Composites the background colors of `element` and its ancestors. */
function computeBackground(element: TestInstance | null): Color {
  if (!element) throw new Error('The text has no opaque background');
  const color = Color(getStyle(element).backgroundColor ?? 'transparent');
  if (color.alpha() === 1) return color;
  return computeBackground(element.parent).mix(color.alpha(1), color.alpha());
}

/** Returns each rendered text with its contrast ratio against the background behind it. */
export function listTextContrasts() {
  return screen.queryAllByText(/\S/, { includeHiddenElements: true }).map((element) => {
    const [color, background] = [Color(getStyle(element).color), computeBackground(element)];
    return {
      text: element.children.filter((child) => typeof child === 'string').join(''),
      pair: `${color.hex()} on ${background.hex()}`,
      ratio: color.contrast(background),
    };
  });
}
